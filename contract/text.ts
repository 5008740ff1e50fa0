export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** "Maya", "Maya and Leo", "Maya, Leo and Ada". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
    return items.length < 2
        ? items.join('')
        : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatNames(people: readonly { name: string }[]): string {
    return formatList(people.map(({ name }) => name));
}

/** Joins the parts of a subtitle, skipping those that do not apply. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
