import { setTimeout as delay } from 'node:timers/promises';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { globalHttpsAgent as publicOnlyAgent } from 'request-filtering-agent';
import { ApiError } from '../../../../contract/errors';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_RESPONSE_MEGABYTES = 30;
const MAX_REDIRECT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 120_000;

export type HttpPolicy = {
    allowedOrigins: string[];
    /** One item for each retry, used when the platform sends no `Retry-After`. */
    retryDelaysMs: number[];
    signal?: AbortSignal;
};

type PlatformRequest = Pick<AxiosRequestConfig, 'method' | 'headers' | 'data'> & {
    url: string;
};

/** A failure of the connection itself, which a retry may overcome. */
class TransientError extends ApiError {}

export function createPlatformError(message: string): ApiError {
    return new ApiError('upstream_failed', message);
}

export function describeForbiddenOrigin(origin: string): string {
    return `${origin} is not a public HTTPS address. Whoever hosts Bellward can allow it in PLATFORM_ALLOWED_ORIGINS.`;
}

/** Whether a host is public is known only when connecting, since DNS may change in between. */
export function isProtocolAllowed(url: string, allowedOrigins: string[]): boolean {
    const { protocol, origin } = new URL(url);
    return protocol === 'https:' || allowedOrigins.includes(origin);
}

// Neither request-filtering-agent's refusals nor axios's size limit have an error code of their own.
function translateRequestError(
    { message, code = '' }: NodeJS.ErrnoException,
    origin: string,
): ApiError {
    if (message.includes('is not allowed'))
        return createPlatformError(describeForbiddenOrigin(origin));
    if (message.includes('maxContentLength')) {
        return createPlatformError(
            `${origin} sent too much at once. The limit is ${MAX_RESPONSE_MEGABYTES} MB.`,
        );
    }
    if (/CERT|SSL|SIGNATURE|EPROTO/.test(code)) {
        return createPlatformError(`${origin} has no valid TLS certificate.`);
    }
    return new TransientError(
        'upstream_failed',
        `${origin} did not answer. Check the address, or try again later.`,
    );
}

async function sendOnce(
    request: PlatformRequest,
    policy: HttpPolicy,
): Promise<AxiosResponse<unknown>> {
    const { origin } = new URL(request.url);
    if (!isProtocolAllowed(request.url, policy.allowedOrigins)) {
        throw createPlatformError(describeForbiddenOrigin(origin));
    }
    try {
        return await axios.request({
            ...request,
            httpsAgent: policy.allowedOrigins.includes(origin) ? undefined : publicOnlyAgent,
            // Through a proxy, the agent would check the proxy's address and not the platform's.
            proxy: false,
            maxRedirects: 0,
            maxContentLength: MAX_RESPONSE_MEGABYTES * 1024 * 1024,
            timeout: REQUEST_TIMEOUT_MS,
            signal: policy.signal,
            validateStatus: null,
        });
    } catch (error) {
        throw translateRequestError(error as Error, origin);
    }
}

/** Every request carries credentials, so a redirect is followed only within its own origin. */
async function sendWithRedirects(
    request: PlatformRequest,
    policy: HttpPolicy,
): Promise<AxiosResponse<unknown>> {
    const { origin } = new URL(request.url);
    let { url } = request;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        const response = await sendOnce({ ...request, url }, policy);
        if (response.status < 300 || response.status >= 400) return response;
        const target = URL.parse(String(response.headers.location), url);
        if (target?.origin !== origin) {
            throw createPlatformError(
                `${origin} redirects to another server. Enter that server’s own address.`,
            );
        }
        url = target.href;
    }
    throw createPlatformError(`${origin} redirects too many times.`);
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function readRetryAfterMs({ headers }: AxiosResponse): number | undefined {
    const text = String(headers['retry-after']);
    const delayMs = /^\d+$/.test(text)
        ? Number(text) * 1000
        : Date.parse(text) - Date.parse(String(headers.date));
    return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

/** Retries a lost connection, a 429 and a 5xx. Returns the last response, whatever its status. */
export async function sendRequest(
    request: PlatformRequest,
    policy: HttpPolicy,
): Promise<AxiosResponse<unknown>> {
    for (const backoffMs of policy.retryDelaysMs) {
        const response = await sendWithRedirects(request, policy).catch((error: unknown) => {
            if (error instanceof TransientError) return undefined;
            throw error;
        });
        if (response && response.status !== 429 && response.status < 500) return response;
        const delayMs = (response && readRetryAfterMs(response)) ?? backoffMs;
        if (response && delayMs > MAX_RETRY_DELAY_MS) return response;
        await delay(delayMs);
    }
    return sendWithRedirects(request, policy);
}
