import { lateChangesEndpoints } from '../../../contract/late-changes';
import { plansEndpoints } from '../../../contract/plans';
import { omitRestricted } from '../access/restricted-employees';
import { defineRoute } from '../http/route';
import { reportAbsence, withdrawAbsence } from './absences';
import { arrangeOneTimePicker, arrangePickup, withdrawArrangement } from './arrangements';
import { requireAuthority, requirePlannableWard, runFamilyTransaction } from './authority';
import { listPlanChanges } from './change-log';
import { listLateChanges } from './late-change-queries';
import { cancelLateChange, decideLateChange } from './late-changes';
import { giveWalkerConsent, withdrawWalkerConsent } from './walker-consent';
import { getWardPlan } from './ward-plan';
import { setWeeklyPlan } from './weekly-plans';

export const planRoutes = [
    defineRoute(plansEndpoints.getWardPlan, async ({ context, actor, input }) => {
        const authority = await requireAuthority(context, actor, input.guardianId);
        return getWardPlan(context, authority, requirePlannableWard(authority, input.studentId));
    }),
    defineRoute(plansEndpoints.listPlanChanges, async ({ context, actor, input }) => {
        const authority = await requireAuthority(context, actor, input.guardianId);
        return listPlanChanges(context, requirePlannableWard(authority, input.studentId).id);
    }),
    defineRoute(plansEndpoints.arrangePickup, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            arrangePickup(transaction, scope, request.input),
        ),
    ),
    defineRoute(plansEndpoints.arrangeOneTimePicker, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            arrangeOneTimePicker(transaction, scope, request.input),
        ),
    ),
    defineRoute(plansEndpoints.withdrawArrangement, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            withdrawArrangement(transaction, scope, request.input.date),
        ),
    ),
    defineRoute(plansEndpoints.setWeeklyPlan, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            setWeeklyPlan(transaction, scope, request.input),
        ),
    ),
    defineRoute(plansEndpoints.giveWalkerConsent, (request) =>
        runFamilyTransaction(request, giveWalkerConsent),
    ),
    defineRoute(plansEndpoints.withdrawWalkerConsent, (request) =>
        runFamilyTransaction(request, withdrawWalkerConsent),
    ),
    defineRoute(plansEndpoints.reportAbsence, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            reportAbsence(transaction, scope, request.input.date),
        ),
    ),
    defineRoute(plansEndpoints.withdrawAbsence, (request) =>
        runFamilyTransaction(request, (transaction, scope) =>
            withdrawAbsence(transaction, scope, request.input.date),
        ),
    ),
    defineRoute(lateChangesEndpoints.listLateChanges, async ({ context, actor }) =>
        omitRestricted(actor, await listLateChanges(context, actor.schoolId, actor.today)),
    ),
    defineRoute(lateChangesEndpoints.decideLateChange, ({ context, actor, input }) =>
        decideLateChange(context, actor, input),
    ),
    defineRoute(lateChangesEndpoints.cancelLateChange, (request) =>
        runFamilyTransaction(request, cancelLateChange),
    ),
];
