import { z } from 'zod';
import { isSecureOrLoopbackUrl } from '../../../contract/server-url';

const requiredString = z.string('is required').min(1, 'is required');

const issuerSchema = z
    .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
    .refine(isSecureOrLoopbackUrl, 'must be an https:// URL');

const clientShape = { clientId: requiredString, clientSecret: requiredString };

const providerSchema = z.discriminatedUnion('providerId', [
    z.object({
        providerId: z.literal('google'),
        name: requiredString.default('Google'),
        issuer: issuerSchema.default('https://accounts.google.com'),
        ...clientShape,
    }),
    z.object({
        providerId: z.literal('microsoft'),
        name: requiredString.default('Microsoft'),
        issuer: issuerSchema.default('https://login.microsoftonline.com/common/v2.0'),
        ...clientShape,
    }),
    z.object({
        providerId: z.literal('apple'),
        name: requiredString.default('Apple'),
        issuer: issuerSchema.default('https://appleid.apple.com'),
        clientId: requiredString,
        teamId: requiredString,
        keyId: requiredString,
        privateKey: requiredString.startsWith('-----BEGIN', 'must be the text of the .p8 file'),
    }),
    z.object({
        providerId: z.literal('oidc'),
        name: requiredString,
        issuer: issuerSchema,
        ...clientShape,
    }),
]);
export type ProviderSettings = z.output<typeof providerSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('must be valid JSON');
        return z.NEVER;
    }
}

export const authSettingsShape = {
    /** A JSON array, described in docs/social-login.md. */
    SOCIAL_LOGIN_PROVIDERS: z
        .string()
        .transform(parseJson)
        .pipe(
            z
                .array(providerSchema, 'must be a JSON array')
                .refine(
                    (providers) =>
                        new Set(providers.map(({ providerId }) => providerId)).size ===
                        providers.length,
                    'must not repeat a providerId',
                ),
        )
        .default([]),
};
