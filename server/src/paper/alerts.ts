import type { PaperRelease } from '../../../contract/paper';
import { formatDateInText } from '../../../contract/school-time';
import type { Context } from '../context';
import { notifyGuardians, notifyOffice } from '../notifications/send';
import { sendUrgentMail } from '../notifications/urgent-mail';
import type { NamedPickup } from '../pickups/queries';

/** Leaves out guardians who may not collect, since one of them may be the collector. */
export async function announceRestrictedRelease(
    transaction: Context,
    schoolId: string,
    { id: pickupId, studentId, studentName, date }: NamedPickup,
    { collectorName }: PaperRelease,
): Promise<void> {
    const subject = `Urgent: ${studentName} left with someone who may not collect them`;
    const body = `${studentName} left school on ${formatDateInText(date)} with ${collectorName}, who may not collect them.`;
    const content = { kind: 'restricted_release', pickupId, studentId } as const;
    const notifications = [
        ...(await notifyGuardians(transaction, {
            ...content,
            body: `${body} Call the school now.`,
        })),
        ...(await notifyOffice(transaction, schoolId, {
            ...content,
            body: `${body} Call the guardians now.`,
        })),
    ];
    for (const notification of notifications) {
        await sendUrgentMail(transaction, notification.userId, {
            subject,
            body: notification.body,
        });
    }
}
