import { test as baseTest } from 'vitest';
import { generateStudents, toOneRosterData } from '../../../dev/support/generated-roster';
import { startOneRosterServer, type OneRosterServer } from '../../../dev/support/oneroster-server';
import type { Person } from '../../../dev/support/school-builder';
import { createImportClient } from '../../support/roster-scenarios';
import { test as serverTest } from '../fixtures';

/** 6 students, 8 parents and 1 teacher. */
export const PLATFORM_USER_COUNT = 15;

async function providePlatform({}, provide: (platform: OneRosterServer) => Promise<void>) {
    const platform = await startOneRosterServer(toOneRosterData(generateStudents(6)));
    await provide(platform);
    platform.stop();
}

/** A platform without a Bellward server. */
export const platformTest = baseTest.extend<{ platform: OneRosterServer }>({
    platform: providePlatform,
});

type Fixtures = {
    admin: Person;
    importer: ReturnType<typeof createImportClient>;
    platform: OneRosterServer;
};

export const test = serverTest.extend<Fixtures>({
    admin: async ({ school }, provide) => provide(await school.addPerson('admin')),
    importer: ({ server, admin }, provide) => provide(createImportClient(server, admin)),
    platform: ({ server }, provide) =>
        providePlatform({}, (platform) => {
            server.context.settings.PLATFORM_ALLOWED_ORIGINS = [platform.origin];
            return provide(platform);
        }),
});
