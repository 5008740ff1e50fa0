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

    test('a revocation key ends its session without the token', async ({ target }) => {
        const { staff, stranger } = target.callers;
        const { sessionId, revocationKey } = await staff(sessionEndpoints.getAccount);

        await stranger(sessionEndpoints.revokeSession, { sessionId, revocationKey });

        await expect(staff(sessionEndpoints.getAccount)).rejects.toMatchObject({
            code: 'unauthenticated',
        });
    });

    test('a revocation key ends no other session', async ({ target }) => {
        const { staff, guardian } = target.callers;
        const { sessionId } = await staff(sessionEndpoints.getAccount);
        const { revocationKey } = await guardian(sessionEndpoints.getAccount);

        await expect(
            guardian(sessionEndpoints.revokeSession, { sessionId, revocationKey }),
        ).rejects.toMatchObject({ code: 'not_found' });

        expect(await staff(sessionEndpoints.getAccount)).toMatchObject({ sessionId });
    });
});
