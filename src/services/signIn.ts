import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import * as Device from 'expo-device';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { authEndpoints, SOCIAL_LOGIN_RETURN_PATH, type SocialProvider } from '../../contract/auth';
import { ApiError } from '../../contract/errors';
import { clearSentCode } from '../state/signInStore';
import { buildApiUrl } from './httpClient';
import { startSession } from './sessionLifecycle';
import { exchangeSocialCode, verifySignInCode } from './signInApi';

// In a browser's login pop-up, this hands the result to the window that opened it.
maybeCompleteAuthSession();

function getDeviceName(): string {
    if (Platform.OS === 'web') return Device.osName ? `Browser on ${Device.osName}` : 'Browser';
    return Device.modelName ?? 'Phone';
}

export async function signInWithCode(email: string, code: string): Promise<void> {
    const { token } = await verifySignInCode({ email, code, deviceName: getDeviceName() });
    await startSession(token);
    clearSentCode();
}

/** Resolves without a session if the person closes the provider's page or declines. */
export async function signInWithProvider({ providerId, name }: SocialProvider): Promise<void> {
    // Our server is the provider's client. The app only proves, by PKCE, that it began this login.
    const request = new AuthRequest({
        clientId: 'bellward',
        redirectUri: makeRedirectUri({
            native: `bellward://${SOCIAL_LOGIN_RETURN_PATH}`,
            path: SOCIAL_LOGIN_RETURN_PATH,
        }),
        extraParams: { providerId },
    });
    const result = await request.promptAsync({
        authorizationEndpoint: buildApiUrl(authEndpoints.startSocialLogin.path),
    });
    const isDeclined =
        result.type === 'error' &&
        ['access_denied', 'user_cancelled_authorize'].includes(result.params.error ?? '');
    if (result.type === 'error' && !isDeclined) {
        throw new ApiError(
            'upstream_failed',
            `${name} is not answering. Try again, or use an e-mail code.`,
        );
    }
    if (result.type !== 'success') return;
    const { token } = await exchangeSocialCode({
        code: result.params.code ?? '',
        codeVerifier: request.codeVerifier ?? '',
        deviceName: getDeviceName(),
    });
    await startSession(token);
}
