import { raw } from 'sql-template-tag';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { createRedactor, type Redaction, type Redactor } from './redactor';
import { ERASED_FETCHER_NAME, ERASED_NAME_BY_ROLE, type ErasureSubject } from './subject';

/** The rows of one text column that concern the subject. */
type TextScope = { table: string; column: string; filter: Sql };

type OtherNames = { adultNames: string[]; childAndPlaceNames: string[] };

async function listRedactions(
    { database }: Context,
    subject: ErasureSubject,
    accountEmail: string,
): Promise<Redaction[]> {
    const names = await database.query<{ name: string; isFetcher: boolean }>(sql`
        SELECT name, is_fetcher FROM former_names WHERE user_id = ${subject.id}
        UNION
        SELECT name, true FROM fetchers WHERE guardian_id = ${subject.id}
    `);
    const contactDetails = [accountEmail, subject.email, subject.phone].flatMap(
        (term) => term || [],
    );
    return [
        ...contactDetails.map((term) => ({ term, replacement: '[erased]' })),
        ...[...names, { name: subject.name, isFetcher: false }].map(({ name, isFetcher }) => ({
            term: name,
            replacement: isFetcher ? ERASED_FETCHER_NAME : ERASED_NAME_BY_ROLE[subject.role],
        })),
    ];
}

/** The other names that can appear in the same rows as the subject's. */
function listOtherNames(
    { database }: Context,
    { id, role, schoolId, studentIds }: ErasureSubject,
): Promise<OtherNames> {
    return database.queryOne(sql`
        WITH adults AS (
            SELECT id, name FROM users
            WHERE school_id = ${schoolId} AND id <> ${id}
                AND (auth_id = (SELECT auth_id FROM users WHERE id = ${id})) IS NOT TRUE
                AND (
                    id IN (SELECT guardian_id FROM guardian_links WHERE student_id = ANY (${studentIds}))
                    OR (role = ${role} AND role <> 'guardian')
                )
        )
        SELECT
            ARRAY(
                SELECT name FROM adults
                UNION SELECT name FROM fetchers WHERE guardian_id IN (SELECT id FROM adults)
            ) AS adult_names,
            ARRAY(
                SELECT name FROM students WHERE id = ANY (${studentIds})
                UNION SELECT gate FROM teams WHERE school_id = ${schoolId}
                UNION SELECT name FROM routes WHERE school_id = ${schoolId}
            ) AS child_and_place_names
    `);
}

function buildNotificationScope({ schoolId, studentIds }: ErasureSubject, filter: Sql): TextScope {
    const recipientIds = sql`ARRAY(
        SELECT guardian_id FROM guardian_links WHERE student_id = ANY (${studentIds})
        UNION SELECT id FROM users WHERE school_id = ${schoolId} AND role <> 'guardian'
    )`;
    return {
        table: 'notifications',
        column: 'body',
        filter: sql`user_id = ANY (${recipientIds}) AND ${filter}`,
    };
}

/** Pickups at which the subject or one of their fetchers showed a pass. */
function listHandOverScopes(subject: ErasureSubject): TextScope[] {
    const filter = sql`pickup_id = ANY (ARRAY(
        SELECT pickup_id FROM releases WHERE holder_id = ANY (${subject.holderIds})
        UNION
        SELECT unnest(pickup_ids) FROM verifications JOIN passes ON passes.id = pass_id
        WHERE holder_id = ANY (${subject.holderIds})
    ))`;
    return [
        { table: 'pickup_events', column: 'detail', filter },
        buildNotificationScope(subject, filter),
    ];
}

