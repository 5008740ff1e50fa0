import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import type { PlatformCollection } from '../../../../contract/roster-import';
import type { PlatformConnection } from '../../../../contract/school-platform';
import { readJsonCollection } from '../oneroster/records';
import { createPlatformError, sendRequest, type HttpPolicy } from './http';

const DEFAULTS_BY_VERSION = {
    '1.1': {
        path: '/ims/oneroster/v1p1',
        scope: 'https://purl.imsglobal.org/spec/or/v1p1/scope/roster-core.readonly',
    },
    '1.2': {
        path: '/ims/oneroster/rostering/v1p2',
        scope: 'https://purl.imsglobal.org/spec/or/v1p2/scope/roster-core.readonly',
    },
};

const tokenResponseSchema = z.object({ access_token: z.string() });

export type PlatformCredentials = PlatformConnection & { secret: string };

type Page = { records: unknown[]; totalCount: number | null };

function describeStatus(status: number, subject: string, settingName: string): string {
    if (status === 429) return 'The platform is receiving too many requests. Try again later.';
    if (status >= 500) return `The platform failed while sending ${subject}. Try again later.`;
    const advice = [401, 403].includes(status) ? 'the credentials and the scope' : settingName;
    return `The platform refused to send ${subject} (HTTP ${status}). Check ${advice}.`;
}

/** Reads pages of OneRoster REST 1.1 or 1.2. It never follows an `href` or a `Link` header. */
export class OneRosterClient {
    private readonly credentials: PlatformCredentials;
    private readonly policy: HttpPolicy;
    private accessToken: string | undefined;

    constructor(credentials: PlatformCredentials, policy: HttpPolicy) {
        this.credentials = credentials;
        this.policy = policy;
    }

    async fetchPage(collection: PlatformCollection, offset: number, limit: number): Promise<Page> {
        const url = this.buildPageUrl(collection, offset, limit);
        let response = await this.sendAuthorized(url);
        if (response.status === 401) {
            this.accessToken = undefined;
            response = await this.sendAuthorized(url);
        }
        if (response.status >= 400) {
            throw createPlatformError(
                describeStatus(
                    response.status,
                    `its ${collection}`,
                    'the platform address and the OneRoster version',
                ),
            );
        }
        const records =
            response.status === 204 ? [] : readJsonCollection(response.data, collection);
        if (!records) {
            throw createPlatformError(
                `The platform’s answer is not a OneRoster list of ${collection}. Check the platform address.`,
            );
        }
        return { records, totalCount: Number(response.headers['x-total-count']) || null };
    }

    /** Vendors publish the address with the standard's path, with part of it, or without it. */
    private buildPageUrl(collection: PlatformCollection, offset: number, limit: number): string {
        const url = new URL(this.credentials.baseUrl);
        const basePath = url.pathname.replace(/\/+$/, '');
        const apiPath = /\/v1p[12]$/.test(basePath)
            ? basePath
            : basePath.replace(/\/ims\/oneroster(\/rostering)?$/, '') +
              DEFAULTS_BY_VERSION[this.credentials.version].path;
        url.pathname = `${apiPath}/${collection}`;
        url.searchParams.set('limit', String(limit));
        url.searchParams.set('offset', String(offset));
        return url.href;
    }

    private async sendAuthorized(url: string): Promise<AxiosResponse<unknown>> {
        this.accessToken ??= await this.fetchAccessToken();
        const headers = { authorization: `Bearer ${this.accessToken}`, accept: 'application/json' };
        return sendRequest({ url, headers }, this.policy);
    }

    private async fetchAccessToken(): Promise<string> {
        const { authMethod, tokenUrl, oauthClient, secret, scope, version } = this.credentials;
        if (authMethod === 'bearer_token' || !tokenUrl) return secret;
        const basicCredentials = Buffer.from(`${oauthClient}:${secret}`).toString('base64');
        const response = await sendRequest(
            {
                method: 'POST',
                url: tokenUrl,
                headers: { authorization: `Basic ${basicCredentials}` },
                data: new URLSearchParams({
                    grant_type: 'client_credentials',
                    scope: scope || DEFAULTS_BY_VERSION[version].scope,
                }),
            },
            this.policy,
        );
        if (response.status >= 400) {
            throw createPlatformError(
                describeStatus(
                    response.status,
                    'a token',
                    'the token address, the credentials and the scope',
                ),
            );
        }
        const token = tokenResponseSchema.safeParse(response.data).data?.access_token;
        if (!token)
            throw createPlatformError(
                'The platform’s answer holds no token. Check the token address.',
            );
        return token;
    }
}
