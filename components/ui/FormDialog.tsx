import type { ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/use-api-form';
import { confirmDiscard } from '../../hooks/use-discard-guard';
import AppButton from './AppButton';
import AppDialog from './AppDialog';

type Props = {
    title: string;
    form: FormSubmission;
    submitLabel: string;
    isDestructive?: boolean;
    onClose: () => void;
    children: ReactNode;
};

export default function FormDialog({
    title,
    form,
    submitLabel,
    isDestructive,
    onClose,
    children,
}: Props): ReactNode {
    async function handleDismiss(): Promise<void> {
        if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
    }

    return (
        <AppDialog
            title={title}
            onDismiss={handleDismiss}
            actions={
                <>
                    <AppButton label="Cancel" variant="text" onPress={onClose} />
                    <AppButton
                        label={submitLabel}
                        variant={isDestructive ? 'danger' : 'solid'}
                        isBusy={form.isSubmitting}
                        onPress={form.submit}
                    />
                </>
            }
        >
            {children}
        </AppDialog>
    );
}
