import { expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { profileEndpoints } from '../../../contract/profile';
import { sql } from '../../../server/src/database/database';
import { createUniqueEmail, signInByMail, verifySignInCode } from '../../support/account-scenarios';
import { addFamily } from '../../support/family-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

test("a guardian's 201st change of plan in ten minutes is refused", async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const changePlan = () =>
        guardian.call(plansEndpoints.giveWalkerConsent, { studentId: maya.id });
    for (let count = 0; count < 200; count++) await changePlan();

    await expect(changePlan()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the 31st change of a profile in an hour is refused', async ({ school }) => {
    const { call, name } = await school.addPerson('guardian');
    const updateProfile = () =>
        call(profileEndpoints.updateProfile, { name, phone: '+1 202 555 0142' });
    for (let count = 0; count < 30; count++) await updateProfile();

    await expect(updateProfile()).rejects.toMatchObject({ code: 'rate_limited' });
});

test("a session's 51st socket is refused", async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');
    await Promise.all(Array.from({ length: 50 }, () => server.connectSocket(guardian)));

    await expect(server.connectSocket(guardian)).rejects.toThrow('rate_limited');
});

function enterWrongCode(server: TestServer) {
    return verifySignInCode(server, createUniqueEmail(), '123456').catch((error) => error.code);
}

async function setWrongCodeCount(server: TestServer, count: number) {
    await enterWrongCode(server);
    await server.database.query(
        sql`UPDATE rate_limits SET points = ${count} WHERE key ^@ 'sign-in-wrong-code'`,
    );
}

test('the 1,001st wrong sign-in code from one IP address is refused', async ({ server }) => {
    await setWrongCodeCount(server, 999);

    const errorCodes = [await enterWrongCode(server), await enterWrongCode(server)];

    expect(errorCodes).toEqual(['invalid_input', 'rate_limited']);
});

test('a correct sign-in code does not count as a wrong one', async ({ server }) => {
    await setWrongCodeCount(server, 999);

    await signInByMail(server);

    expect(await enterWrongCode(server)).toBe('invalid_input');
});
