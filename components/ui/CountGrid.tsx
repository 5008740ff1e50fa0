import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { colors, radii, spacing, type Tone } from '../../src/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

type Count = {
    label: string;
    value: number | string;
    icon: IconName;
    tone?: Tone;
    onPress?: () => void;
};

type Props = { counts: Count[] };

/** Two counts to a line on a phone, and four at desk width. */
export default function CountGrid({ counts }: Props): ReactNode {
    const tileStyle = [styles.tile, useIsDeskWidth() && styles.deskTile];
    return (
        <View style={styles.grid}>
            {counts.map(({ label, value, icon, tone, onPress }) => {
                const Tile = onPress ? Touchable : View;
                return (
                    <Tile
                        key={label}
                        accessible
                        role={onPress ? 'button' : 'group'}
                        aria-label={`${label}: ${value}`}
                        onPress={onPress}
                        style={tileStyle}
                    >
                        <View style={styles.figure}>
                            <AppText variant="display" style={styles.value}>
                                {value}
                            </AppText>
                            <IconTile icon={icon} tone={tone} />
                        </View>
                        <AppText variant="caption">{label}</AppText>
                    </Tile>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    deskTile: { flexBasis: '20%' },
    figure: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
