const RIGHT_TO_LEFT_START = /^[\u0590-\u08ff]/;
const RIGHT_TO_LEFT_BEFORE_SEPARATOR = /[\u0590-\u08ff](?=(?:[,.:]| ·) [^a-z])/gi;
const LATIN_LETTER = /[a-z]/i;
const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * Keeps an English line in order around Arabic or Hebrew names. Unmarked, a name at the start
 * reverses the line, and a name before a separator swaps with the number or name after it.
 */
export function markLeftToRight(text: string): string {
    if (!LATIN_LETTER.test(text)) return text;
    const markedText = text.replace(RIGHT_TO_LEFT_BEFORE_SEPARATOR, `$&${LEFT_TO_RIGHT_MARK}`);
    return RIGHT_TO_LEFT_START.test(text) ? LEFT_TO_RIGHT_MARK + markedText : markedText;
}
