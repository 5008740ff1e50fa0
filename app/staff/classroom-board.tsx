import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ClassBoard from '../../components/classroom/ClassBoard';
import TaskScreen from '../../components/layout/TaskScreen';
import ChooserChip from '../../components/roster/ChooserChip';
import AppButton from '../../components/ui/AppButton';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WrapRow from '../../components/ui/WrapRow';
import type { Roster } from '../../contract/attendance';
import { useRoster } from '../../hooks/use-roster';
import { openScreen, returnToScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { listClassLabels } from '../../src/utils/rosterFilters';

type Props = ScreenProps<'ClassroomBoard'> & { isProjected?: boolean };

export default function ClassroomBoardScreen({ route, isProjected = false }: Props): ReactNode {
    const query = useRoster();
    // Under the projector, the teacher's board would fetch and announce each call a second time.
    const isFocused = useIsFocused();

    function renderBoard({ date, rows, ownClassLabels }: Roster): ReactNode {
        const classLabels = listClassLabels(rows, ownClassLabels);
        const classLabel =
            classLabels.find((label) => label === route.params?.classLabel) ?? classLabels[0];
        if (!classLabel) {
            return (
                <EmptyState
                    icon="human-male-board"
                    title="No class today"
                    message="A class’s board appears here on school days, once it has students."
                />
            );
        }
        return (
            <>
                <WrapRow>
                    <ChooserChip
                        label="Class"
                        value={classLabel}
                        listChoices={() =>
                            classLabels.map((label) => ({ value: label, title: label }))
                        }
                        onChange={(label) =>
                            openScreen('ClassroomBoard', { classLabel: label ?? classLabel })
                        }
                    />
                    <AppButton
                        label="Projector"
                        icon="projector-screen"
                        variant="outline"
                        size="compact"
                        onPress={() => openScreen('ClassroomProjector', { classLabel })}
                    />
                </WrapRow>
                {isFocused && (
                    <ClassBoard
                        key={date}
                        classLabel={classLabel}
                        rows={rows.filter((row) => row.classLabel === classLabel)}
                        isProjected={isProjected}
                        onExitProjector={() => returnToScreen('ClassroomBoard', { classLabel })}
                    />
                )}
            </>
        );
    }

    return (
        <TaskScreen title="Classroom board" isWide>
            <QueryBoundary query={query} subject="the class">
                {renderBoard}
            </QueryBoundary>
        </TaskScreen>
    );
}

/** A screen of its own, so that a browser's Back returns to the teacher's board. */
export function ClassroomProjectorScreen({ route }: ScreenProps<'ClassroomProjector'>): ReactNode {
    return <ClassroomBoardScreen route={route} isProjected />;
}
