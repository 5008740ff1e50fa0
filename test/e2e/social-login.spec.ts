import { startIdentityProvider, type IdentityProvider } from '../../dev/server/identity-provider';
import { getWardCard } from './pages/family';
import { getButton, pressButton } from './support/actions';
import { test as appTest, expect } from './support/fixtures';

const test = appTest.extend<{ identityProvider: IdentityProvider }>({
    identityProvider: async ({}, provide) => {
        const identityProvider = await startIdentityProvider();
        await provide(identityProvider);
        await identityProvider.server.stop();
    },
    serverEnvironment: ({ identityProvider }, provide) =>
        provide({ SOCIAL_LOGIN_PROVIDERS: JSON.stringify([identityProvider.provider]) }),
});

test('Social login', async ({ server, school, identityProvider, openApp }) => {
    const guardian = await school.addPerson('guardian');
    const student = await school.addStudent({ guardians: [guardian] });
    const now = Math.floor(server.clock.now().getTime() / 1000);
    identityProvider.claims = {
        email: guardian.email,
        email_verified: true,
        nbf: now,
        exp: now + 3600,
    };
    const page = await openApp(null);
    await expect(getButton(page, /^Continue with/)).toHaveCount(1);

    await pressButton(page, 'Continue with Sample ID');

    await expect(getWardCard(page, student.name)).toBeVisible();
});
