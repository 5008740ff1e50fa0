import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import EntryScreen from '../../components/account/EntryScreen';
import AppButton from '../../components/ui/AppButton';
import FormTextField from '../../components/ui/FormTextField';
import WrapRow from '../../components/ui/WrapRow';
import {
    authEndpoints,
    FALLBACK_CODE_LENGTH,
    FALLBACK_CODE_VALIDITY_MINUTES,
    normalizeSignInCode,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_VALIDITY_MINUTES,
} from '../../contract/auth';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useBackButton } from '../../src/device/back-button';
import { signInWithCode } from '../../src/services/signIn';
import { requestSignInCode } from '../../src/services/signInApi';
import { showToast } from '../../src/services/toasts';
import { clearSentCode, recordSentCode, type SentCode } from '../../src/state/signInStore';
import { spacing, typography } from '../../src/theme';

const codeFormSchema = authEndpoints.verifySignInCode.input.pick({ code: true });

type Props = { sentCode: SentCode };

function describeSentCode({ email, isFallback }: SentCode): string {
    return isFallback
        ? `Many codes were requested for ${email}. Enter the ${FALLBACK_CODE_LENGTH}-digit one, which we sent within the last ${FALLBACK_CODE_VALIDITY_MINUTES} minutes.`
        : `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`;
}

export default function SignInCodeScreen({ sentCode }: Props): ReactNode {
    const { email, isFallback } = sentCode;
    const form = useApiForm({
        schema: codeFormSchema,
        defaultValues: { code: '' },
        save: ({ code }) => signInWithCode(email, code),
    });
    const resend = useApiMutation(requestSignInCode, {
        onSuccess: (reply) => {
            form.reset({ code: '' });
            recordSentCode({ email, ...reply });
            if (reply.isFallback)
                showToast(
                    'info',
                    `Use the latest ${FALLBACK_CODE_LENGTH}-digit code in your e-mail.`,
                );
            else showToast('success', 'A new code is on its way.');
        },
    });

    const digits = normalizeSignInCode(useWatch({ control: form.control, name: 'code' }));
    const submitIfComplete = useEffectEvent((code: string) => {
        if (code.length === (isFallback ? FALLBACK_CODE_LENGTH : SIGN_IN_CODE_LENGTH))
            form.submit();
    });
    useEffect(() => submitIfComplete(digits), [digits]);

    useBackButton(clearSentCode);

    return (
        <EntryScreen title="Check your e-mail" message={describeSentCode(sentCode)}>
            <FormTextField
                control={form.control}
                name="code"
                label="Sign-in code"
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                contentStyle={[styles.code, !isFallback && styles.shortCode]}
                onSubmitEditing={form.submit}
            />
            <AppButton label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />
            <WrapRow style={styles.links}>
                <AppButton
                    label="Change address"
                    variant="text"
                    size="compact"
                    onPress={clearSentCode}
                />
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
        textAlign: 'center',
    },
    shortCode: { letterSpacing: spacing.sm },
    links: { justifyContent: 'space-around', gap: 0 },
});
