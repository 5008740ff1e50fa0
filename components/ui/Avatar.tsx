import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useIdentity } from '../../hooks/use-identity';
import { buildApiUrl } from '../../src/services/httpClient';
import { colors, radii } from '../../src/theme';

/** Two Arabic initials would join into a word. Kana, Han and Hangul leave no room for a second. */
const SINGLE_INITIAL_SCRIPT = /[\u0600-\u06ff\u3040-\u9fff\uac00-\ud7af]/;

type Props = { name: string; photoUrl?: string | null; size?: number };

function getInitials(name: string): string {
    const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
    const lastWord = SINGLE_INITIAL_SCRIPT.test(name) ? undefined : otherWords.at(-1);
    return [firstWord, lastWord ?? '']
        .map((word) => [...word][0] ?? '')
        .join('')
        .toUpperCase();
}

/** A person's photo, over their initials until it loads. It is never written to the disk cache. */
export default function Avatar({ name, photoUrl, size = 44 }: Props): ReactNode {
    const { token } = useIdentity();
    return (
        <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
            <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
                {getInitials(name)}
            </Text>
            {photoUrl ? (
                <Image
                    // A recycled row must not show the previous child's face while the next loads.
                    key={photoUrl}
                    source={{
                        uri: buildApiUrl(photoUrl),
                        headers: { authorization: `Bearer ${token}` },
                    }}
                    cachePolicy="memory"
                    accessibilityLabel={`Photo of ${name}`}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.pill,
        borderWidth: 1.5,
        borderColor: colors.gold,
        backgroundColor: colors.navyRaised,
    },
    initials: { color: colors.goldGlow, fontWeight: '800' },
});
