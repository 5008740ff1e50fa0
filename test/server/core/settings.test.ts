import { expect, test } from 'vitest';
import { LOOPBACK_SETTINGS } from '../../../dev/support/loopback-settings';
import { parseSettings } from '../../../server/src/settings';

const ENVIRONMENT = {
    ...LOOPBACK_SETTINGS,
    DATABASE_URL: 'postgres://localhost/bellward',
    SMTP_URL: 'smtp://localhost',
};

test.for(['DATABASE_URL', 'SECRET_KEY', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL'])(
    'a missing %s is named',
    (name) => {
        expect(() => parseSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is required`);
    },
);

test('settings with neither a certificate nor a proxy are refused', () => {
    expect(() => parseSettings({ ...ENVIRONMENT, TLS_PROXY_COUNT: undefined })).toThrow(
        'TLS_CERT_FILE and TLS_KEY_FILE are required',
    );
});

test('a plain-HTTP public address is refused', () => {
    expect(() =>
        parseSettings({ ...ENVIRONMENT, PUBLIC_URL: 'http://school.example.org' }),
    ).toThrow('PUBLIC_URL must be an https:// URL');
});
