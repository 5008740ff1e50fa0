import { authEndpoints } from '../../../contract/auth';
import { defineRoute } from '../http/route';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../security/rate-limit';
import { signInAccount } from './queries';
import { consumeSignInCode, sendSignInCode } from './sign-in-code';
import { redeemSocialCode, relayAuthorizationResponse, startSocialLogin } from './social/flow';
import { defineRedirectRoute } from './social/redirect-route';

/** Lets every family sign in over the school's Wi-Fi on one parents' evening, at two requests each. */
const IP_ADDRESS_LIMIT: RateLimit = {
    name: 'sign-in-ip',
    maxCount: 6000,
    windowSeconds: 3600,
    message: 'Too many sign-ins from this network. Try again later, or use mobile data.',
};

/** The limits on one e-mail address do not stop guesses that are spread over a whole roster. */
const WRONG_CODE_LIMIT: RateLimit = {
    name: 'sign-in-wrong-code',
    maxCount: 1000,
    windowSeconds: 24 * 3600,
    message:
        'Too many wrong codes were entered on this network today. Use mobile data or another network.',
};

export const authRoutes = [
    defineRoute(authEndpoints.requestSignInCode, async ({ context, input, ipAddress }) => {
        await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
        return sendSignInCode(context, input.email);
    }),

    defineRoute(authEndpoints.verifySignInCode, async ({ context, input, ipAddress }) => {
        await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
        await consumeRateLimit(context, WRONG_CODE_LIMIT, ipAddress);
        await consumeSignInCode(context, input.email, input.code);
        await refundRateLimit(context, WRONG_CODE_LIMIT, ipAddress);
        return signInAccount(context, input.email, input.deviceName);
    }),

    defineRoute(authEndpoints.listSocialProviders, async ({ context }) =>
        context.settings.SOCIAL_LOGIN_PROVIDERS.map(({ providerId, name }) => ({
            providerId,
            name,
        })),
    ),

    defineRedirectRoute(
        authEndpoints.startSocialLogin,
        async ({ context, input, ipAddress, serverOrigin }) => {
            await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
            return startSocialLogin(context, input, serverOrigin);
        },
    ),

    defineRedirectRoute(authEndpoints.receiveSocialRedirect, ({ context, input, serverOrigin }) =>
        relayAuthorizationResponse(context, input, serverOrigin),
    ),

    defineRedirectRoute(authEndpoints.receiveSocialFormPost, ({ context, input, serverOrigin }) =>
        relayAuthorizationResponse(context, input, serverOrigin),
    ),

    defineRoute(authEndpoints.exchangeSocialCode, async ({ context, input, ipAddress }) => {
        await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
        const email = await redeemSocialCode(context, input.code, input.codeVerifier);
        return signInAccount(context, email, input.deviceName);
    }),
];
