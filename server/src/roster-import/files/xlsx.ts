import { zipSync, type Zippable } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../../../contract/errors';
import { normalizeText } from '../roster/values';
import { cleanCell, extractTable, type HeaderCounter, type Table } from './table';
import type { ZipEntry } from './zip';

export type Worksheet = Table & { sheetName: string };

export function isWorkbook(entries: ZipEntry[]): boolean {
    return entries.some(({ path }) => path.startsWith('xl/'));
}

/** The library's own unzipping has no size limit, so it gets only entries that have passed ours. */
async function repackEntries(entries: ZipEntry[]): Promise<Buffer> {
    const files: Zippable = {};
    for (const { path, readBytes } of entries) {
        if (/\.(xml|rels)$/.test(path)) files[path] = await readBytes();
    }
    return Buffer.from(zipSync(files, { level: 0 }).buffer);
}

function formatCell(value: unknown): string {
    if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
    return cleanCell(String(value ?? ''));
}

export async function readWorksheets(
    entries: ZipEntry[],
    countKnownHeaders: HeaderCounter,
): Promise<Worksheet[]> {
    const sheets = await readXlsxFile(await repackEntries(entries)).catch(() => {
        throw new ApiError(
            'invalid_input',
            'The workbook cannot be read. Save it again as .xlsx or as “CSV UTF-8”.',
        );
    });
    return sheets.map(({ sheet, data }) => {
        const rows = data
            .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
            .filter(({ cells }) => cells.some(Boolean));
        return { sheetName: normalizeText(sheet), ...extractTable(rows, countKnownHeaders) };
    });
}
