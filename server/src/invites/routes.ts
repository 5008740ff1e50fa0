import { inviteEndpoints } from '../../../contract/invites';
import { ALL_ROLES } from '../../../contract/roles';
import {
    assertUnrestrictedInSchool,
    isRestrictedInSchool,
    listWithheldUserIds,
} from '../access/restricted-employees';
import { requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { rooms } from '../realtime/commands';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import type { Actor } from '../session/authenticate';
import { issuePersonalInvites, issueRoleInvite } from './distribution';
import { deleteOpenInvites, getInviteOverview, getMembership, listJoinRequests } from './queries';
import { decideJoinRequest, redeemInvite } from './redemption';

const REDEMPTION_LIMIT: RateLimit = {
    name: 'invite-redemption',
    maxCount: 20,
    windowSeconds: 10 * 60,
    message: 'Too many invite codes were tried. Try again in 10 minutes.',
};

/** Runs `work` in a transaction, after which every admin's Invites screen refetches. */
function changeInvites<Result>(
    context: Context,
    actor: Actor,
    work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
    assertUnrestrictedInSchool(actor);
    return runTransaction(context, (transaction) => {
        transaction.realtime.invalidate([rooms.forAdmins(actor.schoolId)], ['invites']);
        return work(transaction);
    });
}

export const inviteRoutes = [
    defineRoute(inviteEndpoints.getInviteOverview, async ({ context, actor }) => {
        const overview = await getInviteOverview(context, actor.schoolId);
        const withheldIds = await listWithheldUserIds(context, actor);
        const unjoinedPeople = overview.unjoinedPeople.filter(
            ({ userId }) => !withheldIds.includes(userId),
        );
        return { ...overview, unjoinedPeople };
    }),

    defineRoute(inviteEndpoints.createRoleInvite, ({ context, actor, input }) =>
        changeInvites(context, actor, (transaction) => issueRoleInvite(transaction, actor, input)),
    ),

    defineRoute(inviteEndpoints.invitePeople, ({ context, actor, input }) =>
        changeInvites(context, actor, (transaction) =>
            issuePersonalInvites(transaction, actor, input),
        ),
    ),

    defineRoute(inviteEndpoints.revokeInvite, ({ context, actor, input }) =>
        changeInvites(context, actor, async (transaction) => {
            const [invite] = await deleteOpenInvites(
                transaction,
                actor.schoolId,
                sql`id = ${input.inviteId}`,
            );
            requireFound(invite, 'unused invite');
        }),
    ),

    defineRoute(inviteEndpoints.revokePersonalInvites, ({ context, actor, input }) =>
        changeInvites(context, actor, async (transaction) => {
            await requireSchoolUsers(transaction, actor.schoolId, ALL_ROLES, [input.userId]);
            await deleteOpenInvites(transaction, actor.schoolId, sql`user_id = ${input.userId}`);
        }),
    ),

    defineRoute(inviteEndpoints.listJoinRequests, async ({ context, actor }) =>
        isRestrictedInSchool(actor) ? [] : listJoinRequests(context, actor.schoolId),
    ),

    defineRoute(inviteEndpoints.decideJoinRequest, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => decideJoinRequest(transaction, actor, input)),
    ),

    defineRoute(inviteEndpoints.redeemInvite, async ({ context, session, input }) => {
        await consumeRateLimit(context, REDEMPTION_LIMIT, session.authId);
        return runTransaction(context, (transaction) =>
            redeemInvite(transaction, session.authId, input.code),
        );
    }),

    defineRoute(inviteEndpoints.getMembership, ({ context, session }) =>
        getMembership(context, session.authId),
    ),
];