function listStudentScopes(subject: ErasureSubject): TextScope[] {
    const isOwnStudent = sql`student_id = ANY (${subject.studentIds})`;
    const filter = sql`pickup_id = ANY (ARRAY(SELECT id FROM pickups WHERE ${isOwnStudent}))`;
    // Staff still need the name on an emergency whose child is waiting, to check it against an ID.
    const isPastEmergencyFetcher = sql`id IN (
        SELECT emergencies.fetcher_id FROM emergencies JOIN pickups ON pickups.id = pickup_id
        WHERE ${filter} AND (withdrawn_at IS NOT NULL OR status <> ALL (${OPEN_STATUSES}))
    )`;
    return [
        { table: 'pickup_events', column: 'detail', filter },
        { table: 'pickup_events', column: 'reason', filter },
        { table: 'emergencies', column: 'reason', filter },
        { table: 'releases', column: 'collector_name', filter },
        { table: 'fetchers', column: 'name', filter: isPastEmergencyFetcher },
        buildNotificationScope(subject, isOwnStudent),
    ];
}

function listCommunicationScopes({ id, studentIds }: ErasureSubject): TextScope[] {
    const threadIds = sql`ARRAY(
        SELECT id FROM threads WHERE guardian_id = ${id} OR peer_id = ${id} OR student_id = ANY (${studentIds})
        UNION SELECT thread_id FROM messages WHERE sender_id = ${id}
    )`;
    const noticeIds = sql`ARRAY(
        SELECT id FROM notices WHERE sender_id = ${id}
        UNION
        SELECT notices.id FROM notifications JOIN notices ON notices.id = subject_id AND audience = 'student'
        WHERE user_id = ${id}
    )`;
    const isNoticeCopy = sql`(user_id, sequence) IN (
        SELECT guardian_id, notification_sequence FROM notice_recipients WHERE notice_id = ANY (${noticeIds})
    )`;
    return [
        { table: 'messages', column: 'body', filter: sql`thread_id = ANY (${threadIds})` },
        { table: 'notices', column: 'body', filter: sql`id = ANY (${noticeIds})` },
        { table: 'notifications', column: 'body', filter: isNoticeCopy },
    ];
}

/** A replaced substitute leaves no trace on the run, so all of the school's bus alerts are read. */
function listBusScopes({ role, schoolId }: ErasureSubject): TextScope[] {
    if (role !== 'driver') return [];
    const filter = sql`kind IN ('bus_change', 'bus_problem')
        AND user_id IN (SELECT id FROM users WHERE school_id = ${schoolId})`;
    return [{ table: 'notifications', column: 'body', filter }];
}

async function redactScope(
    { database }: Context,
    scope: TextScope,
    redact: Redactor,
): Promise<void> {
    const table = raw(scope.table);
    const column = raw(scope.column);
    const rows = await database.query<{ original: string }>(
        sql`SELECT DISTINCT ${column} AS original FROM ${table} WHERE ${scope.filter} AND ${column} IS NOT NULL`,
    );
    const originals = rows.map(({ original }) => original).filter((text) => redact(text) !== text);
    if (originals.length === 0) return;
    await database.query(sql`
        UPDATE ${table} SET ${column} = edits.redacted
        FROM unnest(${originals}::text[], ${originals.map(redact)}::text[]) edits (original, redacted)
        WHERE ${scope.filter} AND ${column} = edits.original
    `);
}

/** Removes the subject's names and contact details from text that stays. Run it before deleting their rows. */
export async function redactCopiedText(
    transaction: Context,
    subject: ErasureSubject,
    accountEmail: string,
): Promise<void> {
    const redactions = await listRedactions(transaction, subject, accountEmail);
    const { adultNames, childAndPlaceNames } = await listOtherNames(transaction, subject);
    const protectedNames = [...adultNames, ...childAndPlaceNames];

    const redactAll = createRedactor(redactions, protectedNames);
    for (const scope of listHandOverScopes(subject))
        await redactScope(transaction, scope, redactAll);

    // Both parents may have approved the same grandmother, who stays in the other one's history.
    const sharedNames = new Set(adultNames.map((name) => name.toLowerCase()));
    const unsharedRedactions = redactions.filter(
        ({ term }) => !sharedNames.has(term.toLowerCase()),
    );
    const redactUnshared = createRedactor(unsharedRedactions, protectedNames);
    const scopes = [
        ...listStudentScopes(subject),
        ...listCommunicationScopes(subject),
        ...listBusScopes(subject),
    ];
    for (const scope of scopes) await redactScope(transaction, scope, redactUnshared);
}
