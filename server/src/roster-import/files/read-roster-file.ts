import { ApiError } from '../../../../contract/errors';
import {
    findOneRosterEntry,
    isOneRosterUserTable,
    readOneRosterFiles,
    readUserTable,
} from '../oneroster/files';
import type { OneRosterDocument } from '../oneroster/document';
import { countKnownHeaders } from '../spreadsheet/columns';
import { buildSpreadsheetDocument, type SpreadsheetDocument } from '../spreadsheet/document';
import { isLegacyEncoded, readCsvTable } from './csv';
import { isWorkbook, readWorksheets, type Worksheet } from './xlsx';
import { isZipFile, openZip, type ZipEntry } from './zip';

/** A parsed roster, before any option of the admin's has been applied. */
export type RosterDocument = (OneRosterDocument | SpreadsheetDocument) & {
    isLegacyEncoded?: boolean;
};

function readTables(sheets: Worksheet[]): RosterDocument {
    // Read as a class list, users.csv would make a student of every teacher and parent.
    const userTable = sheets.find(isOneRosterUserTable);
    return userTable ? readUserTable(userTable) : buildSpreadsheetDocument(sheets);
}

function readCsvFile(bytes: Buffer): RosterDocument {
    const sheet = { sheetName: '', ...readCsvTable(bytes, 'The file', countKnownHeaders) };
    return { ...readTables([sheet]), isLegacyEncoded: isLegacyEncoded(bytes) };
}

async function readArchive(entries: ZipEntry[]): Promise<RosterDocument> {
    if (isWorkbook(entries)) return readTables(await readWorksheets(entries, countKnownHeaders));
    if (findOneRosterEntry(entries, 'users')) return readOneRosterFiles(entries);
    const [csvEntry, ...otherEntries] = entries.filter(({ path }) =>
        /(^|\/)[^./][^/]*\.csv$/i.test(path),
    );
    if (csvEntry && otherEntries.length === 0) return readCsvFile(await csvEntry.readBytes());
    throw new ApiError(
        'invalid_input',
        'The file holds no users.csv, so it is not a OneRoster export. Upload a OneRoster zip, or one CSV or .xlsx file.',
    );
}

/** Recognises the format by content, since file names and extensions are often wrong. */
export async function readRosterFile(bytes: Buffer): Promise<RosterDocument> {
    return isZipFile(bytes) ? readArchive(await openZip(bytes)) : readCsvFile(bytes);
}
