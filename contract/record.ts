import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, fileSchema, idSchema, timestampSchema } from './fields';
import { pickupEventSchema, pickupSchema } from './pickups';
import { refusalReasonSchema } from './refusals';

/** The longest ranges, in days, of a whole school's report or export and of one student's export. */
export const MAX_SCHOOL_RANGE_DAYS = 31;
export const MAX_STUDENT_RANGE_DAYS = 366;

export const handOverMethodSchema = z.enum(['qr', 'pin', 'emergency', 'paper', 'bus', 'walk']);
export type HandOverMethod = z.infer<typeof handOverMethodSchema>;

export const HAND_OVER_METHOD_LABELS: Record<HandOverMethod, string> = {
    qr: 'QR code',
    pin: 'PIN',
    emergency: 'Emergency, by ID check',
    paper: 'Paper sheet',
    bus: 'Boarded by the driver',
    walk: 'Signed out to walk',
};

const recordRowSchema = pickupSchema
    .pick({ id: true, studentId: true, date: true, status: true, outcome: true })
    .extend({
        studentName: z.string(),
        classLabel: z.string().nullable(),
        /** Null, like the fields after it, while there has been no hand-over. */
        method: handOverMethodSchema.nullable(),
        collectorName: z.string().nullable(),
        collectorRelation: z.string().nullable(),
        /** Null for a hand-over that followed the child's default plan. */
        authorisedByName: z.string().nullable(),
        /** A paper hand-over to someone whom a custody restriction names. */
        isRestrictedRelease: z.boolean(),
        gate: z.string().nullable(),
        releasedByName: z.string().nullable(),
        releasedAt: timestampSchema.nullable(),
    });
export type RecordRow = z.infer<typeof recordRowSchema>;

/** On whose authority the child was handed over. Null while there has been no hand-over. */
export function formatAuthority(row: RecordRow): string | null {
    if (row.isRestrictedRelease) return 'Nobody: custody restriction';
    return row.method && (row.authorisedByName ?? 'Default plan');
}

const failedAttemptSchema = z.object({
    id: idSchema,
    pickupId: idSchema.nullable(),
    staffId: idSchema,
    staffName: z.string(),
    method: z.enum(['qr', 'pin', 'emergency']),
    success: z.boolean(),
    refusal: refusalReasonSchema,
    at: timestampSchema,
});
export type FailedAttempt = z.infer<typeof failedAttemptSchema>;

const recordedEmergencySchema = z.object({
    id: idSchema,
    fetcherName: z.string(),
    reason: z.string(),
    raisedByName: z.string(),
    raisedAt: timestampSchema,
    withdrawnAt: timestampSchema.nullable(),
});
export type RecordedEmergency = z.infer<typeof recordedEmergencySchema>;

const pickupRecordSchema = recordRowSchema.extend({
    /** Who in the office entered the plan for the family. */
    enteredByName: z.string().nullable(),
    events: z.array(pickupEventSchema),
    failedAttempts: z.array(failedAttemptSchema),
    emergencies: z.array(recordedEmergencySchema),
});
export type PickupRecord = z.infer<typeof pickupRecordSchema>;

const dayReportSchema = z.object({
    date: dateSchema,
    handOverCount: z.number(),
    /** From the bell to the last hand-over that was not late. */
    dismissalMinutes: z.number(),
    /** The median time from a child's bell to their hand-over. */
    medianWaitMinutes: z.number(),
    lateCount: z.number(),
});
export type DayReport = z.infer<typeof dayReportSchema>;

const dateRangeSchema = z.object({ fromDate: dateSchema, toDate: dateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const recordEndpoints = {
    /** Every pickup of a date, with the failed attempts that named no child. */
    getDayRecord: defineEndpoint({
        method: 'GET',
        path: '/days/:date/record',
        access: ['admin'],
        input: z.object({ date: dateSchema }),
        output: z.object({
            rows: z.array(recordRowSchema),
            unattributedAttempts: z.array(failedAttemptSchema),
        }),
    }),
    /** Null when the student had no pickup on that date. */
    getPickupRecord: defineEndpoint({
        method: 'GET',
        path: '/days/:date/record/:studentId',
        access: ['admin'],
        input: z.object({ date: dateSchema, studentId: idSchema }),
        output: z.object({ studentName: z.string(), record: pickupRecordSchema.nullable() }),
    }),
    exportRecord: defineEndpoint({
        method: 'GET',
        path: '/record-export',
        access: ['admin'],
        input: dateRangeSchema.extend({ studentId: idSchema.optional() }),
        output: fileSchema,
    }),
    listDayReports: defineEndpoint({
        method: 'GET',
        path: '/day-reports',
        access: ['admin'],
        input: dateRangeSchema,
        output: z.array(dayReportSchema),
    }),
};
