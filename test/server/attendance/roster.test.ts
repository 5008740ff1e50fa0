import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { studentDayEndpoints } from '../../../contract/student-day';
import { addClassroom } from '../../support/attendance-scenarios';
import { arrangePicker, assignBus } from '../../support/family-scenarios';
import { releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';

test('a roster row names the class, team, gate and route', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    await assignBus(school, student);

    expect(await teacher.call(attendanceEndpoints.getRoster)).toMatchObject({
        ownClassLabels: ['2 Maple'],
        rows: [
            {
                studentName: 'Maya Okafor',
                classLabel: '2 Maple',
                teamName: 'Front team',
                gate: 'Front gate',
                routeName: 'Route 7',
            },
        ],
    });
});

test('the roster marks a custody restriction without its name or note', async ({ school }) => {
    const { teacher, student } = await addClassroom(school);
    await restrictPerson(school, student, { name: 'Victor Hale' });

    const roster = await teacher.call(attendanceEndpoints.getRoster);

    expect(roster.rows).toMatchObject([{ hasCustodyWarning: true }]);
    expect(JSON.stringify(roster)).not.toMatch(/Victor|Court order/);
});

test('1,500 released students with photos fit in 1.2 MB', async ({ school }) => {
    const { teacher, guardian } = await addClassroom(school);
    await releaseFamily(teacher, guardian);
    const { rows } = await teacher.call(attendanceEndpoints.getRoster);

    const row = {
        ...rows[0],
        studentName: 'Alexandria Montgomery',
        photoUrl: `/photos/${randomUUID()}`,
    };

    expect(JSON.stringify(Array(1500).fill(row)).length).toBeLessThan(1_200_000);
});

test("a student's day lists today's picker among those who may collect", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await arrangePicker(guardian, [student]);

    const day = await teacher.call(studentDayEndpoints.getStudentDay, { studentId: student.id });

    expect(day.collectors).toMatchObject([
        { name: 'Ana Ruiz', relation: 'Neighbour' },
        { name: 'Grace Okafor', relation: 'Parent' },
    ]);
});

test('a guardian who may only see is a contact but not a collector', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await restrictPerson(school, student, guardian, 'view_only');

    const day = await teacher.call(studentDayEndpoints.getStudentDay, { studentId: student.id });

    expect(day).toMatchObject({
        collectors: [],
        guardians: [{ id: guardian.id }],
        custodyWarnings: [{ kind: 'view_only' }],
    });
});
