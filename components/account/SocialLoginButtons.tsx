import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SocialProvider } from '../../contract/auth';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { signInWithProvider } from '../../src/services/signIn';
import { listSocialProviders } from '../../src/services/signInApi';
import { colors, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import type { IconName } from '../ui/Icon';

const PROVIDER_ICONS: Record<SocialProvider['providerId'], IconName> = {
    google: 'google',
    microsoft: 'microsoft',
    apple: 'apple',
    oidc: 'shield-account',
};

/** One button for each provider in the server's settings. */
export default function SocialLoginButtons(): ReactNode {
    // There is no socket before sign-in to announce a regained signal, so this retries by itself.
    const { data: providers = [] } = useQuery({
        queryKey: [listSocialProviders.path],
        queryFn: () => listSocialProviders({}),
        retry: true,
    });
    const login = useApiMutation(signInWithProvider);
    if (providers.length === 0) return null;
    return (
        <View style={styles.buttons}>
            <View style={styles.divider}>
                <View style={styles.rule} />
                <AppText variant="overline">or</AppText>
                <View style={styles.rule} />
            </View>
            {providers.map((provider) => (
                <AppButton
                    key={provider.providerId}
                    label={`Continue with ${provider.name}`}
                    icon={PROVIDER_ICONS[provider.providerId]}
                    variant="outline"
                    isBusy={login.pendingInput?.providerId === provider.providerId}
                    onPress={() => login.run(provider)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: spacing.sm },
    divider: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginBottom: spacing.xs,
    },
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
