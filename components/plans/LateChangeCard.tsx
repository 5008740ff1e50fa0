import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LateChange } from '../../contract/late-changes';
import type { PlanSummary } from '../../contract/plans';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { decideLateChange } from '../../src/services/lateChangesApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { colors, radii, spacing } from '../../src/theme';
import { formatPlan, MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import CallButton from '../messages/CallButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import WardFact from '../wards/WardFact';

type Props = { change: LateChange };

function renderPlan(label: string, plan: PlanSummary): ReactNode {
    return (
        <View style={styles.plan}>
            <AppText variant="overline">{label}</AppText>
            <WardFact isStrong icon={MODE_APPEARANCES[plan.mode].icon} text={formatPlan(plan)} />
        </View>
    );
}

export default function LateChangeCard({ change }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const decision = useApiMutation(
        (isApproved: boolean) => decideLateChange({ lateChangeId: change.id, isApproved }),
        {
            onSuccess: (_output, isApproved) =>
                showToast(
                    'success',
                    `${isApproved ? 'Approved' : 'Declined'}. The guardians have been told.`,
                ),
        },
    );

    async function handleDecline(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Decline the change for ${change.studentName}?`,
            message: `Today’s plan stays ${formatPlan(change.currentPlan)}, and the guardians are told.`,
            confirmLabel: 'Decline',
            isDestructive: true,
        });
        if (isConfirmed) decision.run(false);
    }

    return (
        <Panel>
            <ListRow
                title={change.studentName}
                subtitle={change.classLabel}
                leading={<Avatar name={change.studentName} photoUrl={change.studentPhotoUrl} />}
            />
            <WrapRow style={styles.plans}>
                {renderPlan('Now', change.currentPlan)}
                {renderPlan('Asked for', change.requestedPlan)}
            </WrapRow>
            <ListRow
                title={change.guardianName}
                subtitle={`Asked at ${formatTime(change.requestedAt)}`}
                trailing={<CallButton name={change.guardianName} phone={change.guardianPhone} />}
            />
            <WrapRow>
                <AppButton
                    label="Decline"
                    accessibilityLabel={`Decline the change for ${change.studentName}`}
                    variant="dangerOutline"
                    isBusy={decision.pendingInput === false}
                    onPress={handleDecline}
                    style={styles.button}
                />
                <AppButton
                    label="Approve"
                    accessibilityLabel={`Approve the change for ${change.studentName}`}
                    isBusy={decision.pendingInput === true}
                    onPress={() => decision.run(true)}
                    style={styles.button}
                />
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    plans: { alignItems: 'stretch' },
    plan: {
        flexGrow: 1,
        flexBasis: 240,
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
    button: { flexGrow: 1 },
});
