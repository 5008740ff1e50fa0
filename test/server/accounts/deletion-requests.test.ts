import { expect } from 'vitest';
import { deletionEndpoints } from '../../../contract/deletion';
import { peopleEndpoints } from '../../../contract/people';
import { sessionEndpoints } from '../../../contract/session';
import { signInByMail } from '../../support/account-scenarios';
import { test } from '../fixtures';

const SECONDS_PER_DAY = 24 * 3600;

test('a repeated request keeps the first deletionRequestedAt', async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');
    server.clock.freezeAt();
    const deletionRequestedAt = server.clock.now().toISOString();
    await guardian.call(deletionEndpoints.requestDeletion);
    server.clock.advanceSeconds(SECONDS_PER_DAY);

    await guardian.call(deletionEndpoints.requestDeletion);

    expect(await guardian.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [{ deletionRequestedAt }],
    });
});

test('a person who withdrew their request cannot be erased', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const guardian = await school.addPerson('guardian');
    await guardian.call(deletionEndpoints.requestDeletion);

    await guardian.call(deletionEndpoints.withdrawDeletion);

    await expect(
        admin.call(deletionEndpoints.erasePerson, { userId: guardian.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test("another school's admin cannot erase", async ({ server, school }) => {
    const otherAdmin = await (await server.addSchool()).addPerson('admin');
    const guardian = await school.addPerson('guardian');
    await guardian.call(deletionEndpoints.requestDeletion);

    await expect(
        otherAdmin.call(deletionEndpoints.erasePerson, { userId: guardian.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('the server erases an open request on day 30, and not on day 29', async ({
    server,
    school,
}) => {
    const guardian = await school.addPerson('guardian');
    await guardian.call(deletionEndpoints.requestDeletion);
    const getAccountAfter = async (dayCount: number) => {
        server.clock.advanceSeconds(dayCount * SECONDS_PER_DAY);
        await server.runSweeps();
        return guardian.call(sessionEndpoints.getAccount);
    };

    expect(await getAccountAfter(29)).toMatchObject({ authId: guardian.authId });
    await expect(getAccountAfter(1)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the last admin cannot request deletion', async ({ school }) => {
    const admin = await school.addPerson('admin');

    await expect(admin.call(deletionEndpoints.requestDeletion)).rejects.toThrow('last admin');
});

test('of the only two admins who ask at once, one is refused', async ({ school }) => {
    const admins = [await school.addPerson('admin'), await school.addPerson('admin')];

    const results = await Promise.allSettled(
        admins.map((admin) => admin.call(deletionEndpoints.requestDeletion)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a due request stays open if its admin has become the last one', async ({
    server,
    school,
}) => {
    const admin = await school.addPerson('admin');
    const otherAdmin = await school.addPerson('admin');
    await admin.call(deletionEndpoints.requestDeletion);
    await admin.call(peopleEndpoints.deactivatePerson, { userId: otherAdmin.id });

    server.clock.advanceSeconds(30 * SECONDS_PER_DAY);
    await server.runSweeps();

    expect(await admin.call(deletionEndpoints.listDeletionRequests)).toHaveLength(1);
});

test('a person whose role was removed can still ask', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const staff = await school.addPerson('staff');
    await admin.call(peopleEndpoints.deactivatePerson, { userId: staff.id });

    await staff.call(deletionEndpoints.requestDeletion);

    expect(await admin.call(deletionEndpoints.listDeletionRequests)).toMatchObject([
        { userId: staff.id },
    ]);
});

test('an account with no school is deleted at once', async ({ server }) => {
    const account = await signInByMail(server);

    await account.call(deletionEndpoints.requestDeletion);

    await expect(account.call(sessionEndpoints.getAccount)).rejects.toMatchObject({
        code: 'unauthenticated',
    });
});

test("a school erases both of a person's roles there, and leaves their other school", async ({
    server,
    school,
}) => {
    const admin = await school.addPerson('admin');
    const teacher = await school.addPerson('staff');
    await school.addPerson('guardian', { email: teacher.email });
    const otherUser = await (
        await server.addSchool()
    ).addPerson('guardian', { email: teacher.email });
    await teacher.call(deletionEndpoints.requestDeletion);

    await admin.call(deletionEndpoints.erasePerson, { userId: teacher.id });

    expect(await teacher.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [{ id: otherUser.id }],
    });
});
