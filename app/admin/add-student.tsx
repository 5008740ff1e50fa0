import type { ReactNode } from 'react';
import FormScreen from '../../components/layout/FormScreen';
import StudentFields from '../../components/students/StudentFields';
import { useNewStudentForm } from '../../hooks/use-new-student-form';
import type { ScreenProps } from '../../src/navigation/types';

export default function AddStudentScreen({ route }: ScreenProps<'AddStudent'>): ReactNode {
    const form = useNewStudentForm({ classId: route.params?.classId });
    return (
        <FormScreen title="Add student" form={form} submitLabel="Save student">
            <StudentFields form={form} />
        </FormScreen>
    );
}
