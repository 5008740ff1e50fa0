import { z } from 'zod';
import { custodyWarningSchema } from './custody';
import { defineEndpoint } from './endpoint';
import {
    emptySchema,
    idSchema,
    nameSchema,
    reasonSchema,
    relationSchema,
    timestampSchema,
} from './fields';
import { departureSchema } from './refusals';
import { STAFF_ROLES } from './roles';

/** Staff are told to phone the family if no guardian has seen the alert after this long. */
export const EMERGENCY_FOLLOW_UP_MINUTES = 2;

/** `blocked`: the named person has since been barred. `expired`: its day has ended. */
const emergencyStateSchema = z.enum(['open', 'blocked', 'departed', 'withdrawn', 'expired']);
export type EmergencyState = z.infer<typeof emergencyStateSchema>;

const emergencySummarySchema = z.object({
    id: idSchema,
    pickupId: idSchema,
    studentId: idSchema,
    studentName: z.string(),
    state: emergencyStateSchema,
    raisedByName: z.string(),
    raisedAt: timestampSchema,
});

const guardianResponseSchema = z.object({
    isExcluded: z.boolean(),
    seenAt: timestampSchema.nullable(),
    objectedAt: timestampSchema.nullable(),
});

const alertedGuardianSchema = guardianResponseSchema.extend({
    id: idSchema,
    name: z.string(),
    relation: z.string(),
    phone: z.string().nullable(),
    mayCollect: z.boolean(),
});
export type AlertedGuardian = z.infer<typeof alertedGuardianSchema>;

const emergencySchema = emergencySummarySchema.extend({
    studentPhotoUrl: z.string().nullable(),
    reason: z.string(),
    fetcherId: idSchema,
    fetcherName: z.string(),
    fetcherRelation: z.string(),
    guardians: z.array(alertedGuardianSchema),
    /** With whom the child left, who may be a guardian instead of the named person. */
    departure: departureSchema.nullable(),
    /** No guardian saw the alert within `EMERGENCY_FOLLOW_UP_MINUTES`, and none has since. */
    needsCalls: z.boolean(),
});
export type Emergency = z.infer<typeof emergencySchema>;

const wardEmergencySchema = emergencySummarySchema.extend({
    ...guardianResponseSchema.shape,
    /** Null for a guardian who may not collect. */
    details: emergencySchema
        .pick({ reason: true, fetcherName: true, fetcherRelation: true })
        .nullable(),
});
export type WardEmergency = z.infer<typeof wardEmergencySchema>;

export const emergencyFieldsSchema = z.object({
    reason: reasonSchema,
    fetcherName: nameSchema.regex(/\p{L}/u, 'Enter a name.'),
    fetcherRelation: relationSchema,
    excludedGuardianIds: z.array(idSchema).max(20).default([]),
});
export type EmergencyFields = z.infer<typeof emergencyFieldsSchema>;

export const emergencyFormSchema = emergencyFieldsSchema.extend({ studentId: idSchema });

const emergencyIdSchema = z.object({ emergencyId: idSchema });

export const emergenciesEndpoints = {
    /** Names one person in place of today's planned fetcher, and alerts every guardian. */
    raiseEmergency: defineEndpoint({
        method: 'POST',
        path: '/emergencies',
        access: STAFF_ROLES,
        input: emergencyFormSchema.extend({ emergencyId: idSchema }),
        output: emergencySchema,
    }),
    changeEmergency: defineEndpoint({
        method: 'PUT',
        path: '/emergencies/:emergencyId',
        access: STAFF_ROLES,
        input: emergencyFieldsSchema.extend({ emergencyId: idSchema }),
        output: emergencySchema,
    }),
    withdrawEmergency: defineEndpoint({
        method: 'DELETE',
        path: '/emergencies/:emergencyId',
        access: STAFF_ROLES,
        input: emergencyIdSchema,
        output: z.void(),
    }),
    /** Releases without a code. `fetcherId` is the person whose ID was checked. */
    releaseEmergency: defineEndpoint({
        method: 'POST',
        path: '/emergencies/:emergencyId/release',
        access: STAFF_ROLES,
        input: emergencyIdSchema.extend({
            fetcherId: idSchema,
            hasCheckedId: z.literal(true, 'Check their ID first.'),
            teamId: idSchema.optional(),
        }),
        output: z.void(),
    }),
    /** Today's emergencies that have not been withdrawn. */
    listEmergencies: defineEndpoint({
        method: 'GET',
        path: '/emergencies',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(emergencySchema),
    }),
    getEmergency: defineEndpoint({
        method: 'GET',
        path: '/emergencies/:emergencyId',
        access: STAFF_ROLES,
        input: emergencyIdSchema,
        output: emergencySchema.extend({ custodyWarnings: z.array(custodyWarningSchema) }),
    }),
    /** Today's emergencies of the guardian's wards that have not been withdrawn. */
    listWardEmergencies: defineEndpoint({
        method: 'GET',
        path: '/ward-emergencies',
        access: ['guardian'],
        input: emptySchema,
        output: z.array(wardEmergencySchema),
    }),
    /** Records that the guardian has seen the alert. An objection also alerts the office. */
    respondToEmergency: defineEndpoint({
        method: 'POST',
        path: '/ward-emergencies/:emergencyId/response',
        access: ['guardian'],
        input: emergencyIdSchema.extend({ response: z.enum(['seen', 'objection']) }),
        output: z.void(),
    }),
};
