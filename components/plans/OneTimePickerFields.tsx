import type { ReactNode } from 'react';
import type { ArrangementApiForm } from '../../hooks/use-arrangement-form';
import FormTextField from '../ui/FormTextField';

type Props = { form: ArrangementApiForm };

export default function OneTimePickerFields({ form }: Props): ReactNode {
    return (
        <>
            <FormTextField
                control={form.control}
                name="name"
                label="Full name"
                hint="As on their ID, which staff may ask to see."
                autoCapitalize="words"
                autoCorrect={false}
                autoFocus
            />
            <FormTextField
                control={form.control}
                name="relation"
                label="Relation"
                placeholder="Neighbour"
                onSubmitEditing={form.submit}
            />
        </>
    );
}
