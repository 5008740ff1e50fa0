import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography } from '../../src/theme';

type Props = TextProps & {
    variant?: keyof typeof typography;
    color?: string;
    isCentered?: boolean;
};

export default function AppText({
    variant = 'body',
    color,
    isCentered,
    style,
    ...textProps
}: Props): ReactNode {
    return (
        <Text
            style={[
                typography[variant],
                color ? { color } : null,
                isCentered && styles.centered,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
