import type { Context } from '../context';
import { invalidateStudents } from '../access/guardians';
import { ACCESS_TOPICS } from '../custody/access-change';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { deleteQueuedMail } from '../mail/queue';
import { lockSchool } from '../people/queries';
import { deactivateUser } from '../people/rules';
import { rooms } from '../realtime/commands';
import { deleteRosterImports } from '../roster-import/queries';
import { redactCopiedText } from './copied-text';
import { recordErasedIdentifiers } from './identifier-queries';
import { eraseOwnRows } from './own-rows';
import {
    deleteAccountWithoutUsers,
    deleteRedeemedInvites,
    listDueRequests,
} from './request-queries';
import { listErasureSubjects, lockRequestingAccount, type ErasureSubject } from './subject';

async function eraseUser(
    transaction: Context,
    subject: ErasureSubject,
    accountEmail: string,
): Promise<void> {
    await deactivateUser(transaction, subject.schoolId, subject.id);
    await recordErasedIdentifiers(transaction, subject);
    await redactCopiedText(transaction, subject, accountEmail);
    await eraseOwnRows(transaction, subject);
    if (subject.email && subject.email !== accountEmail)
        await deleteQueuedMail(transaction, subject.email);
    await invalidateStudents(transaction, subject.schoolId, subject.studentIds, ACCESS_TOPICS);
}

/** Deletes the sign-in, with its devices and queued mail, unless a school still has a user of it. */
export async function eraseAccountIfUnused(transaction: Context, authId: string): Promise<void> {
    const deletedAccount = await deleteAccountWithoutUsers(transaction, authId);
    if (!deletedAccount) return;
    await deleteQueuedMail(transaction, deletedAccount.email);
    transaction.realtime.reauthenticate([rooms.forAccount(authId)]);
}

/** Erases all of a person's roles in one school. Answers 404 unless they asked, and 409 for the last admin. */
export function erasePerson(context: Context, schoolId: string, userId: string): Promise<void> {
    return runTransaction(context, async (transaction) => {
        await lockSchool(transaction, schoolId);
        const account = requireFound(
            await lockRequestingAccount(transaction, schoolId, userId),
            'deletion request',
        );
        for (const subject of await listErasureSubjects(transaction, schoolId, account)) {
            await eraseUser(transaction, subject, account.email);
        }
        await deleteRedeemedInvites(transaction, schoolId, account.id);
        await deleteRosterImports(transaction, schoolId);
        await eraseAccountIfUnused(transaction, account.id);
        transaction.realtime.invalidate([rooms.forAdmins(schoolId)], ['roster_import']);
    });
}

/** A request that cannot be carried out, such as a last admin's, stays open and delays no other. */
export async function eraseDuePeople(context: Context): Promise<void> {
    for (const { schoolId, userId } of await listDueRequests(context)) {
        try {
            await erasePerson(context, schoolId, userId);
        } catch (error) {
            context.logger.warn({ error, userId }, 'Due erasure was not carried out');
        }
    }
}
