import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography } from '../../src/theme';
import { markLeftToRight } from '../../src/utils/textDirection';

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
    children,
    ...textProps
}: Props): ReactNode {
    // Selectable text is a user's own. It keeps its direction, and is copied without a mark.
    const isAppText = typeof children === 'string' && !textProps.selectable;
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
        >
            {isAppText ? markLeftToRight(children) : children}
        </Text>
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
