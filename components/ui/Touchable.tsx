import type { ReactNode, Ref } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { sizes } from '../../src/theme';

type Props = Omit<PressableProps, 'style'> & { ref?: Ref<View>; style?: StyleProp<ViewStyle> };

/** A pressable area that is large enough for a thumb and shows that it was pressed. */
export default function Touchable({ style, ...pressableProps }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target },
    pressed: { opacity: 0.7 },
});
