import fc from 'fast-check';

export const STUDENTS = ['Maya Okafor', 'Leo Okafor'] as const;
export const GUARDIANS = ['Grace Okafor', 'Daniel Okafor', 'Stella Marsh'] as const;
export const FETCHERS = ['Ruth Bello', 'Tom Weber'] as const;
export const STAFF = ['Front gate', 'Garden gate', 'No team'] as const;
const EMERGENCY_NAMES = ['Joseph Adler', 'Daniel Okafor'] as const;

export type StudentName = (typeof STUDENTS)[number];
export type GuardianName = (typeof GUARDIANS)[number];
export type FetcherName = (typeof FETCHERS)[number];
export type HolderName = GuardianName | FetcherName;
export type StaffName = (typeof STAFF)[number];

/** Stella is a step-parent of one sibling, and Tom is approved for the other. */
export const STUDENTS_BY_HOLDER: Record<HolderName, readonly StudentName[]> = {
    'Grace Okafor': STUDENTS,
    'Daniel Okafor': STUDENTS,
    'Stella Marsh': ['Maya Okafor'],
    'Ruth Bello': STUDENTS,
    'Tom Weber': ['Leo Okafor'],
};

export const APPROVER_BY_FETCHER: Record<FetcherName, GuardianName> = {
    'Ruth Bello': 'Grace Okafor',
    'Tom Weber': 'Daniel Okafor',
};

export function isFetcher(name: HolderName): name is FetcherName {
    return name in APPROVER_BY_FETCHER;
}

const student = fc.constantFrom(...STUDENTS);
const guardian = fc.constantFrom(...GUARDIANS);
const staff = fc.constantFrom(...STAFF, 'Front gate' as const, 'Garden gate' as const);
/** Counts back from the newest match card. */
const cardAge = fc.constantFrom(0, 0, 0, 1, 2);

function defineAction<const Type extends string, Fields>(
    type: Type,
    fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
    return fc.record(fields).map((values) => ({ type, ...values }));
}

const ACTIONS = {
    arrange: defineAction('arrange', {
        student,
        guardian,
        fetcher: fc.option(fc.constantFrom(...FETCHERS)),
    }),
    restrict: defineAction('restrict', {
        student,
        person: fc.constantFrom(...GUARDIANS, ...FETCHERS, ...EMERGENCY_NAMES),
        kind: fc.constantFrom('barred' as const, 'view_only' as const),
    }),
    raiseEmergency: defineAction('raiseEmergency', {
        student,
        person: fc.constantFrom(...EMERGENCY_NAMES),
        excluded: fc.option(guardian),
    }),
    withdrawEmergency: defineAction('withdrawEmergency', { student }),
    releaseEmergency: defineAction('releaseEmergency', { student, staff }),
    scan: defineAction('scan', {
        staff,
        holder: fc.constantFrom(...FETCHERS, ...GUARDIANS, ...FETCHERS),
    }),
    release: defineAction('release', { cardAge, onlyStudent: fc.option(student, { freq: 2 }) }),
    reject: defineAction('reject', {
        cardAge,
        reason: fc.constantFrom('not_this_person' as const, 'scanned_by_mistake' as const),
    }),
    markAbsent: defineAction('markAbsent', { student }),
    undo: defineAction('undo', { student }),
    wait: defineAction('wait', { minutes: fc.constantFrom(3, 5) }),
};

export type ActionType = keyof typeof ACTIONS;
export type Action<Type extends ActionType = ActionType> =
    (typeof ACTIONS)[Type] extends fc.Arbitrary<infer Value> ? Value : never;

function buildInterference(types: ActionType[], maxLength: number) {
    const actions = types.map((type) => ACTIONS[type] as fc.Arbitrary<Action>);
    return fc.array(fc.oneof(...actions), { maxLength });
}

/** The steps of a pickup that would succeed if nothing interfered. */
const codePickupSteps = fc
    .tuple(ACTIONS.arrange, ACTIONS.scan)
    .map(([arrange, scan]): Action[] => [
        ...(isFetcher(scan.holder) ? [{ ...arrange, fetcher: scan.holder }] : []),
        scan,
        { type: 'release', cardAge: 0, onlyStudent: null },
    ]);

const emergencyPickupSteps = fc
    .tuple(ACTIONS.raiseEmergency, staff)
    .map(([raise, releaser]): Action[] => [
        raise,
        { type: 'releaseEmergency', student: raise.student, staff: releaser },
    ]);

const UNDO_ALL = STUDENTS.map((name): Action => ({ type: 'undo', student: name }));

/**
 * Uniformly random actions seldom reach a release. So a sequence is several pickups, with random
 * actions of `interferenceTypes` after every step, and each is undone so that the next can happen.
 * A type that is listed twice is twice as likely.
 */
export function buildActionSequences(interferenceTypes: ActionType[]) {
    const pickups = fc.record({
        steps: interferenceTypes.includes('withdrawEmergency')
            ? fc.oneof({ arbitrary: codePickupSteps, weight: 4 }, emergencyPickupSteps)
            : codePickupSteps,
        gaps: fc.array(buildInterference(interferenceTypes, 2), { minLength: 5, maxLength: 5 }),
    });
    return fc
        .noBias(fc.array(pickups, { minLength: 1, maxLength: 5 }))
        .map((sequence) =>
            sequence.flatMap(({ steps, gaps }) =>
                [...steps, ...UNDO_ALL].flatMap((step, index) => [step, ...gaps[index]!]),
            ),
        );
}
