import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRedactor } from '../../../server/src/erasure/redactor';

function redactName(name: string, text: string, protectedNames: string[] = []) {
    return createRedactor([{ term: name, replacement: '#' }], protectedNames)(text);
}

test.each([
    ['Grace Okafor', 'grace okafor phoned', '# phoned'],
    ['Al', 'Alan left school with Al at Front gate.', 'Alan left school with # at Front gate.'],
    ['May', 'Leo goes home with May on Monday, 3 May.', 'Leo goes home with # on Monday, 3 May.'],
    ['Ana Ruiz', 'Leo left school with Mariana Ruiz.', 'Leo left school with Mariana Ruiz.'],
    ['王秀英', '今天王秀英来接', '今天#来接'],
])('erasing "%s" turns "%s" into "%s"', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
});

test("a child who shares a parent's name keeps it", () => {
    expect(
        redactName('John Smith', 'John Smith left school with John Smith.', ['John Smith']),
    ).toBe('John Smith left school with #.');
});

test('a longer protected name is left whole', () => {
    expect(redactName('Ana', 'with Ana Ruiz', ['Ana Ruiz'])).toBe('with Ana Ruiz');
});

test('any name, whatever its characters, is removed as a collector', () => {
    const names = fc
        .oneof(fc.string({ minLength: 6 }), fc.string({ unit: 'grapheme', minLength: 6 }))
        .map((name) => `N${name}`.trim());
    fc.assert(
        fc.property(names, (name) => {
            expect(redactName(name, `with ${name} at Front gate`)).toBe('with # at Front gate');
        }),
    );
});
