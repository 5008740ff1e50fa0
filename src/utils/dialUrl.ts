import { parsePhoneNumberFromString } from 'libphonenumber-js';

const MIN_COMPLETE_DIGIT_COUNT = 7;
const NUMBER_PATTERN =
    /(\+?(?:[\s()./\p{Pd}−ー]*\d){5,})(?:[\s,;(]*(?:ext[a-z]*|x|#)[\s.:=]*(\d+))?/iu;

/** Unicode assigns each script's digits to consecutive code points, starting with its zero. */
function getDigitValue(digit: string): number {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
    return offset % 10;
}

/** Also removes the invisible direction marks that address books add to a copied number. */
function convertToAscii(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** A slash separates two numbers, unless it follows only an area code, as in "030/123456". */
function selectFirstNumber(text: string): string {
    const [firstPart = ''] = text.split('/');
    return firstPart.replace(/\D/g, '').length >= MIN_COMPLETE_DIGIT_COUNT ? firstPart : text;
}

/** The `tel:` URL of a number as a person typed it. A local number stays local. */
export function buildDialUrl(phone: string): string {
    const text = selectFirstNumber(convertToAscii(phone));
    const [, typedNumber = text, extension] = NUMBER_PATTERN.exec(text) ?? [];
    const digits = typedNumber.replace(/[^\d+]/g, '');
    // The library knows which countries drop the trunk prefix, as in "+44 (0)20".
    const number = parsePhoneNumberFromString(digits)?.number ?? digits;
    // A comma makes the dialer pause before the extension.
    return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
