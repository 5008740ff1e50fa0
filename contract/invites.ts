import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { roleSchema } from './roles';

export const INVITE_VALIDITY_DAYS = 14;
export const INVITE_CODE_LENGTH = 16;
export const MAX_INVITE_BATCH_SIZE = 500;

/** Ignores case, spaces and dashes, and reads the letters that codes omit as their look-alike digits. */
export function normalizeInviteCode(text: string): string {
    return text
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\s\p{P}\p{Cf}\u2212]/gu, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
}

const inviteCodeSchema = createTextSchema(60).refine(
    (text) => normalizeInviteCode(text).length === INVITE_CODE_LENGTH,
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
);

/** The only reply that holds the code, since the server stores just its hash. */
const issuedInviteSchema = z.object({
    code: z.string(),
    role: roleSchema,
    personName: z.string().nullable(),
    /** The class and name of a child in whose schoolbag the letter can go home. */
    wardLabel: z.string().nullable(),
    mailedTo: z.string().nullable(),
    /** The person had been invited before. */
    isReminder: z.boolean(),
    expiresAt: timestampSchema,
    appUrl: z.string(),
});
export type IssuedInvite = z.infer<typeof issuedInviteSchema>;

const unjoinedPersonSchema = z.object({
    userId: idSchema,
    name: z.string(),
    role: roleSchema,
    email: z.string().nullable(),
    lastInvitedAt: timestampSchema.nullable(),
    hasUsableInvite: z.boolean(),
});
export type UnjoinedPerson = z.infer<typeof unjoinedPersonSchema>;

const roleInviteSchema = z.object({
    inviteId: idSchema,
    role: roleSchema,
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
});
export type RoleInvite = z.infer<typeof roleInviteSchema>;

const inviteOverviewSchema = z.object({
    joinedCount: z.number(),
    unjoinedPeople: z.array(unjoinedPersonSchema),
    roleInvites: z.array(roleInviteSchema),
});
export type InviteOverview = z.infer<typeof inviteOverviewSchema>;

const joinRequestSchema = z.object({
    inviteId: idSchema,
    role: roleSchema,
    personName: z.string(),
    rosterEmail: z.string().nullable(),
    rosterPhone: z.string().nullable(),
    requesterEmail: z.string(),
    requestedAt: timestampSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

const membershipSchema = z.object({
    joinRequests: z.array(
        z.object({
            inviteId: idSchema,
            schoolName: z.string(),
            state: z.enum(['pending', 'declined']),
        }),
    ),
    /** Schools that have removed one of the account's roles. */
    formerSchoolNames: z.array(z.string()),
});
export type Membership = z.infer<typeof membershipSchema>;

export const inviteEndpoints = {
    getInviteOverview: defineEndpoint({
        method: 'GET',
        path: '/invites',
        access: ['admin'],
        input: emptySchema,
        output: inviteOverviewSchema,
    }),
    /** A code that is tied to no person. Repeating `requestId` replaces that request's code. */
    createRoleInvite: defineEndpoint({
        method: 'POST',
        path: '/invites',
        access: ['admin'],
        input: z.object({ requestId: idSchema, role: roleSchema }),
        output: issuedInviteSchema,
    }),
    /** A code for each of `userIds` who has not joined. Repeating `requestId` mails nobody twice. */
    invitePeople: defineEndpoint({
        method: 'POST',
        path: '/personal-invites',
        access: ['admin'],
        input: z.object({
            requestId: idSchema,
            userIds: z.array(idSchema).min(1).max(MAX_INVITE_BATCH_SIZE),
            sendsMail: z.boolean(),
        }),
        output: z.array(issuedInviteSchema),
    }),
    revokeInvite: defineEndpoint({
        method: 'DELETE',
        path: '/invites/:inviteId',
        access: ['admin'],
        input: z.object({ inviteId: idSchema }),
        output: z.void(),
    }),
    /** Revokes every unused code of one person. */
    revokePersonalInvites: defineEndpoint({
        method: 'DELETE',
        path: '/personal-invites/:userId',
        access: ['admin'],
        input: z.object({ userId: idSchema }),
        output: z.void(),
    }),
    listJoinRequests: defineEndpoint({
        method: 'GET',
        path: '/join-requests',
        access: ['admin'],
        input: emptySchema,
        output: z.array(joinRequestSchema),
    }),
    decideJoinRequest: defineEndpoint({
        method: 'PUT',
        path: '/join-requests/:inviteId',
        access: ['admin'],
        input: z.object({ inviteId: idSchema, decision: z.enum(['accepted', 'declined']) }),
        output: z.void(),
    }),
    /** `userId` is null while the request waits for the office. */
    redeemInvite: defineEndpoint({
        method: 'POST',
        path: '/me/invites',
        access: 'account',
        input: z.object({ code: inviteCodeSchema }),
        output: z.object({ userId: idSchema.nullable(), schoolName: z.string() }),
    }),
    /** What explains a role that the account does not have. */
    getMembership: defineEndpoint({
        method: 'GET',
        path: '/me/membership',
        access: 'account',
        input: emptySchema,
        output: membershipSchema,
    }),
};
