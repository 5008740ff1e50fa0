import axios from 'axios';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import WrapRow from '../../components/ui/WrapRow';
import { ALL_ROLES, type Role } from '../../contract/roles';
import { startSession } from '../../src/services/sessionLifecycle';
import { showErrorToast } from '../../src/services/toasts';
import { useSessionStore } from '../../src/state/sessionStore';
import { colors, spacing } from '../../src/theme';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import { DEV_URLS } from '../addresses';

async function signInAs(role: Role): Promise<void> {
    const { data } = await axios.post<{ token: string }>(`${DEV_URLS.tools}/test-logins/${role}`);
    await startSession(data.token);
}

/** Adds a strip of one-tap logins under the app while nobody is signed in. */
export function withTestLogins(App: ComponentType): ComponentType {
    return function AppWithTestLogins(): ReactNode {
        const isSignedOut = useSessionStore(
            (state) => !state.isRestoring && !state.isLocked && !state.session,
        );
        return (
            <View style={styles.frame}>
                <App />
                {isSignedOut && (
                    <View style={styles.strip}>
                        <AppText variant="overline">Test logins</AppText>
                        <WrapRow style={styles.buttons}>
                            {ALL_ROLES.map((role) => (
                                <AppButton
                                    key={role}
                                    label={ROLE_LABELS[role]}
                                    variant="outline"
                                    size="compact"
                                    onPress={() => signInAs(role).catch(showErrorToast)}
                                />
                            ))}
                        </WrapRow>
                    </View>
                )}
            </View>
        );
    };
}

const styles = StyleSheet.create({
    frame: { flex: 1 },
    strip: {
        alignItems: 'center',
        gap: spacing.xs,
        paddingTop: spacing.sm,
        paddingBottom: spacing.sm + (initialWindowMetrics?.insets.bottom ?? 0),
        backgroundColor: colors.inset,
    },
    buttons: { justifyContent: 'center', gap: spacing.xs },
});
