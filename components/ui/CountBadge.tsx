import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { colors, tones } from '../../src/theme';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number };

export default function CountBadge({ count }: Props): ReactNode {
    if (count === 0) return null;
    return (
        <Badge style={styles.badge}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Badge>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignSelf: 'center',
        backgroundColor: tones.danger.foreground,
        color: colors.white,
        fontSize: 12,
        fontWeight: '700',
    },
});
