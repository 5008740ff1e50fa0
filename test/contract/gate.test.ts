import { getRandomValues, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { attendanceEndpoints } from '../../contract/attendance';
import { drawPinCandidates, passesEndpoints } from '../../contract/passes';
import { verificationEndpoints } from '../../contract/verification';
import type { ApiCaller } from '../../dev/support/api-client';
import { requireCard } from '../support/gate-scenarios';
import { TEST_DATE } from '../support/test-clock';
import { describeContract } from './targets';

function issueOwnPass(callAsGuardian: ApiCaller) {
    const pinCandidates = drawPinCandidates(getRandomValues);
    return callAsGuardian(passesEndpoints.issuePass, {
        passId: randomUUID(),
        date: TEST_DATE,
        pinCandidates,
    });
}

describeContract((test) => {
    test("a guardian's current QR matches both wards", async ({ target: { callers } }) => {
        await issueOwnPass(callers.guardian);
        const { pass } = await callers.guardian(passesEndpoints.getOwnPass);

        const result = await callers.staff(verificationEndpoints.verifyQr, pass!.codes[0]);

        expect(
            requireCard(result)
                .wards.map(({ studentName }) => studentName)
                .sort(),
        ).toEqual(['Leo Okafor', 'Maya Okafor']);
    });

    test('a wrong PIN is refused and left to be assigned to a child', async ({ target }) => {
        expect(
            await target.callers.staff(verificationEndpoints.verifyPin, { pin: '000000' }),
        ).toEqual({
            outcome: 'refused',
            refusals: [{ reason: 'wrong_pin' }],
            unassignedAttemptId: expect.any(String),
        });
    });

    test('a repeated release succeeds', async ({ target: { callers, clock, pickupId } }) => {
        clock.setTime('15:05');
        const pickupIds = [pickupId];
        await callers.staff(attendanceEndpoints.clockIn, {
            pickupIds,
            actionId: randomUUID(),
            deviceTime: clock.now().toISOString(),
        });
        const result = await callers.staff(
            verificationEndpoints.verifyPin,
            await issueOwnPass(callers.guardian),
        );
        const release = { verificationId: requireCard(result).verificationId, pickupIds };

        await callers.staff(verificationEndpoints.releasePickups, release);
        await callers.staff(verificationEndpoints.releasePickups, release);

        const { wards } = await callers.guardian(passesEndpoints.getOwnPass);
        expect(wards).toContainEqual(
            expect.objectContaining({ studentName: 'Maya Okafor', status: 'released' }),
        );
    });
});
