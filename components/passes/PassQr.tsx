import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const MAX_SIZE = 320;
/** The standard's quiet zone is four modules, and the symbol has 29. */
const QUIET_ZONE_FRACTION = 4 / 29;

type Props = { code: string; heightFraction: number };

/** A pass's QR, at most `heightFraction` of the window's height. */
export default function PassQr({ code, heightFraction }: Props): ReactNode {
    const { width, height } = useWindowDimensions();
    const size = Math.round(Math.min(MAX_SIZE, width * 0.8, height * heightFraction));
    return (
        <View accessible role="img" aria-label="Pass QR code" style={styles.frame}>
            <QRCode value={code} size={size} quietZone={size * QUIET_ZONE_FRACTION} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center' },
});
