import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import {
    MAX_ROSTER_ROW_REQUEST_COUNT,
    type Roster,
    type RosterRow,
} from '../../contract/attendance';
import type { PickupUpdate } from '../../contract/realtime';
import { applyPickupUpdate } from '../utils/pickupUpdates';
import { insertRosterRows, sortRosterRows } from '../utils/rosterOrder';
import { getRoster, listRosterRows } from './attendanceApi';
import { buildQueryKey, queryClient } from './queryClient';

/** Applied over every response too, because a response in flight may predate an update. */
const latestUpdatesByPickupId = new Map<string, PickupUpdate>();
let startedFetchCount = 0;

const buildRosterKey = (userId: string): QueryKey => buildQueryKey(getRoster, userId, {});

function applyLatestUpdate(row: RosterRow): RosterRow {
    const update = latestUpdatesByPickupId.get(row.id);
    return update ? applyPickupUpdate(row, update) : row;
}

async function fetchRoster(userId: string): Promise<Roster> {
    startedFetchCount++;
    const roster = await getRoster({}, { userId });
    return { ...roster, rows: sortRosterRows(roster.rows.map(applyLatestUpdate)) };
}

export function buildRosterQuery(userId: string): UseQueryOptions<Roster> {
    return {
        queryKey: buildRosterKey(userId),
        queryFn: () => fetchRoster(userId),
        staleTime: Infinity,
        gcTime: Infinity,
        meta: { isPersisted: true, isEventDriven: true },
    };
}

function updateRows(userId: string, update: (rows: RosterRow[]) => RosterRow[]): void {
    queryClient.setQueryData<Roster>(
        buildRosterKey(userId),
        (roster) => roster && { ...roster, rows: update(roster.rows) },
    );
}

/** Rows that no update changes keep their identity, so they are not drawn again. */
export function applyRosterUpdates(userId: string, updates: PickupUpdate[]): void {
    for (const update of updates) {
        const latest = latestUpdatesByPickupId.get(update.pickupId);
        if (!latest || Date.parse(update.updatedAt) > Date.parse(latest.updatedAt)) {
            latestUpdatesByPickupId.set(update.pickupId, update);
        }
    }
    updateRows(userId, (rows) => rows.map(applyLatestUpdate));
}

export function clearRosterUpdates(): void {
    latestUpdatesByPickupId.clear();
}

/** Only the acting user's roster is kept current, and each can take megabytes of storage. */
export function removeOtherRosters(userId: string): void {
    queryClient.removeQueries({
        queryKey: [getRoster.path],
        predicate: ({ queryKey }) => !queryKey.includes(userId),
    });
}

/** Fetches the roster unless a fetch is in flight. The rows of a day before `today` go at once. */
export function loadRoster(userId: string, today: string): Promise<void> {
    const queryKey = buildRosterKey(userId);
    const cachedDate = queryClient.getQueryData<Roster>(queryKey)?.date;
    return cachedDate && cachedDate < today
        ? queryClient.resetQueries({ queryKey })
        : queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Resolves with false when only a full fetch can bring the cache up to date. */
async function refetchRows(userId: string, studentIds: string[]): Promise<boolean> {
    if (studentIds.length > MAX_ROSTER_ROW_REQUEST_COUNT) return false;
    const fetchCountAtStart = startedFetchCount;
    const response = await listRosterRows({ studentIds }, { userId }).catch(() => null);
    // A full fetch that started meanwhile reads newer rows than these.
    if (startedFetchCount !== fetchCountAtStart) return true;
    const cachedDate = queryClient.getQueryData<Roster>(buildRosterKey(userId))?.date;
    if (!response || response.date !== cachedDate) return false;
    const refetchedIds = new Set(studentIds);
    updateRows(userId, (rows) => {
        const otherRows = rows.filter(({ studentId }) => !refetchedIds.has(studentId));
        return insertRosterRows(otherRows, response.rows.map(applyLatestUpdate));
    });
    return true;
}

/** Refetches the rows of `studentIds`, or the whole roster. */
export async function refetchRoster(userId: string, studentIds?: string[]): Promise<void> {
    const queryKey = buildRosterKey(userId);
    // A fetch in flight may predate the change, and would overwrite the newer rows.
    const fetchInFlight = queryClient.getQueryCache().find({ queryKey })?.promise;
    await fetchInFlight?.catch(() => {});
    if (studentIds && (await refetchRows(userId, studentIds))) return;
    await queryClient.invalidateQueries({ queryKey });
}
