import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { useClassroomBoard } from '../../hooks/use-classroom-board';
import { useServerTime } from '../../hooks/use-server-time';
import { buildBoardSections } from '../../src/utils/classroomCalls';
import QueryBoundary from '../ui/QueryBoundary';
import ProjectorBoard from './ProjectorBoard';
import TeacherBoard from './TeacherBoard';

type Props = {
    classLabel: string;
    rows: RosterRow[];
    isProjected: boolean;
    onExitProjector: () => void;
};

export default function ClassBoard({
    classLabel,
    rows,
    isProjected,
    onExitProjector,
}: Props): ReactNode {
    const query = useClassroomBoard(classLabel, rows);
    // Bells ring on the minute.
    const now = useServerTime(60_000);
    return (
        <QueryBoundary query={query} subject="the board">
            {(board) => {
                const sections = buildBoardSections(rows, board, now);
                return isProjected ? (
                    <ProjectorBoard
                        classLabel={classLabel}
                        sections={sections}
                        hasFailed={query.isError}
                        onExit={onExitProjector}
                    />
                ) : (
                    <TeacherBoard sections={sections} />
                );
            }}
        </QueryBoundary>
    );
}
