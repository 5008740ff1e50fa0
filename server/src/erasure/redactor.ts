export type Redaction = { term: string; replacement: string };
export type Redactor = (text: string) => string;

/** The words around an adult's name in the sentences that the server writes. */
const PRECEDES_ADULT = /\b(with|by|details of|showed|office, for) $/i;
const FOLLOWS_ADULT = /^ (objects|tapped|drives|sent you)\b/;

/** A letter of a script that separates its words. Chinese, Japanese and Thai do not. */
const WORD_CHARACTER = String.raw`(?![\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}])[\p{L}\p{M}\p{N}]`;

function escapePattern(text: string): string {
    return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Longer terms come first, so that "Ana" never matches inside "Ana Ruiz". */
function buildTermPattern(terms: string[]): RegExp {
    const alternatives = terms
        .toSorted((first, second) => second.length - first.length)
        .map(escapePattern);
    return new RegExp(
        `(?<!${WORD_CHARACTER})(?:${alternatives.join('|')})(?!${WORD_CHARACTER})`,
        'giu',
    );
}

/**
 * Replaces whole terms, in any letter case, and leaves `protectedNames` intact. A term that could
 * mean something else (one word such as "May", or a name that a child shares) is replaced only
 * where the sentence shows that it is an adult's name.
 */
export function createRedactor(redactions: Redaction[], protectedNames: string[]): Redactor {
    const replacementsByTerm = new Map(
        redactions.map(({ term, replacement }) => [term.toLowerCase(), replacement]),
    );
    const protectedTerms = new Set(protectedNames.map((name) => name.toLowerCase()));
    const pattern = buildTermPattern([...redactions.map(({ term }) => term), ...protectedNames]);

    return (text) =>
        text.replace(pattern, (match, index: number) => {
            const replacement = replacementsByTerm.get(match.toLowerCase());
            if (replacement === undefined) return match;
            const isAmbiguous = protectedTerms.has(match.toLowerCase()) || /^\p{LC}+$/u.test(match);
            const isAdultName =
                match === text ||
                PRECEDES_ADULT.test(text.slice(0, index)) ||
                FOLLOWS_ADULT.test(text.slice(index + match.length));
            return isAmbiguous && !isAdultName ? match : replacement;
        });
}
