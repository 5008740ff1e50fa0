import type { ReactNode } from 'react';
import type { InviteForm } from '../../hooks/use-invite-form';
import FormTextField from '../ui/FormTextField';

type Props = { form: InviteForm };

export default function InviteCodeField({ form }: Props): ReactNode {
    return (
        <FormTextField
            control={form.control}
            name="code"
            label="Invite code"
            placeholder="XXXX-XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
        />
    );
}
