import { attendanceEndpoints } from '../../../../contract/attendance';
import { listPickupEvents } from '../../../../server/src/pickups/queries';
import { clockIn } from '../../../support/attendance-scenarios';
import { approveFetcher } from '../../../support/family-scenarios';
import type { TestServer } from '../../../support/test-server';
import {
    APPROVER_BY_FETCHER,
    FETCHERS,
    GUARDIANS,
    STAFF,
    STUDENTS,
    STUDENTS_BY_HOLDER,
    type StudentName,
} from './actions';

export type ModelSchool = Awaited<ReturnType<typeof addModelSchool>>;

async function createByName<Name extends string, Value>(
    names: readonly Name[],
    create: (name: Name) => Promise<Value>,
) {
    const values = {} as Record<Name, Value>;
    for (const name of names) values[name] = await create(name);
    return values;
}

/** The real counterparts of the people in `actions.ts`, with both children awaiting. */
export async function addModelSchool(server: TestServer) {
    server.clock.setTime('15:00');
    const school = await server.addSchool();
    const admin = await school.addPerson('admin');
    const staff = await createByName(STAFF, async (gate) => {
        const member = await school.addPerson('staff');
        if (gate !== 'No team') await school.addTeam({ members: [member], name: gate, gate });
        return member;
    });
    const guardians = await createByName(GUARDIANS, (name) =>
        school.addPerson('guardian', { name }),
    );
    const students = await createByName(STUDENTS, async (name) => {
        const linkedNames = GUARDIANS.filter((guardian) =>
            STUDENTS_BY_HOLDER[guardian].includes(name),
        );
        const student = await school.addStudent({
            name,
            guardians: linkedNames.map((guardian) => guardians[guardian]),
        });
        return { ...student, pickupId: (await school.getPickup(student)).id, releaseCount: 0 };
    });
    const fetcherIds = await createByName(FETCHERS, (name) => {
        const approvedStudents = STUDENTS_BY_HOLDER[name].map((student) => students[student]);
        return approveFetcher(guardians[APPROVER_BY_FETCHER[name]], approvedStudents, { name });
    });
    await clockIn(school, admin, Object.values(students));

    async function listReleasedNames() {
        const { rows } = await admin.call(attendanceEndpoints.getRoster);
        return STUDENTS.filter((name) =>
            rows.some(({ studentName, status }) => studentName === name && status === 'released'),
        );
    }

    /** Whether the record has gained a release since the last call. A retry succeeds but adds none. */
    async function hasNewRelease(name: StudentName) {
        const student = students[name];
        const previousCount = student.releaseCount;
        const events = await listPickupEvents(school.context, [student.pickupId]);
        student.releaseCount = events.filter(({ toStatus }) => toStatus === 'released').length;
        return student.releaseCount > previousCount;
    }

    return {
        clock: server.clock,
        school,
        admin,
        staff,
        guardians,
        students,
        fetcherIds,
        listReleasedNames,
        hasNewRelease,
    };
}
