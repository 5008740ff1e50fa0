import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema, timeOfDaySchema, timestampSchema } from './fields';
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
    email: z.string(),
    /** Null until the person has given their details. */
    name: z.string().nullable(),
    phone: z.string().nullable(),
    users: z.array(userSchema),
    schools: z.array(schoolSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionEndpoints = {
    getAccount: defineEndpoint({
        method: 'GET',
        path: '/me',
        access: 'account',
        input: emptySchema,
        output: accountSchema,
    }),
    signOut: defineEndpoint({
        method: 'DELETE',
        path: '/me/session',
        access: 'account',
        input: emptySchema,
        output: z.void(),
    }),
};
