import type { ReactNode } from 'react';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import ContactFields from '../../components/people/ContactFields';
import Callout from '../../components/ui/Callout';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import { personDetailsSchema, type SchoolPerson } from '../../contract/people';
import { useApiForm } from '../../hooks/use-api-form';
import { usePerson } from '../../hooks/use-school-records';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { updatePerson } from '../../src/services/peopleApi';

const TITLE = 'Edit person';

function EditPersonForm({ person }: { person: SchoolPerson }): ReactNode {
    const { id: userId, name, email, phone } = person;
    const form = useApiForm({
        schema: personDetailsSchema,
        defaultValues: { name, email, phone },
        save: (details) => updatePerson({ ...details, userId }),
        onSaved: closeScreen,
    });
    return (
        <FormScreen title={TITLE} overline={name} form={form} submitLabel="Save person">
            <Panel>
                <FormTextField
                    control={form.control}
                    name="name"
                    label="Full name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <ContactFields
                    control={form.control}
                    hasPhoto={person.role === 'guardian'}
                    savedPhotoUrl={person.photoUrl}
                />
                {person.hasJoined && (
                    <Callout
                        tone="neutral"
                        message="They have joined, so a new e-mail address here does not change how they sign in."
                    />
                )}
            </Panel>
        </FormScreen>
    );
}

export default function EditPersonScreen({ route }: ScreenProps<'EditPerson'>): ReactNode {
    const query = usePerson(route.params.userId);
    return (
        <QueryScreen title={TITLE} query={query} subject="this person">
            {(person) => <EditPersonForm person={person} />}
        </QueryScreen>
    );
}
