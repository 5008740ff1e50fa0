import type { Message, NewMessage, ReadMark } from '../../../contract/messages';
import type { Context } from '../context';
import { sql } from '../database/database';

const MESSAGE_COLUMNS = sql`
    id, thread_id, sequence, sender_id, body, sent_at,
    (SELECT name FROM users WHERE users.id = messages.sender_id) AS sender_name,
    ARRAY(
        SELECT user_id FROM thread_reads
        WHERE thread_id = messages.thread_id AND through_sequence >= messages.sequence
            AND user_id <> messages.sender_id
    ) AS read_by`;

export function listMessages(
    { database }: Context,
    threadId: string,
    rowCount: number,
    beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<Message[]> {
    return database.query(sql`
        SELECT ${MESSAGE_COLUMNS} FROM messages
        WHERE thread_id = ${threadId} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowCount}
    `);
}

/** Returns undefined if `messageId` is already taken. */
export function insertMessage(
    { database, clock }: Context,
    senderId: string,
    { messageId, threadId, body }: NewMessage,
): Promise<Message | undefined> {
    return database.queryFirst(sql`
        INSERT INTO messages (id, thread_id, sender_id, body, sent_at)
        VALUES (${messageId}, ${threadId}, ${senderId}, ${body}, ${clock.now()})
        ON CONFLICT (id) DO NOTHING
        RETURNING ${MESSAGE_COLUMNS}
    `);
}

export function findIdenticalMessage(
    { database }: Context,
    senderId: string,
    { messageId, threadId, body }: NewMessage,
): Promise<Message | undefined> {
    return database.queryFirst(sql`
        SELECT ${MESSAGE_COLUMNS} FROM messages
        WHERE id = ${messageId} AND thread_id = ${threadId} AND sender_id = ${senderId} AND body = ${body}
    `);
}

/** Moves the mark forward to a stored message. Returns undefined if it did not move. */
export function advanceReadMark(
    { database }: Context,
    { threadId, userId, throughSequence }: ReadMark,
): Promise<ReadMark | undefined> {
    return database.queryFirst(sql`
        INSERT INTO thread_reads (thread_id, user_id, through_sequence)
        SELECT thread_id, ${userId}, sequence FROM messages
        WHERE thread_id = ${threadId} AND sequence <= ${throughSequence}
        ORDER BY sequence DESC LIMIT 1
        ON CONFLICT (thread_id, user_id) DO UPDATE SET through_sequence = excluded.through_sequence
        WHERE thread_reads.through_sequence < excluded.through_sequence
        RETURNING thread_id, user_id, through_sequence
    `);
}
