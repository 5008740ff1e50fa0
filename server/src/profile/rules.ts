import type { PhotoChange } from '../../../contract/photos';
import type { ContactDetails } from '../../../contract/profile';
import type { Context } from '../context';
import { applyAccessChange } from '../custody/access-change';
import { createFieldError } from '../http/errors';
import { invalidatePeople } from '../people/rules';
import { attachPhoto } from '../photos/attach';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { isPartialName, updateContactDetails } from './queries';

export async function updateProfile(
    transaction: Context,
    actor: Actor,
    profile: ContactDetails & { photoId?: PhotoChange },
): Promise<void> {
    // A surname alone would match a custody bar on a relative.
    if (await isPartialName(transaction, actor.authId, profile.name)) {
        throw createFieldError('name', 'Enter your full name, so that staff know who you are.');
    }
    await attachPhoto(transaction, actor, { table: 'users', id: actor.userId }, profile.photoId);
    for (const user of await updateContactDetails(transaction, actor.authId, profile)) {
        // A new name can match a custody restriction. A trigger keeps the old name's matches.
        await applyAccessChange(transaction, user.schoolId, user.linkedStudentIds);
        invalidatePeople(transaction, user.schoolId);
    }
    transaction.realtime.invalidate([rooms.forAccount(actor.authId)], ['account']);
}
