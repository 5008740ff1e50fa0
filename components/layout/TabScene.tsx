import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** A browser only stacks inactive tabs behind the active one, where the Tab key would reach them. */
export default function TabScene({ children }: Props): ReactNode {
    const isHidden = !useIsFocused() && Platform.OS === 'web';
    return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
    scene: { flex: 1 },
    hidden: { display: 'none' },
});
