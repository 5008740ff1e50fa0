import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import EntryScreen from '../../components/account/EntryScreen';
import AppButton from '../../components/ui/AppButton';
import FormTextField from '../../components/ui/FormTextField';
import WrapRow from '../../components/ui/WrapRow';
import {
    authEndpoints,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_VALIDITY_MINUTES,
} from '../../contract/auth';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { signInWithCode } from '../../src/services/signIn';
import { requestSignInCode } from '../../src/services/signInApi';
import { showToast } from '../../src/services/toasts';
import { spacing, typography } from '../../src/theme';

const codeFormSchema = authEndpoints.verifySignInCode.input.pick({ code: true });

type Props = { email: string; onBack: () => void };

export default function SignInCodeScreen({ email, onBack }: Props): ReactNode {
    const form = useApiForm({
        schema: codeFormSchema,
        defaultValues: { code: '' },
        save: ({ code }) => signInWithCode(email, code),
    });
    const resend = useApiMutation(requestSignInCode, {
        onSuccess: () => {
            form.reset();
            showToast('success', 'A new code is on its way.');
        },
    });

    // Android's Back would otherwise leave the app.
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);

    return (
        <EntryScreen
            title="Check your e-mail"
            message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`}
        >
            <FormTextField
                control={form.control}
                name="code"
                label="Sign-in code"
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                contentStyle={styles.code}
                onSubmitEditing={form.submit}
            />
            <AppButton label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
            <WrapRow style={styles.links}>
                <AppButton label="Change address" variant="text" size="compact" onPress={onBack} />
                <AppButton
                    label="Send again"
                    variant="text"
                    size="compact"
                    isBusy={resend.isPending}
                    onPress={() => resend.run({ email })}
                />
            </WrapRow>
        </EntryScreen>
    );
}

const styles = StyleSheet.create({
    code: {
        fontSize: typography.title.fontSize,
        fontWeight: '800',
        letterSpacing: spacing.sm,
        textAlign: 'center',
    },
    links: { justifyContent: 'space-around', gap: 0 },
});
