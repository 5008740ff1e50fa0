import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import type { ToastAction } from '../../src/services/toasts';
import { useHeaderStore } from '../../src/state/headerStore';
import { findActingUser, useSessionStore } from '../../src/state/sessionStore';
import { radii, shadows, sizes, spacing, tones, type Tone } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import ContentColumn from './ContentColumn';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** Lays a toast over the title, between the header's buttons. */
function ToastFrame({ children }: { children: ReactNode }): ReactNode {
    const { hasBackButton, actionWidth, isWide } = useHeaderStore();
    const isSignedIn = useSessionStore(({ session }) => !!findActingUser(session));
    const hasSideRail = useIsDeskWidth() && isSignedIn;
    return (
        <View style={[styles.frame, hasSideRail && styles.besideSideRail]}>
            <ContentColumn isWide={isWide} style={styles.column}>
                <View style={[styles.margin, hasBackButton && { minWidth: sizes.target }]} />
                {children}
                <View style={[styles.margin, { minWidth: actionWidth }]} />
            </ContentColumn>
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
                    // A notification can be long, and its View button opens the rest.
                    numberOfLines={action ? 5 : undefined}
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
    frame: { alignSelf: 'stretch', pointerEvents: 'box-none' },
    besideSideRail: { marginLeft: sizes.sideRail },
    column: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'box-none' },
    margin: { flexGrow: 1, pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        flexShrink: 1,
        flexBasis: 460,
        minHeight: 54,
        paddingLeft: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
        boxShadow: shadows.high,
    },
    // Beside a wide header action such as Reject, the toast's button moves under the message.
    message: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 140,
        minWidth: 0,
        marginVertical: spacing.sm,
        fontSize: 14,
        fontWeight: '700',
    },
    hideButton: { alignItems: 'center', justifyContent: 'center' },
});
