import { parseDigits } from 'libphonenumber-js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '../../contract/passes';
import { sizes, spacing, typography } from '../../src/theme';
import AppButton from '../ui/AppButton';
import Panel from '../ui/Panel';
import TextField from '../ui/TextField';

type Props = { isBusy: boolean; onSubmit: (pin: string) => void };

export default function PinEntry({ isBusy, onSubmit }: Props): ReactNode {
    const [pin, setPin] = useState('');
    const isComplete = pin.length === PIN_LENGTH;

    function submitPin(): void {
        if (!isComplete || isBusy) return;
        onSubmit(pin);
        setPin('');
    }

    return (
        <Panel style={styles.panel}>
            <View style={styles.field}>
                <TextField
                    label="PIN"
                    placeholder="6 digits"
                    value={pin}
                    // Drops pasted spaces, and converts the digits of an Arabic or Persian keypad.
                    onChangeText={(text) => setPin(parseDigits(text).slice(0, PIN_LENGTH))}
                    onSubmitEditing={submitPin}
                    keyboardType="number-pad"
                    autoComplete="off"
                    style={styles.input}
                />
            </View>
            <AppButton
                label="Check"
                accessibilityLabel="Check PIN"
                size="gate"
                isBusy={isBusy}
                isDisabled={!isComplete && !isBusy}
                onPress={submitPin}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.md },
    field: { flex: 1 },
    input: { height: sizes.gateTarget, fontSize: typography.title.fontSize },
});
