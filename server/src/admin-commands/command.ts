import type { z } from 'zod';

/** Takes the arguments after the command's name, and returns the text to print. */
export type Command = (args: string[]) => Promise<string>;

export function parseOption<Schema extends z.ZodType>(
    optionName: string,
    schema: Schema,
    text: string | undefined,
): z.output<Schema> {
    if (text === undefined) throw new Error(`--${optionName} is required.`);
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new Error(`--${optionName} "${text}" is invalid. ${result.error.issues[0]?.message}`);
}
