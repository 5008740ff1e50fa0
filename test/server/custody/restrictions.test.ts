import { expect } from 'vitest';
import { custodyEndpoints } from '../../../contract/custody';
import { plansEndpoints } from '../../../contract/plans';
import { wardsEndpoints } from '../../../contract/wards';
import {
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
    listNotificationBodies,
} from '../../support/family-scenarios';
import {
    addSecondGate,
    getOutcome,
    issuePass,
    restrictPerson,
    verifyPin,
} from '../../support/gate-scenarios';
import {
    addOffice,
    getStudentRecord,
    hasReceivedTopic,
    liftRestrictions,
    listWardNames,
} from '../../support/office-scenarios';
import { test } from '../fixtures';

const WEDNESDAY = 3;

test('a bar hides that child and no sibling', async ({ school }) => {
    const { coGuardian, maya } = await addOffice(school);

    await restrictPerson(school, maya, coGuardian);

    expect(await listWardNames(coGuardian)).toEqual(['Leo Okafor']);
});

test('one request restricts siblings, and its retry adds nothing', async ({ school }) => {
    const { admin, coGuardian, maya, leo } = await addOffice(school);
    const restriction = {
        studentIds: [maya.id, leo.id],
        guardianId: coGuardian.id,
        personName: coGuardian.name,
        kind: 'view_only' as const,
        note: '',
    };

    await Promise.all([
        admin.call(custodyEndpoints.addRestriction, restriction),
        admin.call(custodyEndpoints.addRestriction, restriction),
    ]);

    expect(await coGuardian.call(wardsEndpoints.listWards)).toMatchObject([
        { mayCollect: false },
        { mayCollect: false },
    ]);
    expect((await getStudentRecord(admin, leo)).restrictions).toHaveLength(1);
});

test("a barred guardian's open app is told to refetch", async ({ server, school }) => {
    const { coGuardian, maya } = await addOffice(school);
    const socket = await server.connectSocket(coGuardian);

    await restrictPerson(school, maya, coGuardian);

    await expect.poll(() => hasReceivedTopic(socket, 'pickups')).toBe(true);
});

test("a bar takes the guardian's picker off today's plan", async ({ school }) => {
    const { coGuardian, maya } = await addOffice(school);
    await arrangePicker(coGuardian, [maya]);

    await restrictPerson(school, maya, coGuardian);

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'guardian', fetcherId: null });
});

test('the other guardian hears of a withdrawn plan, but not why', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addOffice(school);
    await arrangePicker(coGuardian, [maya]);

    await restrictPerson(school, maya, coGuardian);

    expect((await listNotificationBodies(school, guardian)).at(-1)).toBe(
        'The school withdrew a plan for Maya Okafor. Please check who is collecting.',
    );
});

test('the other guardian never receives the note', async ({ server, school }) => {
    const { guardian, coGuardian, maya } = await addOffice(school);
    const socket = await server.connectSocket(guardian);

    await restrictPerson(school, maya, coGuardian);

    await expect.poll(() => hasReceivedTopic(socket, 'people')).toBe(true);
    const wards = await guardian.call(wardsEndpoints.listWards);
    const plan = await guardian.call(plansEndpoints.getWardPlan, { studentId: maya.id });
    expect(JSON.stringify([socket.received, wards, plan])).not.toContain('Court order');
});

test("a bar and its lifting leave the other guardian's plan and pass alone", async ({ school }) => {
    const { admin, guardian, coGuardian, maya } = await addOffice(school);
    const fetcherId = await arrangePicker(guardian, [maya]);
    const { pin } = await issuePass(guardian, { fetcherId });

    await restrictPerson(school, maya, coGuardian);
    await liftRestrictions(admin, maya);

    expect(getOutcome(await verifyPin(await addSecondGate(school), pin))).toBe('matched');
});

