import { randomUUID } from 'node:crypto';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { ApiError } from '../../../contract/errors';
import { passesEndpoints, QR_PERIOD_MS } from '../../../contract/passes';
import { canMove, type PickupMove } from '../../../contract/pickup-status';
import { verificationEndpoints, type VerificationResult } from '../../../contract/verification';
import { TEST_DATE } from '../../support/test-clock';
import type { MemoryApi } from './memory-api';

/** The guardian's own pass, which covers both students. */
export function registerGateHandlers(api: MemoryApi) {
    const { clock, students, people, movePickup } = api.state;
    let pass: { passId: string; pin: string } | undefined;
    const releasedVerificationIds = new Set<string>();

    function listCodes(passId: string) {
        const currentPeriod = Math.floor(clock.now().getTime() / QR_PERIOD_MS);
        return Array.from({ length: 31 }, (_, index) => {
            const expiresAt = new Date((currentPeriod + index + 1) * QR_PERIOD_MS).toISOString();
            return { code: `${passId}--${expiresAt}`, expiresAt };
        });
    }

    function moveEligiblePickups(move: PickupMove) {
        for (const { pickup } of students) {
            if (canMove(pickup.status, move)) movePickup(pickup.id, move);
        }
    }

    function openMatchCard(): VerificationResult {
        const hasBellRung = clock.now() >= new Date(students[0].pickup.dismissalAt);
        if (hasBellRung) moveEligiblePickups('dismiss');
        moveEligiblePickups('verify');
        const holder = {
            ...people.guardian.user,
            kind: 'guardian',
            relation: 'Parent',
            isNew: true,
            hasNewPhoto: false,
        } as const;
        const wards = students.map((student) => ({
            ...student,
            studentName: student.name,
            hasOtherPlan: false,
            custodyWarnings: [],
            refusal: null,
        }));
        return { outcome: 'matched', card: { verificationId: randomUUID(), holder, wards } };
    }

    api.handle(passesEndpoints.issuePass, ({ passId, pinCandidates, fetcherId }) => {
        const issued = { passId, pin: pinCandidates[0]! };
        if (!fetcherId) pass = issued;
        return issued;
    });
    api.handle(passesEndpoints.getOwnPass, () => ({
        date: TEST_DATE,
        wards: students.map(({ name, pickup }) => ({
            ...pickup,
            studentName: name,
            isPinLocked: false,
        })),
        pass: pass ? { id: pass.passId, codes: listCodes(pass.passId) } : null,
        isRevoked: false,
    }));
    api.handle(verificationEndpoints.verifyQr, ({ code }): VerificationResult => {
        if (pass && code === listCodes(pass.passId)[0]!.code) return openMatchCard();
        return { outcome: 'refused', refusals: [{ reason: 'unknown_code' }] };
    });
    api.handle(verificationEndpoints.verifyPin, ({ pin, studentId }): VerificationResult => {
        if (pin === pass?.pin) return openMatchCard();
        const unassignedAttemptId = studentId ? undefined : randomUUID();
        return { outcome: 'refused', refusals: [{ reason: 'wrong_pin' }], unassignedAttemptId };
    });
    api.handle(verificationEndpoints.releasePickups, ({ verificationId, pickupIds }) => {
        if (releasedVerificationIds.has(verificationId)) return;
        pickupIds.forEach((pickupId) => movePickup(pickupId, 'release'));
        releasedVerificationIds.add(verificationId);
        moveEligiblePickups('revoke_verification');
    });
    api.handle(verificationEndpoints.rejectVerification, () =>
        moveEligiblePickups('revoke_verification'),
    );
    api.handle(verificationEndpoints.listOwnGates, (_input, { user }) =>
        user.role === 'staff' ? [{ teamId: randomUUID(), gate: 'Front gate' }] : [],
    );
    api.handle(verificationEndpoints.getGateStudent, ({ studentId }) => {
        const student = students.find(({ id }) => id === studentId);
        if (!student) throw new ApiError('not_found', 'This student was not found.');
        const guardians = [{ ...people.guardian.user, relation: 'Parent' }];
        return { studentName: student.name, pinLockedAt: null, emergencyId: null, guardians };
    });
    api.handle(emergenciesEndpoints.listEmergencies, () => []);
    api.handle(emergenciesEndpoints.listWardEmergencies, () => []);
}
