import type { IconName } from '../../components/ui/Icon';
import type { RosterRow } from '../../contract/attendance';
import type { BoardEntry, ClassroomBoard } from '../../contract/classroom';
import { OPEN_STATUSES } from '../../contract/pickup-status';

export type Call = { destination: string; icon: IconName };

export type BoardStudent = {
    row: RosterRow;
    call: Call | null;
    callSequence: number;
    sentTo: string | null;
    /** The time of a change of plan that the teacher has not seen. */
    unseenChangeAt: string | null;
};

export type BoardSections = Record<
    'changed' | 'called' | 'inRoom' | 'sent' | 'gone',
    BoardStudent[]
>;

function findCall(
    row: RosterRow,
    entry: BoardEntry | undefined,
    clubsStartAt: string,
    now: number,
): Call | null {
    if (entry?.calledGate) return { destination: entry.calledGate, icon: 'car' };
    const isDismissed = Date.parse(row.dismissalAt) <= now;
    if (row.clubName && !isDismissed) {
        const hasClubStarted = Date.parse(clubsStartAt) <= now;
        return hasClubStarted ? { destination: row.clubName, icon: 'puzzle' } : null;
    }
    if (row.routeName) {
        const isBoarding = entry?.runStatus ? entry.runStatus === 'active' : isDismissed;
        const icon = row.mode === 'cab' ? 'taxi' : 'bus-school';
        return isBoarding ? { destination: row.routeName, icon } : null;
    }
    if (row.mode === 'walk' && isDismissed) {
        return { destination: row.gate ? `Walkers, ${row.gate}` : 'Walkers', icon: 'walk' };
    }
    return null;
}

/** A child who was sent elsewhere is called again, because someone has to redirect them. */
function isCalled({ call, sentTo }: BoardStudent): boolean {
    return call !== null && call.destination !== sentTo;
}

/** Puts each of a class's `rows` in one section. `changed` repeats students of the others. */
export function buildBoardSections(
    rows: RosterRow[],
    { entries, clubsStartAt }: ClassroomBoard,
    now: number,
): BoardSections {
    const entriesByPickupId = new Map(entries.map((entry) => [entry.pickupId, entry]));
    const students = rows.map((row): BoardStudent => {
        const entry = entriesByPickupId.get(row.id);
        return {
            row,
            call: findCall(row, entry, clubsStartAt, now),
            callSequence: entry?.callSequence ?? Number.MAX_SAFE_INTEGER,
            sentTo: entry?.sentTo ?? null,
            unseenChangeAt:
                row.planChangedAt === entry?.seenPlanChangedAt ? null : row.planChangedAt,
        };
    });
    const remaining = students.filter(({ row }) => OPEN_STATUSES.includes(row.status));
    const uncalled = remaining.filter((student) => !isCalled(student));
    return {
        changed: remaining.filter(({ unseenChangeAt }) => unseenChangeAt),
        called: remaining
            .filter(isCalled)
            .sort((first, second) => first.callSequence - second.callSequence),
        inRoom: uncalled.filter(({ sentTo }) => !sentTo),
        sent: uncalled.filter(({ sentTo }) => sentTo),
        gone: students.filter((student) => !remaining.includes(student)),
    };
}
