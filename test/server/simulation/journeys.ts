import fc from 'fast-check';
import type { PickupMove } from '../../../contract/pickup-status';
import type { HandOverMethod } from '../../../contract/record';

export const STUDENT_COUNT = 700;

type JourneyDefinition = { weight: number; method: HandOverMethod | null; moves: PickupMove[] };

const GATE_MOVES: PickupMove[] = ['clock_in', 'dismiss', 'verify', 'release'];
const BUS_MOVES: PickupMove[] = ['clock_in', 'dismiss', 'board', 'drop'];

/** Each way home, with its share of families and what the record must hold for it. */
export const JOURNEYS = {
    car: { weight: 40, method: 'qr', moves: GATE_MOVES },
    bus: { weight: 28, method: 'bus', moves: BUS_MOVES },
    walk: { weight: 9, method: 'walk', moves: ['clock_in', 'dismiss', 'cancel'] },
    club: { weight: 8, method: 'qr', moves: GATE_MOVES },
    one_time_picker: { weight: 4, method: 'pin', moves: [...GATE_MOVES, 'confirm_arrival'] },
    reported_absence: { weight: 3, method: null, moves: ['cancel'] },
    marked_absence: { weight: 3, method: null, moves: ['cancel'] },
    approved_late_change: { weight: 3, method: 'qr', moves: GATE_MOVES },
    declined_late_change: { weight: 2, method: 'bus', moves: BUS_MOVES },
    emergency: {
        weight: 0,
        method: 'emergency',
        moves: ['clock_in', 'dismiss', 'emergency_release'],
    },
} satisfies Record<string, JourneyDefinition>;

export type Journey = keyof typeof JOURNEYS;

export type FamilyPlan = {
    journey: Journey;
    studentCount: number;
    guardianCount: number;
    isAppOpen: boolean;
};

const journeyArbitrary = fc.oneof(
    ...Object.entries(JOURNEYS).map(([journey, { weight }]) => ({
        weight,
        arbitrary: fc.constant(journey as Journey),
    })),
);

const familyPlanArbitrary = fc.record({
    journey: journeyArbitrary,
    studentCount: fc.constantFrom(1, 1, 2, 2, 3),
    guardianCount: fc.constantFrom(1, 2),
    isAppOpen: fc.nat(19).map((value) => value > 0),
});

/** `STUDENT_COUNT` students with exactly one emergency. `PROPERTY_SEED` selects another afternoon. */
export function generateFamilyPlans() {
    const plans: FamilyPlan[] = [
        { journey: 'emergency', studentCount: 1, guardianCount: 2, isAppOpen: true },
    ];
    let remainingCount = STUDENT_COUNT - 1;
    for (const plan of fc.sample(familyPlanArbitrary, { numRuns: STUDENT_COUNT, unbiased: true })) {
        if (remainingCount === 0) break;
        const studentCount = Math.min(plan.studentCount, remainingCount);
        plans.push({ ...plan, studentCount });
        remainingCount -= studentCount;
    }
    return plans;
}
