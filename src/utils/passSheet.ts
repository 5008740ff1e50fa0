import type { SharedPassDay } from '../../contract/passes';
import type { School } from '../../contract/session';
import { formatList } from '../../contract/text';
import { getFormatters } from './formatting';
import { html, type Html } from './html';

/** The text of a fetcher's pass, the same on screen, in the shared image and on paper. */
export type SharedPassText = {
    schoolName: string;
    fetcherName: string;
    students: string;
    date: string;
    validity: string;
};

export type PrintedPass = SharedPassText & { pin: string | null; qrSvg: Html };

export function formatPin(pin: string): string {
    return `${pin.slice(0, 3)} ${pin.slice(3)}`;
}

export function describeSharedPass(
    school: School,
    fetcherName: string,
    day: SharedPassDay,
): SharedPassText {
    const { formatLongDate, formatTime } = getFormatters(school.timezone);
    return {
        schoolName: school.name,
        fetcherName,
        students: `Collects ${formatList(day.studentNames)}`,
        date: formatLongDate(day.date),
        validity: `Show at the gate by ${formatTime(day.expiresAt)}, on this day only.`,
    };
}

function renderSlip(pass: PrintedPass): Html {
    return html`<section>
        ${pass.qrSvg}
        <div>
            <p>${pass.schoolName} · Pickup pass</p>
            <h2>${pass.date}</h2>
            <p><strong>${pass.fetcherName}</strong></p>
            <p>${pass.students}</p>
            <h2>${pass.pin ? `PIN ${formatPin(pass.pin)}` : ''}</h2>
            <p>${pass.validity}</p>
        </div>
    </section>`;
}

export function buildPassSheet(passes: PrintedPass[]): Html {
    return html`<!doctype html>
        <meta charset="utf-8" />
        <title>Pickup passes</title>
        <style>
            body {
                font: 12pt sans-serif;
            }
            section {
                display: flex;
                align-items: center;
                gap: 6mm;
                padding: 4mm 0;
                border-bottom: 1px dashed;
                break-inside: avoid;
            }
            svg {
                flex: none;
                width: 50mm;
                height: 50mm;
            }
            h2,
            p {
                margin: 1.5mm 0;
            }
        </style>
        ${passes.map(renderSlip)}`;
}
