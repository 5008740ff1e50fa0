import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../src/services/toasts';
import { radii, shadows, spacing, type Tone } from '../../src/theme';
import ActionButton from '../ui/ActionButton';
import Callout from '../ui/Callout';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function renderToast(
    tone: Tone,
    { text1, isVisible, hide, props: { action } }: ToastParams,
): ReactNode {
    // The library keeps a hidden toast mounted, where a screen reader would still find it.
    if (!isVisible) return null;
    return (
        <View style={styles.toast} role="status" testID="toast">
            <Callout tone={tone} message={text1}>
                {action && (
                    <ActionButton
                        label={action.label}
                        variant="outline"
                        size="compact"
                        onPress={() => {
                            hide();
                            action.onPress();
                        }}
                    />
                )}
            </Callout>
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: (params) => renderToast('success', params),
    info: (params) => renderToast('info', params),
    error: (params) => renderToast('danger', params),
};

export default function ToastHost(): ReactNode {
    return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
    // Narrow enough to leave a task screen's Back button free.
    toast: { width: '66%', maxWidth: 460, borderRadius: radii.control, boxShadow: shadows.high },
});
