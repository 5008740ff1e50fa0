import { z } from 'zod';

/** The position of a notification in a feed, or of a message in a thread. */
export const sequenceSchema = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);

/** Without `beforeSequence`, the newest page is returned. */
export const pageInputShape = {
    beforeSequence: z.coerce.number<number>().int().min(0).max(Number.MAX_SAFE_INTEGER).optional(),
};

/** `nextBeforeSequence` is null on the oldest page. */
export const pageOutputShape = { nextBeforeSequence: z.number().nullable() };

export type Page = { nextBeforeSequence: number | null };

/** `rows` are newest first. A row beyond `pageSize` shows that an older page exists. */
export function splitPage<Row extends { sequence: number }>(
    rows: Row[],
    pageSize: number,
): Page & { rows: Row[] } {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return { rows: rows.slice(0, pageSize), nextBeforeSequence: lastRow?.sequence ?? null };
}

export function sortNewestFirst<Row extends { sequence: number }>(rows: readonly Row[]): Row[] {
    return [...rows].sort((first, second) => second.sequence - first.sequence);
}
