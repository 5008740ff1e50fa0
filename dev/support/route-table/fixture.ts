import { randomUUID } from 'node:crypto';
import { messageEndpoints, type Message } from '../../../contract/messages';
import { noticeEndpoints } from '../../../contract/notices';
import { notificationEndpoints } from '../../../contract/notification';
import {
    schoolPlatformEndpoints,
    type PlatformConnectionInput,
} from '../../../contract/school-platform';
import { sessionEndpoints, type School } from '../../../contract/session';
import { requireFound } from '../../../server/src/http/errors';
import type { SchoolBuilder } from '../school-builder';
import { addFixtureDay, type FixtureDay } from './fixture-day';
import { addFixtureOffice, addRosterPreview, type FixtureOffice } from './fixture-office';
import { addFixturePeople, type FixturePeople } from './fixture-people';

type FixtureMessages = { message: Message; noticeId: string; notificationSequences: number[] };

/** One family with its own staff and driver, and one record of every kind that a route can name. */
export type Fixture = FixturePeople &
    FixtureDay &
    FixtureOffice &
    FixtureMessages & {
        schoolDetails: School;
        /** A second session of the guardian. */
        sessionId: string;
        platformConnection: PlatformConnectionInput;
        rosterFile: Buffer;
        previewId: string;
    };

async function addMessages({
    staff,
    guardian,
    children,
    tag,
}: FixturePeople): Promise<FixtureMessages> {
    const studentId = children.verified.id;
    const { threadId } = await guardian.call(messageEndpoints.startThread, {
        studentId,
        personId: null,
    });
    const message = await staff.call(messageEndpoints.sendMessage, {
        threadId,
        messageId: randomUUID(),
        body: `Message ${tag}`,
    });
    const noticeId = randomUUID();
    await staff.call(noticeEndpoints.sendNotice, {
        noticeId,
        audience: 'student',
        studentId,
        body: `${children.verified.name} left a coat.`,
    });
    const { notifications } = await guardian.call(notificationEndpoints.listNotifications);
    return {
        message,
        noticeId,
        notificationSequences: notifications.map(({ sequence }) => sequence),
    };
}

/**
 * `tag` is one word that no other data holds. `platformConnection` must point at a loopback server
 * that the caller has started, because the platform routes connect to it.
 */
export async function addFixture(
    school: SchoolBuilder,
    tag: string,
    platformConnection: PlatformConnectionInput,
): Promise<Fixture> {
    const people = await addFixturePeople(school, tag);
    const secondDevice = await school.signIn(people.guardian);
    const { sessionId, schools } = await secondDevice.call(sessionEndpoints.getAccount);
    const rosterFile = Buffer.from(`Student name,Class\nImani ${tag},${people.classLabel}\n`);
    await people.admin.call(schoolPlatformEndpoints.savePlatformConnection, platformConnection);
    return {
        ...people,
        ...(await addFixtureOffice(people)),
        ...(await addFixtureDay(people)),
        ...(await addMessages(people)),
        schoolDetails: requireFound(schools[0], 'school'),
        sessionId,
        platformConnection,
        rosterFile,
        // Last, because any later change to the school's people makes the preview stale.
        previewId: await addRosterPreview(people.admin, rosterFile),
    };
}
