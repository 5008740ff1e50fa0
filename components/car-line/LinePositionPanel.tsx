import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinePosition } from '../../contract/car-line';
import { formatCount, formatList } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import { leaveCarLine } from '../../src/services/carLineApi';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import { requestConfirmation } from '../../src/state/confirmationStore';
import ActionButton from '../ui/ActionButton';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import PositionBadge from './PositionBadge';

type Props = { userId: string; entry: LinePosition };

export default function LinePositionPanel({
    userId,
    entry: { gate, position, studentNames },
}: Props): ReactNode {
    const leave = useApiMutation(() => leaveCarLine({}, { userId }));
    const progress = position === 1 ? "You're next" : `${formatCount(position - 1, 'car')} ahead`;

    async function confirmLeave(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Leave the car line?',
            message: 'If you join again, you start at the back.',
            confirmLabel: 'Leave',
            cancelLabel: 'Stay',
            isDestructive: true,
        });
        if (isConfirmed) leave.run(undefined);
    }

    async function openPass(): Promise<void> {
        await switchActingUser(userId);
        openScreen('MyPass');
    }

    return (
        <Panel>
            <View aria-live="polite">
                <ListRow
                    title={`${progress} at ${gate}`}
                    subtitle={`The school is calling ${formatList(studentNames)}.`}
                    leading={<PositionBadge position={position} />}
                />
            </View>
            <WrapRow>
                <ActionButton
                    label="Open my pass"
                    icon="qrcode"
                    size="compact"
                    style={styles.mainAction}
                    onPress={openPass}
                />
                <ActionButton
                    label="Leave line"
                    variant="outline"
                    size="compact"
                    isBusy={leave.isPending}
                    onPress={confirmLeave}
                />
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({
    mainAction: { flexGrow: 1 },
});
