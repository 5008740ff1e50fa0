import type { ReactNode } from 'react';
import EntryScreen from '../../components/account/EntryScreen';
import SocialLoginButtons from '../../components/account/SocialLoginButtons';
import AppButton from '../../components/ui/AppButton';
import FormTextField from '../../components/ui/FormTextField';
import { authEndpoints } from '../../contract/auth';
import { useApiForm } from '../../hooks/use-api-form';
import { requestSignInCode } from '../../src/services/signInApi';
import { recordSentCode, useSignInStore } from '../../src/state/signInStore';
import SignInCodeScreen from './sign-in-code';

export default function SignInScreen(): ReactNode {
    const sentCode = useSignInStore((state) => state.sentCode);
    const form = useApiForm({
        schema: authEndpoints.requestSignInCode.input,
        defaultValues: { email: sentCode?.email ?? '' },
        save: async ({ email }) => ({ email, ...(await requestSignInCode({ email })) }),
        onSaved: recordSentCode,
    });

    if (sentCode) return <SignInCodeScreen sentCode={sentCode} />;
    return (
        <EntryScreen
            title="Sign in"
            message="New here or coming back, we e-mail you a code. There is no password."
        >
            <FormTextField
                control={form.control}
                name="email"
                label="E-mail address"
                placeholder="name@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={form.submit}
            />
            <AppButton label="Send me a code" isBusy={form.isSubmitting} onPress={form.submit} />
            <SocialLoginButtons />
        </EntryScreen>
    );
}
