import { sessionEndpoints } from '../../../contract/session';
import type { Sweep } from '../background/sweeps';
import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { rooms } from '../realtime/commands';
import {
    deleteExpiredSessions,
    extendSession,
    getAccountProfile,
    listSchools,
    listSessionUsers,
} from './queries';
import { computeRevocationKey, revokeSession } from './revocation';

const sessionRoutes = [
    defineRoute(sessionEndpoints.getAccount, async ({ context, session }) => {
        await extendSession(context, session.sessionId);
        const profile = await getAccountProfile(context, session.authId);
        const users = await listSessionUsers(context, session.sessionId);
        const schoolIds = users.map((user) => user.schoolId);
        const schools = await listSchools(context, schoolIds);
        const revocationKey = computeRevocationKey(context, session.sessionId);
        return { ...session, ...profile, revocationKey, users, schools };
    }),

    defineRoute(sessionEndpoints.revokeSession, ({ context, input }) =>
        revokeSession(context, input),
    ),
];

const sessionExpirySweep: Sweep = {
    name: 'session-expiry',
    intervalMs: 60_000,
    run: async (context) => {
        const expiredSessions = await deleteExpiredSessions(context);
        context.realtime.reauthenticate(expiredSessions.map(({ id }) => rooms.forSession(id)));
    },
};

export const sessionFeature: Feature = { routes: sessionRoutes, sweeps: [sessionExpirySweep] };
