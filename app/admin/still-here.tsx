import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import TaskScreen from '../../components/layout/TaskScreen';
import BreakdownPanel from '../../components/overview/BreakdownPanel';
import DayCounts from '../../components/overview/DayCounts';
import LatePickupsCallout from '../../components/overview/LatePickupsCallout';
import StudentGroupDialog from '../../components/overview/StudentGroupDialog';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WrapRow from '../../components/ui/WrapRow';
import { useRoster } from '../../hooks/use-roster';
import { spacing } from '../../src/theme';
import { buildBreakdowns } from '../../src/utils/rosterCounts';

export default function StillHereScreen(): ReactNode {
    const roster = useRoster();
    const [selection, setSelection] = useState<{ title: string; label: string } | null>(null);
    const breakdowns = buildBreakdowns(roster.data?.rows ?? []);
    const selectedGroups = breakdowns.find(({ title }) => title === selection?.title)?.groups;
    const selectedRows =
        selectedGroups?.find(({ label }) => label === selection?.label)?.rows ?? [];

    return (
        <TaskScreen title="Who is still here" isWide>
            <QueryBoundary query={roster} subject="today’s counts">
                {({ rows }) =>
                    rows.length === 0 ? (
                        <EmptyState
                            icon="calendar-blank"
                            title="No dismissal today"
                            message="Live counts appear here on school days."
                        />
                    ) : (
                        <>
                            <LatePickupsCallout rows={rows} />
                            <DayCounts rows={rows} />
                            <WrapRow style={styles.panels}>
                                {breakdowns.map((breakdown) => (
                                    <BreakdownPanel
                                        key={breakdown.title}
                                        breakdown={breakdown}
                                        onPressGroup={(label) =>
                                            setSelection({ title: breakdown.title, label })
                                        }
                                    />
                                ))}
                            </WrapRow>
                        </>
                    )
                }
            </QueryBoundary>
            {selection && (
                <StudentGroupDialog
                    group={{ label: selection.label, rows: selectedRows }}
                    onClose={() => setSelection(null)}
                />
            )}
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    panels: { alignItems: 'stretch', gap: spacing.md },
});
