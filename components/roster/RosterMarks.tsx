import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { useWaitingKind } from '../../hooks/use-offline-queue';
import { spacing } from '../../src/theme';
import CustodyPill from '../custody/CustodyPill';
import PickupStatusPill from '../pickup/PickupStatusPill';
import WaitingPill from '../pickup/WaitingPill';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';

type Props = { row: RosterRow };

/** The child's status, and everything about their day that staff must notice. */
export default function RosterMarks({ row }: Props): ReactNode {
    const isClockingIn = useWaitingKind(row.id) === 'clock_in' && row.status === 'scheduled';
    const hasNewPlan = row.planChangedAt !== null && OPEN_STATUSES.includes(row.status);
    return (
        <WrapRow style={styles.marks}>
            <PickupStatusPill pickup={isClockingIn ? { ...row, status: 'clocked_in' } : row} />
            <WaitingPill pickupId={row.id} />
            {row.emergency && <TonePill label="Emergency" icon="alert-octagon" tone="danger" />}
            {hasNewPlan && !row.emergency && (
                <TonePill label="New plan" icon="swap-horizontal" tone="warning" />
            )}
            {row.hasCustodyWarning && <CustodyPill />}
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    marks: { gap: spacing.xs, maxWidth: '100%' },
});
