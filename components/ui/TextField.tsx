import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, spacing } from '../../src/theme';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';

export type TextFieldProps = FieldFrameProps &
    Omit<ComponentProps<typeof TextInput>, 'label' | 'error'>;

export default function TextField({
    label,
    hint,
    error,
    ...inputProps
}: TextFieldProps): ReactNode {
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <TextInput
                mode="outlined"
                accessibilityLabel={label}
                error={!!error}
                outlineStyle={styles.outline}
                contentStyle={inputProps.multiline && styles.multiline}
                // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
                scrollEnabled={false}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: radii.control },
    multiline: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
});
