import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

type LoggedError = { type: string; code?: unknown; stack?: string[] };

/** Omits the message, because database and SMTP errors quote names and addresses in it. */
function serializeError(error: unknown): LoggedError {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        stack: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    };
}

/** Log an error under the key `error`. Only the `debug` level writes its message. */
export function createLogger(
    settings: Pick<Settings, 'LOG_LEVEL'>,
    destination?: DestinationStream,
): Logger {
    const error = settings.LOG_LEVEL === 'debug' ? pino.stdSerializers.err : serializeError;
    return pino({ level: settings.LOG_LEVEL, serializers: { error } }, destination);
}
