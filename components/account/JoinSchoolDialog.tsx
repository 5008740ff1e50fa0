import type { ReactNode } from 'react';
import { useInviteForm } from '../../hooks/use-invite-form';
import { showToast } from '../../src/services/toasts';
import InviteCodeField from '../invites/InviteCodeField';
import AppText from '../ui/AppText';
import FormDialog from '../ui/FormDialog';

type Props = { onClose: () => void };

export default function JoinSchoolDialog({ onClose }: Props): ReactNode {
    const form = useInviteForm(({ userId, schoolName }) => {
        if (userId) showToast('success', `You have joined ${schoolName}.`);
        else showToast('info', `The office at ${schoolName} will check that it is you.`);
        onClose();
    });
    return (
        <FormDialog title="Join another school" form={form} submitLabel="Join" onClose={onClose}>
            <AppText>
                One sign-in can hold several schools, or a second role at the same one.
            </AppText>
            <InviteCodeField form={form} />
        </FormDialog>
    );
}