test('lifting restores access and stays on the record', async ({ school }) => {
    const { admin, coGuardian, maya } = await addOffice(school);
    await restrictPerson(school, maya, coGuardian);

    await liftRestrictions(admin, maya);

    expect(await getStudentRecord(admin, maya)).toMatchObject({
        guardians: [{ access: 'collects' }, { access: 'collects' }],
        restrictions: [{ liftedByName: admin.name }],
    });
});

test('lifting revives no arrangement, weekly plan, fetcher or consent', async ({ school }) => {
    const { admin, coGuardian, maya } = await addOffice(school);
    const studentId = maya.id;
    const fetcherId = await approveFetcher(coGuardian, [maya]);
    await coGuardian.call(plansEndpoints.setWeeklyPlan, {
        studentId,
        weekdays: [WEDNESDAY],
        mode: 'fetcher',
        fetcherId,
    });
    await coGuardian.call(plansEndpoints.giveWalkerConsent, { studentId });
    await arrangePicker(coGuardian, [maya]);
    await restrictPerson(school, maya, coGuardian);

    await liftRestrictions(admin, maya);

    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default' });
    expect(await coGuardian.call(plansEndpoints.getWardPlan, { studentId })).toMatchObject({
        ward: { walkerConsent: null },
    });
    await expect(arrangeFetcher(coGuardian, [maya], fetcherId)).rejects.toMatchObject({
        code: 'not_found',
    });
});

test("lifting does not revive the guardian's old pass", async ({ school }) => {
    const { admin, coGuardian, maya, leo } = await addOffice(school);
    const { pin } = await issuePass(coGuardian);
    await restrictPerson(school, maya, coGuardian);
    await restrictPerson(school, leo, coGuardian);

    await liftRestrictions(admin, maya);

    expect(getOutcome(await verifyPin(await addSecondGate(school), pin))).toBe('revoked');
});

test("lifting does not revive a pass that they issued for the other guardian's fetcher", async ({
    school,
}) => {
    const { admin, guardian, coGuardian, maya } = await addOffice(school);
    const fetcherId = await arrangePicker(guardian, [maya]);
    const { pin } = await issuePass(coGuardian, { fetcherId });
    await restrictPerson(school, maya, coGuardian);

    await liftRestrictions(admin, maya);

    expect(getOutcome(await verifyPin(await addSecondGate(school), pin))).toBe('revoked');
});

test('the preview names matching guardians and fetchers, and the fetchers they approved', async ({
    school,
}) => {
    const { admin, guardian, coGuardian, maya, leo } = await addOffice(school);
    await approveFetcher(guardian, [maya], { name: 'Mr Daniel Okafor' });
    await approveFetcher(guardian, [maya], { name: 'Ana Ruiz' });
    await approveFetcher(coGuardian, [leo], { name: 'Ruth Bello' });

    const people = await admin.call(custodyEndpoints.previewRestriction, {
        studentIds: [maya.id, leo.id],
        guardianId: null,
        personName: 'okafor, daniel',
    });

    expect(people).toMatchObject([
        { name: 'Daniel Okafor', cause: 'guardian', studentNames: ['Leo Okafor', 'Maya Okafor'] },
        { name: 'Mr Daniel Okafor', cause: 'fetcher', studentNames: ['Maya Okafor'] },
        { name: 'Ruth Bello', cause: 'issued_fetcher', studentNames: ['Leo Okafor'] },
    ]);
});

test('only a linked guardian can be marked as may see', async ({ school }) => {
    const { maya } = await addOffice(school);

    await expect(
        restrictPerson(school, maya, { name: 'Victor Boateng' }, 'view_only'),
    ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('another school cannot lift a restriction', async ({ server, school }) => {
    const { admin, coGuardian, maya } = await addOffice(school);
    await restrictPerson(school, maya, coGuardian);
    const [restriction] = (await getStudentRecord(admin, maya)).restrictions;
    const otherAdmin = await (await server.addSchool()).addPerson('admin');

    await expect(
        otherAdmin.call(custodyEndpoints.liftRestriction, { restrictionId: restriction!.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
});
