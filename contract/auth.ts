import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emailSchema, emptySchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;

/** Mailed once an address is over its limit of sign-in codes. It is too long to guess. */
export const FALLBACK_CODE_LENGTH = 16;
export const FALLBACK_CODE_VALIDITY_MINUTES = 60;

/** Where social login returns to: under `bellward://` on phones, and the app's origin in a browser. */
export const SOCIAL_LOGIN_RETURN_PATH = 'social-login';

export function normalizeSignInCode(text: string): string {
    return text.normalize('NFKC').replace(/\D/g, '');
}

const signInCodeSchema = createTextSchema(40).refine(
    (text) =>
        [SIGN_IN_CODE_LENGTH, FALLBACK_CODE_LENGTH].includes(normalizeSignInCode(text).length),
    'Enter the code exactly as it is in the e-mail.',
);

const socialProviderSchema = z.object({
    providerId: z.enum(['google', 'microsoft', 'apple', 'oidc']),
    name: z.string(),
});
export type SocialProvider = z.infer<typeof socialProviderSchema>;

const deviceNameSchema = createTextSchema(120).min(1);
const encryptedValueSchema = createTextSchema(12_000).min(1);
const newSessionSchema = z.object({ token: z.string() });
const redirectSchema = z.object({ location: z.string() });

/** A provider sends no `code` when the person declines. */
const authorizationResponseSchema = z.object({
    state: encryptedValueSchema,
    code: createTextSchema(4000).optional(),
    error: createTextSchema(200).optional(),
});
export type AuthorizationResponse = z.infer<typeof authorizationResponseSchema>;

/** OAuth dictates these field names. */
const authorizationRequestSchema = z.object({
    providerId: socialProviderSchema.shape.providerId,
    redirect_uri: createTextSchema(300),
    state: z.string().regex(/^[\w-]{8,128}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const authEndpoints = {
    /** Answers the same for every address, known or not. */
    requestSignInCode: defineEndpoint({
        method: 'POST',
        path: '/auth/codes',
        access: 'public',
        input: z.object({ email: emailSchema }),
        output: z.object({ isFallback: z.boolean() }),
    }),
    verifySignInCode: defineEndpoint({
        method: 'POST',
        path: '/auth/sessions',
        access: 'public',
        input: z.object({
            email: emailSchema,
            code: signInCodeSchema,
            deviceName: deviceNameSchema,
        }),
        output: newSessionSchema,
    }),
    listSocialProviders: defineEndpoint({
        method: 'GET',
        path: '/auth/social/providers',
        access: 'public',
        input: emptySchema,
        output: z.array(socialProviderSchema),
    }),
    /** Opened in a browser, which it redirects to the provider. */
    startSocialLogin: defineEndpoint({
        method: 'GET',
        path: '/auth/social/authorize',
        access: 'public',
        input: authorizationRequestSchema,
        output: redirectSchema,
    }),
    /** The redirect URI that is registered with providers. It redirects the browser to the app. */
    receiveSocialRedirect: defineEndpoint({
        method: 'GET',
        path: '/auth/social/callback',
        access: 'public',
        input: authorizationResponseSchema,
        output: redirectSchema,
    }),
    /** The same for Apple, which posts a form. */
    receiveSocialFormPost: defineEndpoint({
        method: 'POST',
        path: '/auth/social/callback',
        access: 'public',
        input: authorizationResponseSchema,
        output: redirectSchema,
    }),
    exchangeSocialCode: defineEndpoint({
        method: 'POST',
        path: '/auth/social/sessions',
        access: 'public',
        input: z.object({
            code: encryptedValueSchema,
            codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
            deviceName: deviceNameSchema,
        }),
        output: newSessionSchema,
    }),
};
