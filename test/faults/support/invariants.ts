import { isDeepStrictEqual } from 'node:util';
import { attendanceEndpoints } from '../../../contract/attendance';
import { wardsEndpoints } from '../../../contract/wards';
import type { Person } from '../../../dev/support/school-builder';
import { sql } from '../../../server/src/database/database';
import { listFeed } from '../../support/communication-scenarios';
import type { Dismissal } from './dismissal';
import type { PhoneView } from './headless-app';

/** One entry for each stored row, mail and banner. No two are equal unless something happened twice. */
async function listEffects({ deployment, phones }: Dismissal) {
    const rows = await deployment.database.query<{ effect: string }>(sql`
        SELECT concat_ws(' ', move, pickup_id) AS effect FROM pickup_events
        UNION ALL SELECT concat_ws(' ', 'hand-over', pickup_id) FROM releases
        UNION ALL SELECT concat_ws(' ', 'emergency', pickup_id) FROM emergencies
        UNION ALL SELECT concat_ws(' ', 'message', sender_id) FROM messages
        UNION ALL SELECT concat_ws(' ', 'notification', user_id, subject_id, body) FROM notifications
    `);
    const mails = deployment.smtp.listMails();
    return [
        ...rows.map(({ effect }) => effect),
        ...mails.flatMap(({ to, text }) =>
            text.match(/^.*Maya Okafor[^.]*/gm)!.map((sentence) => `mail ${to} ${sentence}`),
        ),
        ...phones.flatMap(({ banners }) => banners.map(({ source }) => `banner ${source.id}`)),
    ];
}

export async function listLostEffects(dismissal: Dismissal) {
    const effects = await listEffects(dismissal);
    return [...dismissal.acknowledgedEffects].filter((effect) => !effects.includes(effect));
}

export async function listDuplicateEffects(dismissal: Dismissal) {
    const effects = await listEffects(dismissal);
    return effects.filter((effect, index) => effects.indexOf(effect) !== index);
}

async function listStoredPickups({ role, call }: Person) {
    if (role === 'driver') return [];
    if (role === 'staff') return (await call(attendanceEndpoints.getRoster)).rows;
    return (await call(wardsEndpoints.listWards)).map(({ pickup }) => pickup!);
}

function summarizeView({ pickups, feed }: PhoneView) {
    return {
        statusesById: Object.fromEntries(pickups.map(({ id, status }) => [id, status])),
        sequences: feed.map(({ sequence }) => sequence),
    };
}

/** Reads the true state past the proxy, so that no phone is refreshed by the comparison. */
export async function listStalePhones({ phones }: Dismissal) {
    const comparisons = await Promise.all(
        phones.map(async ({ person, view }) => {
            const trueView = {
                pickups: await listStoredPickups(person),
                feed: await listFeed(person),
            };
            return {
                role: person.role,
                actual: summarizeView(view),
                expected: summarizeView(trueView),
            };
        }),
    );
    return comparisons.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
}

export function listExitedServerPorts({ deployment }: Dismissal) {
    return deployment.servers.filter((server) => !server.isRunning()).map(({ port }) => port);
}
