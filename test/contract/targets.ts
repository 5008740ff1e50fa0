import { describe } from 'vitest';
import type { Role } from '../../contract/roles';
import { createApiCaller, type ApiCaller } from '../../dev/support/api-client';
import { test as serverTest } from '../server/fixtures';
import { createMemoryApi } from '../stand-ins/api';
import type { TestServer } from '../support/test-server';

/** What the stand-in and the real server have in common: one ward, scheduled, at 09:00. */
type Target = {
    callers: Record<Role | 'stranger', ApiCaller>;
    studentId: string;
    pickupId: string;
    clock: TestServer['clock'];
};

function createStandInTarget(): Target {
    const { adapter, state } = createMemoryApi();
    const connection = { serverUrl: 'https://bellward.test', adapter };
    const createCaller = (role: Role) =>
        createApiCaller({
            ...connection,
            token: state.people[role].token,
            userId: state.people[role].user.id,
        });
    const [student] = state.students;
    return {
        callers: {
            stranger: createApiCaller(connection),
            guardian: createCaller('guardian'),
            staff: createCaller('staff'),
            admin: createCaller('admin'),
            driver: createCaller('driver'),
        },
        studentId: student.id,
        pickupId: student.pickup.id,
        clock: state.clock,
    };
}

async function createRealTarget(server: TestServer): Promise<Target> {
    const school = await server.addSchool();
    const guardian = await school.addPerson('guardian');
    const staff = await school.addPerson('staff');
    await school.addTeam({ members: [staff] });
    const classId = await school.addClass({ label: '2 Maple', teachers: [staff] });
    const student = await school.addStudent({ classId, guardians: [guardian] });
    await school.addStudent({ name: 'Leo Okafor', classId, guardians: [guardian] });
    return {
        callers: {
            stranger: server.callAsStranger,
            guardian: guardian.call,
            staff: staff.call,
            admin: (await school.addPerson('admin')).call,
            driver: (await school.addPerson('driver')).call,
        },
        studentId: student.id,
        pickupId: (await school.getPickup(student)).id,
        clock: server.clock,
    };
}

const TESTS_BY_TARGET = {
    'stand-in': serverTest.extend<{ target: Target }>({
        target: ({}, provide) => provide(createStandInTarget()),
    }),
    'real server': serverTest.extend<{ target: Target }>({
        target: async ({ server }, provide) => provide(await createRealTarget(server)),
    }),
};

/** Runs the same tests against the in-memory stand-in and the real server. */
export function describeContract(
    defineTests: (test: (typeof TESTS_BY_TARGET)['stand-in']) => void,
) {
    for (const [targetName, test] of Object.entries(TESTS_BY_TARGET)) {
        describe(targetName, () => defineTests(test));
    }
}
