import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { classEndpoints } from '../../contract/classes';
import { peopleEndpoints } from '../../contract/people';
import { studentEndpoints } from '../../contract/students';
import { teamEndpoints } from '../../contract/teams';
import { describeContract } from './targets';

describeContract((test) => {
    test('students are listed by name', async ({ target }) => {
        expect(await target.callers.admin(studentEndpoints.listStudents)).toMatchObject([
            { name: 'Leo Okafor', classLabel: '2 Maple', defaultMode: 'guardian' },
            { name: 'Maya Okafor', guardianNames: ['Grace Okafor'] },
        ]);
    });

    test("a student's record has their family", async ({ target }) => {
        expect(
            await target.callers.admin(studentEndpoints.getStudent, {
                studentId: target.studentId,
            }),
        ).toMatchObject({
            guardians: [{ name: 'Grace Okafor', primary: true, access: 'collects' }],
            siblings: [{ name: 'Leo Okafor' }],
        });
    });

    test('people are filtered by role', async ({ target }) => {
        expect(
            await target.callers.admin(peopleEndpoints.listPeople, { role: 'driver' }),
        ).toMatchObject([{ name: 'Dev Kapoor', active: true, hasJoined: true, wards: [] }]);
    });

    test('an unknown person is not found', async ({ target }) => {
        await expect(
            target.callers.admin(peopleEndpoints.getPerson, { userId: randomUUID() }),
        ).rejects.toMatchObject({ code: 'not_found' });
    });

    test('the staff list includes admins', async ({ target }) => {
        expect(await target.callers.staff(peopleEndpoints.listStaff)).toMatchObject([
            { name: 'Alma Reyes' },
            { name: 'Sam Whitfield' },
        ]);
    });

    test('a class has its teachers and its student count', async ({ target }) => {
        expect(await target.callers.staff(classEndpoints.listClasses)).toMatchObject([
            { label: '2 Maple', teachers: [{ name: 'Sam Whitfield' }], studentCount: 2 },
        ]);
    });

    test('a team has its gate and members', async ({ target }) => {
        expect(await target.callers.staff(teamEndpoints.listTeams)).toMatchObject([
            { gate: 'Front gate', members: [{ name: 'Sam Whitfield' }] },
        ]);
    });
});
