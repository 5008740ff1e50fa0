import { sessionEndpoints } from '../../../contract/session';
import type { Sweep } from '../background/sweeps';
import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { rooms } from '../realtime/commands';
import {
    deleteExpiredSessions,
    deleteSession,
    extendSession,
    getAccountProfile,
    listSchools,
    listSessionUsers,
} from './queries';

const sessionRoutes = [
    defineRoute(sessionEndpoints.getAccount, async ({ context, session }) => {
        await extendSession(context, session.sessionId);
        const profile = await getAccountProfile(context, session.authId);
        const users = await listSessionUsers(context, session.sessionId);
        const schoolIds = users.map((user) => user.schoolId);
        return { ...session, ...profile, users, schools: await listSchools(context, schoolIds) };
    }),

    defineRoute(sessionEndpoints.signOut, async ({ context, session }) => {
        await deleteSession(context, session.sessionId);
        context.realtime.reauthenticate([rooms.forSession(session.sessionId)]);
    }),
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
