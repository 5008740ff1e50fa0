import { z } from 'zod';
import { custodyWarningSchema } from './custody';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, reasonSchema, timestampSchema } from './fields';
import { pinSchema } from './passes';
import type { PickupStatus } from './pickup-status';
import { pickupSchema } from './pickups';
import { refusalSchema } from './refusals';
import { STAFF_ROLES } from './roles';

/** A match card can release for this long after its scan or PIN. */
export const VERIFICATION_MINUTES = 5;
export const MAX_SCANNED_CODE_LENGTH = 200;

export const scannedCodeSchema = createTextSchema(MAX_SCANNED_CODE_LENGTH);

export type CodeMethod = 'qr' | 'pin';

/** Releasing a child who has not left and is not yet awaiting needs a reason. */
export function isEarlySignOut(status: PickupStatus): boolean {
    return status === 'scheduled' || status === 'clocked_in' || status === 'cancelled';
}

const matchedWardSchema = z.object({
    pickup: pickupSchema,
    studentName: z.string(),
    classLabel: z.string().nullable(),
    photoUrl: z.string().nullable(),
    /** The plan is for someone or something other than the holder. */
    hasOtherPlan: z.boolean(),
    custodyWarnings: z.array(custodyWarningSchema),
    /** Why this code cannot release this child, although it can release a sibling. */
    refusal: refusalSchema.nullable(),
});
export type MatchedWard = z.infer<typeof matchedWardSchema>;

const passHolderSchema = z.object({
    id: idSchema,
    kind: z.enum(['guardian', 'approved', 'cab', 'one_time']),
    name: z.string(),
    relation: z.string(),
    photoUrl: z.string().nullable(),
    /** No child has been released to this person before. */
    isNew: z.boolean(),
    hasNewPhoto: z.boolean(),
});
export type PassHolder = z.infer<typeof passHolderSchema>;

const matchCardSchema = z.object({
    verificationId: idSchema,
    holder: passHolderSchema,
    wards: z.array(matchedWardSchema),
});
export type MatchCard = z.infer<typeof matchCardSchema>;

const verificationResultSchema = z.discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('matched'), card: matchCardSchema }),
    z.object({
        outcome: z.literal('refused'),
        refusals: z.array(refusalSchema),
        /** Set for a wrong PIN that counts against no child yet. See `assignAttempt`. */
        unassignedAttemptId: idSchema.optional(),
    }),
]);
export type VerificationResult = z.infer<typeof verificationResultSchema>;

const gateStudentSchema = z.object({
    studentName: z.string(),
    pinLockedAt: timestampSchema.nullable(),
    /** Today's emergency, unless it was withdrawn. */
    emergencyId: idSchema.nullable(),
    /** The guardians who may collect. */
    guardians: z.array(z.object({ id: idSchema, name: z.string(), relation: z.string() })),
});
export type GateStudent = z.infer<typeof gateStudentSchema>;

const ownGateSchema = z.object({ teamId: idSchema, gate: z.string() });
export type OwnGate = z.infer<typeof ownGateSchema>;

export const rejectionReasonSchema = z.enum(['not_this_person', 'scanned_by_mistake']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const verificationEndpoints = {
    /** A refused code is a result and not an error. Either result is logged. */
    verifyQr: defineEndpoint({
        method: 'POST',
        path: '/verifications/qr',
        access: STAFF_ROLES,
        input: z.object({ code: scannedCodeSchema }),
        output: verificationResultSchema,
    }),
    /** A wrong PIN counts towards the lockout of `studentId`, or of the staff member without it. */
    verifyPin: defineEndpoint({
        method: 'POST',
        path: '/verifications/pin',
        access: STAFF_ROLES,
        input: z.object({ pin: pinSchema, studentId: idSchema.optional() }),
        output: verificationResultSchema,
    }),
    /** Counts the caller's earlier wrong PIN against the child whom the person came for. */
    assignAttempt: defineEndpoint({
        method: 'PUT',
        path: '/verification-attempts/:attemptId/student',
        access: STAFF_ROLES,
        input: z.object({ attemptId: idSchema, studentId: idSchema }),
        output: z.object({ isPinLocked: z.boolean() }),
    }),
    /** Releases all of `pickupIds` or none. The card's other children go back to awaiting. */
    releasePickups: defineEndpoint({
        method: 'POST',
        path: '/verifications/:verificationId/release',
        access: STAFF_ROLES,
        input: z.object({
            verificationId: idSchema,
            pickupIds: z.array(idSchema).min(1, 'Choose a child.').max(100),
            earlySignOutReason: reasonSchema.optional(),
            /** Chooses the gate, for someone who is on several teams. */
            teamId: idSchema.optional(),
        }),
        output: z.void(),
    }),
    /** `not_this_person` also revokes the pass, and alerts the office and the guardians. */
    rejectVerification: defineEndpoint({
        method: 'POST',
        path: '/verifications/:verificationId/rejection',
        access: STAFF_ROLES,
        input: z.object({ verificationId: idSchema, reason: rejectionReasonSchema }),
        output: z.void(),
    }),
    /** The gates of the caller's teams. Someone with none cannot release. */
    listOwnGates: defineEndpoint({
        method: 'GET',
        path: '/gate/teams',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(ownGateSchema),
    }),
    /** A student's PIN lock, emergency and collecting guardians today. */
    getGateStudent: defineEndpoint({
        method: 'GET',
        path: '/gate/students/:studentId',
        access: STAFF_ROLES,
        input: z.object({ studentId: idSchema }),
        output: gateStudentSchema,
    }),
    liftPinLock: defineEndpoint({
        method: 'DELETE',
        path: '/gate/students/:studentId/pin-lock',
        access: ['admin'],
        input: z.object({ studentId: idSchema }),
        output: z.void(),
    }),
};
