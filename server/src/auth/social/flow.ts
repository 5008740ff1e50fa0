import { createHash, randomUUID } from 'node:crypto';
import {
    authEndpoints,
    SOCIAL_LOGIN_RETURN_PATH,
    type AuthorizationRequest,
    type AuthorizationResponse,
} from '../../../../contract/auth';
import { API_PREFIX } from '../../../../contract/endpoint';
import { ApiError } from '../../../../contract/errors';
import { addMinutes } from '../../../../contract/school-time';
import type { Context } from '../../context';
import { requireFound } from '../../http/errors';
import { decryptText, encryptText } from '../../security/secrets';
import type { ProviderSettings } from '../settings';
import { buildAuthorizationUrl, fetchVerifiedClaims } from './openid-client';
import { findVerifiedEmail } from './provider-rules';

const LOGIN_VALIDITY_MINUTES = 15;
const ENCRYPTION_PURPOSE = 'social-login';

/** Travels encrypted through the browser, so that any server process can continue the login. */
type PendingLogin = {
    request: AuthorizationRequest;
    callbackUrl: string;
    nonce: string;
    expiresAtMs: number;
    providerCode?: string;
};

function createExpiryError(): ApiError {
    return new ApiError('invalid_input', 'This sign-in has expired. Start again.');
}

function encryptLogin({ settings }: Context, login: PendingLogin): Promise<string> {
    return encryptText(settings, ENCRYPTION_PURPOSE, JSON.stringify(login));
}

async function decryptLogin({ settings }: Context, ciphertext: string): Promise<PendingLogin> {
    try {
        return JSON.parse(
            await decryptText(settings, ENCRYPTION_PURPOSE, ciphertext),
        ) as PendingLogin;
    } catch {
        throw createExpiryError();
    }
}

function requireProvider({ settings }: Context, providerId: string): ProviderSettings {
    const provider = settings.SOCIAL_LOGIN_PROVIDERS.find(
        (other) => other.providerId === providerId,
    );
    return requireFound(provider, 'way to sign in');
}

function assertOwnApp({ settings }: Context, serverOrigin: string, returnUrl: string): void {
    const webOrigins = [
        serverOrigin,
        new URL(settings.PUBLIC_URL).origin,
        ...(settings.CORS_ORIGINS ?? []),
    ];
    const prefixes = ['bellward://', ...webOrigins.map((origin) => `${origin}/`)];
    if (!prefixes.some((prefix) => returnUrl === prefix + SOCIAL_LOGIN_RETURN_PATH)) {
        throw new ApiError('invalid_input', 'This sign-in was not started by Bellward.');
    }
}

async function awaitProvider<Result>(
    { logger }: Context,
    { providerId, name }: ProviderSettings,
    call: Promise<Result>,
): Promise<Result> {
    try {
        return await call;
    } catch (error) {
        // An axios error holds the request, and with it the client secret.
        logger.warn({ providerId, cause: String(error) }, 'Social login failed');
        throw new ApiError(
            'upstream_failed',
            `${name} could not confirm who you are. Try again, or use an e-mail code.`,
        );
    }
}

/** Returns the provider's address for the browser to open. */
export async function startSocialLogin(
    context: Context,
    request: AuthorizationRequest,
    serverOrigin: string,
): Promise<string> {
    const provider = requireProvider(context, request.providerId);
    assertOwnApp(context, serverOrigin, request.redirect_uri);
    const login: PendingLogin = {
        request,
        // A forged Host header gains nothing, because providers accept only the registered address.
        callbackUrl: serverOrigin + API_PREFIX + authEndpoints.receiveSocialRedirect.path,
        nonce: randomUUID(),
        expiresAtMs: addMinutes(context.clock.now(), LOGIN_VALIDITY_MINUTES).getTime(),
    };
    const params = {
        ...login,
        state: await encryptLogin(context, login),
        codeChallenge: request.code_challenge,
    };
    return awaitProvider(context, provider, buildAuthorizationUrl(provider, params)).catch(() =>
        buildReturnUrl(request, { error: 'server_error' }),
    );
}

function buildReturnUrl(request: AuthorizationRequest, result: Record<string, string>): string {
    return `${request.redirect_uri}?${new URLSearchParams({ ...result, state: request.state })}`;
}

/** Returns the app's address, with a code that is useless without the app's PKCE verifier. */
export async function relayAuthorizationResponse(
    context: Context,
    { state, code, error = 'server_error' }: AuthorizationResponse,
    serverOrigin: string,
): Promise<string> {
    const login = await decryptLogin(context, state);
    // The request that started the login may have forged its Host header.
    assertOwnApp(context, serverOrigin, login.request.redirect_uri);
    if (!code) return buildReturnUrl(login.request, { error });
    return buildReturnUrl(login.request, {
        code: await encryptLogin(context, { ...login, providerCode: code }),
    });
}

/** Returns the verified address of the person who signed in. */
export async function redeemSocialCode(
    context: Context,
    code: string,
    codeVerifier: string,
): Promise<string> {
    const now = context.clock.now();
    const login = await decryptLogin(context, code);
    const isSameDevice =
        createHash('sha256').update(codeVerifier).digest('base64url') ===
        login.request.code_challenge;
    if (!login.providerCode || !isSameDevice || login.expiresAtMs <= now.getTime())
        throw createExpiryError();

    const provider = requireProvider(context, login.request.providerId);
    const redemption = { ...login, code: login.providerCode, codeVerifier, now };
    const claims = await awaitProvider(
        context,
        provider,
        fetchVerifiedClaims(provider, redemption),
    );
    const email = findVerifiedEmail(provider, claims);
    if (!email) {
        throw new ApiError(
            'forbidden',
            `${provider.name} cannot confirm your e-mail address. Use an e-mail code instead.`,
        );
    }
    return email;
}
