import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar date in the school's time zone, as `YYYY-MM-DD`. */
export const dateSchema = z.iso.date('Choose a date.').regex(/^2/, 'Choose a date.');

/** A wall-clock time in the school's time zone, as `HH:mm`. */
export const timeOfDaySchema = z.iso.time({
    precision: -1,
    error: 'Enter a time such as 15:00 or 3:00 pm.',
});

/** Trimmed user text that may be empty. PostgreSQL stores neither NUL nor a lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
        .refine(
            (text) => !/[\0\ud800-\udfff]/u.test(text),
            'This contains a character that cannot be saved.',
        );
}

export const nameSchema = createTextSchema(120).min(1, 'Enter a name.');
export const relationSchema = createTextSchema(60).min(1, 'Enter a relation, such as Grandmother.');
export const reasonSchema = createTextSchema(300).min(1, 'Give a reason.');

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email('Enter an e-mail address such as name@example.com.'));

/** Stored as typed, because the country of a local number is known only to the dialling device. */
export const phoneSchema = createTextSchema(40).refine(
    (text) => (text.match(/\p{Nd}/gu) ?? []).length >= 5,
    'Enter a phone number.',
);

export const emptySchema = z.object({});

/** The output of an endpoint that responds with bytes instead of JSON. */
export const fileSchema = z.object({
    contentType: z.string(),
    bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
    /** When set, the response is an attachment with this name. */
    fileName: z.string().optional(),
});
export type FileOutput = z.infer<typeof fileSchema>;
