import type { ReactNode } from 'react';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import StudentFields from '../../components/students/StudentFields';
import { studentFormSchema, type StudentRecord } from '../../contract/students';
import { useApiForm } from '../../hooks/use-api-form';
import { useStudentRecord } from '../../hooks/use-school-records';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { saveStudent } from '../../src/services/studentsApi';

const TITLE = 'Edit student';

function EditStudentForm({ student }: { student: StudentRecord }): ReactNode {
    const { id: studentId, name, classId, teamId, platformStudentId, defaultMode } = student;
    const form = useApiForm({
        schema: studentFormSchema,
        defaultValues: { studentId, name, classId, teamId, platformStudentId, defaultMode },
        save: saveStudent,
        onSaved: closeScreen,
    });
    return (
        <FormScreen title={TITLE} overline={name} form={form} submitLabel="Save student">
            <StudentFields form={form} savedStudent={student} />
        </FormScreen>
    );
}

export default function EditStudentScreen({ route }: ScreenProps<'EditStudent'>): ReactNode {
    const query = useStudentRecord(route.params.studentId);
    return (
        <QueryScreen title={TITLE} query={query} subject="the student">
            {(student) => <EditStudentForm student={student} />}
        </QueryScreen>
    );
}
