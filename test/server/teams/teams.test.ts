import { expect } from 'vitest';
import { teamEndpoints } from '../../../contract/teams';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { buildTeamForm, getStudentRecord, hasReceivedTopic } from '../../support/office-scenarios';
import { test } from '../fixtures';

async function addFrontTeam(school: SchoolBuilder) {
    const admin = await school.addPerson('admin');
    const lead = await school.addPerson('staff');
    const member = await school.addPerson('staff', { name: 'Nora Castellanos' });
    const teamId = await school.addTeam({ members: [lead, member], lead });
    const classId = await school.addClass({ label: '2 Maple', teamId });
    return { admin, lead, member, teamId, classId, student: await school.addStudent({ classId }) };
}

test('the lead is a member without being listed', async ({ school }) => {
    const admin = await school.addPerson('admin');

    await admin.call(teamEndpoints.saveTeam, buildTeamForm({ leadId: admin.id }));

    expect(await admin.call(teamEndpoints.listTeams)).toMatchObject([{ memberIds: [admin.id] }]);
});

test('a class leaves its previous team', async ({ school }) => {
    const { admin, classId } = await addFrontTeam(school);

    await admin.call(teamEndpoints.saveTeam, buildTeamForm({ classIds: [classId] }));

    expect(await admin.call(teamEndpoints.listTeams)).toMatchObject([
        { name: 'Front team', classes: [] },
        { name: 'Garden team', classes: [{ id: classId }] },
    ]);
});

test("a single student's team overrides the class's", async ({ school }) => {
    const { admin, student } = await addFrontTeam(school);

    await admin.call(teamEndpoints.saveTeam, buildTeamForm({ studentIds: [student.id] }));

    expect(await getStudentRecord(admin, student)).toMatchObject({ teamName: 'Garden team' });
});

test('a class that is left out of a save leaves the team', async ({ school }) => {
    const { admin, teamId, student } = await addFrontTeam(school);

    await admin.call(teamEndpoints.saveTeam, buildTeamForm({ teamId }));

    expect(await getStudentRecord(admin, student)).toMatchObject({ teamName: null });
});

test('the lead changes the members and the gate, and stays a member', async ({ school }) => {
    const { lead, teamId } = await addFrontTeam(school);

    await lead.call(teamEndpoints.updateStaffing, { teamId, gate: 'Side gate', memberIds: [] });

    expect(await lead.call(teamEndpoints.listTeams)).toMatchObject([
        { gate: 'Side gate', memberIds: [lead.id] },
    ]);
});

test('a member who is not the lead cannot change the team', async ({ school }) => {
    const { member, teamId } = await addFrontTeam(school);

    await expect(
        member.call(teamEndpoints.updateStaffing, { teamId, gate: 'Side gate', memberIds: [] }),
    ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a guardian cannot be made a member', async ({ school }) => {
    const { lead, teamId } = await addFrontTeam(school);
    const guardian = await school.addPerson('guardian');

    await expect(
        lead.call(teamEndpoints.updateStaffing, {
            teamId,
            gate: 'Side gate',
            memberIds: [guardian.id],
        }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test("another school can take neither a team nor a team's class", async ({ server, school }) => {
    const { teamId, classId } = await addFrontTeam(school);
    const otherAdmin = await (await server.addSchool()).addPerson('admin');

    for (const fields of [{ teamId }, { classIds: [classId] }]) {
        await expect(
            otherAdmin.call(teamEndpoints.saveTeam, buildTeamForm(fields)),
        ).rejects.toMatchObject({ code: 'not_found' });
    }
});

test('deleting a team keeps its classes and students', async ({ school }) => {
    const { admin, teamId, student } = await addFrontTeam(school);

    await admin.call(teamEndpoints.deleteTeam, { teamId });

    expect(await getStudentRecord(admin, student)).toMatchObject({
        classLabel: '2 Maple',
        teamName: null,
    });
});

test('a change of team reaches open rosters', async ({ server, school }) => {
    const { admin, member, teamId } = await addFrontTeam(school);
    const socket = await server.connectSocket(member);

    await admin.call(teamEndpoints.saveTeam, buildTeamForm({ teamId }));

    await expect.poll(() => hasReceivedTopic(socket, 'pickups')).toBe(true);
});
