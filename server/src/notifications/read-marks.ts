import type { Context } from '../context';
import { sql } from '../database/database';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { listUnreadSequences, markReadWhere, type ReadNotification } from './queries';
import { getNotificationSettings, saveReadThroughSequence } from './settings-queries';

/** Updates the badge on the account's devices, and the read count that staff see on a notice. */
function publishReadMarks({ realtime }: Context, authId: string, rows: ReadNotification[]): void {
    if (rows.length === 0) return;
    realtime.invalidate([rooms.forAccount(authId)], ['notifications']);
    const staffRooms = rows
        .filter(({ kind }) => kind === 'notice')
        .map(({ schoolId }) => rooms.forStaff(schoolId));
    if (staffRooms.length > 0) realtime.invalidate([...new Set(staffRooms)], ['notices']);
}

export async function markRead(
    context: Context,
    authId: string,
    sequences: number[],
): Promise<void> {
    const rows = await markReadWhere(context, authId, sql`sequence = ANY (${sequences})`);
    publishReadMarks(context, authId, rows);
}

export async function markAllRead(
    context: Context,
    authId: string,
    throughSequence: number,
): Promise<void> {
    const { readThroughSequence } = await getNotificationSettings(context, authId);
    const rows = await markReadWhere(
        context,
        authId,
        sql`sequence > ${readThroughSequence} AND sequence <= ${throughSequence}`,
    );
    // Taken from stored rows, because `throughSequence` may lie beyond every notification.
    const lastSequence = rows.reduce(
        (max, row) => Math.max(max, row.sequence),
        readThroughSequence,
    );
    await saveReadThroughSequence(context, authId, lastSequence);
    publishReadMarks(context, authId, rows);
}

/** Marks the actor's notifications about one thread, notice, emergency or run as read. */
export async function markSubjectRead(
    context: Context,
    actor: Actor,
    subjectId: string,
): Promise<void> {
    const sequences = await listUnreadSequences(context, actor.userId, subjectId);
    if (sequences.length > 0) await markRead(context, actor.authId, sequences);
}
