import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Roster } from '../contract/attendance';
import { buildRosterQuery } from '../src/services/rosterCache';
import { useIdentity } from './use-identity';

/** Today's roster, sorted by name, for staff. It is live, readable offline, and free to mount. */
export function useRoster(): UseQueryResult<Roster> {
    return useQuery(buildRosterQuery(useIdentity().user.id));
}
