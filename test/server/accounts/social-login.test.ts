import { createHash, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { jwtVerify } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { authEndpoints } from '../../../contract/auth';
import { sessionEndpoints } from '../../../contract/session';
import {
    startIdentityProvider,
    type IdentityProvider,
} from '../../../dev/server/identity-provider';
import { createApiCaller } from '../../../dev/support/api-client';
import { isExpectedIssuer } from '../../../server/src/auth/social/provider-rules';
import { parseSettings } from '../../../server/src/settings';
import { startTestServer, type TestServer } from '../../support/test-server';

const EMAIL = 'grace@example.org';
const APP_URL = 'bellward://social-login';
const CODE_VERIFIER = 'v'.repeat(64);
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let identityProvider: IdentityProvider;
let server: TestServer;

beforeAll(async () => {
    identityProvider = await startIdentityProvider();
    const privateKey = appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
    const providers = ['oidc', 'google', 'microsoft', 'apple'].map((providerId) => ({
        ...identityProvider.provider,
        providerId,
        teamId: 'TEAM123456',
        keyId: 'KEY1234567',
        privateKey,
    }));
    server = await startTestServer({ SOCIAL_LOGIN_PROVIDERS: JSON.stringify(providers) });
});

afterAll(async () => {
    await server.stop();
    await identityProvider.server.stop();
});

beforeEach(() => {
    const now = Math.floor(server.clock.now().getTime() / 1000);
    identityProvider.claims = { email: EMAIL, email_verified: true, nbf: now, exp: now + 3600 };
});

async function followRedirect(url: string | URL, options?: RequestInit) {
    const response = await fetch(url, { ...options, redirect: 'manual' });
    if (!response.headers.has('location')) throw new Error(await response.text());
    return new URL(response.headers.get('location')!);
}

function getProviderUrl(providerId: string, returnUrl = APP_URL, options?: RequestInit) {
    const query = new URLSearchParams({
        providerId,
        redirect_uri: returnUrl,
        state: 'state-of-the-app',
        code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    });
    return followRedirect(
        `${server.url}/api${authEndpoints.startSocialLogin.path}?${query}`,
        options,
    );
}

/** Plays the browser, from the app to the provider and back. */
async function fetchAppCode(providerId = 'oidc') {
    const callbackUrl = await followRedirect(await getProviderUrl(providerId));
    const appUrl = await (providerId === 'apple'
        ? followRedirect(callbackUrl.origin + callbackUrl.pathname, {
              method: 'POST',
              body: callbackUrl.searchParams,
          })
        : followRedirect(callbackUrl));
    return appUrl.searchParams.get('code')!;
}

async function exchangeCode(code: string, codeVerifier = CODE_VERIFIER) {
    const { token } = await server.callAsStranger(authEndpoints.exchangeSocialCode, {
        code,
        codeVerifier,
        deviceName: 'Pixel 9',
    });
    return createApiCaller({ serverUrl: server.url, token })(sessionEndpoints.getAccount);
}

test('a verified address joins the existing account', async () => {
    const guardian = await (await server.addSchool()).addPerson('guardian', { email: EMAIL });

    expect(await exchangeCode(await fetchAppCode())).toMatchObject({ authId: guardian.authId });
});

test.each([
    ['issuer', { iss: 'https://other.example' }],
    ['audience', { aud: 'another-client' }],
    ['expiry', { exp: 1_700_000_000 }],
    ['nonce', { nonce: 'from-another-login' }],
])('an ID token with the wrong %s is refused', async (_claimName, claims) => {
    Object.assign(identityProvider.claims, claims);

    await expect(exchangeCode(await fetchAppCode())).rejects.toMatchObject({
        code: 'upstream_failed',
    });
});

test('an ID token with the wrong signature is refused', async () => {
    identityProvider.server.service.once('beforeResponse', ({ body }) => {
        const [header, payload] = body.id_token.split('.');
        body.id_token = [header, payload, body.access_token.split('.')[2]].join('.');
    });

    await expect(exchangeCode(await fetchAppCode())).rejects.toMatchObject({
        code: 'upstream_failed',
    });
});

test.each([
    ['google', { email: 'grace@gmail.com' }],
    ['google', { hd: 'example.org' }],
    ['microsoft', { email_verified: undefined, xms_edov: true }],
    ['apple', { email_verified: 'true' }],
])('%s vouches for an address with %o', async (providerId, claims) => {
    const { email } = Object.assign(identityProvider.claims, claims);

    expect(await exchangeCode(await fetchAppCode(providerId))).toMatchObject({ email });
});

test.each([
    ['oidc', { email_verified: false }],
    ['oidc', { email: undefined }],
    ['google', { hd: undefined }],
    ['microsoft', { xms_edov: undefined }],
    ['apple', { email_verified: 'false' }],
])('%s does not vouch for an address with %o', async (providerId, claims) => {
    Object.assign(identityProvider.claims, claims);

    await expect(exchangeCode(await fetchAppCode(providerId))).rejects.toMatchObject({
        code: 'forbidden',
    });
});

test('an intercepted code is refused without its verifier, even if the provider has no PKCE', async () => {
    await expect(exchangeCode(await fetchAppCode('apple'), 'x'.repeat(64))).rejects.toMatchObject({
        code: 'invalid_input',
    });
});

test('a code cannot be exchanged twice', async () => {
    const code = await fetchAppCode();
    await exchangeCode(code);

    await expect(exchangeCode(code)).rejects.toMatchObject({ code: 'upstream_failed' });
});

test('a login expires after 15 minutes', async () => {
    const code = await fetchAppCode();

    server.clock.advanceSeconds(15 * 60);

    await expect(exchangeCode(code)).rejects.toThrow('expired');
});

test('a login cannot return to another site', async () => {
    await expect(getProviderUrl('oidc', 'https://other.example/social-login')).rejects.toThrow(
        'not started by Bellward',
    );
});

test('a login started under a forged host does not redirect to that host', async () => {
    const providerUrl = await getProviderUrl('oidc', 'http://other.example/social-login', {
        headers: { 'x-forwarded-host': 'other.example' },
    });
    const query = new URLSearchParams({ state: providerUrl.searchParams.get('state')! });

    await expect(
        followRedirect(`${server.url}/api${authEndpoints.receiveSocialRedirect.path}?${query}`),
    ).rejects.toThrow('not started by Bellward');
});

test('a person who declines is sent back to the app', async () => {
    const callbackUrl = await followRedirect(await getProviderUrl('oidc'));
    callbackUrl.searchParams.delete('code');
    callbackUrl.searchParams.set('error', 'access_denied');

    expect(String(await followRedirect(callbackUrl))).toBe(
        `${APP_URL}?error=access_denied&state=state-of-the-app`,
    );
});

test('Apple is asked for a form post', async () => {
    const { search } = await getProviderUrl('apple');

    expect(search).toMatch(/scope=openid%20email.*response_mode=form_post/);
});

test("Apple's client secret is a token signed with the developer's key", async () => {
    const tokenRequest = once(identityProvider.server.service, 'beforeResponse');

    await exchangeCode(await fetchAppCode('apple'));

    const [, request] = await tokenRequest;
    expect(
        await jwtVerify(request.body.client_secret, appleKeys.publicKey, {
            currentDate: server.clock.now(),
        }),
    ).toMatchObject({
        protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
        payload: {
            iss: 'TEAM123456',
            sub: 'bellward-server',
            aud: identityProvider.provider.issuer,
        },
    });
});

test.each([
    [
        'microsoft',
        'https://login.example/{tenantid}/v2.0',
        { iss: 'https://login.example/a/v2.0', tid: 'a' },
        true,
    ],
    [
        'microsoft',
        'https://login.example/{tenantid}/v2.0',
        { iss: 'https://login.example/a/v2.0', tid: 'b' },
        false,
    ],
    [
        'microsoft',
        'https://login.example/a/v2.0',
        { iss: 'https://login.example/b/v2.0', tid: 'b' },
        false,
    ],
    ['google', 'https://accounts.example', { iss: 'accounts.example' }, true],
    ['oidc', 'https://accounts.example', { iss: 'accounts.example' }, false],
])('for %s with issuer %s, accepting %o is %s', (providerId, metadataIssuer, claims, expected) => {
    const provider = server.context.settings.SOCIAL_LOGIN_PROVIDERS.find(
        (other) => other.providerId === providerId,
    )!;

    expect(isExpectedIssuer(provider, metadataIssuer, claims)).toBe(expected);
});

test('an incomplete provider stops the server and is named', () => {
    const SOCIAL_LOGIN_PROVIDERS = '[{"providerId":"google","clientId":"abc"}]';

    expect(() => parseSettings({ ...server.environment, SOCIAL_LOGIN_PROVIDERS })).toThrow(
        'SOCIAL_LOGIN_PROVIDERS.0.clientSecret is required',
    );
});
