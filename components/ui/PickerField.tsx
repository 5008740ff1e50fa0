import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../src/theme';
import AppText from './AppText';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = FieldFrameProps & {
    valueText: string;
    icon?: IconName;
    renderDialog: (close: () => void) => ReactNode;
};

/** A field whose value is chosen in a dialog. */
export default function PickerField({
    valueText,
    icon = 'chevron-down',
    renderDialog,
    ...frameProps
}: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function openDialog(): void {
        Keyboard.dismiss();
        setIsOpen(true);
    }

    return (
        <FieldFrame {...frameProps}>
            <Touchable
                aria-label={`${frameProps.label}: ${valueText}`}
                onPress={openDialog}
                style={[styles.field, frameProps.error ? styles.invalid : null]}
            >
                <AppText color={colors.text} style={styles.value}>
                    {valueText}
                </AppText>
                <Icon name={icon} color={colors.goldDark} />
            </Touchable>
            {isOpen && renderDialog(() => setIsOpen(false))}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 56,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.goldDark,
        backgroundColor: colors.white,
    },
    invalid: { borderWidth: 2, borderColor: tones.danger.foreground },
    value: { flex: 1 },
});
