import {
    attendanceEndpoints,
    type ClockInResult,
    type RosterRow,
} from '../../../contract/attendance';
import { carLineEndpoints } from '../../../contract/car-line';
import { classroomEndpoints } from '../../../contract/classroom';
import { correctionEndpoints } from '../../../contract/corrections';
import { ApiError } from '../../../contract/errors';
import { getLocalDate } from '../../../contract/school-time';
import { studentDayEndpoints } from '../../../contract/student-day';
import type { MemoryApi } from './memory-api';
import type { MemoryState } from './state';

export function buildRosterRow({
    pickup,
    name,
    photoUrl,
    classLabel,
}: MemoryState['students'][number]): RosterRow {
    return {
        ...pickup,
        studentName: name,
        photoUrl,
        classLabel,
        teamName: null,
        gate: null,
        routeName: null,
        hasCustodyWarning: false,
    };
}

function registerRosterHandlers(api: MemoryApi) {
    const { clock, school, students } = api.state;

    function getRoster() {
        const date = getLocalDate(clock.now(), school.timezone);
        const rows = students.map(buildRosterRow).filter((row) => row.date === date);
        return { date, rows, ownClassLabels: ['2 Maple'] };
    }

    api.handle(attendanceEndpoints.getRoster, getRoster);
    api.handle(attendanceEndpoints.listRosterRows, ({ studentIds }) => {
        const { date, rows } = getRoster();
        return { date, rows: rows.filter(({ studentId }) => studentIds.includes(studentId)) };
    });
}

function registerClockInHandler(api: MemoryApi) {
    const { students, movePickup } = api.state;
    const appliedKeys = new Set<string>();

    api.handle(attendanceEndpoints.clockIn, ({ pickupIds, actionId, deviceTime }) => {
        const result: ClockInResult = { updates: [], conflicts: [] };
        for (const pickupId of pickupIds) {
            const student = students.find(({ pickup }) => pickup.id === pickupId);
            if (!student) throw new ApiError('not_found', "This student is not on today's roster.");
            const { pickup, name } = student;
            const key = `${actionId}:${pickupId}`;
            if (!appliedKeys.has(key) && ['cancelled', 'released'].includes(pickup.status)) {
                const cause = pickup.outcome ? 'is marked absent' : 'was already released';
                const message = `${name} ${cause}.`;
                if (pickupIds.length === 1) throw new ApiError('conflict', message);
                result.conflicts.push({ pickupId, message });
                continue;
            }
            if (!appliedKeys.has(key) && pickup.status === 'scheduled') {
                movePickup(pickupId, 'clock_in', { deviceTime });
                appliedKeys.add(key);
            }
            result.updates.push({ ...pickup, pickupId });
        }
        return result;
    });
}

function registerStudentDayHandler(api: MemoryApi) {
    api.handle(studentDayEndpoints.getStudentDay, ({ studentId }) => {
        const student = api.state.students.find(({ id }) => id === studentId);
        if (!student) throw new ApiError('not_found', 'This student was not found.');
        const guardians = [{ ...api.state.people.guardian.user, relation: 'Parent' }];
        const { name: studentName, events } = student;
        return { studentName, events, guardians, collectors: guardians, custodyWarnings: [] };
    });
}

/** An empty car line. A test that needs cars replaces these handlers. */
function registerCarLineHandlers(api: MemoryApi) {
    const gates = ['Front gate'];
    const clubsStartAt = api.state.students[0].pickup.dismissalAt;
    api.handle(carLineEndpoints.getOwnLineStatus, () => ({ gates, children: [], entry: null }));
    api.handle(carLineEndpoints.getCarLine, () => ({ gates, entries: [] }));
    api.handle(classroomEndpoints.getClassroomBoard, () => ({ clubsStartAt, entries: [] }));
}

export function registerAttendanceHandlers(api: MemoryApi) {
    const { movePickup } = api.state;
    registerRosterHandlers(api);
    registerClockInHandler(api);
    registerStudentDayHandler(api);
    registerCarLineHandlers(api);
    api.handle(attendanceEndpoints.cancelPickup, ({ pickupId, outcome }) => {
        movePickup(pickupId, 'cancel', { outcome });
    });
    api.handle(attendanceEndpoints.reinstatePickup, ({ pickupId }) => {
        movePickup(pickupId, 'reinstate');
    });
    api.handle(correctionEndpoints.listCorrections, () => []);
}
