import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../src/services/toasts';
import { useHeaderStore } from '../../src/state/headerStore';
import { radii, shadows, sizes, spacing, tones, type Tone } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** Centres a toast over the title. A long one widens as far as the header's buttons allow. */
function ToastFrame({ children }: { children: ReactNode }): ReactNode {
    const { hasBackButton, hasHeaderAction } = useHeaderStore();
    return (
        <View style={styles.frame}>
            <View style={[styles.margin, hasBackButton && styles.buttonMargin]} />
            {children}
            <View style={[styles.margin, hasHeaderAction && styles.buttonMargin]} />
        </View>
    );
}

function renderToast(
    tone: Tone,
    { text1, isVisible, hide, props: { action } }: ToastParams,
): ReactNode {
    // The library keeps a hidden toast mounted, where a screen reader would still find it.
    if (!isVisible) return null;
    const { foreground, background } = tones[tone];
    return (
        <ToastFrame>
            <View
                style={[styles.toast, { backgroundColor: background, borderColor: foreground }]}
                role="alert"
                testID="toast"
            >
                <AppText
                    variant="caption"
                    color={foreground}
                    maxFontSizeMultiplier={1.5}
                    style={styles.message}
                >
                    {text1}
                </AppText>
                {action ? (
                    <AppButton
                        label={action.label}
                        variant="text"
                        size="compact"
                        onPress={() => {
                            hide();
                            action.onPress();
                        }}
                    />
                ) : (
                    <Touchable
                        aria-label="Hide this message"
                        onPress={() => hide()}
                        style={styles.hideButton}
                    >
                        <Icon name="close" size={18} color={foreground} />
                    </Touchable>
                )}
            </View>
        </ToastFrame>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: (params) => renderToast('success', params),
    info: (params) => renderToast('info', params),
    error: (params) => renderToast('danger', params),
};

export default function ToastHost(): ReactNode {
    return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.xs} />;
}

const styles = StyleSheet.create({
    frame: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        pointerEvents: 'box-none',
    },
    margin: { flex: 1, minWidth: spacing.md, pointerEvents: 'none' },
    buttonMargin: { minWidth: sizes.target + spacing.lg },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        maxWidth: 460,
        minHeight: 54,
        paddingLeft: spacing.lg,
        borderRadius: radii.control,
        borderWidth: 1,
        boxShadow: shadows.high,
    },
    message: {
        flexShrink: 1,
        minWidth: 0,
        paddingVertical: spacing.sm,
        fontSize: 14,
        fontWeight: '700',
    },
    hideButton: { alignItems: 'center', justifyContent: 'center' },
});
