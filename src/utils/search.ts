function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u2019']/g, '')
        .toLowerCase();
}

/** Matches text that contains every word of `searchText`, whatever the order, case or accents. */
export function createSearchMatcher(searchText: string): (text: string) => boolean {
    const words = foldText(searchText)
        .split(/[\s,]+/)
        .filter(Boolean);
    if (words.length === 0) return () => true;
    return (text) => {
        const foldedText = foldText(text);
        return words.every((word) => foldedText.includes(word));
    };
}
