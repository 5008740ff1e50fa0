import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Roster, RosterRow } from '../contract/attendance';
import { buildRosterQuery } from '../src/services/rosterCache';
import { useConnectionStore } from '../src/state/connectionStore';
import { useIdentity } from './use-identity';

/** Today's roster, sorted by name, for staff. It is live, readable offline, and free to mount. */
export function useRoster(): UseQueryResult<Roster> {
    // A fetch before the socket connects could miss a change, and would have to be repeated.
    const enabled = useConnectionStore((state) => !state.isFirstAttempt);
    return useQuery({ ...buildRosterQuery(useIdentity().user.id), enabled });
}

/** Undefined until the roster has loaded, and for a student with no pickup today. */
export function useRosterRow(studentId: string | undefined): RosterRow | undefined {
    return useRoster().data?.rows.find((row) => row.studentId === studentId);
}
