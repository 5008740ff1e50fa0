import type { RosterRow } from '../../contract/attendance';
import { groupBy } from '../../contract/collections';
import { pickupStatusSchema, PRESENT_STATUSES } from '../../contract/pickup-status';
import { addMinutes } from '../../contract/school-time';
import { getPickupStatusLabel } from '../../contract/status-labels';

export type RosterGroup = { label: string; rows: RosterRow[] };
export type RosterBreakdown = { title: string; groups: RosterGroup[] };

export function isLate(row: RosterRow, lateAfterMinutes: number, time: number): boolean {
    return (
        PRESENT_STATUSES.includes(row.status) &&
        addMinutes(new Date(row.dismissalAt), lateAfterMinutes).getTime() <= time
    );
}

function groupRows(rows: RosterRow[], getLabel: (row: RosterRow) => string): RosterGroup[] {
    return [...groupBy(rows, getLabel)]
        .map(([label, groupedRows]) => ({ label, rows: groupedRows }))
        .sort((first, second) =>
            first.label.localeCompare(second.label, undefined, { numeric: true }),
        );
}

export function buildStatusBreakdown(rows: RosterRow[]): RosterBreakdown {
    const rowsByStatus = groupBy(rows, ({ status }) => status);
    const statusGroups = pickupStatusSchema.options.flatMap((status) =>
        groupRows(rowsByStatus.get(status) ?? [], ({ outcome }) =>
            getPickupStatusLabel(status, outcome),
        ),
    );
    return { title: 'Everyone, by status', groups: statusGroups };
}

/** The children who are still in the building, by class, gate and route. */
export function buildPresenceBreakdowns(rows: RosterRow[]): RosterBreakdown[] {
    const presentRows = rows.filter(({ status }) => PRESENT_STATUSES.includes(status));
    const gateRows = presentRows.filter(({ routeId }) => routeId === null);
    const riderRows = presentRows.filter(({ routeId }) => routeId !== null);
    return [
        {
            title: 'Still here, by class',
            groups: groupRows(presentRows, (row) => row.classLabel ?? 'No class'),
        },
        {
            title: 'Still here, by gate',
            groups: groupRows(gateRows, (row) => row.gate ?? 'No gate'),
        },
        {
            title: 'Still here, by route',
            groups: groupRows(riderRows, (row) => row.routeName ?? 'No route'),
        },
    ];
}
