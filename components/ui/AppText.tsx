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
                styles.text,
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
    text: {
        // Without it a browser lets one long word overflow its container.
        maxWidth: '100%',
        // A right-to-left name would otherwise align apart from the lines around it.
        textAlign: 'left',
    },
    centered: { textAlign: 'center' },
});
