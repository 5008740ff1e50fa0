import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { useScanFilter, type ScanFilterOptions } from '../../hooks/use-scan-filter';
import { prepareQrDecoder } from '../../src/device/qr-decoder';
import { colors, radii, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import CameraDeniedNotice from './CameraDeniedNotice';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const WINDOW_HEIGHT_FRACTION = 0.42;

prepareQrDecoder();

type Props = ScanFilterOptions;

/** The camera runs for as long as this is mounted, so mount it only while its screen is focused. */
export default function QrScanner(props: Props): ReactNode {
    // A camera preview does not stop the screen from locking between two cars.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const { permission, requestPermission } = useCameraPermission();
    const { handleCameraReady, handleDetection } = useScanFilter(props);
    const [hasFailed, setHasFailed] = useState(false);
    const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);

    if (permission?.status === 'denied') return <CameraDeniedNotice />;
    if (hasFailed) {
        return (
            <Callout
                tone="warning"
                icon="camera-off"
                title="The camera did not start"
                message="Another app may be using it."
            >
                <AppButton
                    label="Try again"
                    variant="outline"
                    onPress={() => setHasFailed(false)}
                />
            </Callout>
        );
    }
    return (
        <View style={[styles.viewfinder, { height }]}>
            {permission?.granted && (
                <>
                    <CameraView
                        testID="camera"
                        facing="back"
                        barcodeScannerSettings={BARCODE_SETTINGS}
                        onBarcodeScanned={({ data }) => handleDetection(data)}
                        onCameraReady={handleCameraReady}
                        onMountError={() => setHasFailed(true)}
                        style={StyleSheet.absoluteFill}
                    />
                    <View accessible role="img" aria-label="QR scanner" style={styles.target} />
                    <AppText
                        variant="caption"
                        color={colors.white}
                        isCentered
                        maxFontSizeMultiplier={1.3}
                        style={styles.hint}
                    >
                        Point the camera at the pass
                    </AppText>
                </>
            )}
            {permission?.status === 'undetermined' && (
                <AppButton
                    label="Allow camera"
                    icon="camera"
                    variant="outline"
                    onPress={requestPermission}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    viewfinder: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.navy,
    },
    hint: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        left: 0,
        padding: spacing.xs,
        backgroundColor: colors.navy,
    },
    target: {
        height: '72%',
        aspectRatio: 1,
        borderWidth: 3,
        borderRadius: radii.tile,
        borderColor: colors.gold,
    },
});
