import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder, windows1252fromString } from '@exodus/bytes/single-byte.js';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildSheetXml, buildXlsxFile, buildZipFile } from '../../../dev/support/roster-files';
import { joinLines } from '../../support/roster-scenarios';
import { previewForEmptySchool } from './school-model';

const HEADERS = ['Student ID', 'First name', 'Last name', 'Class', 'Parent name', 'Parent e-mail'];
const CENTRAL_DIRECTORY_SIGNATURE = Buffer.from('504b0102', 'hex');
const UNCOMPRESSED_SIZE_OFFSET = 24;

const ENCODERS = {
    utf8: (text: string) => Buffer.from(text),
    utf8WithBom: (text: string) => Buffer.from(`\ufeff${text}`),
    utf16: (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    windows1252: (text: string) => Buffer.from(windows1252fromString(text)),
};

const nameArbitrary = fc.constantFrom(
    'Zoë',
    'O’Brien',
    'Šimon',
    'Ana "Nina"',
    'de la Cruz',
    'Null',
);
const rowsArbitrary = fc
    .array(fc.tuple(nameArbitrary, nameArbitrary, fc.constantFrom('2A', '5; Cedar')), {
        minLength: 1,
        maxLength: 6,
    })
    .map((rows) =>
        rows.map(([firstName, lastName, classLabel], index) => [
            `0${index}`,
            firstName,
            lastName,
            classLabel,
            `${lastName}, Renée`,
            `parent${index}@example.org`,
        ]),
    );
const layoutArbitrary = fc.record({
    hasTitle: fc.boolean(),
    hasBlankRows: fc.boolean(),
    isUpperCase: fc.boolean(),
    isReversed: fc.boolean(),
});

function arrangeRows(
    rows: string[][],
    layout: { [Key in 'hasTitle' | 'hasBlankRows' | 'isUpperCase' | 'isReversed']: boolean },
) {
    const headers = layout.isUpperCase ? HEADERS.map((header) => header.toUpperCase()) : HEADERS;
    const table = [headers, ...rows]
        .map((cells) => (layout.isReversed ? [...cells].reverse() : cells))
        .flatMap((cells) => (layout.hasBlankRows ? [cells, cells.map(() => '')] : [cells]));
    return layout.hasTitle ? [['Class lists, spring term'], [''], ...table] : table;
}

async function readEntries(content: string | Buffer) {
    return (await previewForEmptySchool(content)).entries;
}

test('a CSV file saved another way gives the same result', () =>
    fc.assert(
        fc.asyncProperty(
            rowsArbitrary,
            layoutArbitrary,
            fc.record({
                delimiter: fc.constantFrom(',', ';', '\t', '|'),
                record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
                quoted: fc.boolean(),
            }),
            fc.constantFrom(...Object.values(ENCODERS)),
            async (rows, layout, csvOptions, encode) => {
                const file = encode(stringify(arrangeRows(rows, layout), { ...csvOptions }));

                expect(await readEntries(file)).toEqual(
                    await readEntries(stringify([HEADERS, ...rows])),
                );
            },
        ),
    ));

describe('the encoding warning', () => {
    async function readWarning(bytes: Uint8Array) {
        return (await previewForEmptySchool(Buffer.from(bytes))).preview.encodingWarning;
    }

    test.for([
        { encoding: 'shift_jis', text: '氏名\n山田 花子', createEncoder: createMultibyteEncoder },
        { encoding: 'gbk', text: 'Name\n王小明', createEncoder: createMultibyteEncoder },
        {
            encoding: 'windows-1251',
            text: 'Name\nИрина Петрова',
            createEncoder: createSinglebyteEncoder,
        },
    ])('names the cause for a $encoding file', async ({ encoding, text, createEncoder }) => {
        expect(await readWarning(createEncoder(encoding)(text))).toContain('not saved as UTF-8');
    });

    test('quotes the names that have letters outside ASCII', async () => {
        const file = ENCODERS.windows1252(joinLines('Name', 'Maya Okafor', 'José Muñoz'));

        expect(await readWarning(file)).toContain('text: José Muñoz.');
    });

    test('covers the files of a OneRoster zip', async () => {
        const users = joinLines('sourcedId,role,givenName,familyName', '1,student,José,Muñoz');

        expect(await readWarning(zipSync({ 'users.csv': ENCODERS.windows1252(users) }))).toContain(
            'José Muñoz',
        );
    });

    test.for(['utf8', 'utf8WithBom', 'utf16'] as const)(
        'is absent for a %s file',
        async (encoding) => {
            expect(await readWarning(ENCODERS[encoding]('Name\nJosé Muñoz'))).toBeNull();
        },
    );
});

test('a workbook gives the same result as its CSV file', () =>
    fc.assert(
        fc.asyncProperty(rowsArbitrary, layoutArbitrary, async (rows, layout) => {
            const workbook = buildXlsxFile({ Sheet1: buildSheetXml(arrangeRows(rows, layout)) });

            expect(await readEntries(workbook)).toEqual(
                await readEntries(stringify([HEADERS, ...rows])),
            );
        }),
        { numRuns: 20 },
    ));

test('any bytes give a preview or a refusal with a cause', () =>
    fc.assert(
        fc.asyncProperty(
            fc.constantFrom('', 'PK\x03\x04', `${HEADERS.join()}\n`),
            fc.uint8Array({ maxLength: 200, size: 'max' }),
            async (prefix, bytes) => {
                const outcome = await readEntries(Buffer.concat([Buffer.from(prefix), bytes])).then(
                    () => 'preview',
                    (error: Error) => error.name,
                );

                expect(outcome).toMatch(/^(preview|ApiError)$/);
            },
        ),
    ));

test.each([
    ['is never closed', ['"Maya Okafor,2A', 'Leo Okafor,5B']],
    ['is closed rows later', ['"Maya Okafor,2A', 'Leo Okafor,5B', 'Ada Okafor",5B']],
])('a quotation mark that %s is refused with its row', async (_description, lines) => {
    await expect(readEntries(joinLines('Name,Class', 'Hana Sato,2A', ...lines))).rejects.toThrow(
        'quotation mark in row 3',
    );
});

test('an address on several lines is one cell', async () => {
    const entries = await readEntries(
        joinLines('Name,Address', 'Maya Okafor,"Flat 2, 1 Alder Road,', 'Springfield, IL"'),
    );

    expect(entries.addedStudents).toHaveLength(1);
});

test('an .xls workbook is refused with the formats to use', async () => {
    const xlsSignature = Buffer.from('d0cf11e0a1b11ae10000', 'hex');

    await expect(readEntries(xlsSignature)).rejects.toThrow('Save it as “CSV UTF-8”');
});

function declareUnpackedSize(zipFile: Buffer, byteCount: number) {
    zipFile.writeUInt32LE(
        byteCount,
        zipFile.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
    );
    return zipFile;
}

test.each(['users.csv', 'xl/workbook.xml'])(
    'a zip bomb in %s is refused with the limit',
    async (path) => {
        const bomb = declareUnpackedSize(buildZipFile({ [path]: Buffer.alloc(1000) }), 2 ** 31);

        await expect(readEntries(bomb)).rejects.toThrow('The limit is 100 MB');
    },
);

test.each(['users.csv', 'xl/workbook.xml'])(
    'a zip that understates the size of %s is refused',
    async (path) => {
        const bomb = declareUnpackedSize(buildZipFile({ [path]: Buffer.alloc(1_000_000) }), 100);

        await expect(readEntries(bomb)).rejects.toThrow('damaged');
    },
);

test('a zip with a corrupted byte is refused', async () => {
    const zipFile = Buffer.from(
        zipSync({ 'roster.csv': Buffer.from('Name\nMaya Okafor') }, { level: 0 }),
    );
    zipFile.write('K', zipFile.indexOf('Maya'));

    await expect(readEntries(zipFile)).rejects.toThrow('damaged');
});
