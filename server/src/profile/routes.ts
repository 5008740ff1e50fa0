import { profileEndpoints } from '../../../contract/profile';
import { applyAccessChange } from '../custody/access-change';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { invalidatePeople } from '../people/rules';
import { attachPhoto } from '../photos/attach';
import { rooms } from '../realtime/commands';
import {
    deleteDevice,
    getPrivacy,
    listDevices,
    setBiometricEnabled,
    updateContactDetails,
    updatePrivacy,
} from './queries';

export const profileRoutes = [
    defineRoute(profileEndpoints.updateProfile, ({ context, actor, input }) =>
        runTransaction(context, async (transaction) => {
            await attachPhoto(
                transaction,
                actor,
                { table: 'users', id: actor.userId },
                input.photoId,
            );
            for (const user of await updateContactDetails(transaction, actor.authId, input)) {
                // A new name can match a custody restriction. A trigger keeps the old name's matches.
                await applyAccessChange(transaction, user.schoolId, user.linkedStudentIds);
                invalidatePeople(transaction, user.schoolId);
            }
            transaction.realtime.invalidate([rooms.forAccount(actor.authId)], ['account']);
        }),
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
