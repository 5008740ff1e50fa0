import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';
import type { StandIn } from './stand-in';

const SAMPLE_GUARDIAN_EMAIL = 'grace.okafor@example.org';

export type IdentityProvider = {
    server: OAuth2Server;
    /** An entry of `SOCIAL_LOGIN_PROVIDERS`. */
    provider: Record<string, string | undefined>;
    /** Written over the claims of every token that is issued. */
    claims: Record<string, unknown>;
};

/** An OpenID provider on loopback that approves every login without asking. */
export async function startIdentityProvider(): Promise<IdentityProvider> {
    const server = new OAuth2Server();
    await server.issuer.keys.generate('RS256');
    await server.start(0, '127.0.0.1');
    server.issuer.url = `http://127.0.0.1:${server.address().port}`;
    const identityProvider: IdentityProvider = {
        server,
        provider: {
            providerId: 'oidc',
            name: 'Sample ID',
            issuer: server.issuer.url,
            clientId: 'bellward-server',
            clientSecret: 'loopback-only-client-secret',
        },
        claims: {},
    };
    server.service.on('beforeTokenSigning', (token: MutableToken) => {
        Object.assign(token.payload, identityProvider.claims);
    });
    return identityProvider;
}

export async function startDevIdentityProvider(): Promise<StandIn> {
    const identityProvider = await startIdentityProvider();
    identityProvider.claims = { email: SAMPLE_GUARDIAN_EMAIL, email_verified: true };
    return {
        settings: { SOCIAL_LOGIN_PROVIDERS: JSON.stringify([identityProvider.provider]) },
        hints: [
            '"Continue with Sample ID" signs in as the sample guardian through a local OpenID provider.',
        ],
    };
}
