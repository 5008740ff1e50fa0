import { profileEndpoints } from '../../../contract/profile';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { rooms } from '../realtime/commands';
import {
    deleteDevice,
    getPrivacy,
    listDevices,
    setBiometricEnabled,
    updatePrivacy,
} from './queries';
import { updateProfile } from './rules';

export const profileRoutes = [
    defineRoute(profileEndpoints.updateProfile, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => updateProfile(transaction, actor, input)),
    ),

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
