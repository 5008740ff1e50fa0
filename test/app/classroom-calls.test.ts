import type { RosterRow } from '../../contract/attendance';
import type { BoardEntry } from '../../contract/classroom';
import { buildBoardSections } from '../../src/utils/classroomCalls';
import { buildRosterRow } from '../stand-ins/api/attendance';
import { createMemoryState } from '../stand-ins/api/state';
import { toTestTimestamp } from '../support/test-clock';

const RIDER = { mode: 'bus', routeName: 'Route 7' } as const;
const CLUB_RIDER = { ...RIDER, clubName: 'Chess club', dismissalAt: toTestTimestamp('16:30') };

/** The sections of a class of one, whose bell is at 15:00. */
function buildSections(
    timeOfDay: string,
    rowFields: Partial<RosterRow>,
    entryFields: Partial<BoardEntry> = {},
) {
    const row = { ...buildRosterRow(createMemoryState(() => {}).students[0]), ...rowFields };
    const entry = {
        pickupId: row.id,
        calledGate: null,
        callSequence: null,
        runStatus: null,
        sentTo: null,
        seenPlanChangedAt: null,
        ...entryFields,
    };
    const board = { entries: [entry], clubsStartAt: toTestTimestamp('15:00') };
    return buildBoardSections([row], board, Date.parse(toTestTimestamp(timeOfDay)));
}

function findDestination(...parameters: Parameters<typeof buildSections>) {
    return buildSections(...parameters).called[0]?.call?.destination;
}

test('the bell does not call a child whose car has not come', () => {
    expect(findDestination('15:05', {})).toBeUndefined();
});

test('a rider is called from the bell', () => {
    expect([findDestination('14:59', RIDER), findDestination('15:00', RIDER)]).toEqual([
        undefined,
        'Route 7',
    ]);
});

test('an active run calls its riders before the bell', () => {
    expect(findDestination('14:50', RIDER, { runStatus: 'active' })).toBe('Route 7');
});

test('a run that has ended calls nobody', () => {
    expect(findDestination('16:00', RIDER, { runStatus: 'ended' })).toBeUndefined();
});

test('a club comes before the bus', () => {
    expect(findDestination('15:00', CLUB_RIDER, { runStatus: 'active' })).toBe('Chess club');
});

test('a child who was sent is no longer called', () => {
    expect(buildSections('15:00', RIDER, { sentTo: 'Route 7' })).toMatchObject({
        called: [],
        sent: [{ sentTo: 'Route 7' }],
    });
});

test('a child who was sent to the bus is called again when a car comes', () => {
    expect(findDestination('15:00', RIDER, { sentTo: 'Route 7', calledGate: 'Front gate' })).toBe(
        'Front gate',
    );
});

test('a child who has left is not called', () => {
    expect(findDestination('15:00', { ...RIDER, status: 'on_bus' })).toBeUndefined();
});

test('a second change of plan stands out although the first was seen', () => {
    const { changed } = buildSections(
        '14:00',
        { planChangedAt: toTestTimestamp('13:00') },
        { seenPlanChangedAt: toTestTimestamp('10:00') },
    );

    expect(changed).toHaveLength(1);
});
