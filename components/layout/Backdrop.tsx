import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../src/theme';

const ARC_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const CORNER_SIZE = 380;

const PALETTES = {
    navy: { ground: colors.navy, dots: colors.gold },
    gold: { ground: colors.goldPage, dots: colors.inset },
};

type Props = { ground: keyof typeof PALETTES; children: ReactNode };

function buildArcPath(index: number): string {
    return `M -10 ${190 + index * 26} C ${70 + index * 16} ${150 + index * 8}, ${10 + index * 8} 50, ${130 + index * 34} -10`;
}

/** A screen's ground, with dotted arcs sweeping through two opposite corners. */
export default function Backdrop({ ground, children }: Props): ReactNode {
    const palette = PALETTES[ground];
    const arcs = (
        <Svg width={CORNER_SIZE} height={CORNER_SIZE}>
            <G fill="none" stroke={palette.dots} strokeLinecap="round" strokeDasharray="0.1 8">
                {ARC_INDEXES.map((index) => (
                    <Path
                        key={index}
                        d={buildArcPath(index)}
                        strokeWidth={2.8 - index * 0.2}
                        opacity={0.7 - index * 0.08}
                    />
                ))}
            </G>
        </Svg>
    );
    return (
        <View style={[styles.ground, { backgroundColor: palette.ground }]}>
            <View style={styles.artwork} aria-hidden>
                <View style={styles.topCorner}>{arcs}</View>
                <View style={styles.bottomCorner}>{arcs}</View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1 },
    artwork: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    topCorner: { position: 'absolute', top: 0, left: 0 },
    bottomCorner: { position: 'absolute', bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
});
