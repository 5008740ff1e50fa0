import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { PIN_CANDIDATE_COUNT } from '../../../contract/passes';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { runTransaction } from '../../../server/src/database/transaction';
import { chooseFreePin, hashPin } from '../../../server/src/passes/pin';
import { insertPass } from '../../../server/src/passes/queries';
import { authenticateActor } from '../../../server/src/session/authenticate';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const ISSUER_COUNT = 4;
const PASSES_PER_ISSUER = 1250;

/** Every issuer sends the same candidates. The API's rate limit would refuse this many, so it is not used. */
async function issueCompetingPins({ context }: SchoolBuilder, { token, id: userId }: Person) {
    const actor = await authenticateActor(context, { token, userId }, ['guardian']);
    const pins: string[] = [];
    for (let passIndex = 0; passIndex < PASSES_PER_ISSUER; passIndex++) {
        const firstPin = 100_000 + passIndex * PIN_CANDIDATE_COUNT;
        const candidates = Array.from({ length: PIN_CANDIDATE_COUNT }, (_, index) =>
            String(firstPin + index),
        );
        await runTransaction(context, async (transaction) => {
            const pin = await chooseFreePin(transaction, actor, TEST_DATE, candidates);
            const pinHash = hashPin(context, actor.schoolId, pin);
            await insertPass(transaction, actor, {
                id: randomUUID(),
                date: TEST_DATE,
                pickupId: null,
                pinHash,
            });
            pins.push(pin);
        });
    }
    return pins;
}

test('5,000 PINs issued in one school on one day are all different', async ({ school }) => {
    const issuers = await Promise.all(
        Array.from({ length: ISSUER_COUNT }, () => school.addPerson('guardian')),
    );

    const pins = await Promise.all(issuers.map((issuer) => issueCompetingPins(school, issuer)));

    expect(new Set(pins.flat()).size).toBe(5000);
});
