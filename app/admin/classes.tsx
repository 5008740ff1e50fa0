import { useState, type ReactNode } from 'react';
import ClassDialog from '../../components/classes/ClassDialog';
import TaskScreen from '../../components/layout/TaskScreen';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { SchoolClass } from '../../contract/classes';
import { formatCount, formatNames } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useClasses } from '../../hooks/use-school-records';
import { colors } from '../../src/theme';

function formatTeachers({ teachers }: SchoolClass): string {
    return formatNames(teachers) || 'No teacher';
}

export default function ClassesScreen(): ReactNode {
    const { school } = useIdentity();
    const { formatTimeOfDay } = useFormatters();
    const query = useClasses();
    const [dialog, setDialog] = useState<{ schoolClass?: SchoolClass } | null>(null);

    function formatDismissal({ dismissalTime }: SchoolClass): string {
        return formatTimeOfDay(dismissalTime ?? school.dismissalTime);
    }

    const columns: Column<SchoolClass>[] = [
        {
            title: 'Class',
            flex: 1.5,
            renderCell: ({ label }) => <AppText variant="strong">{label}</AppText>,
        },
        { title: 'Teachers', flex: 2.5, renderCell: formatTeachers },
        { title: 'Students', renderCell: ({ studentCount }) => studentCount },
        { title: 'Dismissal', renderCell: formatDismissal },
        { title: 'Pickup team', flex: 1.5, renderCell: ({ teamName }) => teamName ?? '–' },
    ];

    function renderRow(schoolClass: SchoolClass): ReactNode {
        return (
            <ListRow
                icon="table-chair"
                title={schoolClass.label}
                subtitle={formatTeachers(schoolClass)}
                trailing={<Icon name="chevron-right" color={colors.goldDark} />}
            >
                <AppText variant="caption">{`${formatCount(schoolClass.studentCount, 'student')} · ${formatDismissal(schoolClass)}`}</AppText>
            </ListRow>
        );
    }

    return (
        <TaskScreen
            title="Classes"
            isWide
            hasOwnScroll
            footer={<AppButton label="Add class" icon="plus" onPress={() => setDialog({})} />}
        >
            <QueryBoundary query={query} subject="the classes">
                {(classes) => (
                    <DataList
                        items={classes}
                        getKey={({ id }) => id}
                        columns={columns}
                        renderRow={renderRow}
                        onPressItem={(schoolClass) => setDialog({ schoolClass })}
                        emptyState={
                            <EmptyState
                                icon="table-chair"
                                title="No classes yet"
                                message="Add each class with its teachers. A roster import adds them too."
                            />
                        }
                    />
                )}
            </QueryBoundary>
            {dialog && (
                <ClassDialog schoolClass={dialog.schoolClass} onClose={() => setDialog(null)} />
            )}
        </TaskScreen>
    );
}
