import { randomInt } from 'node:crypto';
import {
    normalizeSignInCode,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_VALIDITY_MINUTES,
} from '../../../contract/auth';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { createFieldError } from '../http/errors';
import { enqueueMail } from '../mail/queue';
import type { Mail } from '../mail/smtp';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import { computeKeyedHash } from '../security/secrets';
import { consumeCodeAttempt, replaceSignInCode, type HashedCode } from './queries';

/** Each code brings new attempts, so these also bound the guesses against one address. */
const ADDRESS_LIMITS: RateLimit[] = [
    {
        name: 'sign-in-code-burst',
        maxCount: 5,
        windowSeconds: 10 * 60,
        message: 'Too many codes were sent to this address. Try again in 10 minutes.',
    },
    {
        name: 'sign-in-code-daily',
        maxCount: 20,
        windowSeconds: 24 * 3600,
        message: 'Too many codes were sent to this address today. Try again tomorrow.',
    },
];

function hashCode({ settings }: Context, email: string, code: string): HashedCode {
    return {
        emailHash: computeKeyedHash(settings, 'sign-in-address', email),
        codeHash: computeKeyedHash(settings, 'sign-in-code', `${code}:${email}`),
    };
}

function buildCodeMail(email: string, code: string): Mail {
    return {
        to: email,
        subject: 'Your Bellward sign-in code',
        text: [
            `Your sign-in code is ${code}`,
            `It works once, for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Your school will never ask you for it.`,
            'If you did not ask for a code, you can ignore this e-mail.',
        ].join('\n\n'),
    };
}

/** Never reads `accounts`, so neither its reply nor its duration shows whether `email` is known. */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
    for (const limit of ADDRESS_LIMITS) await consumeRateLimit(context, limit, email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const expiresAt = addMinutes(context.clock.now(), SIGN_IN_CODE_VALIDITY_MINUTES);
    await runTransaction(context, async (transaction) => {
        await replaceSignInCode(transaction, hashCode(context, email, code), expiresAt);
        await enqueueMail(transaction, buildCodeMail(email, code), { isUrgent: true });
    });
}

export async function consumeSignInCode(
    context: Context,
    email: string,
    typedCode: string,
): Promise<void> {
    const hashedCode = hashCode(context, email, normalizeSignInCode(typedCode));
    const attempt = await consumeCodeAttempt(context, hashedCode);
    if (attempt?.isMatch) return;
    const message = attempt
        ? 'That code is not right. Check the latest e-mail.'
        : 'That code no longer works. Send a new one.';
    throw createFieldError('code', message);
}
