const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|phd)\.?$/i;

/** Titles and particles, which say nothing about whether two names are one person's. */
const INSIGNIFICANT_WORD_PATTERN =
    /^([a-z]|mr|mrs|ms|mx|miss|dr|jr|sr|and|de|del|la|da|di|van|von|der|al|el|bin)$/;

function splitNameWords(name: string): string[] {
    return name
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u2019']/g, '')
        .toLowerCase()
        .split(/[\s\p{P}]+/u)
        .filter(Boolean);
}

/** Equal for spellings of one name that differ in case, accents or punctuation. */
export function buildNameKey(name: string): string {
    return splitNameWords(name).join(' ');
}

export function isSameName(first: string | null, second: string | null): boolean {
    if (first === null || second === null) return false;
    return first === second || buildNameKey(first) === buildNameKey(second);
}

export function hasSameFirstName(first: string, second: string): boolean {
    return splitNameWords(first)[0] === splitNameWords(second)[0];
}

export function hasCommonNameWord(first: string, second: string): boolean {
    const secondWords = splitNameWords(second);
    return (
        isSameName(first, second) ||
        splitNameWords(first).some(
            (word) => secondWords.includes(word) && !INSIGNIFICANT_WORD_PATTERN.test(word),
        )
    );
}

/** Builds "Maya Okafor" from its parts, or from a `fullName` that may read "Okafor, Maya". */
export function buildFullName(firstName: string, lastName: string, fullName = ''): string {
    if (firstName && lastName) return `${firstName} ${lastName}`;
    if (!fullName) return firstName || lastName;
    // Beside a single part, a column titled "Name" holds the other part.
    if (lastName && !hasCommonNameWord(fullName, lastName)) return `${fullName} ${lastName}`;
    if (firstName && !hasCommonNameWord(fullName, firstName)) return `${firstName} ${fullName}`;

    const [familyName, givenName, ...otherParts] = fullName.split(/ ?, ?/);
    const isInverted = givenName && otherParts.length === 0 && !NAME_SUFFIX_PATTERN.test(givenName);
    return isInverted ? `${givenName} ${familyName}`.trim() : fullName;
}
