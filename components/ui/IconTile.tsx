import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '../../src/theme';
import Icon, { type IconName } from './Icon';

const BRAND_PALETTE = { foreground: colors.goldDark, background: colors.inset };

type Props = { icon: IconName; tone?: Tone };

export default function IconTile({ icon, tone }: Props): ReactNode {
    const { foreground, background } = tone ? tones[tone] : BRAND_PALETTE;
    return (
        <View style={[styles.tile, { backgroundColor: background }]}>
            <Icon name={icon} size={24} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: sizes.target,
        height: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
    },
});
