import { DateTime } from 'luxon';
import type { BusRoute, Substitution } from '../../../contract/bus-routes';
import { formatList } from '../../../contract/text';
import { requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { sql } from '../database/database';
import { createFieldError, requireFound } from '../http/errors';
import { notifyOffice, notifyRecipients, notifyUsers } from '../notifications/send';
import { invalidateRun } from '../runs/audience';
import { clearLocation } from '../runs/location-queries';
import {
    insertMissingRuns,
    listRuns,
    lockRun,
    updateSubstitutes,
    type RunRow,
} from '../runs/run-queries';
import { listRoutes } from './queries';
import { listRouteRecipients } from './rider-queries';

type Substitutes = Pick<Substitution, 'driverId' | 'vehicle'>;

function formatRunDate({ date, today }: RunRow): string {
    if (date === today) return 'Today';
    return `On ${DateTime.fromISO(date).toFormat('cccc, d LLLL', { locale: 'en' })}`;
}

async function applySubstitutes(
    transaction: Context,
    { id, schoolId }: RunRow,
    substitutes: Substitutes,
): Promise<void> {
    const previous = requireFound(await lockRun(transaction, schoolId, id), 'run');
    await updateSubstitutes(transaction, id, substitutes);
    const run = requireFound(await lockRun(transaction, schoolId, id), 'run');
    await invalidateRun(transaction, run);
    if (run.driverId === previous.driverId && run.vehicle === previous.vehicle) return;

    if (run.driverId !== previous.driverId) await clearLocation(transaction, id, false);
    const content = {
        kind: 'bus_change',
        body: `${formatRunDate(run)}, ${run.driverName} drives ${run.routeName} in ${run.vehicle}.`,
        subjectId: id,
    } as const;
    await notifyRecipients(
        transaction,
        await listRouteRecipients(transaction, run.routeId),
        content,
    );
    await notifyUsers(transaction, [previous.driverId, run.driverId], content);
}

export async function setSubstitution(
    transaction: Context,
    route: BusRoute,
    { date, ...substitutes }: Substitutes & { date: string },
    today: string,
): Promise<void> {
    if (substitutes.driverId) {
        await requireSchoolUsers(transaction, route.schoolId, ['driver'], [substitutes.driverId]);
    }
    if (date < today) throw createFieldError('date', 'Choose today or a later date.');
    await insertMissingRuns(transaction, route.schoolId, date);
    const [run] = await listRuns(
        transaction,
        sql`runs.route_id = ${route.id} AND runs.date = ${date}`,
    );
    if (!run) throw createFieldError('date', 'There is no school on this date.');
    await applySubstitutes(transaction, run, substitutes);
}

/** Call it when a driver is deactivated or changes role. Their routes stay, and need a new driver. */
export async function removeDriver(
    transaction: Context,
    schoolId: string,
    userId: string,
): Promise<void> {
    const substitutedRuns = await listRuns(
        transaction,
        sql`routes.school_id = ${schoolId} AND runs.substitute_driver_id = ${userId} AND runs.status <> 'ended'`,
    );
    const upcomingRuns = substitutedRuns.filter(({ date, today }) => date >= today);
    for (const run of upcomingRuns) {
        await applySubstitutes(transaction, run, {
            driverId: null,
            vehicle: run.substituteVehicle,
        });
    }
    const ownRoutes = await listRoutes(transaction, schoolId, sql`routes.driver_id = ${userId}`);
    const routeNames = new Set([
        ...ownRoutes.map(({ name }) => name),
        ...upcomingRuns.map(({ routeName }) => routeName),
    ]);
    if (routeNames.size === 0) return;
    await notifyOffice(transaction, schoolId, {
        kind: 'bus_problem',
        body: `A driver has been removed. Choose who drives ${formatList([...routeNames])}.`,
    });
}
