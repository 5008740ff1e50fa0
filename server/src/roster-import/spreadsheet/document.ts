import { ApiError } from '../../../../contract/errors';
import type { PreviewEntry } from '../../../../contract/roster-import';
import { compareTables } from '../files/table';
import type { Worksheet } from '../files/xlsx';
import { hasStudentNameColumn, matchColumns } from './columns';

export type SpreadsheetRow = { location: string; cells: string[] };

export type SpreadsheetDocument = {
    format: 'spreadsheet';
    headers: string[];
    rows: SpreadsheetRow[];
    /** Worksheets that list students under other headers than the ones that were read. */
    rejectedSheets: PreviewEntry[];
};

function buildLayoutKey({ headers }: Worksheet): string {
    return headers.join('\t').trimEnd().toLowerCase();
}

function hasStudents({ headers }: Worksheet): boolean {
    return hasStudentNameColumn(matchColumns(headers));
}

/** Joins a workbook with one worksheet for each class. The sheet's name becomes the first column. */
function joinSheets(sheets: Worksheet[]): SpreadsheetRow[] {
    return sheets.flatMap(({ sheetName, rows }) =>
        rows.map(({ rowNumber, cells }) => ({
            location: `${sheetName}, row ${rowNumber}`,
            cells: [sheetName, ...cells],
        })),
    );
}

export function buildSpreadsheetDocument(allSheets: Worksheet[]): SpreadsheetDocument {
    const sheets = allSheets.filter(({ rows }) => rows.length > 0);
    const [mainSheet] = sheets.toSorted(compareTables);
    if (!mainSheet) throw new ApiError('invalid_input', 'The file has no rows under its header.');

    const joinedSheets = sheets.filter(
        (sheet) => buildLayoutKey(sheet) === buildLayoutKey(mainSheet),
    );
    const rejectedSheets = sheets
        .filter((sheet) => !joinedSheets.includes(sheet) && hasStudents(sheet))
        .map(({ sheetName }) => ({
            title: `Sheet ${sheetName}`,
            detail: `Its columns differ from those of ${mainSheet.sheetName}. Import it as a file of its own.`,
        }));
    if (joinedSheets.length > 1) {
        const headers = ['Sheet name', ...mainSheet.headers];
        return { format: 'spreadsheet', headers, rows: joinSheets(joinedSheets), rejectedSheets };
    }
    const rows = mainSheet.rows.map(({ rowNumber, cells }) => ({
        location: `Row ${rowNumber}`,
        cells,
    }));
    return { format: 'spreadsheet', headers: mainSheet.headers, rows, rejectedSheets };
}
