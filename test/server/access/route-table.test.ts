import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getOperationName, OPERATIONS } from '../../../dev/support/route-table/operations';
import { API_PAGE_FILE, replaceRouteTable } from '../../../scripts/api-table';

test('docs/api.md lists every route with its access', () => {
    const page = readFileSync(API_PAGE_FILE, 'utf8');

    expect(page, 'Run npx tsx scripts/update-api-table.ts').toBe(replaceRouteTable(page));
});

test('only sign-in, sign-out and the health checks are public', () => {
    const publicOperations = OPERATIONS.filter(({ access }) => access === 'public');

    expect(publicOperations.map(getOperationName).toSorted()).toEqual([
        'GET /auth/social/authorize',
        'GET /auth/social/callback',
        'GET /auth/social/providers',
        'GET /health',
        'GET /ready',
        'POST /auth/codes',
        'POST /auth/revocations',
        'POST /auth/sessions',
        'POST /auth/social/callback',
        'POST /auth/social/sessions',
    ]);
});
