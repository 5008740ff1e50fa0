import { useState, type ReactNode } from 'react';
import type { RejectionReason } from '../../contract/verification';
import { useApiMutation } from '../../hooks/use-api-mutation';
import type { GateNotice } from '../../hooks/use-code-check';
import { rejectVerification } from '../../src/services/verificationApi';
import AppButton from '../ui/AppButton';
import type { Choice } from '../ui/ChoiceList';
import ChooserDialog from '../ui/ChooserDialog';

const CHOICES: Choice<RejectionReason>[] = [
    {
        value: 'not_this_person',
        icon: 'account-cancel',
        title: 'Not this person',
        subtitle: 'Cancels this pass, and alerts the office and the guardians',
    },
    {
        value: 'scanned_by_mistake',
        icon: 'undo',
        title: 'Scanned by mistake',
        subtitle: 'The pass keeps working',
    },
];

const NOTICE_BY_REASON: Record<RejectionReason, GateNotice> = {
    not_this_person: {
        tone: 'warning',
        title: 'Pass cancelled',
        message: 'The office and the guardians have been alerted. Keep the children with you.',
    },
    scanned_by_mistake: { tone: 'info', title: 'Scan undone', message: 'Nobody was released.' },
};

type Props = { verificationId: string; onClose: (notice: GateNotice) => void };

export default function RejectButton({ verificationId, onClose }: Props): ReactNode {
    const [isChoosing, setIsChoosing] = useState(false);
    const rejection = useApiMutation(rejectVerification, {
        onSuccess: (_output, { reason }) => onClose(NOTICE_BY_REASON[reason]),
    });
    return (
        <>
            <AppButton
                label="Reject"
                variant="dangerOutline"
                size="gate"
                isBusy={rejection.isPending}
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <ChooserDialog
                    title="Why reject?"
                    choices={CHOICES}
                    onChoose={(reason) => rejection.run({ verificationId, reason })}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
