import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../contract/messages';
import { formatCount } from '../../contract/text';
import TonePill from '../ui/TonePill';

const VISIBLE_REMAINING_COUNT = 200;

type Props = { length: number };

/** Appears as a message nears its limit. */
export default function LengthCounter({ length }: Props): ReactNode {
    const remainingCount = MAX_MESSAGE_LENGTH - length;
    if (remainingCount > VISIBLE_REMAINING_COUNT) return null;
    const countText = formatCount(Math.abs(remainingCount), 'character');
    return (
        <View aria-live="polite" style={styles.counter}>
            {remainingCount < 0 ? (
                <TonePill label={`${countText} too many`} icon="alert-circle" tone="danger" />
            ) : (
                <TonePill label={`${countText} left`} icon="text" tone="neutral" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { alignSelf: 'flex-end' },
});
