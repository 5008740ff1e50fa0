import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { pickupSchema } from './pickups';

export const PIN_LENGTH = 6;
export const PIN_CANDIDATE_COUNT = 16;
export const QR_PERIOD_MS = 60_000;
/** How many days of a fetcher's passes are listed at once. */
export const SHARED_PASS_DAY_COUNT = 56;

/** The base32 characters of a QR code that encode only its `pickupId` and `nonce`. */
const PASS_PREFIX_LENGTH = 38;

/** Whether two QR codes belong to one pass, even if it rotated between them. */
export function isSamePass(firstCode: string, secondCode: string): boolean {
    return firstCode.slice(0, PASS_PREFIX_LENGTH) === secondCode.slice(0, PASS_PREFIX_LENGTH);
}

/** `getRandomValues` is the platform's cryptographic generator. */
export function drawPinCandidates(
    getRandomValues: (array: Uint32Array<ArrayBuffer>) => Uint32Array,
): string[] {
    const candidates = new Set<string>();
    while (candidates.size < PIN_CANDIDATE_COUNT) {
        const values = getRandomValues(new Uint32Array(PIN_CANDIDATE_COUNT - candidates.size));
        for (const value of values) {
            candidates.add(String(value % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0'));
        }
    }
    return [...candidates];
}

export const pinSchema = z.string().regex(/^\d{6}$/, 'Enter the 6 digits of the PIN.');

const rotatingCodeSchema = z.object({
    code: z.string(),
    /** The code is valid for the `QR_PERIOD_MS` before this instant. */
    expiresAt: timestampSchema,
});
export type RotatingCode = z.infer<typeof rotatingCodeSchema>;

const ownPassSchema = z.object({
    date: dateSchema,
    /** The children whom the guardian may collect on `date`. */
    wards: z.array(
        pickupSchema
            .pick({ studentId: true, status: true, outcome: true, codeExpiresAt: true })
            .extend({ studentName: z.string(), isPinLocked: z.boolean() }),
    ),
    /** The requesting device's pass. Null until it issues one, and after a revocation. */
    pass: z.object({ id: idSchema, codes: z.array(rotatingCodeSchema) }).nullable(),
    isRevoked: z.boolean(),
});
export type OwnPass = z.infer<typeof ownPassSchema>;

const sharedPassDaySchema = z.object({
    date: dateSchema,
    studentNames: z.array(z.string()),
    expiresAt: timestampSchema,
    /** The requesting device's pass. Null until it issues one, and after a revocation. */
    pass: z.object({ id: idSchema, code: z.string() }).nullable(),
    isRevoked: z.boolean(),
    /** Every one of `studentNames` has been released. */
    isCollected: z.boolean(),
});
export type SharedPassDay = z.infer<typeof sharedPassDaySchema>;

export const passesEndpoints = {
    /** Issues this device's pass for the acting guardian, or for a fetcher whom a plan names. */
    issuePass: defineEndpoint({
        method: 'POST',
        path: '/passes',
        access: ['guardian', 'admin'],
        input: z.object({
            passId: idSchema,
            date: dateSchema,
            fetcherId: idSchema.optional(),
            pinCandidates: z
                .array(pinSchema)
                .min(PIN_CANDIDATE_COUNT)
                .max(PIN_CANDIDATE_COUNT)
                .refine((pins) => new Set(pins).size === pins.length, 'PINs must be distinct.'),
            /** Also revokes the holder's passes for `date` that other devices issued. */
            revokesOtherPasses: z.boolean().default(false),
        }),
        output: z.object({ passId: idSchema, pin: pinSchema }),
    }),
    /** The acting guardian's pass for today, with the QR codes of the next half hour. */
    getOwnPass: defineEndpoint({
        method: 'GET',
        path: '/passes/own',
        access: ['guardian'],
        input: emptySchema,
        output: ownPassSchema,
    }),
    /** The days from `date` on which a plan names the fetcher, each with its static QR code. */
    listSharedPasses: defineEndpoint({
        method: 'GET',
        path: '/passes/shared/:fetcherId',
        access: ['guardian', 'admin'],
        input: z.object({ fetcherId: idSchema, date: dateSchema }),
        output: z.object({ fetcherName: z.string(), days: z.array(sharedPassDaySchema) }),
    }),
};
