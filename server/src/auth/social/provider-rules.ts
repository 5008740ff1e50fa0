import { importPKCS8, SignJWT, type JWTPayload } from 'jose';
import { emailSchema } from '../../../../contract/fields';
import { addMinutes } from '../../../../contract/school-time';
import type { ProviderSettings } from '../settings';

/** Apple documents no PKCE parameters. The server checks the verifier itself for every provider. */
export function supportsPkce({ providerId }: ProviderSettings): boolean {
    return providerId !== 'apple';
}

/** Apple releases an address only by form post. The account chooser matters on a shared device. */
export function getExtraAuthorizationParams({
    providerId,
}: ProviderSettings): Record<string, string> {
    if (providerId === 'apple') return { response_mode: 'form_post' };
    return { prompt: providerId === 'oidc' ? 'login' : 'select_account' };
}

/** Apple issues no secret, and takes a token signed with the developer's key instead. */
export async function createClientSecret(provider: ProviderSettings, now: Date): Promise<string> {
    if (provider.providerId !== 'apple') return provider.clientSecret;
    return new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: provider.keyId })
        .setIssuer(provider.teamId)
        .setSubject(provider.clientId)
        .setAudience(provider.issuer)
        .setIssuedAt(now)
        .setExpirationTime(addMinutes(now, 5))
        .sign(await importPKCS8(provider.privateKey, 'ES256'));
}

/** Google may omit the scheme, and Microsoft's multi-tenant metadata holds a template. */
export function isExpectedIssuer(
    { providerId }: ProviderSettings,
    metadataIssuer: string,
    { iss, tid }: JWTPayload,
): boolean {
    if (providerId === 'microsoft')
        return iss === metadataIssuer.replace('{tenantid}', () => String(tid));
    return (
        iss === metadataIssuer || (providerId === 'google' && iss === new URL(metadataIssuer).host)
    );
}

/** Apple sends booleans as strings. */
function isTrueClaim(claim: unknown): boolean {
    return claim === true || claim === 'true';
}

/** The token's address, if the provider vouches that this person holds it today. */
export function findVerifiedEmail(
    { providerId }: ProviderSettings,
    claims: JWTPayload,
): string | undefined {
    const email = emailSchema.safeParse(claims.email).data;
    // A Microsoft tenant's admin can give a user any address, so only the domain's proof counts.
    const isVerified = isTrueClaim(
        providerId === 'microsoft' ? claims.xms_edov : claims.email_verified,
    );
    // Google checked an outside mailbox once, and it may have changed hands since.
    const isOutsideGoogle = providerId === 'google' && !claims.hd && !email?.endsWith('@gmail.com');
    return isVerified && !isOutsideGoogle ? email : undefined;
}
