import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStoredPin } from '../../hooks/use-passes';
import { colors, radii, spacing } from '../../src/theme';
import { formatPin } from '../../src/utils/passSheet';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

type Props = { passId: string; isForcedVisible?: boolean };

export default function HiddenPin({ passId, isForcedVisible }: Props): ReactNode {
    const pin = useStoredPin(passId);
    const [isRevealed, setIsRevealed] = useState(false);

    if (pin === null) {
        return (
            <AppText variant="caption" isCentered>
                No PIN is stored for this pass. The QR works.
            </AppText>
        );
    }
    if (!pin || !(isRevealed || isForcedVisible)) {
        return (
            <AppButton
                label="Show PIN"
                icon="eye"
                variant="outline"
                onPress={() => setIsRevealed(true)}
            />
        );
    }
    return (
        <Touchable
            // Spaced digits are read one by one, and not as a number in the hundred thousands.
            aria-label={`PIN ${[...pin].join(' ')}. Hide`}
            onPress={() => setIsRevealed(false)}
            style={styles.pin}
        >
            <AppText variant="overline">PIN</AppText>
            <AppText variant="display" testID="pin" maxFontSizeMultiplier={1.5}>
                {formatPin(pin)}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pin: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        minHeight: 50,
        borderRadius: radii.control,
        backgroundColor: colors.inset,
    },
});
