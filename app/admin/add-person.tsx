import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import FormScreen from '../../components/layout/FormScreen';
import FormSelectField from '../../components/ui/FormSelectField';
import ContactFields from '../../components/people/ContactFields';
import { ROLE_CHOICES } from '../../components/people/roleChoices';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import { newPersonSchema } from '../../contract/people';
import { useApiForm } from '../../hooks/use-api-form';
import { replaceScreen } from '../../src/navigation/navigate';
import { addPerson } from '../../src/services/peopleApi';

export default function AddPersonScreen(): ReactNode {
    const [userId] = useState(() => randomUUID());
    const form = useApiForm({
        schema: newPersonSchema,
        defaultValues: { userId, role: 'staff', name: '', email: null, phone: null },
        save: addPerson,
        onSaved: () => replaceScreen('Person', { userId }),
    });
    const { control } = form;
    const role = useWatch({ control, name: 'role' });
    return (
        <FormScreen title="Add person" form={form} submitLabel="Save person">
            <Panel>
                <FormSelectField
                    control={control}
                    name="role"
                    label="Role"
                    choices={ROLE_CHOICES}
                />
                <FormTextField
                    control={control}
                    name="name"
                    label="Full name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <ContactFields control={control} hasPhoto={role === 'guardian'} />
            </Panel>
        </FormScreen>
    );
}
