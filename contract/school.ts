import { IANAZone } from 'luxon';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
    createTextSchema,
    dateSchema,
    emptySchema,
    nameSchema,
    phoneSchema,
    timeOfDaySchema,
} from './fields';
import { ALL_ROLES } from './roles';
import { getSupportedTimezoneName } from './timezone-names';
import { addDays } from './school-time';

const MAX_RANGE_DAY_COUNT = 366;

/** Indexed by ISO weekday minus one. */
export const WEEKDAY_NAMES = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
] as const;

/** Abbreviations and offsets are refused, because PostgreSQL and `Intl` interpret them differently. */
export const timezoneSchema = createTextSchema(64).refine(
    (name) =>
        /^(UTC|[a-z]+\/[\w/+-]+)$/i.test(name) &&
        IANAZone.isValidZone(getSupportedTimezoneName(name)),
    'Choose a time zone such as America/New_York.',
);

const LATE_MINUTES_MESSAGE = 'Enter a number of minutes from 5 to 240.';

export const schoolDetailsSchema = z.object({
    name: nameSchema,
    timezone: timezoneSchema,
    dismissalTime: timeOfDaySchema,
    officePhone: phoneSchema,
    changeCutoffTime: timeOfDaySchema.nullable(),
    lateAfterMinutes: z
        .int(LATE_MINUTES_MESSAGE)
        .min(5, LATE_MINUTES_MESSAGE)
        .max(240, LATE_MINUTES_MESSAGE),
});
export type SchoolDetails = z.infer<typeof schoolDetailsSchema>;

const weekdaysSchema = z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one school day.')
    .max(7);

const calendarKindSchema = z.enum(['holiday', 'half_day']);

/** Consecutive dates with the same kind, label and time. Both ends are inclusive. */
const calendarPeriodSchema = z.object({
    startDate: dateSchema,
    endDate: dateSchema,
    kind: calendarKindSchema,
    label: createTextSchema(60),
    /** Null for a holiday. */
    dismissalTime: timeOfDaySchema.nullable(),
});
export type CalendarPeriod = z.infer<typeof calendarPeriodSchema>;

export const calendarPeriodInputSchema = calendarPeriodSchema
    .refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        error: 'The last day cannot be before the first.',
    })
    .refine(({ startDate, endDate }) => endDate < addDays(startDate, MAX_RANGE_DAY_COUNT), {
        path: ['endDate'],
        error: 'Choose at most a year at a time.',
    })
    .refine(({ kind, dismissalTime }) => kind === 'holiday' || dismissalTime !== null, {
        path: ['dismissalTime'],
        error: 'Enter the time at which school ends.',
    });

/** Steps for which a school may have nothing to enter. */
const optionalStepSchema = z.enum(['calendar', 'routes']);
export type OptionalSetupStep = z.infer<typeof optionalStepSchema>;

const setupStatusSchema = z.object({
    hasOfficePhone: z.boolean(),
    calendarDayCount: z.number(),
    studentCount: z.number(),
    /** Teams that have an active member. */
    staffedTeamCount: z.number(),
    routeCount: z.number(),
    /** Guardians with access to an enrolled student. */
    guardianCount: z.number(),
    /** Those of them who have joined or have been issued an invite. */
    invitedGuardianCount: z.number(),
    skippedSteps: z.array(optionalStepSchema),
});
export type SetupStatus = z.infer<typeof setupStatusSchema>;

export const schoolEndpoints = {
    updateSchoolDetails: defineEndpoint({
        method: 'PUT',
        path: '/school',
        access: ['admin'],
        input: schoolDetailsSchema,
        output: z.void(),
    }),
    /** Served by the server because Hermes has no `Intl.supportedValuesOf`. */
    listTimezones: defineEndpoint({
        method: 'GET',
        path: '/school/timezones',
        access: ['admin'],
        input: emptySchema,
        output: z.array(z.string()),
    }),
    updateWeekdays: defineEndpoint({
        method: 'PUT',
        path: '/school/weekdays',
        access: ['admin'],
        input: z.object({ weekdays: weekdaysSchema }),
        output: z.void(),
    }),
    /** Holidays and half days from a year ago onwards, in date order. */
    listCalendarPeriods: defineEndpoint({
        method: 'GET',
        path: '/school/calendar',
        access: ALL_ROLES,
        input: emptySchema,
        output: z.array(calendarPeriodSchema),
    }),
    /** Overwrites whatever the calendar holds for these dates. */
    saveCalendarPeriod: defineEndpoint({
        method: 'PUT',
        path: '/school/calendar',
        access: ['admin'],
        input: calendarPeriodInputSchema.safeExtend({
            /** When editing, the period's previous dates, which are cleared first. */
            previousStartDate: dateSchema.optional(),
            previousEndDate: dateSchema.optional(),
        }),
        output: z.void(),
    }),
    deleteCalendarPeriod: defineEndpoint({
        method: 'DELETE',
        path: '/school/calendar',
        access: ['admin'],
        input: z.object({ startDate: dateSchema, endDate: dateSchema }),
        output: z.void(),
    }),
    getSetupStatus: defineEndpoint({
        method: 'GET',
        path: '/school/setup',
        access: ['admin'],
        input: emptySchema,
        output: setupStatusSchema,
    }),
    skipSetupStep: defineEndpoint({
        method: 'POST',
        path: '/school/setup/skipped-steps',
        access: ['admin'],
        input: z.object({ step: optionalStepSchema }),
        output: z.void(),
    }),
};
