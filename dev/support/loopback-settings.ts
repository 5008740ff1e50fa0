/** Settings for a server that listens on loopback only, and so needs no certificate. */
export const LOOPBACK_SETTINGS = {
    HOST: '127.0.0.1',
    TLS_PROXY_COUNT: '1',
    SECRET_KEY: 'loopback-only-secret-key-0123456789abcdef',
    MAIL_FROM: 'Bellward <bellward@example.org>',
    PUBLIC_URL: 'http://localhost:8081',
};
