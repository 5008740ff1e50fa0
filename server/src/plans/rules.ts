import { ApiError } from '../../../contract/errors';
import { MODE_BY_FETCHER_KIND } from '../../../contract/fetchers';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import { MAX_PLANNING_DAYS, type PlanSummary } from '../../../contract/plans';
import { addDays, formatDateInText } from '../../../contract/school-time';
import type { Context } from '../context';
import { listApprovedFetchers } from '../fetchers/queries';
import { createFieldError, requireFound } from '../http/errors';
import type { NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { listStudentPickups } from '../wards/queries';
import type { FamilyScope } from './authority';
import { listSchoolDates } from './schedule-queries';

export type PlanChoice = Pick<PlanSummary, 'mode' | 'fetcherId'>;

export function assertNotPast(actor: Actor, date: string): void {
    if (date < actor.today) throw createFieldError('date', 'That day has passed.');
}

export async function assertPlannableDate(
    context: Context,
    actor: Actor,
    date: string,
): Promise<void> {
    assertNotPast(actor, date);
    if (date > addDays(actor.today, MAX_PLANNING_DAYS)) {
        throw createFieldError('date', `Choose a date in the next ${MAX_PLANNING_DAYS} days.`);
    }
    const schoolDates = await listSchoolDates(context, actor.schoolId, date, date);
    if (schoolDates.length === 0) {
        throw createFieldError('date', `There is no school on ${formatDateInText(date)}.`);
    }
}

/** The message that says why the plan of today's `pickup` cannot change, or null if it can. */
export function getChangeRefusal({
    studentName,
    status,
    outcome,
    emergency,
}: NamedPickup): string | null {
    if (outcome === 'absent') return `${studentName} is marked absent today.`;
    if (outcome === 'other') return `The school has cancelled today’s pickup for ${studentName}.`;
    if (!OPEN_STATUSES.includes(status)) return `${studentName} has already left school today.`;
    if (emergency) {
        return `The school has arranged an emergency pickup for ${studentName}. Only staff can change or withdraw it.`;
    }
    return null;
}

export async function assertChangeable(
    context: Context,
    studentIds: string[],
    date: string,
): Promise<void> {
    for (const pickup of await listStudentPickups(context, studentIds, date)) {
        const refusal = getChangeRefusal(pickup);
        if (refusal) throw new ApiError('conflict', refusal);
    }
}

async function assertFetcherApproved(
    context: Context,
    { wards, studentIds }: FamilyScope,
    { mode, fetcherId }: PlanChoice,
): Promise<void> {
    const fetchers = await listApprovedFetchers(context, studentIds);
    const fetcher = requireFound(
        fetchers.find(({ id }) => id === fetcherId),
        'fetcher',
    );
    if (MODE_BY_FETCHER_KIND[fetcher.kind] !== mode) {
        throw createFieldError('mode', 'Choose who will collect.');
    }
    const unapprovedWard = wards.find(({ id }) => !fetcher.studentIds.includes(id));
    if (unapprovedWard) {
        throw createFieldError(
            'mode',
            `${fetcher.name} is not approved for ${unapprovedWard.name}.`,
        );
    }
}

/** Refuses `choice` unless every ward has the approval, route or consent that it needs. */
export async function assertChoiceAllowed(
    context: Context,
    scope: FamilyScope,
    choice: PlanChoice,
): Promise<void> {
    if (choice.fetcherId) return assertFetcherApproved(context, scope, choice);
    if (choice.mode === 'fetcher') throw createFieldError('mode', 'Choose who will collect.');
    const needsRoute = choice.mode === 'bus' || choice.mode === 'cab';
    for (const { name, routeName, walkerConsent } of scope.wards) {
        if (needsRoute && routeName === null) {
            throw createFieldError(
                'mode',
                `${name} is not on a route. The school office can assign one.`,
            );
        }
        if (choice.mode === 'walk' && !walkerConsent) {
            throw createFieldError('mode', `${name} needs a guardian’s consent to walk home.`);
        }
    }
}
