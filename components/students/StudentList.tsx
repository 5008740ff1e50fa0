import type { ReactElement, ReactNode } from 'react';
import type { Student } from '../../contract/students';
import { formatList, joinDetails } from '../../contract/text';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import PersonSummary from '../office/PersonSummary';
import DataList, { type Column } from '../ui/DataList';
import Icon from '../ui/Icon';
import StudentFlags from './StudentFlags';

const COLUMNS: Column<Student>[] = [
    {
        title: 'Student',
        flex: 2.2,
        renderCell: (student) => (
            <PersonSummary person={student}>
                <StudentFlags student={student} />
            </PersonSummary>
        ),
    },
    { title: 'Class', renderCell: ({ classLabel }) => classLabel || 'No class' },
    { title: 'Student ID', renderCell: ({ platformStudentId }) => platformStudentId ?? '–' },
    {
        title: 'Guardians',
        flex: 2,
        renderCell: ({ guardianNames }) => formatList(guardianNames) || '–',
    },
    { title: 'Way home', renderCell: ({ defaultMode }) => MODE_APPEARANCES[defaultMode].label },
];

type Props = { students: Student[]; header: ReactNode; emptyState: ReactElement };

function renderRow(student: Student): ReactNode {
    return (
        <PersonSummary
            person={student}
            subtitle={joinDetails(
                student.classLabel || 'No class',
                formatList(student.guardianNames),
            )}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            <StudentFlags student={student} />
        </PersonSummary>
    );
}

export default function StudentList({ students, ...listProps }: Props): ReactNode {
    return (
        <DataList
            {...listProps}
            items={students}
            getKey={({ id }) => id}
            columns={COLUMNS}
            renderRow={renderRow}
            onPressItem={({ id }) => openScreen('Student', { studentId: id })}
        />
    );
}
