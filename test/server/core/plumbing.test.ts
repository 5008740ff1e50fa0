import fc from 'fast-check';
import { expect, test } from 'vitest';
import { healthEndpoints } from '../../../contract/health';
import { parseTimeOfDay } from '../../../contract/school-time';
import { defineRoute } from '../../../server/src/http/route';
import { createLogger } from '../../../server/src/logger';

test('a route that declares no access cannot be defined', () => {
    const endpoint = { ...healthEndpoints.checkLiveness, access: [] };

    expect(() => defineRoute(endpoint, async () => {})).toThrow(
        'GET /health does not declare its access',
    );
});

test("the default log level omits an error's message", () => {
    const lines: string[] = [];
    const logger = createLogger({ LOG_LEVEL: 'info' }, { write: (line) => lines.push(line) });

    logger.error({ error: new TypeError('Rejected grace@example.org') }, 'Request failed');

    expect(lines).toEqual([expect.not.stringContaining('grace@example.org')]);
});

test.for(['15:05', '15.05', '1505', '15h05', '3:05pm', '3:05 P.M.', ' 3.05 pm '])(
    '%j is read as 15:05',
    (text) => {
        expect(parseTimeOfDay(text)).toBe('15:05');
    },
);

test.for(['3:15', '24:00', '13pm', '15:60', 'noon'])('%j is not read as a time', (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
});

test('any time that a device formats is read back unchanged', () => {
    fc.assert(
        fc.property(
            fc.nat(24 * 60 - 1),
            fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
            (minutes, locale) => {
                const instant = new Date(minutes * 60_000);
                const text = instant.toLocaleTimeString(locale, {
                    timeZone: 'UTC',
                    timeStyle: 'short',
                });

                expect(parseTimeOfDay(text)).toBe(instant.toISOString().slice(11, 16));
            },
        ),
    );
});
