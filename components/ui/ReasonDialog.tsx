import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { reasonSchema } from '../../contract/fields';
import { useApiForm } from '../../hooks/use-api-form';
import AppText from './AppText';
import FormDialog from './FormDialog';
import FormTextField from './FormTextField';
import OptionChip from './OptionChip';
import WrapRow from './WrapRow';

const formSchema = z.object({ reason: reasonSchema });

type Props = {
    title: string;
    message?: string;
    /** Common reasons, each one tap. */
    suggestions: string[];
    submitLabel: string;
    isDestructive?: boolean;
    /** The dialog closes once this resolves, and stays open with its text if it rejects. */
    save: (reason: string) => Promise<unknown>;
    onClose: () => void;
};

/** Asks for the reason that goes on the record. */
export default function ReasonDialog({
    message,
    suggestions,
    save,
    ...dialogProps
}: Props): ReactNode {
    const form = useApiForm({
        schema: formSchema,
        defaultValues: { reason: '' },
        save: (values) => save(values.reason),
        onSaved: dialogProps.onClose,
    });
    const reason = useWatch({ control: form.control, name: 'reason' });

    return (
        <FormDialog form={form} {...dialogProps}>
            {message ? <AppText>{message}</AppText> : null}
            <WrapRow>
                {suggestions.map((suggestion) => (
                    <OptionChip
                        key={suggestion}
                        label={suggestion}
                        isSelected={suggestion === reason}
                        onPress={() =>
                            form.setValue('reason', suggestion, { shouldValidate: true })
                        }
                    />
                ))}
            </WrapRow>
            <FormTextField
                control={form.control}
                name="reason"
                label="Reason"
                onSubmitEditing={form.submit}
            />
        </FormDialog>
    );
}
