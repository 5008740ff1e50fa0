import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PassHolder } from '../../contract/verification';
import { spacing } from '../../src/theme';
import { formatHolderRole } from '../../src/utils/matchCard';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';

type Props = { holder: PassHolder };

export default function HolderPanel({ holder }: Props): ReactNode {
    return (
        <Panel style={styles.panel}>
            <Avatar
                name={holder.name}
                photoUrl={holder.photoUrl}
                size={holder.photoUrl ? 104 : 72}
            />
            <View style={styles.text}>
                <AppText variant="title" maxFontSizeMultiplier={1.5}>
                    {holder.name}
                </AppText>
                <AppText variant="caption">{formatHolderRole(holder)}</AppText>
                {holder.isNew && (
                    <TonePill tone="warning" icon="account-alert" label="First pickup: check ID" />
                )}
                {holder.hasNewPhoto && (
                    <TonePill tone="warning" icon="camera" label="Photo changed today" />
                )}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
