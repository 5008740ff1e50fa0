import { groupBy } from '../../contract/collections';
import type { CustodyWarning } from '../../contract/custody';
import { isEarlySignOut, type MatchedWard, type PassHolder } from '../../contract/verification';
import { MODE_BY_FETCHER_KIND } from '../../contract/fetchers';
import { joinDetails } from '../../contract/text';
import { MODE_APPEARANCES } from './pickupLabels';

/**
 * The children whom one tap releases: those who are awaiting or, when none is, those still in class.
 * A sibling with a later bell and a child marked absent have to be ticked by hand.
 */
export function listDefaultPickupIds(wards: MatchedWard[]): string[] {
    const pickups = wards.filter(({ refusal }) => !refusal).map(({ pickup }) => pickup);
    const awaiting = pickups.filter(({ status }) => !isEarlySignOut(status));
    const expected = pickups.filter(({ status }) => status !== 'cancelled');
    return (awaiting.length > 0 ? awaiting : expected).map(({ id }) => id);
}

/** "Grandmother · Approved fetcher". */
export function formatHolderRole({ relation, kind }: PassHolder): string {
    const mode = kind === 'guardian' ? kind : MODE_BY_FETCHER_KIND[kind];
    return joinDetails(...new Set([relation, MODE_APPEARANCES[mode].label]));
}

/** A restriction that siblings share is listed once. */
export function listDistinctWarnings(wards: MatchedWard[]): CustodyWarning[] {
    const warnings = wards.flatMap(({ custodyWarnings }) => custodyWarnings);
    const groups = groupBy(warnings, ({ kind, personName, note }) =>
        [kind, personName, note].join(),
    );
    return [...groups.values()].flatMap((group) => group.slice(0, 1));
}
