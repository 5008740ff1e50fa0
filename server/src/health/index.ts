import { ApiError } from '../../../contract/errors';
import { healthEndpoints } from '../../../contract/health';
import { sql } from '../database/database';
import type { Feature } from '../feature';
import { defineRoute } from '../http/route';

export const healthFeature: Feature = {
    routes: [
        defineRoute(healthEndpoints.checkLiveness, async () => {}),
        defineRoute(healthEndpoints.checkReadiness, async ({ context }) => {
            await context.database.query(sql`SELECT 1`).catch(() => {
                throw new ApiError('unavailable', 'The database is not reachable.');
            });
        }),
    ],
};
