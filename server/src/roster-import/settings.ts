import { z } from 'zod';

const originSchema = z
    .url({ protocol: /^https?$/, error: 'must list origins such as https://sis.district.internal' })
    .transform((url) => new URL(url).origin);

export const rosterImportSettingsShape = {
    /** Comma-separated origins that a sync may read although they are private or plain HTTP. */
    PLATFORM_ALLOWED_ORIGINS: z
        .string()
        .transform((origins) => origins.split(','))
        .pipe(z.array(originSchema))
        .default([]),
};
