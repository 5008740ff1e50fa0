import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LinePosition } from '../../contract/car-line';
import { formatCount, formatList } from '../../contract/text';
import { useStatusAnnouncement } from '../../hooks/use-status-announcement';
import { openScreen } from '../../src/navigation/navigate';
import { leaveCarLine } from '../../src/services/carLineApi';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import AppButton from '../ui/AppButton';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import PositionBadge from './PositionBadge';

type Props = { userId: string; entry: LinePosition };

export default function LinePositionPanel({
    userId,
    entry: { gate, position, studentNames },
}: Props): ReactNode {
    const progress = position === 1 ? "You're next" : `${formatCount(position - 1, 'car')} ahead`;
    useStatusAnnouncement(`Car line: ${progress}`);

    async function openPass(): Promise<void> {
        await switchActingUser(userId);
        openScreen('MyPass');
    }

    return (
        <Panel>
            <ListRow
                title={`${progress} at ${gate}`}
                subtitle={`The school is calling ${formatList(studentNames)}.`}
                leading={<PositionBadge position={position} />}
            />
            <WrapRow>
                <AppButton
                    label="Open my pass"
                    icon="qrcode"
                    size="compact"
                    style={styles.mainAction}
                    onPress={openPass}
                />
                <ConfirmedActionButton
                    label="Leave line"
                    variant="outline"
                    size="compact"
                    confirmation={{
                        title: 'Leave the car line?',
                        message: 'If you join again, you start at the back.',
                        confirmLabel: 'Leave',
                        cancelLabel: 'Stay',
                        isDestructive: true,
                    }}
                    action={() => leaveCarLine({}, { userId })}
                />
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    mainAction: { flexGrow: 1 },
});
