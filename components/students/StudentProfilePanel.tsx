import type { ReactNode } from 'react';
import type { StudentRecord } from '../../contract/students';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import ProfilePanel from '../office/ProfilePanel';
import StudentFlags from './StudentFlags';

type Props = { student: StudentRecord };

export default function StudentProfilePanel({ student }: Props): ReactNode {
    const routeName = student.defaultMode === 'guardian' ? null : student.routeName;
    return (
        <ProfilePanel
            person={student}
            status={<StudentFlags student={student} />}
            facts={[
                { label: 'Class', value: student.classLabel },
                { label: 'Student ID', value: student.platformStudentId },
                {
                    label: 'Way home',
                    value: routeName ?? MODE_APPEARANCES[student.defaultMode].label,
                },
                { label: 'Pickup team', value: student.teamName },
            ]}
        />
    );
}
