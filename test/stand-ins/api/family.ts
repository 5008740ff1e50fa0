import { ApiError } from '../../../contract/errors';
import { fetchersEndpoints, type Fetcher } from '../../../contract/fetchers';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import { plansEndpoints, type PlanSummary } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import { wardsEndpoints } from '../../../contract/wards';
import type { MemoryApi } from './memory-api';

/** Plans cover today only, and there is no change cut-off. */
export function registerFamilyHandlers(api: MemoryApi) {
    const { school, students, people, movePickup } = api.state;
    const guardian = people.guardian.user;
    const fetchersById = new Map<string, Fetcher>();

    function requireStudent(studentId: string) {
        const student = students.find(({ id }) => id === studentId);
        if (!student) throw new ApiError('not_found', 'This student was not found.');
        return student;
    }

    function toPlannableWard({ id, name }: { id: string; name: string }) {
        const { dismissalTime } = school;
        return {
            id,
            name,
            dismissalTime,
            defaultMode: 'guardian' as const,
            routeName: null,
            walkerConsent: null,
        };
    }

    function arrangeToday(studentIds: string[], plan: PlanSummary) {
        for (const { pickup } of studentIds.map(requireStudent)) {
            Object.assign(pickup, plan, { planSource: 'arrangement' });
        }
        return { pendingStudentIds: [] };
    }

    api.handle(wardsEndpoints.listWards, () =>
        students.map((student) => ({
            ...student,
            schoolId: school.id,
            guardianId: guardian.id,
            date: student.pickup.date,
            mayCollect: true as const,
            collectedBy: null,
            pendingPlan: null,
        })),
    );
    api.handle(wardsEndpoints.listWardEvents, ({ studentId }) => requireStudent(studentId).events);
    api.handle(wardsEndpoints.confirmArrival, ({ studentId }) => {
        movePickup(requireStudent(studentId).pickup.id, 'confirm_arrival');
    });

    api.handle(fetchersEndpoints.listFetchers, () => ({
        guardianName: guardian.name,
        wards: [...students],
        fetchers: [...fetchersById.values()],
    }));
    api.handle(fetchersEndpoints.saveFetcher, ({ fetcherId, ...details }) => {
        const owner = { guardianId: guardian.id, guardianName: guardian.name };
        fetchersById.set(fetcherId, {
            ...details,
            ...owner,
            id: fetcherId,
            photoUrl: null,
            active: true,
        });
    });
    api.handle(
        fetchersEndpoints.removeFetcher,
        ({ fetcherId }) => void fetchersById.delete(fetcherId),
    );

    api.handle(plansEndpoints.getWardPlan, ({ studentId }) => {
        const student = requireStudent(studentId);
        const { date, status, outcome } = student.pickup;
        return {
            guardianName: guardian.name,
            ward: toPlannableWard(student),
            siblings: students.filter(({ id }) => id !== studentId).map(toPlannableWard),
            fetchers: [...fetchersById.values()],
            schoolDates: [date, addDays(date, 1)],
            weeklyPlans: [],
            upcomingPickups: [
                {
                    ...student.pickup,
                    isReportedAbsent: outcome === 'absent',
                    canArrange: OPEN_STATUSES.includes(status),
                    canReportAbsence: status === 'scheduled',
                },
            ],
            pendingPlan: null,
        };
    });
    api.handle(plansEndpoints.arrangePickup, ({ studentIds, mode, fetcherId }) => {
        const collectorName = fetcherId ? fetchersById.get(fetcherId)!.name : guardian.name;
        return arrangeToday(studentIds, { mode, fetcherId, collectorName });
    });
    api.handle(plansEndpoints.arrangeOneTimePicker, ({ studentIds, fetcherId, name }) =>
        arrangeToday(studentIds, { mode: 'one_time', fetcherId, collectorName: name }),
    );
    api.handle(plansEndpoints.reportAbsence, ({ studentIds }) => {
        for (const { pickup } of studentIds.map(requireStudent))
            movePickup(pickup.id, 'cancel', { outcome: 'absent' });
    });
    api.handle(lateChangesEndpoints.listLateChanges, () => []);
}
