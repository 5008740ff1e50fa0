import { EMERGENCY_FOLLOW_UP_MINUTES, type AlertedGuardian } from '../../../contract/emergencies';
import type { NotificationKind } from '../../../contract/notification';
import { invalidateStudents } from '../access/guardians';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { notifyOffice, notifyUsers, type NotificationContent } from '../notifications/send';
import { sendUrgentMail } from '../notifications/urgent-mail';
import { rooms } from '../realtime/commands';
import { listEmergencies, type EmergencyRow } from './queries';
import { claimDueFollowUps } from './writes';

const HEADLINE_BY_CHANGE = {
    raised: 'Emergency pickup',
    changed: 'Emergency pickup changed',
    withdrawn: 'Emergency pickup withdrawn',
} as const;

export type EmergencyChange = keyof typeof HEADLINE_BY_CHANGE;

function buildContent(
    { id, pickupId, studentId }: EmergencyRow,
    kind: NotificationKind,
    body: string,
): NotificationContent {
    return { kind, body, pickupId, studentId, subjectId: id };
}

/** The reason is withheld with the name, because it often says who is coming. */
function describeChange(
    { fetcherName, fetcherRelation, reason }: EmergencyRow,
    change: EmergencyChange,
    guardian: AlertedGuardian,
): string {
    if (change === 'withdrawn') return 'The usual plan applies again.';
    if (!guardian.mayCollect) return 'The school has changed today’s pickup.';
    const exclusion = guardian.isExcluded ? ' Your own pass will not release them meanwhile.' : '';
    return `${fetcherName} (${fetcherRelation}) will collect.${exclusion} Reason: ${reason}`;
}

/** Tells every guardian by notification and e-mail, and updates their screens and the staff's. */
export async function announceEmergency(
    transaction: Context,
    emergency: EmergencyRow,
    change: EmergencyChange,
): Promise<void> {
    const { id: emergencyId, schoolId, pickupId, studentId, guardians } = emergency;
    const subject = `${HEADLINE_BY_CHANGE[change]} for ${emergency.studentName}`;
    const kind = change === 'withdrawn' ? 'plan_change' : 'emergency';
    for (const guardian of guardians) {
        const body = `${subject}. ${describeChange(emergency, change, guardian)}`;
        await notifyUsers(transaction, [guardian.id], buildContent(emergency, kind, body));
        await sendUrgentMail(transaction, guardian.id, { subject, body });
    }
    if (kind === 'emergency') {
        const audience = [
            rooms.forStaff(schoolId),
            ...guardians.map(({ id }) => rooms.forUser(id)),
        ];
        transaction.realtime.emit(audience, 'emergency', { emergencyId, pickupId, studentId });
    }
    await invalidateStudents(transaction, schoolId, [studentId], ['emergencies', 'pickups']);
}

/** Notifies the office, and whoever raised the emergency. */
export async function alertStaff(
    transaction: Context,
    emergency: EmergencyRow,
    kind: NotificationKind,
    body: string,
): Promise<void> {
    const content = buildContent(emergency, kind, body);
    const officeNotifications = await notifyOffice(transaction, emergency.schoolId, content);
    if (!officeNotifications.some(({ userId }) => userId === emergency.raisedBy)) {
        await notifyUsers(transaction, [emergency.raisedBy], content);
    }
}

async function reportUnseenEmergencies(transaction: Context): Promise<void> {
    const dueIds = await claimDueFollowUps(transaction);
    if (dueIds.length === 0) return;
    const emergencies = await listEmergencies(transaction, sql`emergencies.id = ANY (${dueIds})`);
    for (const emergency of emergencies.filter(({ needsCalls }) => needsCalls)) {
        const body = `No guardian has seen the emergency pickup for ${emergency.studentName} after ${EMERGENCY_FOLLOW_UP_MINUTES} minutes. Open it for the numbers to call.`;
        await alertStaff(transaction, emergency, 'emergency_unseen', body);
        transaction.realtime.invalidate([rooms.forStaff(emergency.schoolId)], ['emergencies']);
    }
}

export const emergencyFollowUpSweep: Sweep = {
    name: 'emergency-follow-up',
    intervalMs: 5000,
    run: (context) => runTransaction(context, reportUnseenEmergencies),
};
