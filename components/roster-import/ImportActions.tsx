import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasChanges, type RosterImport, type RosterPreview } from '../../contract/roster-import';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { applyRosterImport, discardRosterImport } from '../../src/services/rosterImportApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { describeRemovals } from '../../src/utils/rosterImportLabels';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';

type Props = Pick<RosterImport, 'previewId' | 'preview'>;

function confirmMassWithdrawal({ counts }: RosterPreview): Promise<boolean> {
    return requestConfirmation({
        title: `Remove ${describeRemovals(counts)}?`,
        message:
            'A withdrawn student leaves the dismissal roster and keeps their history. An unlinked guardian can no longer see or collect that child.',
        confirmLabel: 'Remove and apply',
        isDestructive: true,
    });
}

export default function ImportActions({ previewId, preview }: Props): ReactNode {
    const apply = useApiMutation(applyRosterImport);
    const discard = useApiMutation(discardRosterImport);

    async function handleApply(appliedPreview: RosterPreview): Promise<void> {
        const { isMassWithdrawal } = appliedPreview;
        if (isMassWithdrawal && !(await confirmMassWithdrawal(appliedPreview))) return;
        apply.run({ previewId, isMassWithdrawalConfirmed: isMassWithdrawal });
    }

    async function handleDiscard(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Discard this import?',
            message: 'Nothing from it is saved.',
            confirmLabel: 'Discard import',
            isDestructive: true,
        });
        if (isConfirmed) discard.run({});
    }

    if (!preview || !hasChanges(preview)) {
        return (
            <AppButton
                label={preview ? 'Close this import' : 'Cancel'}
                variant="outline"
                isBusy={discard.isPending}
                onPress={() => discard.run({})}
            />
        );
    }
    return (
        <WrapRow>
            <AppButton
                label="Discard"
                variant="outline"
                isBusy={discard.isPending}
                isDisabled={apply.isPending}
                onPress={handleDiscard}
            />
            <AppButton
                label={preview.counts.rejectedRows > 0 ? 'Apply the rest' : 'Apply import'}
                isBusy={apply.isPending}
                onPress={() => handleApply(preview)}
                style={styles.mainAction}
            />
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    mainAction: { flexGrow: 1 },
});
