import { createHmac } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Settings } from '../settings';

type KeySettings = Pick<Settings, 'SECRET_KEY'>;

/** One key for each `purpose`, so that a value made for one use is worthless for another. */
function deriveKey(settings: KeySettings, purpose: string): Buffer {
    return createHmac('sha256', settings.SECRET_KEY).update(purpose).digest();
}

export function computeKeyedHash(
    settings: KeySettings,
    purpose: string,
    value: string | Uint8Array,
): Buffer {
    return createHmac('sha256', deriveKey(settings, purpose)).update(value).digest();
}

export function encryptText(settings: KeySettings, purpose: string, text: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(deriveKey(settings, purpose));
}

export async function decryptText(
    settings: KeySettings,
    purpose: string,
    ciphertext: string,
): Promise<string> {
    const { plaintext } = await compactDecrypt(ciphertext, deriveKey(settings, purpose));
    return Buffer.from(plaintext).toString();
}
