import { describe, expect } from 'vitest';
import { authEndpoints } from '../../../contract/auth';
import { profileEndpoints } from '../../../contract/profile';
import { sessionEndpoints } from '../../../contract/session';
import { sql } from '../../../server/src/database/database';
import {
    createUniqueEmail,
    listSignInCodes,
    requestSignInCode,
    signInByMail,
    verifySignInCode,
} from '../../support/account-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

const SECONDS_PER_DAY = 24 * 3600;

function buildWrongCode(code: string, offset = 1) {
    return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

test('the mailed code opens the account of that address', async ({ server, school }) => {
    const guardian = await school.addPerson('guardian');

    const account = await signInByMail(server, guardian.email);

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({
        authId: guardian.authId,
    });
});

test('a first sign-in gives an account with no name and no role', async ({ server }) => {
    const account = await signInByMail(server);

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({
        name: null,
        users: [],
        schools: [],
    });
});

test('letter case in the address and spaces in the code do not matter', async ({ server }) => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(server, email);

    const session = await verifySignInCode(
        server,
        ` ${email.toUpperCase()}`,
        `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(session).toHaveProperty('token');
});

test('a code opens one session, even when sent twice at once', async ({ server }) => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(server, email);

    const results = await Promise.allSettled([
        verifySignInCode(server, email, code),
        verifySignInCode(server, email, code),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code expires after ten minutes', async ({ server }) => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(server, email);

    server.clock.advanceSeconds(600);

    await expect(verifySignInCode(server, email, code)).rejects.toThrow('no longer works');
});

test('a new code replaces the previous one', async ({ server }) => {
    const email = createUniqueEmail();
    const firstCode = await requestSignInCode(server, email);

    await requestSignInCode(server, email);

    await expect(verifySignInCode(server, email, firstCode)).rejects.toThrow('not right');
});

test('only five of forty concurrent guesses are compared, and the right code then fails', async ({
    server,
}) => {
    const email = createUniqueEmail();
    const code = await requestSignInCode(server, email);

    const messages = await Promise.all(
        Array.from({ length: 40 }, (_unused, index) =>
            verifySignInCode(server, email, buildWrongCode(code, index + 1)).catch(
                (error) => error.message,
            ),
        ),
    );

    expect(messages.filter((message) => message.includes('not right'))).toHaveLength(5);
    await expect(verifySignInCode(server, email, code)).rejects.toThrow('no longer works');
});

test('a known and an unknown address get the same refusal', async ({ server, school }) => {
    const { email: knownEmail } = await school.addPerson('guardian');
    const submitWrongCodes = async (email: string) =>
        verifySignInCode(
            server,
            email,
            buildWrongCode(await requestSignInCode(server, email)),
        ).catch((error) => error);

    expect(await submitWrongCodes(knownEmail)).toEqual(await submitWrongCodes(createUniqueEmail()));
});

describe('an address that is over its limit of codes', () => {
    /** Makes the sixth request in ten minutes, and returns what it mailed. */
    async function requestFallbackCode(server: TestServer) {
        const email = createUniqueEmail();
        for (let count = 0; count < 5; count++) {
            await server.callAsStranger(authEndpoints.requestSignInCode, { email });
        }
        await server.runSweeps();
        return { email, code: await requestSignInCode(server, email) };
    }

    test('is mailed one long code, however often it is requested', async ({ server }) => {
        const { email } = await requestFallbackCode(server);

        const reply = await server.callAsStranger(authEndpoints.requestSignInCode, { email });
        await server.runSweeps();

        expect(reply).toEqual({ isFallback: true });
        expect(listSignInCodes(server.inbox, email).slice(5)).toEqual([
            expect.stringMatching(/^\d{4}( \d{4}){3}$/),
        ]);
    });

    test('still signs in after further requests and wrong guesses', async ({ server }) => {
        const { email, code } = await requestFallbackCode(server);

        await requestSignInCode(server, email);
        for (let count = 0; count < 6; count++) {
            await expect(verifySignInCode(server, email, '0'.repeat(16))).rejects.toThrow(
                'not right',
            );
        }

        expect(await verifySignInCode(server, email, code)).toHaveProperty('token');
    });

    test('can use its long code only once', async ({ server }) => {
        const { email, code } = await requestFallbackCode(server);

        await verifySignInCode(server, email, code);

        await expect(verifySignInCode(server, email, code)).rejects.toThrow('no longer works');
    });

    test('cannot use its long code after an hour', async ({ server }) => {
        const { email, code } = await requestFallbackCode(server);

        server.clock.advanceSeconds(3600);

        await expect(verifySignInCode(server, email, code)).rejects.toThrow('no longer works');
    });

    test('is mailed a new long code once the first has expired', async ({ server }) => {
        const { email } = await requestFallbackCode(server);
        server.clock.advanceSeconds(3600);

        const newCode = await requestSignInCode(server, email);

        expect(await verifySignInCode(server, email, newCode)).toHaveProperty('token');
    });
});

test('an IP address that has used its hourly limit is refused', async ({
    server,
    onTestFinished,
}) => {
    const setRequestCount = async (count: number) => {
        await server.database.query(
            sql`UPDATE rate_limits SET points = ${count} WHERE key LIKE 'sign-in-ip:%'`,
        );
    };
    await requestSignInCode(server, createUniqueEmail());
    await setRequestCount(6000);
    onTestFinished(() => setRequestCount(0));

    await expect(requestSignInCode(server, createUniqueEmail())).rejects.toMatchObject({
        code: 'rate_limited',
    });
});

test('the log holds neither the address nor the token', async ({ server }) => {
    const { email, token } = await signInByMail(server);

    expect(server.logLines.filter((line) => line.includes(email) || line.includes(token))).toEqual(
        [],
    );
});

test('a session expires after 90 idle days', async ({ server }) => {
    const account = await signInByMail(server);

    server.clock.advanceSeconds(90 * SECONDS_PER_DAY);

    await expect(account.call(sessionEndpoints.getAccount)).rejects.toMatchObject({
        code: 'unauthenticated',
    });
});

test('opening the app extends the session', async ({ server }) => {
    const account = await signInByMail(server);
    server.clock.advanceSeconds(60 * SECONDS_PER_DAY);
    await account.call(sessionEndpoints.getAccount);

    server.clock.advanceSeconds(60 * SECONDS_PER_DAY);

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({ email: account.email });
});

test('signing out another device closes its socket for good', async ({ server, school }) => {
    const lostPhone = await school.addPerson('guardian');
    const laptop = await school.signIn(lostPhone);
    const { socket } = await server.connectSocket(lostPhone);
    const { sessionId } = await lostPhone.call(sessionEndpoints.getAccount);

    await laptop.call(profileEndpoints.signOutDevice, { sessionId });

    await expect.poll(() => socket.connected).toBe(false);
    await expect(server.connectSocket(lostPhone)).rejects.toThrow('unauthenticated');
});

test("another account's device answers 404", async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const admin = await school.addPerson('admin');
    const { sessionId } = await guardian.call(sessionEndpoints.getAccount);

    await expect(admin.call(profileEndpoints.signOutDevice, { sessionId })).rejects.toMatchObject({
        code: 'not_found',
    });
});
