import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rider } from '../../contract/runs';
import { enqueueRiderAction } from '../../src/services/riderActions';
import { spacing } from '../../src/theme';
import { RIDER_APPEARANCES } from '../../src/utils/runLabels';
import PickupStatusPill from '../pickup/PickupStatusPill';
import UndoButton from '../pickup/UndoButton';
import WaitingPill from '../pickup/WaitingPill';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import MustBeMetPill from './MustBeMetPill';
import RestrictedNamesPill from './RestrictedNamesPill';

type Props = { runId: string; rider: Rider; onClose: () => void };

/** A rider's photo at full size, with the driver's less common actions. */
export default function RiderDialog({ runId, rider, onClose }: Props): ReactNode {
    function reportUnmet(): void {
        enqueueRiderAction('unmet', runId, rider);
        onClose();
    }

    return (
        <AppDialog
            title={rider.name}
            onDismiss={onClose}
            actions={<AppButton label="Close" variant="text" onPress={onClose} />}
        >
            <View style={styles.portrait}>
                <Avatar name={rider.name} photoUrl={rider.photoUrl} size={128} />
                <WrapRow style={styles.pills}>
                    <TonePill {...RIDER_APPEARANCES[rider.state]} />
                    {rider.state === 'expected' && (
                        <PickupStatusPill pickup={{ status: rider.status, outcome: null }} />
                    )}
                    {rider.mustBeMet && <MustBeMetPill />}
                    <RestrictedNamesPill names={rider.restrictedNames} />
                    <WaitingPill pickupId={rider.pickupId} />
                </WrapRow>
            </View>
            {rider.state === 'aboard' && (
                <>
                    <AppButton
                        label="Nobody met"
                        icon="account-alert"
                        variant="dangerOutline"
                        size="gate"
                        onPress={reportUnmet}
                    />
                    <AppText variant="caption" isCentered>
                        Tells the family and the office that you are taking this child back to
                        school.
                    </AppText>
                </>
            )}
            {rider.state === 'unmet' ? (
                <AppText isCentered>
                    Hand this child to staff at school. If someone meets them after all, tap Drop.
                </AppText>
            ) : (
                <UndoButton pickupId={rider.pickupId} studentName={rider.name} />
            )}
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    portrait: { alignItems: 'center', gap: spacing.md },
    pills: { justifyContent: 'center' },
});
