import { profileEndpoints } from '../../../contract/profile';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { rooms } from '../realtime/commands';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import {
    deleteDevice,
    getPrivacy,
    listDevices,
    setBiometricEnabled,
    updatePrivacy,
} from './queries';
import { updateProfile } from './rules';

/** Each former name is stored, and each change makes the office refetch its list of people. */
const UPDATE_LIMIT: RateLimit = {
    name: 'profile-update',
    maxCount: 30,
    windowSeconds: 3600,
    message: 'You can change your details 30 times an hour. Try again later.',
};

export const profileRoutes = [
    defineRoute(profileEndpoints.updateProfile, async ({ context, actor, input }) => {
        await consumeRateLimit(context, UPDATE_LIMIT, actor.authId);
        await runTransaction(context, (transaction) => updateProfile(transaction, actor, input));
    }),

    defineRoute(profileEndpoints.getPrivacy, ({ context, actor }) =>
        getPrivacy(context, actor.userId),
    ),

    defineRoute(profileEndpoints.updatePrivacy, async ({ context, actor, input }) => {
        await updatePrivacy(context, actor.userId, input);
        context.realtime.invalidate([rooms.forUser(actor.userId)], ['account', 'messages']);
    }),

    defineRoute(profileEndpoints.listDevices, ({ context, session }) =>
        listDevices(context, session.authId),
    ),

    defineRoute(profileEndpoints.signOutDevice, async ({ context, session, input }) => {
        requireFound(await deleteDevice(context, session.authId, input.sessionId), 'device');
        context.realtime.reauthenticate([rooms.forSession(input.sessionId)]);
    }),

    defineRoute(profileEndpoints.setBiometrics, ({ context, session, input }) =>
        setBiometricEnabled(context, session.sessionId, input.biometricEnabled),
    ),
];
