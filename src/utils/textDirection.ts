const RIGHT_TO_LEFT_START = /^[\u0590-\u08ff]/;
const LATIN_LETTER = /[a-z]/i;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** An English sentence that starts with an Arabic or Hebrew name would be laid out backwards. */
export function markLeftToRight(text: string): string {
    const isMixed = RIGHT_TO_LEFT_START.test(text) && LATIN_LETTER.test(text);
    return isMixed ? LEFT_TO_RIGHT_MARK + text : text;
}
