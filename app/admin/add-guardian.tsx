import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import PersonSummary from '../../components/office/PersonSummary';
import ContactFields from '../../components/people/ContactFields';
import GuardianSuggestions from '../../components/students/GuardianSuggestions';
import LinkFields from '../../components/students/LinkFields';
import AppButton from '../../components/ui/AppButton';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import type { SchoolPerson } from '../../contract/people';
import { newGuardianSchema, type NewGuardian, type StudentRecord } from '../../contract/students';
import { useApiForm } from '../../hooks/use-api-form';
import { useStudentRecord } from '../../hooks/use-school-records';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { addGuardian, linkGuardian } from '../../src/services/studentsApi';
import { describePerson } from '../../src/utils/recordLabels';

const TITLE = 'Add guardian';

function GuardianForm({ student }: { student: StudentRecord }): ReactNode {
    const [newGuardianId] = useState(() => randomUUID());
    const [existingGuardian, setExistingGuardian] = useState<SchoolPerson | null>(null);

    function saveGuardian(values: NewGuardian): Promise<void> {
        if (!existingGuardian) return addGuardian(values);
        const { studentId, relation, primary } = values;
        return linkGuardian({ studentId, guardianId: existingGuardian.id, relation, primary });
    }

    const form = useApiForm({
        schema: newGuardianSchema,
        defaultValues: {
            studentId: student.id,
            guardianId: newGuardianId,
            name: '',
            email: null,
            phone: null,
            relation: '',
            primary: !student.guardians.some(({ primary }) => primary),
        },
        save: saveGuardian,
        onSaved: closeScreen,
    });
    const name = useWatch({ control: form.control, name: 'name' });

    function chooseGuardian(guardian: SchoolPerson): void {
        setExistingGuardian(guardian);
        // These fields are about to be hidden, where an error in them could not be seen.
        form.setValue('email', null);
        form.setValue('phone', null);
    }

    return (
        <FormScreen title={TITLE} overline={student.name} form={form} submitLabel="Link guardian">
            {existingGuardian ? (
                <Panel>
                    <PersonSummary
                        person={existingGuardian}
                        subtitle={describePerson(existingGuardian)}
                        trailing={
                            <AppButton
                                label="Change"
                                variant="outline"
                                size="compact"
                                onPress={() => setExistingGuardian(null)}
                            />
                        }
                    />
                </Panel>
            ) : (
                <Panel>
                    <FormTextField
                        control={form.control}
                        name="name"
                        label="Full name"
                        hint="Finds someone who is already at the school, or adds a new person."
                        autoCapitalize="words"
                        autoCorrect={false}
                        autoFocus
                    />
                    <GuardianSuggestions
                        studentId={student.id}
                        searchText={name}
                        onChoose={chooseGuardian}
                    />
                </Panel>
            )}
            <Panel>
                <LinkFields control={form.control} />
            </Panel>
            {!existingGuardian && (
                <Panel title="Contact details">
                    <ContactFields control={form.control} hasPhoto />
                </Panel>
            )}
        </FormScreen>
    );
}

export default function AddGuardianScreen({ route }: ScreenProps<'AddGuardian'>): ReactNode {
    const query = useStudentRecord(route.params.studentId);
    return (
        <QueryScreen title={TITLE} query={query} subject="the student">
            {(student) => <GuardianForm student={student} />}
        </QueryScreen>
    );
}
