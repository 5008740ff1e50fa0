import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { isSecureOrLoopbackUrl } from '../../contract/server-url';
import { authSettingsShape } from './auth/settings';
import { rosterImportSettingsShape } from './roster-import/settings';

const requiredString = z.string('is required');
const existingFile = z.string().refine(existsSync, 'must be the path of an existing file');

const settingsSchema = z
    .object({
        DATABASE_URL: requiredString,
        DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
        SECRET_KEY: requiredString.min(32, 'must have at least 32 characters'),
        SMTP_URL: requiredString.pipe(
            z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
        ),
        MAIL_FROM: requiredString,
        PUBLIC_URL: requiredString
            .pipe(z.url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true }))
            .refine(isSecureOrLoopbackUrl, 'must be an https:// URL'),
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
        TLS_CERT_FILE: existingFile.optional(),
        TLS_KEY_FILE: existingFile.optional(),
        TLS_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
        /** Comma-separated origins that may call the API, for a browser app hosted elsewhere. */
        CORS_ORIGINS: z
            .string()
            .transform((origins) => origins.split(','))
            .pipe(z.array(z.url()))
            .optional(),
        WEB_DIRECTORY: z.string().default(path.join(__dirname, '../../dist/web')),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
        ...authSettingsShape,
        ...rosterImportSettingsShape,
    })
    .refine((settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
        path: ['TLS_CERT_FILE'],
        error: 'and TLS_KEY_FILE must be set together',
    })
    .refine((settings) => settings.TLS_CERT_FILE || settings.TLS_PROXY_COUNT > 0, {
        path: ['TLS_CERT_FILE'],
        error: 'and TLS_KEY_FILE are required, unless TLS_PROXY_COUNT says that a proxy ends TLS',
    });

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Validates environment variables. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
    const result = settingsSchema.safeParse(
        Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    );
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new SettingsError(`Invalid settings:\n  ${problems.join('\n  ')}`);
}
