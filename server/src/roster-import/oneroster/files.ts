import { ApiError } from '../../../../contract/errors';
import { decodeText, isLegacyEncoded, readCsvTable } from '../files/csv';
import type { RosterDocument } from '../files/read-roster-file';
import type { Table } from '../files/table';
import type { ZipEntry } from '../files/zip';
import { buildHeaderKey } from '../roster/values';
import { createOneRosterDocument, type OneRosterDocument } from './document';
import {
    addRecords,
    ONEROSTER_COLLECTIONS,
    readJsonCollection,
    toSourceRecord,
    type OneRosterCollection,
    type SourceRecord,
} from './records';

const REQUIRED_COLUMNS = {
    manifest: [],
    orgs: ['sourcedId'],
    users: ['sourcedId', 'givenName', 'familyName'],
    roles: ['userSourcedId', 'role'],
    classes: ['sourcedId', 'title'],
    enrollments: ['classSourcedId', 'userSourcedId'],
};

type FileName = keyof typeof REQUIRED_COLUMNS;

function countOneRosterHeaders(cells: string[]): number {
    return cells.filter((cell) => /sourcedids?$|^propertyname$/.test(buildHeaderKey(cell))).length;
}

export function isOneRosterUserTable({ headers }: Table): boolean {
    const keys = headers.map(buildHeaderKey);
    return REQUIRED_COLUMNS.users.every((name) => keys.includes(name.toLowerCase()));
}

export function findOneRosterEntry(entries: ZipEntry[], fileName: FileName): ZipEntry | undefined {
    const pattern = new RegExp(`(^|/)${fileName}\\.(csv|json)$`, 'i');
    const [entry, ...duplicates] = entries.filter(({ path }) => pattern.test(path));
    if (duplicates.length === 0) return entry;
    throw new ApiError(
        'invalid_input',
        `The zip holds more than one ${fileName} file. Upload one export at a time.`,
    );
}

function toTableRecords({ headers, rows }: Table, fileName: FileName): SourceRecord[] {
    const keys = headers.map(buildHeaderKey);
    const missingColumn = REQUIRED_COLUMNS[fileName].find(
        (name) => !keys.includes(name.toLowerCase()),
    );
    if (missingColumn && rows.length > 0) {
        throw new ApiError('invalid_input', `${fileName}.csv has no ${missingColumn} column.`);
    }
    return rows.map(({ rowNumber, cells }) => ({
        location: `${fileName}.csv, row ${rowNumber}`,
        getField: (name) => {
            const index = keys.indexOf(name.toLowerCase());
            return index < 0 ? undefined : (cells[index] ?? '');
        },
    }));
}

function readCsvRecords(bytes: Uint8Array, fileName: FileName): SourceRecord[] {
    const table = readCsvTable(bytes, `${fileName}.csv`, countOneRosterHeaders);
    return toTableRecords(table, fileName);
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

function readRecords(
    path: string,
    bytes: Uint8Array,
    collection: OneRosterCollection,
): SourceRecord[] {
    if (/\.csv$/i.test(path)) return readCsvRecords(bytes, collection);
    const records = readJsonCollection(parseJson(decodeText(bytes)), collection);
    if (records) return records.map(toSourceRecord);
    throw new ApiError(
        'invalid_input',
        `${collection}.json is not valid JSON with a list of ${collection}.`,
    );
}

/** OneRoster 1.0 has no manifest, so nothing says whether its files list everyone. */
async function readCoverage(entries: ZipEntry[]): Promise<OneRosterDocument['coverage']> {
    const entry = findOneRosterEntry(entries, 'manifest');
    if (!entry || !/\.csv$/i.test(entry.path)) return 'unknown';
    const modes = readCsvRecords(await entry.readBytes(), 'manifest')
        .filter(({ getField }) => /^file\.(users|roles)$/i.test(String(getField('propertyName'))))
        .map(({ getField }) => String(getField('value')).toLowerCase());
    if (modes.includes('delta')) return 'delta';
    return modes.includes('bulk') ? 'complete' : 'unknown';
}

export async function readOneRosterFiles(entries: ZipEntry[]): Promise<RosterDocument> {
    const document = {
        ...createOneRosterDocument(await readCoverage(entries)),
        isLegacyEncoded: false,
    };
    for (const collection of ONEROSTER_COLLECTIONS) {
        const entry = findOneRosterEntry(entries, collection);
        if (!entry) continue;
        const bytes = await entry.readBytes();
        addRecords(document, collection, readRecords(entry.path, bytes, collection));
        document.isLegacyEncoded ||= isLegacyEncoded(bytes);
    }
    return document;
}

/** Reads a users.csv that was uploaded without the rest of its export. */
export function readUserTable(table: Table): OneRosterDocument {
    const document = createOneRosterDocument('unknown');
    addRecords(document, 'users', toTableRecords(table, 'users'));
    return document;
}
