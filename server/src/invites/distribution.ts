import type { IssuedInvite } from '../../../contract/invites';
import { ALL_ROLES, type Role } from '../../../contract/roles';
import { requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { sql } from '../database/database';
import { enqueueMails } from '../mail/queue';
import type { Actor } from '../session/authenticate';
import { createInvite, createInvites } from './issue';
import { buildInviteMail } from './mails';
import { deleteOpenInvites, getSchoolName, listInviteCandidates } from './queries';

export async function issueRoleInvite(
    transaction: Context,
    { schoolId, userId: createdBy }: Actor,
    { requestId, role }: { requestId: string; role: Role },
): Promise<IssuedInvite> {
    await deleteOpenInvites(
        transaction,
        schoolId,
        sql`user_id IS NULL AND request_id = ${requestId}`,
    );
    const invite = await createInvite(transaction, { schoolId, createdBy, requestId, role });
    return { ...invite, appUrl: transaction.settings.PUBLIC_URL };
}

/** Earlier codes stay valid, so that a reminder does not void the letter in a schoolbag. */
export async function issuePersonalInvites(
    transaction: Context,
    { schoolId, userId: createdBy }: Actor,
    request: { requestId: string; userIds: string[]; sendsMail: boolean },
): Promise<IssuedInvite[]> {
    await requireSchoolUsers(transaction, schoolId, ALL_ROLES, request.userIds);
    const invitees = (await listInviteCandidates(transaction, schoolId, request)).map(
        (candidate) => ({
            ...candidate,
            mailedTo: request.sendsMail && !candidate.wasMailedByRequest ? candidate.email : null,
        }),
    );
    const issuer = { schoolId, createdBy, requestId: request.requestId };
    const appUrl = transaction.settings.PUBLIC_URL;
    const invites = (await createInvites(transaction, issuer, invitees)).map((invite) => ({
        ...invite,
        appUrl,
    }));

    const schoolName = await getSchoolName(transaction, schoolId);
    const mails = invites.flatMap((invite) =>
        invite.mailedTo ? [buildInviteMail(invite.mailedTo, schoolName, invite)] : [],
    );
    await enqueueMails(transaction, mails);
    return invites;
}
