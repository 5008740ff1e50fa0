import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse/sync';
import { ApiError } from '../../../../contract/errors';
import {
    cleanCell,
    compareTables,
    extractTable,
    type HeaderCounter,
    type Table,
    type TableRow,
} from './table';

/** A spreadsheet program's own limit, since some write every blank row. */
const MAX_ROW_COUNT = 1_048_576;
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
/** The start of a PDF, an image or an .xls workbook. */
const BINARY_SIGNATURE_PATTERN = /^(%PDF|.{0,16}\0)/s;

/** Excel saves UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
    return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** Such a file does not name its code page, so `decodeText` may have garbled it. */
export function isLegacyEncoded(bytes: Uint8Array): boolean {
    return !isUtf8(bytes) && !getBOMEncoding(bytes);
}

type ParsedRows = { rows: TableRow[]; malformedRowNumber: number | null };

/** A cell that holds several delimited lines has swallowed the rows after a stray quote. */
function containsRows(cell: string, delimiter: string, columnCount: number): boolean {
    if (columnCount < 2 || !/[\r\n]/.test(cell)) return false;
    // In prose, such as an address, a space or a line break follows each comma.
    return cell.split(delimiter).filter((part) => !/^\s/.test(part)).length >= columnCount;
}

function parseRows(text: string, delimiter: string): ParsedRows {
    const result: ParsedRows = { rows: [], malformedRowNumber: null };
    let rowNumber = 0;

    function addRecord(record: string[]): null {
        if (++rowNumber > MAX_ROW_COUNT) {
            const limit = MAX_ROW_COUNT.toLocaleString('en');
            throw new ApiError('too_large', `The file has too many rows. The limit is ${limit}.`);
        }
        const columnCount = result.rows.at(-1)?.cells.length ?? 0;
        if (record.some((cell) => containsRows(cell, delimiter, columnCount))) {
            result.malformedRowNumber ??= rowNumber;
        }
        const cells = record.map(cleanCell);
        if (cells.some(Boolean)) result.rows.push({ rowNumber, cells });
        return null;
    }

    parse(text, {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        // Trimming would consume a tab delimiter.
        ltrim: delimiter !== '\t',
        relax_column_count: true,
        relax_quotes: true,
        skip_records_with_error: true,
        on_record: addRecord,
        on_skip: () => void (result.malformedRowNumber ??= rowNumber + 1),
    });
    return result;
}

/** csv-parse's own `delimiter_auto` throws on any character outside ASCII. */
function detectDelimiter(text: string, countKnownHeaders: HeaderCounter): string {
    const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
    const [best] = DELIMITERS.map((delimiter) => ({
        delimiter,
        ...extractTable(parseRows(sample, delimiter).rows, countKnownHeaders),
    })).toSorted(compareTables);
    return best?.delimiter ?? ',';
}

/** `fileLabel` starts the sentence of an error, as in "The file" or "users.csv". */
export function readCsvTable(
    bytes: Uint8Array,
    fileLabel: string,
    countKnownHeaders: HeaderCounter,
): Table {
    const text = decodeText(bytes);
    if (BINARY_SIGNATURE_PATTERN.test(text)) {
        throw new ApiError(
            'invalid_input',
            `${fileLabel} is not a CSV, XLSX or zip file. Save it as “CSV UTF-8” or as an .xlsx workbook without a password.`,
        );
    }
    const { rows, malformedRowNumber } = parseRows(text, detectDelimiter(text, countKnownHeaders));
    if (malformedRowNumber !== null) {
        throw new ApiError(
            'invalid_input',
            `${fileLabel} has a quotation mark in row ${malformedRowNumber} that is not closed in that row.`,
        );
    }
    return extractTable(rows, countKnownHeaders);
}
