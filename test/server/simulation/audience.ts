import pMap from 'p-map';
import { vi } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { notificationEndpoints, type UserNotification } from '../../../contract/notification';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Person } from '../../../dev/support/school-builder';
import { rooms } from '../../../server/src/realtime/commands';
import { applyPickupUpdate } from '../../../src/utils/pickupUpdates';
import type { TestServer } from '../../support/test-server';
import { CONCURRENCY, type Population } from './population';

/** The notifications that are mailed unless a device acknowledges them. */
export function isDeparture({ kind }: UserNotification) {
    return kind === 'release' || kind === 'boarding' || kind === 'drop_off';
}

async function connectGuardian(server: TestServer, guardian: Person) {
    const connection = await server.connectSocket(guardian);
    const notifications: UserNotification[] = [];
    connection.socket
        .on('notification:new', (notification) => notifications.push(notification))
        .on('pickup:update', ({ notification }) => notifications.push(notification));
    let acknowledgedCount = 0;

    async function acknowledgeDepartures() {
        const departures = notifications.filter(isDeparture).slice(acknowledgedCount);
        if (departures.length === 0) return;
        acknowledgedCount += departures.length;
        const sequences = departures.map(({ sequence }) => sequence);
        await guardian.call(notificationEndpoints.acknowledgeNotifications, { sequences });
    }

    return { ...connection, guardian, notifications, acknowledgeDepartures };
}

/** Fetches the roster once. Every later status reaches it by socket event alone. */
async function connectOffice(server: TestServer, admin: Person) {
    const connection = await server.connectSocket(admin);
    const { rows } = await admin.call(attendanceEndpoints.getRoster);

    const listUpdates = () => [
        ...connection.getPayloads('pickup:update'),
        ...connection.getPayloads('pickup:batch').flat(),
    ];

    /** Staff updates are coalesced, so they are ordered only among themselves. */
    async function flushUpdates() {
        const marker = { pickupId: crypto.randomUUID() as string } as PickupUpdate;
        const room = rooms.forStaff(admin.schoolId);
        server.context.realtime.dispatch({ type: 'emit_updates', room, updates: [marker] });
        await vi.waitUntil(
            () => listUpdates().some(({ pickupId }) => pickupId === marker.pickupId),
            30_000,
        );
    }

    function listLiveRows() {
        const updates = listUpdates();
        return rows.map((row) => updates.reduce(applyPickupUpdate, row));
    }

    return { ...connection, listLiveRows, flushUpdates };
}

/** Connects the office, and every guardian whose app is open. */
export async function connectAudience(server: TestServer, { school, admin, families }: Population) {
    const office = await connectOffice(server, admin);
    const members = families
        .filter(({ isAppOpen }) => isAppOpen)
        .flatMap((family) => family.guardians.map((guardian) => ({ family, guardian })));
    const phones = await pMap(
        members,
        async ({ family, guardian }) => ({ family, ...(await connectGuardian(server, guardian)) }),
        CONCURRENCY,
    );

    /** A socket delivers in order, so once it has a marker event it has every earlier event. */
    async function flushEvents() {
        const markerId = crypto.randomUUID();
        server.context.realtime.invalidate([rooms.forSchool(school.id)], [], [markerId]);
        const hasMarker = ({ getPayloads }: Pick<typeof office, 'getPayloads'>) =>
            getPayloads('data:changed').some(({ studentIds }) => studentIds?.includes(markerId));
        await vi.waitUntil(() => [office, ...phones].every(hasMarker), { timeout: 30_000 });
        await office.flushUpdates();
        await pMap(phones, (phone) => phone.acknowledgeDepartures(), CONCURRENCY);
    }

    return { office, phones, flushEvents };
}
