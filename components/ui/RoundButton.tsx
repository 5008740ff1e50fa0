import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../src/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void };

export default function RoundButton({ icon, label, onPress }: Props): ReactNode {
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
            <Icon name={icon} size={24} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
});
