import { timingSafeEqual } from 'node:crypto';
import { base32nopad } from '@scure/base';
import { computeKeyedHash } from '../security/secrets';
import type { Settings } from '../settings';

export const NONCE_BYTES = 8;
const PICKUP_ID_BYTES = 16;
const EXPIRY_BYTES = 4;
/** Makes 37 bytes in all: 60 base32 characters, the most that fit a 29×29 QR symbol. */
const SIGNATURE_BYTES = 9;
const EXPIRY_OFFSET = PICKUP_ID_BYTES + NONCE_BYTES;
const PAYLOAD_BYTES = EXPIRY_OFFSET + EXPIRY_BYTES;

/** The last character holds one bit of data and four of zero padding. */
const CODE_PATTERN = /^[A-Z2-7]{59}[AQ]$/;

type KeySettings = Pick<Settings, 'SECRET_KEY'>;
type QrPayload = { pickupId: string | null; nonce: Buffer; expiresAt: Date };

function signPayload(settings: KeySettings, payload: Buffer): Buffer {
    return computeKeyedHash(settings, 'qr-code', payload).subarray(0, SIGNATURE_BYTES);
}

/** A null `pickupId` is encoded as the nil UUID. */
export function encodeQrCode(
    settings: KeySettings,
    { pickupId, nonce, expiresAt }: QrPayload,
): string {
    const payload = Buffer.alloc(PAYLOAD_BYTES);
    if (pickupId) payload.write(pickupId.replaceAll('-', ''), 'hex');
    nonce.copy(payload, PICKUP_ID_BYTES);
    payload.writeUInt32BE(Math.floor(expiresAt.getTime() / 1000), EXPIRY_OFFSET);
    return base32nopad.encode(Buffer.concat([payload, signPayload(settings, payload)]));
}

/** Returns undefined unless this server signed `code`. */
export function decodeQrCode(
    settings: KeySettings,
    code: string,
): Omit<QrPayload, 'pickupId'> | undefined {
    if (!CODE_PATTERN.test(code)) return undefined;
    const bytes = Buffer.from(base32nopad.decode(code));
    const payload = bytes.subarray(0, PAYLOAD_BYTES);
    const isSigned = timingSafeEqual(bytes.subarray(PAYLOAD_BYTES), signPayload(settings, payload));
    if (!isSigned) return undefined;
    return {
        nonce: payload.subarray(PICKUP_ID_BYTES, EXPIRY_OFFSET),
        expiresAt: new Date(payload.readUInt32BE(EXPIRY_OFFSET) * 1000),
    };
}
