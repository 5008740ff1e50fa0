import type { z } from 'zod';
import { ApiError } from '../../../contract/errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function parseInput<Schema extends z.ZodType>(
    schema: Schema,
    rawInput: unknown,
): z.output<Schema> {
    const result = schema.safeParse(rawInput);
    if (result.success) return result.data;
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new ApiError(
        'invalid_input',
        issues[0]?.message ?? 'Check what you entered.',
        Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message])),
    );
}
