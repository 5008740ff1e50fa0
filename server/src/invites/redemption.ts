import pg from 'pg';
import { ApiError } from '../../../contract/errors';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import type { Context } from '../context';
import { sql } from '../database/database';
import { recordJoinedIdentifiers } from '../erasure/identifier-queries';
import { requireFound } from '../http/errors';
import { enqueueMail } from '../mail/queue';
import { notifyOffice } from '../notifications/send';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { hashInviteCode } from './issue';
import { buildConfirmationMail } from './mails';
import {
    attachAccount,
    deleteUnusedUser,
    findRoleHolder,
    insertAccountUser,
    lockAccount,
    lockInvite,
    lockUnjoinedPerson,
    setInviteState,
    type LockedInvite,
    type RoleHolder,
    type RosterPerson,
} from './redemption-queries';

const FOREIGN_KEY_VIOLATION = '23503';

const UNKNOWN_CODE = 'That invite code was not found. Check it, or ask your school for a new one.';
const UNUSABLE_CODE =
    'That invite code has expired or was already used. Ask your school for a new one.';
const REMOVED_ROLE =
    'The school removed this role from this sign-in. The office can restore it under People.';
const DUPLICATE_ROLE =
    'This sign-in already has this role at this school. The office can link children or classes to it. Two people each need their own e-mail address.';

function createRefusal(message: string): ApiError {
    return new ApiError('conflict', message, { code: message });
}

/** Someone who joined with a general code takes over their roster record, if nothing would be lost. */
async function discardDuplicateUser(transaction: Context, holder: RoleHolder): Promise<void> {
    if (holder.deletionRequestedAt) throw createRefusal(DUPLICATE_ROLE);
    try {
        await deleteUnusedUser(transaction, holder.id);
    } catch (error) {
        const isInUse = error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
        throw isInUse ? createRefusal(DUPLICATE_ROLE) : error;
    }
}

/** Returns the id of the user through which the account now has the invite's role. */
async function grantRole(
    transaction: Context,
    invite: LockedInvite,
    authId: string,
    person: RosterPerson | undefined,
): Promise<string> {
    await setInviteState(transaction, invite.id, 'accepted', authId);
    transaction.realtime.reauthenticate([rooms.forAccount(authId)]);
    transaction.realtime.invalidate([rooms.forAdmins(invite.schoolId)], ['invites', 'people']);

    const holder = await findRoleHolder(transaction, authId, invite);
    if (holder && !holder.active) throw createRefusal(REMOVED_ROLE);
    if (!person) {
        if (holder)
            throw createRefusal(`You have already joined ${invite.schoolName} in this role.`);
        return insertAccountUser(transaction, authId, invite);
    }
    if (holder) await discardDuplicateUser(transaction, holder);
    await recordJoinedIdentifiers(transaction, person.id, person);
    await attachAccount(transaction, person.id, authId);
    return person.id;
}

async function requestConfirmation(
    transaction: Context,
    invite: LockedInvite,
    authId: string,
    person: RosterPerson,
): Promise<void> {
    await setInviteState(transaction, invite.id, 'pending', authId);
    await notifyOffice(transaction, invite.schoolId, {
        kind: 'join_request',
        subjectId: person.id,
        body: `The invite for ${person.name} was used from an address that is not on the roster. Please confirm who it is.`,
    });
    transaction.realtime.invalidate([rooms.forAdmins(invite.schoolId)], ['invites']);
}

/** `userId` is null while the office has to confirm. A refusal leaves the code unused. */
export async function redeemInvite(
    transaction: Context,
    authId: string,
    code: string,
): Promise<{ userId: string | null; schoolName: string }> {
    const account = requireFound(await lockAccount(transaction, authId), 'account');
    const invite = await lockInvite(transaction, sql`code_hash = ${hashInviteCode(code)}`);
    if (!invite) throw new ApiError('not_found', UNKNOWN_CODE, { code: UNKNOWN_CODE });
    const { schoolName } = invite;

    const isRetry = invite.redeemedBy === authId;
    if (isRetry && invite.isPending) return { userId: null, schoolName };
    if (isRetry && invite.state === 'accepted') {
        const holder = await findRoleHolder(transaction, authId, invite);
        if (holder?.active) return { userId: holder.id, schoolName };
    }

    const person = invite.userId ? await lockUnjoinedPerson(transaction, invite.userId) : undefined;
    if (!invite.isUsable || (invite.userId && !person)) throw createRefusal(UNUSABLE_CODE);
    if (person && person.email?.toLowerCase() !== account.email) {
        await requestConfirmation(transaction, invite, authId, person);
        return { userId: null, schoolName };
    }
    return { userId: await grantRole(transaction, invite, authId, person), schoolName };
}

export async function decideJoinRequest(
    transaction: Context,
    actor: Actor,
    { inviteId, decision }: { inviteId: string; decision: 'accepted' | 'declined' },
): Promise<void> {
    assertUnrestrictedInSchool(actor);
    const { schoolId } = actor;
    const filter = sql`id = ${inviteId} AND school_id = ${schoolId}`;
    const invite = requireFound(await lockInvite(transaction, filter), 'request');
    const authId = requireFound(invite.redeemedBy, 'request');
    if (invite.state === decision) return;
    const person = invite.userId && (await lockUnjoinedPerson(transaction, invite.userId));
    if (!invite.isPending || !person)
        throw new ApiError('conflict', 'This request is no longer waiting.');

    if (decision === 'declined') {
        await setInviteState(transaction, invite.id, 'declined', authId);
        transaction.realtime.invalidate(
            [rooms.forAdmins(schoolId), rooms.forAccount(authId)],
            ['invites'],
        );
        return;
    }
    const account = requireFound(await lockAccount(transaction, authId), 'request');
    await grantRole(transaction, invite, authId, person);
    await enqueueMail(
        transaction,
        buildConfirmationMail(account.email, invite.schoolName, transaction.settings.PUBLIC_URL),
    );
}
