import axios from 'axios';
import { createRemoteJWKSet, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import { isSecureOrLoopbackUrl } from '../../../../contract/server-url';
import type { ProviderSettings } from '../settings';
import {
    createClientSecret,
    getExtraAuthorizationParams,
    isExpectedIssuer,
    supportsPkce,
} from './provider-rules';

/** An exchange makes three requests in a row, inside the app's own timeout of ten seconds. */
const PROVIDER_TIMEOUT_MS = 3000;
const CLOCK_TOLERANCE_SECONDS = 60;

const providerClient = axios.create({
    timeout: PROVIDER_TIMEOUT_MS,
    maxRedirects: 0,
    maxContentLength: 1024 * 1024,
});

const secureUrlSchema = z.url({ abort: true }).refine(isSecureOrLoopbackUrl);
const metadataSchema = z.object({
    issuer: z.string(),
    authorization_endpoint: secureUrlSchema,
    token_endpoint: secureUrlSchema,
    jwks_uri: secureUrlSchema,
});
type Metadata = z.infer<typeof metadataSchema>;

type LoginParams = { callbackUrl: string; nonce: string };
type Redemption = LoginParams & { code: string; codeVerifier: string; now: Date };

async function fetchMetadata({ issuer }: ProviderSettings): Promise<Metadata> {
    const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    return metadataSchema.parse((await providerClient.get(url)).data);
}

export async function buildAuthorizationUrl(
    provider: ProviderSettings,
    {
        callbackUrl,
        nonce,
        state,
        codeChallenge,
    }: LoginParams & { state: string; codeChallenge: string },
): Promise<string> {
    const metadata = await fetchMetadata(provider);
    const params = {
        client_id: provider.clientId,
        response_type: 'code',
        scope: 'openid email',
        redirect_uri: callbackUrl,
        state,
        nonce,
        ...(supportsPkce(provider) && {
            code_challenge: codeChallenge,
            code_challenge_method: 'S256',
        }),
        ...getExtraAuthorizationParams(provider),
    };
    // Apple expects the space in `scope` as %20, where axios would write a plus sign.
    const paramsSerializer = { encode: (value: string) => encodeURIComponent(value) };
    return providerClient.getUri({
        url: metadata.authorization_endpoint,
        params,
        paramsSerializer,
    });
}

async function fetchIdToken(
    provider: ProviderSettings,
    metadata: Metadata,
    { code, codeVerifier, callbackUrl, now }: Redemption,
): Promise<string> {
    const form = new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        redirect_uri: callbackUrl,
        client_id: provider.clientId,
        client_secret: await createClientSecret(provider, now),
        ...(supportsPkce(provider) && { code_verifier: codeVerifier }),
    });
    const response = await providerClient.post(metadata.token_endpoint, form);
    return z.object({ id_token: z.string() }).parse(response.data).id_token;
}

/** Redeems an authorization code, and checks the ID token's signature, audience, expiry, issuer and nonce. */
export async function fetchVerifiedClaims(
    provider: ProviderSettings,
    redemption: Redemption,
): Promise<JWTPayload> {
    const metadata = await fetchMetadata(provider);
    const idToken = await fetchIdToken(provider, metadata, redemption);
    const keys = createRemoteJWKSet(new URL(metadata.jwks_uri), {
        timeoutDuration: PROVIDER_TIMEOUT_MS,
    });
    const { payload } = await jwtVerify(idToken, keys, {
        audience: provider.clientId,
        requiredClaims: ['exp', 'sub'],
        currentDate: redemption.now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (!isExpectedIssuer(provider, metadata.issuer, payload))
        throw new Error('ID token has an unexpected "iss" claim');
    if (payload.nonce !== redemption.nonce)
        throw new Error('ID token has an unexpected "nonce" claim');
    return payload;
}
