import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
    invalid_input: 400,
    unauthenticated: 401,
    forbidden: 403,
    not_found: 404,
    conflict: 409,
    too_large: 413,
    rate_limited: 429,
    internal: 500,
    upstream_failed: 502,
    unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    /** Shown to the user as it is. */
    message: z.string(),
    /** Validation messages by dotted input path. */
    fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal: thrown by a server handler, and thrown again by the client that receives it. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly fieldErrors: ErrorBody['fieldErrors'];

    constructor(code: ErrorCode, message: string, fieldErrors?: ErrorBody['fieldErrors']) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}
