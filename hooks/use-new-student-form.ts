import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { studentFormSchema, type LinkedGuardian, type StudentForm } from '../contract/students';
import { replaceScreen } from '../src/navigation/navigate';
import { linkGuardian, saveStudent } from '../src/services/studentsApi';
import { useApiForm, type ApiForm } from './use-api-form';

type Options = {
    classId?: string;
    /** A sibling's guardians, to link with the same relations. */
    guardians?: LinkedGuardian[];
};

/** Saves a new student, then opens their screen in place of the form. */
export function useNewStudentForm({ classId, guardians = [] }: Options): ApiForm<StudentForm> {
    const [studentId] = useState(() => randomUUID());

    async function saveWithLinks(values: StudentForm): Promise<void> {
        await saveStudent(values);
        for (const { guardianId, relation, primary } of guardians) {
            await linkGuardian({ studentId, guardianId, relation, primary });
        }
    }

    return useApiForm({
        schema: studentFormSchema,
        defaultValues: {
            studentId,
            name: '',
            classId: classId ?? null,
            teamId: null,
            platformStudentId: null,
            defaultMode: 'guardian',
        },
        save: saveWithLinks,
        onSaved: () => replaceScreen('Student', { studentId }),
    });
}
