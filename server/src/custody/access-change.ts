import type { Topic } from '../../../contract/realtime';
import type { Context } from '../context';
import { notifyGuardians } from '../notifications/send';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import { lockStudents } from '../students/queries';
import {
    deleteLapsedApprovals,
    listLinkedGuardianIds,
    revokeLapsedPasses,
    withdrawLapsedPlans,
} from './lapse-queries';

/** Everything on screen that depends on who may see or collect a child. */
export const ACCESS_TOPICS: Topic[] = [
    'car_line',
    'emergencies',
    'messages',
    'notifications',
    'passes',
    'people',
    'pickups',
    'plans',
    'runs',
];

/** Brings plans, today's pickups and open screens in line with a change of links or custody. */
export async function applyAccessChange(
    transaction: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    if (studentIds.length === 0) return;
    await lockStudents(transaction, schoolId, studentIds);
    for (const student of await withdrawLapsedPlans(transaction, schoolId, studentIds)) {
        await notifyGuardians(transaction, {
            kind: 'plan_change',
            studentId: student.id,
            body: `The school withdrew a plan for ${student.name}. Please check who is collecting.`,
        });
    }
    await syncPickups(transaction, schoolId, studentIds);
    const guardianIds = await listLinkedGuardianIds(transaction, studentIds);
    transaction.realtime.invalidate(guardianIds.map(rooms.forUser), ACCESS_TOPICS);
    transaction.realtime.invalidate([rooms.forStaff(schoolId)], ACCESS_TOPICS, [...studentIds]);
}

/**
 * The access views only suspend the plans, approvals and passes of someone who may not collect.
 * This ends them permanently, so that restoring that person's access does not revive them.
 */
export async function revokeLapsedGrants(
    transaction: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    await applyAccessChange(transaction, schoolId, studentIds);
    await revokeLapsedPasses(transaction, schoolId, studentIds);
    await deleteLapsedApprovals(transaction, studentIds);
}
