import { describe, expect } from 'vitest';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import { schoolPlatformEndpoints } from '../../../contract/school-platform';
import { wardsEndpoints } from '../../../contract/wards';
import { generateStudents, toOneRosterData } from '../../../dev/support/generated-roster';
import { sql } from '../../../server/src/database/database';
import { test as importTest } from './fixtures';

const { getPlatformConnection, savePlatformConnection, testPlatformConnection } =
    schoolPlatformEndpoints;

const test = importTest.extend<{ savedConnection: void }>({
    savedConnection: [
        async ({ admin, platform }, provide) =>
            provide(await admin.call(savePlatformConnection, platform.connection)),
        { auto: true },
    ],
});

describe('the connection', () => {
    test('its secret is not sent back', async ({ admin, platform }) => {
        const { connection } = await admin.call(getPlatformConnection);

        expect(connection).toEqual({ ...platform.connection, secret: undefined });
    });

    test('its secret is stored encrypted', async ({ server, platform }) => {
        const rows = await server.database.query(sql`SELECT * FROM platform_connections`);

        expect(JSON.stringify(rows)).not.toContain(platform.connection.secret);
    });

    test('saving it without a secret keeps the stored one', async ({ admin, platform }) => {
        await admin.call(savePlatformConnection, {
            ...platform.connection,
            version: '1.2',
            secret: null,
        });

        await expect(admin.call(testPlatformConnection)).resolves.toBeUndefined();
    });

    test('a new token address needs the secret again', async ({ admin, platform }) => {
        const connection = {
            ...platform.connection,
            tokenUrl: `${platform.origin}/other`,
            secret: null,
        };

        await expect(admin.call(savePlatformConnection, connection)).rejects.toThrow(
            'enter the secret again',
        );
    });

    test('testing it with a wrong secret says what to check', async ({ admin, platform }) => {
        await admin.call(savePlatformConnection, { ...platform.connection, secret: 'wrong' });

        await expect(admin.call(testPlatformConnection)).rejects.toThrow('Check the credentials');
    });

    test('a plain HTTP address is refused unless the operator allows it', async ({
        server,
        admin,
        platform,
    }) => {
        server.context.settings.PLATFORM_ALLOWED_ORIGINS = [];

        await expect(admin.call(savePlatformConnection, platform.connection)).rejects.toMatchObject(
            {
                fieldErrors: { baseUrl: expect.stringContaining('not a public HTTPS address') },
            },
        );
    });
});

describe('a sync', () => {
    test('it imports students with their class and guardians', async ({ importer }) => {
        await importer.previewSync();
        await importer.applyPreview();

        expect(await importer.getStudent('Aiko Abara')).toMatchObject({
            classLabel: 'Room 1',
            guardianNames: ['Lena Abara', 'Marco Abara'],
        });
    });

    test('a platform that fails on page two removes nobody', async ({ importer, platform }) => {
        await importer.previewSync();
        await importer.applyPreview();
        platform.state.maxPageSize = 4;
        platform.state.intercept = (request, response, next) =>
            request.query.offset === '4'
                ? response.set('retry-after', '0').sendStatus(500)
                : next();

        await importer.previewSync();

        await expect(importer.applyPreview(true)).rejects.toThrow('no preview to apply');
        expect(
            (await importer.listStudents()).filter(({ withdrawnAt }) => !withdrawnAt),
        ).toHaveLength(6);
    });

    test('a student whom the platform no longer lists is withdrawn and not deleted', async ({
        importer,
        platform,
    }) => {
        await importer.previewSync();
        await importer.applyPreview();
        platform.state.data = toOneRosterData(generateStudents(6).slice(1));

        await importer.previewSync();
        await importer.applyPreview(true);

        expect(await importer.getStudent('Aiko Abara')).toMatchObject({
            withdrawnAt: expect.any(String),
        });
    });

    test('a student who returns to the platform is enrolled again', async ({
        importer,
        platform,
    }) => {
        const students = generateStudents(6);

        for (const listedStudents of [students, students.slice(1), students]) {
            platform.state.data = toOneRosterData(listedStudents);
            await importer.previewSync();
            await importer.applyPreview(true);
        }

        expect(await importer.getStudent('Aiko Abara')).toMatchObject({ withdrawnAt: null });
    });

    test('a guardian who has signed in does not inherit the child of whoever gets their id', async ({
        importer,
        platform,
        school,
    }) => {
        const [aiko, , celine] = generateStudents(3);
        const lena = aiko!.guardians[0]!;
        const guardian = await school.addPerson('guardian', {
            name: 'Lena Abara',
            email: lena.email,
        });
        await importer.previewSync();
        await importer.applyPreview();
        celine!.guardians[0]!.sourcedId = lena.sourcedId;
        platform.state.data = toOneRosterData([{ ...aiko!, guardians: [] }, celine!]);

        await importer.previewSync();
        await importer.applyPreview(true);

        expect(await guardian.call(wardsEndpoints.listWards)).toEqual([]);
    });

    test('the school chosen from a district is remembered', async ({ importer, platform }) => {
        platform.state.data.users.push({
            sourcedId: 'B1',
            role: 'student',
            givenName: 'Hana',
            orgs: [{ sourcedId: 'birch' }],
        });
        await importer.previewSync();
        await importer.changeOptions({ orgKey: 'birch' });
        await importer.applyPreview();

        const { preview } = await importer.previewSync();

        expect(preview?.orgKey).toBe('birch');
    });

    test('it reports its progress while it reads', async ({ importer, platform, admin }) => {
        const heldRequests: (() => void)[] = [];
        platform.state.maxPageSize = 10;
        platform.state.intercept = (request, _response, next) =>
            request.query.offset === '10' ? heldRequests.push(next) : next();

        await admin.call(rosterImportEndpoints.startPlatformSync);

        await expect.poll(importer.getImport).toMatchObject({
            status: 'reading',
            progress: { collection: 'users', recordCount: 10, totalCount: 15 },
        });
        await expect.poll(() => heldRequests).toHaveLength(1);
        heldRequests.forEach((resume) => resume());
        await importer.waitForPreview();
    });
});
