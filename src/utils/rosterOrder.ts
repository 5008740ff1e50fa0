import type { RosterRow } from '../../contract/attendance';

const nameCollator = new Intl.Collator();

/** The id breaks a tie, so that a refetch cannot swap two students of the same name. */
function compareRows(first: RosterRow, second: RosterRow): number {
    return (
        nameCollator.compare(first.studentName, second.studentName) ||
        nameCollator.compare(first.studentId, second.studentId)
    );
}

function findInsertionIndex(sortedRows: RosterRow[], row: RosterRow): number {
    let low = 0;
    let high = sortedRows.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        const middleRow = sortedRows[middle];
        if (middleRow && compareRows(middleRow, row) < 0) low = middle + 1;
        else high = middle;
    }
    return low;
}

export function sortRosterRows(rows: RosterRow[]): RosterRow[] {
    return [...rows].sort(compareRows);
}

/** Uses a binary search, because on Hermes each comparison is a call into the platform's collator. */
export function insertRosterRows(sortedRows: RosterRow[], newRows: RosterRow[]): RosterRow[] {
    const rows = [...sortedRows];
    for (const row of newRows) rows.splice(findInsertionIndex(rows, row), 0, row);
    return rows;
}
