import { expect } from 'vitest';
import { sessionEndpoints } from '../../contract/session';
import { describeContract } from './targets';

describeContract((test) => {
    test('an account lists its users and their schools', async ({ target }) => {
        expect(await target.callers.guardian(sessionEndpoints.getAccount)).toMatchObject({
            users: [{ role: 'guardian', name: 'Grace Okafor' }],
            schools: [{ name: 'Alder Grove School', dismissalTime: '15:00' }],
        });
    });

    test('a call without a session is unauthenticated', async ({ target }) => {
        await expect(target.callers.stranger(sessionEndpoints.getAccount)).rejects.toMatchObject({
            code: 'unauthenticated',
        });
    });

    test('signing out revokes the token', async ({ target }) => {
        await target.callers.staff(sessionEndpoints.signOut);

        await expect(target.callers.staff(sessionEndpoints.getAccount)).rejects.toMatchObject({
            code: 'unauthenticated',
        });
    });
});
