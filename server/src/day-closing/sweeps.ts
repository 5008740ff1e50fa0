import { groupBy } from '../../../contract/collections';
import { formatDateInText } from '../../../contract/school-time';
import { formatCount, formatList } from '../../../contract/text';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { notifyGuardians, notifyOffice } from '../notifications/send';
import { rooms } from '../realtime/commands';
import { insertDueLateAlerts, reviewEndedDays, type LateAlert } from './queries';

const MAX_NAMED_COUNT = 4;

function formatOfficeAlert(alerts: LateAlert[]): string {
    const names = alerts.slice(0, MAX_NAMED_COUNT).map(({ studentName }) => studentName);
    if (alerts.length > names.length)
        names.push(formatCount(alerts.length - names.length, 'other'));
    return `Still not collected, though their guardians have been told: ${formatList(names)}.`;
}

async function raiseLatePickups(transaction: Context): Promise<void> {
    const alerts = await insertDueLateAlerts(transaction);
    const alertsByAudience = groupBy(alerts, ({ audience }) => audience);
    for (const { pickupId, studentId, studentName } of alertsByAudience.get('guardians') ?? []) {
        const body = `${studentName} has not been collected and is still at school.`;
        await notifyGuardians(
            transaction,
            { kind: 'late_pickup', body, pickupId, studentId },
            { includesViewOnly: true },
        );
    }
    const officeAlerts = alertsByAudience.get('office') ?? [];
    for (const [schoolId, schoolAlerts] of groupBy(officeAlerts, (alert) => alert.schoolId)) {
        await notifyOffice(transaction, schoolId, {
            kind: 'late_pickup',
            body: formatOfficeAlert(schoolAlerts),
        });
    }
}

async function reportUnresolvedDays(transaction: Context): Promise<void> {
    for (const { schoolId, date, unresolvedCount } of await reviewEndedDays(transaction)) {
        if (unresolvedCount === 0) continue;
        await notifyOffice(transaction, schoolId, {
            kind: 'day_unresolved',
            body: `${formatDateInText(date)} ended with ${formatCount(unresolvedCount, 'child', 'children')} not accounted for.`,
        });
        transaction.realtime.invalidate([rooms.forAdmins(schoolId)], ['school']);
    }
}

export const latePickupSweep: Sweep = {
    name: 'late-pickups',
    intervalMs: 15_000,
    run: (context) => runTransaction(context, raiseLatePickups),
};

export const endedDaySweep: Sweep = {
    name: 'ended-days',
    intervalMs: 60_000,
    run: (context) => runTransaction(context, reportUnresolvedDays),
};
