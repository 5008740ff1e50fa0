import fc from 'fast-check';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { isSamePass } from '../../../contract/passes';
import { decodeQrCode, encodeQrCode, NONCE_BYTES } from '../../../server/src/passes/qr-code';

const settings = { SECRET_KEY: 'first key' };

const expiries = fc
    .integer({ min: 0, max: 2 ** 32 - 1 })
    .map((seconds) => new Date(seconds * 1000));
const payloads = fc.record({
    pickupId: fc.option(fc.uuid()),
    nonce: fc
        .uint8Array({ minLength: NONCE_BYTES, maxLength: NONCE_BYTES })
        .map((bytes) => Buffer.from(bytes)),
    expiresAt: expiries,
});

test('a code decodes to its nonce and expiry', () => {
    fc.assert(
        fc.property(payloads, (payload) => {
            const { nonce, expiresAt } = payload;
            expect(decodeQrCode(settings, encodeQrCode(settings, payload))).toEqual({
                nonce,
                expiresAt,
            });
        }),
    );
});

test('a code with any one character changed is refused', () => {
    const characters = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567');
    fc.assert(
        fc.property(payloads, fc.nat(59), characters, (payload, index, character) => {
            const code = encodeQrCode(settings, payload);
            fc.pre(code[index] !== character);
            const changedCode = code.slice(0, index) + character + code.slice(index + 1);
            expect(decodeQrCode(settings, changedCode)).toBeUndefined();
        }),
    );
});

test('a code signed with another key is refused', () => {
    fc.assert(
        fc.property(payloads, (payload) => {
            const code = encodeQrCode({ SECRET_KEY: 'second key' }, payload);
            expect(decodeQrCode(settings, code)).toBeUndefined();
        }),
    );
});

test('a code fits a symbol of 29×29 modules', () => {
    fc.assert(
        fc.property(payloads, (payload) => {
            expect(QRCode.create(encodeQrCode(settings, payload)).modules.size).toBeLessThanOrEqual(
                29,
            );
        }),
    );
});

test('the scanner recognises one pass across rotations', () => {
    fc.assert(
        fc.property(payloads, expiries, (payload, expiresAt) => {
            const rotatedCode = encodeQrCode(settings, { ...payload, expiresAt });
            expect(isSamePass(encodeQrCode(settings, payload), rotatedCode)).toBe(true);
        }),
    );
});
