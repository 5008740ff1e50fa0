import { ApiError } from '../../../../contract/errors';
import { MAX_COLUMN_COUNT } from '../../../../contract/roster-import';
import { normalizeText } from '../roster/values';

/** How many rows may come before the header, such as a title and the date of the export. */
const HEADER_SEARCH_ROW_COUNT = 30;

/** A row that is not blank. `rowNumber` is the one that a spreadsheet program shows. */
export type TableRow = { rowNumber: number; cells: string[] };

export type Table = { headers: string[]; rows: TableRow[]; knownHeaderCount: number };

/** Counts the cells that are column names of the expected format. */
export type HeaderCounter = (cells: string[]) => number;

/** Also unwraps `="0123"` and `'0123`, with which exports keep a number's leading zeros. */
export function cleanCell(text: string): string {
    return text && normalizeText(text).replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
}

/** Orders the table whose header has the most known names first, then the widest. */
export function compareTables(first: Omit<Table, 'rows'>, second: Omit<Table, 'rows'>): number {
    return (
        second.knownHeaderCount - first.knownHeaderCount ||
        second.headers.filter(Boolean).length - first.headers.filter(Boolean).length
    );
}

/** Finds the header among the first rows, and drops what comes before it. */
export function extractTable(rows: TableRow[], countKnownHeaders: HeaderCounter): Table {
    const [header] = rows
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .map(({ cells }, index) => ({
            index,
            headers: cells,
            knownHeaderCount: countKnownHeaders(cells.slice(0, MAX_COLUMN_COUNT)),
        }))
        .toSorted(compareTables);
    if (!header) return { headers: [], rows: [], knownHeaderCount: 0 };
    const { index, headers, knownHeaderCount } = header;
    if (headers.length > MAX_COLUMN_COUNT) {
        throw new ApiError(
            'too_large',
            `The file has too many columns. The limit is ${MAX_COLUMN_COUNT}.`,
        );
    }
    // A report repeats its header on every page.
    const dataRows = rows
        .slice(index + 1)
        .filter(({ cells }) => cells.some((cell, columnIndex) => cell !== headers[columnIndex]));
    return { headers, rows: dataRows, knownHeaderCount };
}
