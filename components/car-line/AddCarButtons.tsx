import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import type { LinePosition } from '../../contract/car-line';
import { formatList } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { addToCarLine, scanIntoCarLine } from '../../src/services/carLineApi';
import { showToast } from '../../src/services/toasts';
import { sizes, spacing } from '../../src/theme';
import QrScanner from '../gate/QrScanner';
import StudentChooser from '../roster/StudentChooser';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import CollectorChooser from './CollectorChooser';

type Props = { gate: string };

function announceArrival({ position, studentNames }: LinePosition): void {
    showToast('success', `Car ${position}: calling ${formatList(studentNames)}.`);
}

/** The two ways in which a staff member who walks the line adds a car to it. */
export default function AddCarButtons({ gate }: Props): ReactNode {
    const [openDialog, setOpenDialog] = useState<'scanner' | 'students' | null>(null);
    const [chosenRow, setChosenRow] = useState<RosterRow | null>(null);
    const scan = useApiMutation(scanIntoCarLine, { onSuccess: announceArrival });
    const addition = useApiMutation(addToCarLine, { onSuccess: announceArrival });

    function closeDialog(): void {
        setOpenDialog(null);
        setChosenRow(null);
    }

    return (
        <View style={styles.buttons}>
            <AppButton
                label="Pick a name"
                icon="account-search"
                variant="outline"
                size="compact"
                style={styles.button}
                isBusy={addition.isPending}
                onPress={() => setOpenDialog('students')}
            />
            <AppButton
                label="Scan a pass"
                icon="qrcode-plus"
                size="compact"
                style={styles.button}
                onPress={() => setOpenDialog('scanner')}
            />
            {openDialog === 'scanner' && (
                <AppDialog
                    title={`Add cars at ${gate}`}
                    onDismiss={closeDialog}
                    actions={<AppButton label="Done" onPress={closeDialog} />}
                >
                    <QrScanner
                        isPaused={scan.isPending}
                        onScan={(code) => scan.run({ gate, code })}
                    />
                    <AppText variant="caption">
                        Each scan calls that car&apos;s children. It releases nobody.
                    </AppText>
                </AppDialog>
            )}
            {openDialog === 'students' && (
                <StudentChooser
                    title="Who are they here for?"
                    onChoose={setChosenRow}
                    onClose={closeDialog}
                />
            )}
            {chosenRow && (
                <CollectorChooser
                    row={chosenRow}
                    onChoose={(holderId) => {
                        closeDialog();
                        addition.run({ gate, studentId: chosenRow.studentId, holderId });
                    }}
                    onClose={closeDialog}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1, minHeight: sizes.gateTarget },
});
