import type { TextStyle } from 'react-native';
import { colors } from './colors';

export const typography = {
    display: { fontSize: 32, lineHeight: 38, fontWeight: '900', color: colors.navy },
    title: { fontSize: 20, lineHeight: 26, fontWeight: '800', color: colors.navy },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', color: colors.navy },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400', color: colors.textSecondary },
    caption: { fontSize: 13, lineHeight: 18, fontWeight: '500', color: colors.textSecondary },
    overline: {
        fontSize: 11,
        lineHeight: 16,
        fontWeight: '800',
        letterSpacing: 1.6,
        textTransform: 'uppercase',
        color: colors.goldDark,
    },
} as const satisfies Record<string, TextStyle>;
