import { expect, onTestFinished, test } from 'vitest';
import { createRoleCode, listSignInCodes, signInByMail } from '../../support/account-scenarios';
import { sendMessage, startThread } from '../../support/communication-scenarios';
import {
    addAwaitingStudent,
    getOwnQr,
    issuePass,
    raiseEmergency,
    releaseCard,
    requireCard,
    verifyPin,
    verifyQr,
} from '../../support/gate-scenarios';
import { startTestServer, type TestServer } from '../../support/test-server';

/** Signs in, joins, searches, messages and releases. Returns every private value that was sent. */
async function runPrivateFlow(server: TestServer) {
    const school = await server.addSchool();
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const inviteCode = await createRoleCode(await school.addPerson('admin'), 'guardian');
    const account = await signInByMail(server);
    await account.redeemInvite(inviteCode);
    await server.connectSocket(guardian);
    await fetch(`${server.url}/api/roster?search=Okafor`);
    const message = await sendMessage(guardian, await startThread(guardian, { student }));
    const { pin } = await issuePass(guardian);
    const qrCode = await getOwnQr(guardian);
    await server.inbox.stop();
    const { reason, fetcherName } = await raiseEmergency(staff, student);
    await verifyQr(staff, qrCode);
    await releaseCard(staff, requireCard(await verifyPin(staff, pin)));
    await server.runSweeps();
    return [
        ...[staff, guardian, account].flatMap(({ email, token }) => [email, token]),
        ...[staff.name, guardian.name, student.name, fetcherName].flatMap((name) =>
            name.split(' '),
        ),
        ...[inviteCode, pin, qrCode, ...listSignInCodes(server.inbox, account.email)],
        ...[message.body, reason],
    ];
}

test('default-level logs hold no name, address, code, token or message text', async () => {
    const server = await startTestServer({ LOG_LEVEL: '' });
    onTestFinished(server.stop);

    const privateValues = await runPrivateFlow(server);

    // A timestamp, process id or host name can hold a code's six digits by chance.
    const log = server.logLines.join('').replace(/"(time|pid|hostname|jobId)":[^,]+/g, '');
    expect(log).toContain('/verifications/:verificationId/release');
    expect(log).toContain('Job failed');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});
