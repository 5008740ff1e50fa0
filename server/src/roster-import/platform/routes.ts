import { schoolPlatformEndpoints } from '../../../../contract/school-platform';
import { defineRoute } from '../../http/route';
import { consumeRateLimit, type RateLimit } from '../../security/rate-limit';
import { publishImportChange } from '../jobs';
import { saveConnection, testConnection } from './connection';
import { deleteConnection, findConnection } from './queries';

const TEST_RATE_LIMIT: RateLimit = {
    name: 'platform-test',
    maxCount: 60,
    windowSeconds: 600,
    message: 'The connection can be tested 60 times in ten minutes. Try again later.',
};

export const schoolPlatformRoutes = [
    defineRoute(schoolPlatformEndpoints.getPlatformConnection, async ({ context, actor }) => ({
        connection: (await findConnection(context, actor.schoolId)) ?? null,
    })),

    defineRoute(
        schoolPlatformEndpoints.savePlatformConnection,
        async ({ context, actor, input }) => {
            await saveConnection(context, actor.schoolId, input);
            publishImportChange(context, actor.schoolId);
        },
    ),

    defineRoute(schoolPlatformEndpoints.testPlatformConnection, async ({ context, actor }) => {
        await consumeRateLimit(context, TEST_RATE_LIMIT, actor.schoolId);
        await testConnection(context, actor.schoolId);
    }),

    defineRoute(schoolPlatformEndpoints.deletePlatformConnection, async ({ context, actor }) => {
        await deleteConnection(context, actor.schoolId);
        publishImportChange(context, actor.schoolId);
    }),
];
