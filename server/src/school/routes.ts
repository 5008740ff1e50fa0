import { schoolEndpoints } from '../../../contract/school';
import { addDays } from '../../../contract/school-time';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { defineRoute } from '../http/route';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import { deleteCalendarDays, listCalendarPeriods, upsertCalendarDays } from './calendar-queries';
import { updateSchoolDetails, updateWeekdays } from './queries';
import { getSetupStatus, insertSkippedStep } from './setup-queries';
import { assertTimezoneChangeIsSafe, listSelectableTimezones, resolveTimezone } from './timezones';

const CALENDAR_HISTORY_DAY_COUNT = 366;

/** Runs `write`, then updates today's pickups and every open screen of the school. */
function changeSchedule(
    context: Context,
    schoolId: string,
    write: (transaction: Context) => Promise<void>,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        await write(transaction);
        await syncPickups(transaction, schoolId);
        transaction.realtime.invalidate(
            [rooms.forSchool(schoolId)],
            ['account', 'school', 'plans'],
        );
    });
}

export const schoolRoutes = [
    defineRoute(schoolEndpoints.updateSchoolDetails, async ({ context, actor, input }) => {
        const timezone = await resolveTimezone(context, input.timezone);
        await assertTimezoneChangeIsSafe(context, actor, timezone);
        await changeSchedule(context, actor.schoolId, (transaction) =>
            updateSchoolDetails(transaction, actor.schoolId, { ...input, timezone }),
        );
    }),

    defineRoute(schoolEndpoints.listTimezones, ({ context }) => listSelectableTimezones(context)),

    defineRoute(schoolEndpoints.updateWeekdays, ({ context, actor, input }) =>
        changeSchedule(context, actor.schoolId, (transaction) =>
            updateWeekdays(transaction, actor.schoolId, input.weekdays),
        ),
    ),

    defineRoute(schoolEndpoints.listCalendarPeriods, ({ context, actor }) =>
        listCalendarPeriods(
            context,
            actor.schoolId,
            addDays(actor.today, -CALENDAR_HISTORY_DAY_COUNT),
        ),
    ),

    defineRoute(schoolEndpoints.saveCalendarPeriod, ({ context, actor: { schoolId }, input }) =>
        changeSchedule(context, schoolId, async (transaction) => {
            const { previousStartDate, previousEndDate, ...period } = input;
            if (previousStartDate && previousEndDate) {
                await deleteCalendarDays(transaction, schoolId, previousStartDate, previousEndDate);
            }
            await upsertCalendarDays(transaction, schoolId, period);
        }),
    ),

    defineRoute(schoolEndpoints.deleteCalendarPeriod, ({ context, actor, input }) =>
        changeSchedule(context, actor.schoolId, (transaction) =>
            deleteCalendarDays(transaction, actor.schoolId, input.startDate, input.endDate),
        ),
    ),

    defineRoute(schoolEndpoints.getSetupStatus, ({ context, actor }) =>
        getSetupStatus(context, actor.schoolId),
    ),

    defineRoute(schoolEndpoints.skipSetupStep, async ({ context, actor, input }) => {
        await insertSkippedStep(context, actor.schoolId, input.step);
        context.realtime.invalidate([rooms.forAdmins(actor.schoolId)], ['school']);
    }),
];
