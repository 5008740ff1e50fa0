import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { signOut } from '../../src/services/sessionLifecycle';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { colors, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';

type Props = { email: string };

async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: 'Sign out?',
        message: 'You need a connection and your e-mail to get back in.',
        confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) await signOut();
}

/** Lets someone who has no role yet see, and leave, the address that they signed in with. */
export default function AccountFooter({ email }: Props): ReactNode {
    return (
        <View style={styles.footer}>
            <AppText variant="caption" style={styles.address}>{`Signed in as ${email}`}</AppText>
            <AppButton label="Sign out" variant="text" size="compact" onPress={confirmSignOut} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: -spacing.sm,
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderColor: colors.border,
    },
    address: { flex: 1, minWidth: 0 },
});
