import escapeHtml from 'escape-html';

/** Markup in which every piece of text has been escaped. */
export type Html = { markup: string };

type Interpolation = string | number | Html | Html[];

function renderInterpolation(value: Interpolation): string {
    if (Array.isArray(value)) return value.map(renderInterpolation).join('');
    return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolation except other `html` results. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
    return { markup: String.raw({ raw: strings }, ...values.map(renderInterpolation)) };
}
