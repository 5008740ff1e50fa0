import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../src/theme';
import AppText from './AppText';
import Panel from './Panel';

type Props = { caption: string };

export default function LoadingState({ caption }: Props): ReactNode {
    return (
        <Panel style={styles.panel}>
            <ActivityIndicator size="large" color={colors.navy} aria-label={caption} />
            <AppText isCentered>{caption}</AppText>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingVertical: spacing.section },
});
