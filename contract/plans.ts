import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { authoritySchema, FAMILY_ROLES, wardIdsSchema } from './family';
import { fetcherSchema } from './fetchers';
import {
    createTextSchema,
    dateSchema,
    idSchema,
    nameSchema,
    relationSchema,
    timeOfDaySchema,
    timestampSchema,
} from './fields';
import { pickupModeSchema, pickupSchema } from './pickups';
import { defaultModeSchema } from './students';

/** How far ahead a pickup can be arranged or an absence reported. */
export const MAX_PLANNING_DAYS = 180;

/** Every school day this far ahead is listed as upcoming. Later ones are listed only if changed. */
export const UPCOMING_DAYS = 42;

export const planSummarySchema = pickupSchema.pick({
    mode: true,
    fetcherId: true,
    collectorName: true,
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

const plannableWardSchema = z.object({
    id: idSchema,
    name: z.string(),
    defaultMode: defaultModeSchema,
    routeName: z.string().nullable(),
    /** The class's or else the school's. */
    dismissalTime: timeOfDaySchema,
    walkerConsent: z.object({ guardianName: z.string(), givenAt: timestampSchema }).nullable(),
});
export type PlannableWard = z.infer<typeof plannableWardSchema>;

const upcomingPickupSchema = planSummarySchema.extend({
    ...pickupSchema.pick({ date: true, planSource: true, clubName: true, dismissalAt: true }).shape,
    isReportedAbsent: z.boolean(),
    /** False once today's pickup is over or under an emergency, and on a day of absence. */
    canArrange: z.boolean(),
    canReportAbsence: z.boolean(),
});
export type UpcomingPickup = z.infer<typeof upcomingPickupSchema>;

const standingModeSchema = pickupModeSchema.exclude(['one_time']);

const weeklyPlanSchema = planSummarySchema.extend({
    /** ISO weekday: Monday is 1. */
    weekday: z.number(),
    /** Null follows the default mode. */
    mode: standingModeSchema.nullable(),
    clubName: z.string().nullable(),
    clubEndTime: timeOfDaySchema.nullable(),
});
export type WeeklyPlan = z.infer<typeof weeklyPlanSchema>;

const wardPlanSchema = z.object({
    guardianName: z.string(),
    ward: plannableWardSchema,
    /** The other wards for whom this guardian may arrange a pickup. */
    siblings: z.array(plannableWardSchema),
    fetchers: z.array(fetcherSchema),
    /** Every date for which a pickup can be arranged. */
    schoolDates: z.array(dateSchema),
    weeklyPlans: z.array(weeklyPlanSchema),
    upcomingPickups: z.array(upcomingPickupSchema),
    /** A plan for today that is waiting for the office's approval. */
    pendingPlan: planSummarySchema.nullable(),
});
export type WardPlan = z.infer<typeof wardPlanSchema>;

const planChangeSchema = z.object({
    id: z.number(),
    summary: z.string(),
    /** Who made the change and, if that was the office, for which guardian. */
    attribution: z.string(),
    createdAt: timestampSchema,
});
export type PlanChange = z.infer<typeof planChangeSchema>;

const planResultSchema = z.object({
    /** The students whose plan for today stays as it was until the office approves the change. */
    pendingStudentIds: z.array(idSchema),
});
export type PlanResult = z.infer<typeof planResultSchema>;

const datedWardsSchema = z.object({ studentIds: wardIdsSchema, date: dateSchema });

export const arrangementSchema = datedWardsSchema.extend({
    mode: standingModeSchema,
    /** Required by `fetcher`. A `cab` without one is the student's contracted route. */
    fetcherId: idSchema.nullable().default(null),
});

export const pickerArrangementSchema = datedWardsSchema.extend({
    name: nameSchema,
    relation: relationSchema,
});

export const absenceSchema = datedWardsSchema;

export const weeklyPlanInputSchema = z.object({
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
    mode: standingModeSchema.nullable(),
    fetcherId: arrangementSchema.shape.fetcherId,
    clubName: createTextSchema(60).nullable().default(null),
    clubEndTime: timeOfDaySchema.nullable().default(null),
});

const wardInputSchema = authoritySchema.extend({ studentId: idSchema });
const wardDateInputSchema = wardInputSchema.extend({ date: dateSchema });

export const plansEndpoints = {
    /** A ward's weekly plan and upcoming pickups, with everything that a new plan can name. */
    getWardPlan: defineEndpoint({
        method: 'GET',
        path: '/wards/:studentId/plan',
        access: FAMILY_ROLES,
        input: wardInputSchema,
        output: wardPlanSchema,
    }),
    /** The latest changes to a ward's plans and fetchers, and who made them. Newest first. */
    listPlanChanges: defineEndpoint({
        method: 'GET',
        path: '/wards/:studentId/plan-changes',
        access: FAMILY_ROLES,
        input: wardInputSchema,
        output: z.array(planChangeSchema),
    }),
    /** Replaces any earlier arrangement of these students for the date. */
    arrangePickup: defineEndpoint({
        method: 'POST',
        path: '/arrangements',
        access: FAMILY_ROLES,
        input: authoritySchema.extend(arrangementSchema.shape),
        output: planResultSchema,
    }),
    /** `fetcherId` is made on the device, and is the holder of the picker's pass. */
    arrangeOneTimePicker: defineEndpoint({
        method: 'PUT',
        path: '/one-time-pickers/:fetcherId',
        access: FAMILY_ROLES,
        input: authoritySchema.extend({ ...pickerArrangementSchema.shape, fetcherId: idSchema }),
        output: planResultSchema,
    }),
    withdrawArrangement: defineEndpoint({
        method: 'DELETE',
        path: '/wards/:studentId/arrangements/:date',
        access: FAMILY_ROLES,
        input: wardDateInputSchema,
        output: planResultSchema,
    }),
    /** Replaces the plan of each of `weekdays`. A null mode with no club clears it. */
    setWeeklyPlan: defineEndpoint({
        method: 'PUT',
        path: '/wards/:studentId/weekly-plan',
        access: FAMILY_ROLES,
        input: wardInputSchema.extend(weeklyPlanInputSchema.shape),
        output: planResultSchema,
    }),
    giveWalkerConsent: defineEndpoint({
        method: 'PUT',
        path: '/wards/:studentId/walker-consent',
        access: FAMILY_ROLES,
        input: wardInputSchema,
        output: planResultSchema,
    }),
    /** Withdraws the consent whichever guardian gave it, and every plan to walk with it. */
    withdrawWalkerConsent: defineEndpoint({
        method: 'DELETE',
        path: '/wards/:studentId/walker-consent',
        access: FAMILY_ROLES,
        input: wardInputSchema,
        output: planResultSchema,
    }),
    /** For today, only before clock-in. */
    reportAbsence: defineEndpoint({
        method: 'POST',
        path: '/reported-absences',
        access: FAMILY_ROLES,
        input: authoritySchema.extend(absenceSchema.shape),
        output: z.void(),
    }),
    withdrawAbsence: defineEndpoint({
        method: 'DELETE',
        path: '/wards/:studentId/reported-absences/:date',
        access: FAMILY_ROLES,
        input: wardDateInputSchema,
        output: z.void(),
    }),
};
