import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { custodyEndpoints } from '../../../contract/custody';
import { deletionEndpoints } from '../../../contract/deletion';
import { inviteEndpoints } from '../../../contract/invites';
import { photoEndpoints } from '../../../contract/photos';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import { studentEndpoints } from '../../../contract/students';
import { sql } from '../../../server/src/database/database';
import { requireFound } from '../../../server/src/http/errors';
import { hashInviteCode } from '../../../server/src/invites/issue';
import type { Person } from '../school-builder';
import type { FixturePeople } from './fixture-people';

const PREVIEW_POLL_INTERVAL_MS = 100;

type FixtureInvite = { id: string; code: string };

export type FixtureOffice = {
    photoFile: Buffer;
    studentPhotoId: string;
    unattachedPhotoIds: { admin: string; guardian: string };
    restrictionId: string;
    unjoinedUserId: string;
    roleInvite: FixtureInvite;
    /** Redeemed from another address, so that it waits for the office. */
    pendingInvite: FixtureInvite;
    deletionRequesterId: string;
};

async function uploadPhoto(uploader: Person, file: Buffer): Promise<string> {
    return (await uploader.call(photoEndpoints.uploadPhoto, {}, file)).photoId;
}

async function addRestriction({ admin, children, tag }: FixturePeople): Promise<string> {
    const studentId = children.verified.id;
    await admin.call(custodyEndpoints.addRestriction, {
        studentIds: [studentId],
        guardianId: null,
        personName: `Stefan ${tag}`,
        kind: 'barred',
        note: `Court order ${tag}`,
    });
    const { restrictions } = await admin.call(studentEndpoints.getStudent, { studentId });
    return requireFound(restrictions[0], 'restriction').id;
}

async function findInvite({ school }: FixturePeople, code: string): Promise<FixtureInvite> {
    const { id } = await school.context.database.queryOne<{ id: string }>(
        sql`SELECT id FROM invites WHERE code_hash = ${hashInviteCode(code)}`,
    );
    return { id, code };
}

async function addJoinRequest(
    people: FixturePeople,
    userId: string,
    requester: Person,
): Promise<FixtureInvite> {
    const { admin, children, tag } = people;
    await admin.call(studentEndpoints.addGuardian, {
        studentId: children.absent.id,
        guardianId: userId,
        name: `Ngozi ${tag}`,
        relation: 'Aunt',
        primary: false,
        email: null,
        phone: null,
    });
    const [invite] = await admin.call(inviteEndpoints.invitePeople, {
        requestId: randomUUID(),
        userIds: [userId],
        sendsMail: false,
    });
    const { code } = requireFound(invite, 'invite');
    await requester.call(inviteEndpoints.redeemInvite, { code });
    return findInvite(people, code);
}

export async function addFixtureOffice(people: FixturePeople): Promise<FixtureOffice> {
    const { school, admin, guardian, children } = people;
    const photoFile = await sharp({
        create: { width: 640, height: 480, channels: 3, background: 'teal' },
    })
        .jpeg()
        .toBuffer();
    const studentPhotoId = await uploadPhoto(admin, photoFile);
    await admin.call(studentEndpoints.setStudentPhoto, {
        studentId: children.verified.id,
        photoId: studentPhotoId,
    });
    const requester = await school.addPerson('guardian', { name: 'Oscar Novak' });
    await requester.call(deletionEndpoints.requestDeletion);
    const applicant = await school.addPerson('staff', { name: 'Tara Jansen' });
    const unjoinedUserId = randomUUID();
    const { code } = await admin.call(inviteEndpoints.createRoleInvite, {
        requestId: randomUUID(),
        role: 'driver',
    });
    return {
        photoFile,
        studentPhotoId,
        unattachedPhotoIds: {
            admin: await uploadPhoto(admin, photoFile),
            guardian: await uploadPhoto(guardian, photoFile),
        },
        restrictionId: await addRestriction(people),
        unjoinedUserId,
        roleInvite: await findInvite(people, code),
        pendingInvite: await addJoinRequest(people, unjoinedUserId, applicant),
        deletionRequesterId: requester.id,
    };
}

/** Replaces the school's import, and returns its `previewId` once the preview is ready. */
export async function addRosterPreview(admin: Person, rosterFile: Buffer): Promise<string> {
    await admin.call(rosterImportEndpoints.uploadRoster, { fileName: 'roster.csv' }, rosterFile);
    for (;;) {
        const { rosterImport } = await admin.call(rosterImportEndpoints.getRosterImport);
        if (rosterImport?.status === 'ready') return rosterImport.previewId;
        if (rosterImport?.status !== 'reading') {
            throw new Error(`Roster preview failed: ${rosterImport?.failureMessage}`);
        }
        await sleep(PREVIEW_POLL_INTERVAL_MS);
    }
}
