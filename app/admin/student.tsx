import type { ReactNode } from 'react';
import CustodyPanel from '../../components/custody/CustodyPanel';
import SplitColumns from '../../components/layout/SplitColumns';
import TaskScreen from '../../components/layout/TaskScreen';
import EnrolmentPanel from '../../components/students/EnrolmentPanel';
import FamilyPanels from '../../components/students/FamilyPanels';
import PickupLinksPanel from '../../components/students/PickupLinksPanel';
import StudentProfilePanel from '../../components/students/StudentProfilePanel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import RoundButton from '../../components/ui/RoundButton';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { useStudentRecord } from '../../hooks/use-school-records';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';

export default function StudentScreen({ route }: ScreenProps<'Student'>): ReactNode {
    const { studentId } = route.params;
    const query = useStudentRecord(studentId);
    const isDeskWidth = useIsDeskWidth();

    return (
        <TaskScreen
            title="Student"
            isWide={isDeskWidth}
            headerAction={
                query.data && (
                    <RoundButton
                        icon="pencil"
                        label="Edit student"
                        onPress={() => openScreen('EditStudent', { studentId })}
                    />
                )
            }
        >
            <QueryBoundary query={query} subject="the student">
                {(student) => (
                    <SplitColumns
                        key={student.id}
                        first={
                            <>
                                <StudentProfilePanel student={student} />
                                <FamilyPanels student={student} />
                            </>
                        }
                        second={
                            <>
                                <CustodyPanel student={student} />
                                <PickupLinksPanel student={student} />
                                <EnrolmentPanel student={student} />
                            </>
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
