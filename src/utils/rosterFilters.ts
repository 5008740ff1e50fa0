import type { RosterRow } from '../../contract/attendance';
import {
    cancelOutcomeSchema,
    DEPARTED_STATUSES,
    pickupStatusSchema,
    type CancelOutcome,
    type PickupStatus,
} from '../../contract/pickup-status';
import { getStatusAppearance, type StatusAppearance } from './pickupLabels';
import { createSearchMatcher } from './search';

/** A pickup's status or, once it is cancelled, its outcome. */
export type PickupState = PickupStatus | CancelOutcome;

export type RosterScope = {
    searchText: string;
    classLabel: string | null;
    teamName: string | null;
};

export const WHOLE_SCHOOL_SCOPE: RosterScope = { searchText: '', classLabel: null, teamName: null };

export const STATE_OPTIONS: (StatusAppearance & { state: PickupState })[] = [
    ...pickupStatusSchema.options
        .filter((status) => status !== 'cancelled')
        .map((status) => ({ state: status, ...getStatusAppearance(status) })),
    ...cancelOutcomeSchema.options.map((outcome) => ({
        state: outcome,
        ...getStatusAppearance('cancelled', outcome),
    })),
];

/** The counts on Home and on the roster. Every pickup is in exactly one group. */
export const STATE_GROUPS: (StatusAppearance & { states: readonly PickupState[] })[] = [
    { label: 'Not in yet', icon: 'calendar-clock', tone: 'neutral', states: ['scheduled'] },
    { label: 'In class', icon: 'school', tone: 'info', states: ['clocked_in'] },
    { label: 'Awaiting', icon: 'bell-ring', tone: 'warning', states: ['awaiting', 'verified'] },
    {
        label: 'Left or away',
        icon: 'check-circle',
        tone: 'success',
        states: [...DEPARTED_STATUSES, ...cancelOutcomeSchema.options],
    },
];

const labelCollator = new Intl.Collator(undefined, { numeric: true });

export function filterByScope(
    rows: RosterRow[],
    { searchText, classLabel, teamName }: RosterScope,
): RosterRow[] {
    const isSearchMatch = createSearchMatcher(searchText);
    return rows.filter(
        (row) =>
            (!classLabel || row.classLabel === classLabel) &&
            (!teamName || row.teamName === teamName) &&
            isSearchMatch(row.studentName),
    );
}

/** Empty `states` match every row. */
export function filterByStates(rows: RosterRow[], states: readonly string[]): RosterRow[] {
    if (states.length === 0) return rows;
    return rows.filter(({ status, outcome }) => states.includes(outcome ?? status));
}

/** Reads a comma-separated list from a link. `cancelled` stands for all of its outcomes. */
export function parseStates(text = ''): PickupState[] {
    const names = text.split(',');
    if (names.includes('cancelled')) names.push(...cancelOutcomeSchema.options);
    return STATE_OPTIONS.map(({ state }) => state).filter((state) => names.includes(state));
}

/** The distinct values of `field`, with "2 Maple" before "10 Oak". */
export function listLabels(rows: RosterRow[], field: 'classLabel' | 'teamName'): string[] {
    return [...new Set(rows.flatMap((row) => row[field] ?? []))].sort(labelCollator.compare);
}

/** The classes of `rows`, with those in `ownClassLabels` first. */
export function listClassLabels(rows: RosterRow[], ownClassLabels: string[]): string[] {
    const labels = listLabels(rows, 'classLabel');
    return [...new Set([...labels.filter((label) => ownClassLabels.includes(label)), ...labels])];
}
