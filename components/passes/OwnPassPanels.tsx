import type { ReactNode } from 'react';
import type { OwnPass } from '../../contract/passes';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { formatList } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import HiddenPin from './HiddenPin';
import NewPassButton from './NewPassButton';
import RevokedPassState from './RevokedPassState';
import RotatingQr from './RotatingQr';

type Props = { ownPass: OwnPass };

export default function OwnPassPanels({ ownPass: { date, wards, pass } }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const today = useToday();
    const pinExpiresAt = wards
        .map(({ codeExpiresAt }) => codeExpiresAt)
        .sort()
        .at(-1);
    const lockedNames = wards.filter((ward) => ward.isPinLocked).map((ward) => ward.studentName);
    const releasedNames = wards
        .filter((ward) => ward.status === 'released')
        .map((ward) => ward.studentName);
    // While a sibling waits, nothing may push the QR down.
    const isAnyWardAtSchool = wards.some((ward) => OPEN_STATUSES.includes(ward.status));

    if (date !== today) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title="Connect to get today’s pass"
                message="It appears as soon as you have a signal."
            />
        );
    }
    if (!pinExpiresAt) {
        return (
            <EmptyState
                icon="qrcode"
                title="No pass for today"
                message="Your pass appears here on school days when you may collect a ward."
            />
        );
    }
    if (!pass) return <RevokedPassState date={date} />;
    return (
        <>
            {releasedNames.length > 0 && !isAnyWardAtSchool && (
                <Callout
                    tone="success"
                    message={`The school has released ${formatList(releasedNames)}.`}
                />
            )}
            <Panel>
                <RotatingQr codes={pass.codes} />
                <HiddenPin key={pass.id} passId={pass.id} />
                {lockedNames.length > 0 && (
                    <Callout
                        tone="warning"
                        icon="lock-alert"
                        message={`PINs are locked today for ${formatList(lockedNames)}. Show your QR.`}
                    />
                )}
            </Panel>
            <Panel title="This pass covers">
                {wards.map((ward) => (
                    <ListRow
                        key={ward.studentId}
                        title={ward.studentName}
                        trailing={<PickupStatusPill pickup={ward} />}
                    />
                ))}
                <AppText variant="caption">
                    {`The PIN is valid until ${formatTime(pinExpiresAt)}. The QR keeps changing with no signal, and a screenshot of it will not work.`}
                </AppText>
                <NewPassButton date={date} isReplacement />
            </Panel>
        </>
    );
}
