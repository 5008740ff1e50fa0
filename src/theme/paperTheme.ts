import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './colors';

export const paperTheme: MD3Theme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: 'System' } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: colors.navy,
        onPrimary: colors.white,
        primaryContainer: colors.inset,
        secondaryContainer: colors.inset,
        onSecondaryContainer: colors.navy,
        background: colors.white,
        surface: colors.card,
        surfaceVariant: colors.border,
        onSurface: colors.text,
        onSurfaceVariant: colors.textTertiary,
        outline: colors.goldDark,
        outlineVariant: colors.border,
        error: tones.danger.foreground,
        backdrop: colors.scrim,
    },
};
