import type { ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/use-api-form';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import AppButton from '../ui/AppButton';
import TaskScreen, { type TaskScreenProps } from './TaskScreen';

type Props = Omit<TaskScreenProps, 'footer'> & {
    form: FormSubmission;
    submitLabel: string;
    isSubmitDisabled?: boolean;
};

/** A task screen with a pinned submit button, which asks before unsaved changes are left. */
export default function FormScreen({
    form,
    submitLabel,
    isSubmitDisabled,
    ...screenProps
}: Props): ReactNode {
    useDiscardGuard(form.hasUnsavedChanges);
    return (
        <TaskScreen
            {...screenProps}
            footer={
                <AppButton
                    label={submitLabel}
                    isBusy={form.isSubmitting}
                    isDisabled={isSubmitDisabled}
                    onPress={form.submit}
                />
            }
        />
    );
}
