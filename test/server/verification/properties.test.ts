import fc from 'fast-check';
import { expect } from 'vitest';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';
import { buildActionSequences, type Action } from './model/actions';
import { ActionRunner } from './model/action-runner';
import { addModelSchool } from './model/model-school';

/** Fails on any release that the model forbids. Returns the kind of collector of every release. */
async function checkAgainstModel(
    server: TestServer,
    sequences: fc.Arbitrary<Action[]>,
    numRuns: number,
) {
    const collectorKinds: string[] = [];
    await fc.assert(
        fc.asyncProperty(sequences, async (actions) => {
            const runner = new ActionRunner(await addModelSchool(server));
            await runner.runActions(actions);
            collectorKinds.push(...runner.collectorKinds);
        }),
        { numRuns },
    );
    return collectorKinds;
}

test('no sequence of gate actions releases a child without a verification, or twice', async ({
    server,
}) => {
    const sequences = buildActionSequences([
        'scan',
        'release',
        'release',
        'reject',
        'markAbsent',
        'wait',
        'wait',
    ]);

    const collectorKinds = await checkAgainstModel(server, sequences, 12);

    expect(collectorKinds.length).toBeGreaterThan(10);
});

test('no child leaves with someone who is not allowed at that moment', async ({ server }) => {
    const sequences = buildActionSequences([
        'arrange',
        'restrict',
        'raiseEmergency',
        'withdrawEmergency',
        'releaseEmergency',
        'scan',
        'release',
    ]);

    const collectorKinds = await checkAgainstModel(server, sequences, 24);

    expect(new Set(collectorKinds)).toEqual(new Set(['guardian', 'approved', 'emergency']));
});
