import fc from 'fast-check';
import { expect } from 'vitest';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { plansEndpoints } from '../../../contract/plans';
import { approveFetcher, assignBus } from '../../support/family-scenarios';
import { raiseEmergency } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const WEDNESDAY = 3;
const SOURCES_BY_PRECEDENCE = ['emergency', 'arrangement', 'weekly', 'default'] as const;

/** Sets one source's mode, or clears it with null. An emergency step toggles the emergency. */
const stepArbitrary = fc.record({
    source: fc.constantFrom('emergency', 'arrangement', 'weekly'),
    mode: fc.constantFrom(null, 'guardian', 'fetcher', 'bus', 'walk'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

test('the plan is the first of emergency, arrangement, weekly plan and default, in any order of changes', async ({
    school,
}) => {
    const staff = await school.addPerson('staff');

    async function runSteps(ridesBus: boolean, steps: Step[]) {
        const guardian = await school.addPerson('guardian');
        const student = await school.addStudent({ guardians: [guardian] });
        const studentId = student.id;
        if (ridesBus) await assignBus(school, student);
        await guardian.call(plansEndpoints.giveWalkerConsent, { studentId });
        const approvedId = await approveFetcher(guardian, [student]);
        const modesBySource: Record<string, string | null> = {
            default: ridesBus ? 'bus' : 'guardian',
        };
        let emergencyId = '';

        async function toggleEmergency() {
            if (modesBySource.emergency) {
                await staff.call(emergenciesEndpoints.withdrawEmergency, { emergencyId });
                return null;
            }
            emergencyId = (await raiseEmergency(staff, student)).id;
            return 'one_time';
        }

        async function applyStep({ source, mode }: Step) {
            if (source === 'emergency') return toggleEmergency();
            const input = {
                studentId,
                date: TEST_DATE,
                fetcherId: mode === 'fetcher' ? approvedId : null,
            };
            if (source === 'weekly') {
                await guardian.call(plansEndpoints.setWeeklyPlan, {
                    ...input,
                    weekdays: [WEDNESDAY],
                    mode,
                });
            } else if (mode) {
                await guardian.call(plansEndpoints.arrangePickup, {
                    ...input,
                    studentIds: [studentId],
                    mode,
                });
            } else {
                await guardian.call(plansEndpoints.withdrawArrangement, input);
            }
            return mode;
        }

        for (const step of steps) {
            const lacksRoute = step.source !== 'emergency' && step.mode === 'bus' && !ridesBus;
            const isUnderEmergency = step.source === 'arrangement' && !!modesBySource.emergency;
            if (lacksRoute || isUnderEmergency)
                await expect(applyStep(step)).rejects.toThrow(/route|emergency/);
            else modesBySource[step.source] = await applyStep(step);

            const planSource = SOURCES_BY_PRECEDENCE.find((source) => modesBySource[source])!;
            expect(await school.getPickup(student)).toMatchObject({
                planSource,
                mode: modesBySource[planSource],
            });
        }
    }

    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 10 });
    await fc.assert(fc.asyncProperty(fc.boolean(), stepsArbitrary, runSteps), { numRuns: 20 });
});
