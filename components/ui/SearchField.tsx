import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../src/theme';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = { label: string; value: string; onChange: (value: string) => void };

export default function SearchField({ label, value, onChange }: Props): ReactNode {
    // A placeholder cannot wrap, so large text would clip `label`.
    const hasLargeText = useWindowDimensions().fontScale > 1.2;
    return (
        <View style={styles.field}>
            <TextInput
                aria-label={label}
                placeholder={hasLargeText ? 'Search' : label}
                placeholderTextColor={colors.textTertiary}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            <View style={styles.searchIcon}>
                <Icon name="magnify" color={colors.goldDark} />
            </View>
            {value !== '' && (
                <Touchable
                    aria-label="Clear search"
                    onPress={() => onChange('')}
                    style={styles.clearButton}
                >
                    <Icon name="close-circle" color={colors.textTertiary} />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
        minHeight: 48,
        paddingHorizontal: sizes.target,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: colors.goldDark,
        backgroundColor: colors.white,
        color: colors.text,
        fontSize: 16,
    },
    searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
});
