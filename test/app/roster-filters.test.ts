import type { RosterRow } from '../../contract/attendance';
import { filterByScope, filterByStates, WHOLE_SCHOOL_SCOPE } from '../../src/utils/rosterFilters';

const ROWS = [
    { studentName: 'Maya', classLabel: '2 Maple', teamName: 'Front team', status: 'awaiting' },
    { studentName: 'Leo', classLabel: '2 Maple', teamName: 'Garden team', status: 'released' },
    { studentName: 'Wen', classLabel: '1 Oak', teamName: 'Front team', status: 'released' },
] as RosterRow[];

const listNames = (rows: RosterRow[]) => rows.map(({ studentName }) => studentName);

test.each([
    [{ classLabel: '2 Maple' }, ['Maya', 'Leo']],
    [{ teamName: 'Front team' }, ['Maya', 'Wen']],
    [{ classLabel: '2 Maple', teamName: 'Front team' }, ['Maya']],
])('the roster filtered by %j lists %j', (scope, expectedNames) => {
    expect(listNames(filterByScope(ROWS, { ...WHOLE_SCHOOL_SCOPE, ...scope }))).toEqual(
        expectedNames,
    );
});

test('the roster is filtered by status', () => {
    expect(listNames(filterByStates(ROWS, ['released']))).toEqual(['Leo', 'Wen']);
});
