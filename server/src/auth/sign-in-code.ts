import { randomInt } from 'node:crypto';
import {
    FALLBACK_CODE_LENGTH,
    FALLBACK_CODE_VALIDITY_MINUTES,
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
import { consumeQuota, type Quota } from '../security/rate-limit';
import { computeKeyedHash } from '../security/secrets';
import {
    consumeCodeAttempt,
    deleteFallbackCode,
    insertFallbackCode,
    replaceSignInCode,
    type HashedCode,
} from './queries';

/** Each code brings new attempts, so these also bound the guesses against one address. */
const BURST_QUOTA: Quota = { name: 'sign-in-code-burst', maxCount: 5, windowSeconds: 10 * 60 };
const DAILY_QUOTA: Quota = { name: 'sign-in-code-daily', maxCount: 20, windowSeconds: 24 * 3600 };

function generateCode(length: number): string {
    return Array.from({ length }, () => randomInt(10)).join('');
}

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

function buildFallbackCodeMail(email: string, code: string): Mail {
    return {
        to: email,
        subject: `Your ${FALLBACK_CODE_LENGTH}-digit Bellward sign-in code`,
        text: [
            `Your sign-in code is ${code.replace(/\d{4}(?=\d)/g, '$& ')}`,
            `It works once, for ${FALLBACK_CODE_VALIDITY_MINUTES} minutes. Your school will never ask you for it.`,
            'It is longer than usual because many codes were requested for this address. If that was not you, tell your school.',
        ].join('\n\n'),
    };
}

async function sendShortCode(context: Context, email: string): Promise<void> {
    const code = generateCode(SIGN_IN_CODE_LENGTH);
    const expiresAt = addMinutes(context.clock.now(), SIGN_IN_CODE_VALIDITY_MINUTES);
    await replaceSignInCode(context, hashCode(context, email, code), expiresAt);
    await enqueueMail(context, buildCodeMail(email, code), { isUrgent: true });
}

async function sendFallbackCode(context: Context, email: string): Promise<void> {
    const code = generateCode(FALLBACK_CODE_LENGTH);
    const expiresAt = addMinutes(context.clock.now(), FALLBACK_CODE_VALIDITY_MINUTES);
    if (await insertFallbackCode(context, hashCode(context, email, code), expiresAt)) {
        await enqueueMail(context, buildFallbackCodeMail(email, code), { isUrgent: true });
    }
}

/**
 * Anyone can exhaust the quotas of `email`, so beyond them its owner gets a fallback code, which no
 * stranger can invalidate. Never reads `accounts`, so neither the reply nor its duration shows
 * whether `email` is known.
 */
export async function sendSignInCode(
    context: Context,
    email: string,
): Promise<{ isFallback: boolean }> {
    const isWithinQuotas =
        (await consumeQuota(context, BURST_QUOTA, email)) &&
        (await consumeQuota(context, DAILY_QUOTA, email));
    const sendCode = isWithinQuotas ? sendShortCode : sendFallbackCode;
    await runTransaction(context, (transaction) => sendCode(transaction, email));
    return { isFallback: !isWithinQuotas };
}

export async function consumeSignInCode(
    context: Context,
    email: string,
    typedCode: string,
): Promise<void> {
    const code = normalizeSignInCode(typedCode);
    const hashedCode = hashCode(context, email, code);
    if (code.length === FALLBACK_CODE_LENGTH) {
        if (await deleteFallbackCode(context, hashedCode)) return;
        throw createFieldError('code', 'That code is not right, or no longer works.');
    }
    const attempt = await consumeCodeAttempt(context, hashedCode);
    if (attempt?.isMatch) return;
    const message = attempt
        ? 'That code is not right. Check the latest e-mail.'
        : 'That code no longer works. Send a new one.';
    throw createFieldError('code', message);
}
