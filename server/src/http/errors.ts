import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '../../../contract/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** What Express and its body parsers throw for a malformed request. */
const requestErrorSchema = z.object({
    status: z.number().min(400).max(499),
    limit: z.number().optional(),
});

/** Someone else's record answers exactly as a missing one does. */
export function requireFound<Value>(value: Value | null | undefined, subject: string): Value {
    if (value === undefined || value === null) {
        throw new ApiError('not_found', `This ${subject} was not found.`);
    }
    return value;
}

/** A form shows `message` beside its field `fieldName`. */
export function createFieldError(fieldName: string, message: string): ApiError {
    return new ApiError('invalid_input', message, { [fieldName]: message });
}

export function toErrorBody(logger: Logger, error: unknown): ErrorBody {
    if (error instanceof ApiError) {
        return { code: error.code, message: error.message, fieldErrors: error.fieldErrors };
    }
    const { data: requestError } = requestErrorSchema.safeParse(error);
    if (requestError?.limit) {
        const limitMegabytes = Number((requestError.limit / BYTES_PER_MEGABYTE).toFixed(2));
        return {
            code: 'too_large',
            message: `This is too large. The limit is ${limitMegabytes} MB.`,
        };
    }
    if (requestError?.status === 404) return { code: 'not_found', message: 'This was not found.' };
    if (requestError) return { code: 'invalid_input', message: 'The request could not be read.' };
    logger.error({ error }, 'Request failed');
    return { code: 'internal', message: 'Something went wrong on the server. Try again.' };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, _request, response, next) => {
        if (response.headersSent) return next(error);
        const body = toErrorBody(logger, error);
        response.status(HTTP_STATUS_BY_ERROR_CODE[body.code]).json(body);
    };
}
