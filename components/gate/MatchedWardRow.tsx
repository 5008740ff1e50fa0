import type { ReactNode } from 'react';
import { describeRefusal, REFUSAL_TITLES } from '../../contract/refusals';
import { isEarlySignOut, type MatchedWard } from '../../contract/verification';
import { useFormatters } from '../../hooks/use-formatters';
import { formatPlan } from '../../src/utils/pickupLabels';
import CustodyWarning from '../custody/CustodyWarning';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import TonePill from '../ui/TonePill';

type Props = { ward: MatchedWard; isSelected: boolean; onToggle: () => void };

export default function MatchedWardRow({ ward, isSelected, onToggle }: Props): ReactNode {
    const formatters = useFormatters();
    const { pickup, studentName, refusal } = ward;
    const rowProps = {
        title: studentName,
        subtitle: ward.classLabel,
        leading: <Avatar name={studentName} photoUrl={ward.photoUrl} size={56} />,
    };

    if (refusal) {
        return (
            <ListRow {...rowProps}>
                <TonePill tone="danger" icon="cancel" label={REFUSAL_TITLES[refusal.reason]} />
                <AppText variant="caption">{describeRefusal(refusal, formatters)}</AppText>
            </ListRow>
        );
    }
    const isCancelled = pickup.status === 'cancelled';
    return (
        <ListRow
            {...rowProps}
            role="checkbox"
            aria-checked={isSelected}
            onPress={onToggle}
            trailing={
                <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={32} />
            }
        >
            <CustodyWarning warnings={ward.custodyWarnings} isCompact />
            {ward.hasOtherPlan && (
                <TonePill
                    tone="warning"
                    icon="swap-horizontal"
                    label={`Plan was ${formatPlan(pickup)}`}
                />
            )}
            {isCancelled && <PickupStatusPill pickup={pickup} />}
            {isEarlySignOut(pickup.status) && !isCancelled && (
                <TonePill
                    tone="info"
                    icon="clock-alert"
                    label={
                        pickup.status === 'scheduled'
                            ? 'Not clocked in yet'
                            : `Not dismissed until ${formatters.formatTime(pickup.dismissalAt)}`
                    }
                />
            )}
        </ListRow>
    );
}
