import pMap from 'p-map';
import { attendanceEndpoints } from '../../../contract/attendance';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { groupBy } from '../../../contract/collections';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { plansEndpoints } from '../../../contract/plans';
import { schoolEndpoints } from '../../../contract/school';
import { arrangeWalk, buildClockIn, markAbsent } from '../../support/attendance-scenarios';
import { TEST_DATE, TEST_TIMEZONE } from '../../support/test-clock';
import { JOURNEYS } from './journeys';
import { CONCURRENCY, type Family, type Population } from './population';

function assignRiders({ bus, studentIds }: Family, index: number) {
    const { stopId } = bus.fields.stops[1 + (index % 2)]!;
    return bus.admin.call(busRouteEndpoints.assignRiders, {
        routeId: bus.routeId,
        stopId,
        studentIds,
    });
}

async function joinClub({ primaryGuardian, studentIds }: Family) {
    for (const studentId of studentIds) {
        await primaryGuardian.call(plansEndpoints.setWeeklyPlan, {
            studentId,
            weekdays: [1, 2, 3, 4, 5],
            mode: null,
            clubName: 'Chess club',
            clubEndTime: '16:30',
        });
    }
}

function reportAbsence({ primaryGuardian, studentIds }: Family) {
    return primaryGuardian.call(plansEndpoints.reportAbsence, { studentIds, date: TEST_DATE });
}

export async function enterPlans({ school, admin, listFamilies }: Population) {
    await admin.call(schoolEndpoints.updateSchoolDetails, {
        name: 'Alder Grove School',
        timezone: TEST_TIMEZONE,
        officePhone: '+1 202 555 0100',
        changeCutoffTime: '14:00',
        dismissalTime: '15:00',
        lateAfterMinutes: 30,
    });
    const riderFamilies = listFamilies('bus', 'approved_late_change', 'declined_late_change');
    await pMap(riderFamilies, assignRiders, CONCURRENCY);
    await pMap(listFamilies('club'), joinClub, CONCURRENCY);
    await pMap(listFamilies('reported_absence'), reportAbsence, CONCURRENCY);
    for (const { primaryGuardian, students } of listFamilies('walk')) {
        await pMap(students, (student) => arrangeWalk(school, primaryGuardian, student));
    }
}

/** Each teacher clocks in those of their class who are present, in one request. */
export async function takeAttendance({ school, families, listFamilies }: Population) {
    const presentStudents = families
        .filter(({ journey }) => JOURNEYS[journey].moves[0] === 'clock_in')
        .flatMap(({ students }) => students);
    const studentsByTeacher = groupBy(presentStudents, ({ teacher }) => teacher);
    await pMap(
        studentsByTeacher,
        ([teacher, students]) => {
            const pickupIds = students.map(({ pickupId }) => pickupId);
            return teacher.call(attendanceEndpoints.clockIn, buildClockIn(school, pickupIds));
        },
        CONCURRENCY,
    );
    const absentStudents = listFamilies('marked_absence').flatMap(({ students }) => students);
    await pMap(
        absentStudents,
        ({ teacher, pickupId }) => markAbsent(teacher, pickupId),
        CONCURRENCY,
    );
}

/** After the cut-off, guardians ask to collect bus riders, and the office answers each request. */
export async function decideLateChanges({ admin, listFamilies }: Population) {
    const families = listFamilies('approved_late_change', 'declined_late_change');
    for (const { primaryGuardian, studentIds } of families) {
        const arrangement = { studentIds, date: TEST_DATE, mode: 'guardian' } as const;
        await primaryGuardian.call(plansEndpoints.arrangePickup, arrangement);
    }
    const approvedIds = listFamilies('approved_late_change').flatMap(
        ({ studentIds }) => studentIds,
    );
    for (const { id, studentId } of await admin.call(lateChangesEndpoints.listLateChanges)) {
        await admin.call(lateChangesEndpoints.decideLateChange, {
            lateChangeId: id,
            isApproved: approvedIds.includes(studentId),
        });
    }
}
