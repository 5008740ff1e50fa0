import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
    createTextSchema,
    emptySchema,
    idSchema,
    timeOfDaySchema,
    timestampSchema,
} from './fields';
import { roleSchema } from './roles';

export const schoolSchema = z.object({
    id: idSchema,
    name: z.string(),
    timezone: z.string(),
    platformSchoolId: z.string().nullable(),
    dismissalTime: timeOfDaySchema,
    /** ISO weekdays: Monday is 1. */
    weekdays: z.array(z.number()),
    officePhone: z.string().nullable(),
    changeCutoffTime: timeOfDaySchema.nullable(),
    lateAfterMinutes: z.number(),
});
export type School = z.infer<typeof schoolSchema>;

export const userSchema = z.object({
    id: idSchema,
    authId: idSchema,
    schoolId: idSchema,
    role: roleSchema,
    name: z.string(),
    phone: z.string().nullable(),
    photoUrl: z.string().nullable(),
    /** `pushToken` and `biometricEnabled` are those of the requesting device. */
    pushToken: z.string().nullable(),
    biometricEnabled: z.boolean(),
    deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({
    authId: idSchema,
    sessionId: idSchema,
    /** Revokes `sessionId` and grants nothing else, so a signed-out device may keep it. */
    revocationKey: z.string(),
    email: z.string(),
    /** Null until the person has given their details. */
    name: z.string().nullable(),
    phone: z.string().nullable(),
    users: z.array(userSchema),
    schools: z.array(schoolSchema),
});
export type Account = z.infer<typeof accountSchema>;

const revocationSchema = z.object({ sessionId: idSchema, revocationKey: createTextSchema(100) });
export type Revocation = z.infer<typeof revocationSchema>;

export const sessionEndpoints = {
    getAccount: defineEndpoint({
        method: 'GET',
        path: '/me',
        access: 'account',
        input: emptySchema,
        output: accountSchema,
    }),
    /** Public, because a device that signed out with no signal no longer has its token. Idempotent. */
    revokeSession: defineEndpoint({
        method: 'POST',
        path: '/auth/revocations',
        access: 'public',
        input: revocationSchema,
        output: z.void(),
    }),
};
