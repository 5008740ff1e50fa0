import { ApiError } from '../../../contract/errors';
import type { PlannableWard } from '../../../contract/plans';
import { assertUnrestricted, isRestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { syncPickups } from '../pickups/sync';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import type { Actor } from '../session/authenticate';
import { lockStudents } from '../students/queries';
import { findGuardian, listGuardianWards, type GuardianWard } from './family-queries';

/** Each change is stored for good, notifies the other guardians, and makes staff screens refetch. */
const CHANGE_LIMIT: RateLimit = {
    name: 'family-change',
    maxCount: 200,
    windowSeconds: 600,
    message: 'You have made 200 changes in ten minutes. Wait a few minutes, or call the office.',
};

/** The guardian on whose authority `actor` acts, and that guardian's wards. */
export type Authority = {
    actor: Actor;
    guardianId: string;
    guardianName: string;
    linkedWards: GuardianWard[];
};

/** An authority that has been checked for the wards that one request is about. */
export type FamilyScope = Authority & { wards: PlannableWard[]; studentIds: string[] };

type ScopeInput = { guardianId?: string } & ({ studentId: string } | { studentIds: string[] });

export function assertMayCollect({ mayCollect }: { mayCollect: boolean }): void {
    if (mayCollect) return;
    throw new ApiError(
        'forbidden',
        'This guardian can follow the child’s status only. The school office can say more.',
    );
}

/** The office gets exactly the named guardian's rights, so custody holds when a family phones in. */
export async function requireAuthority(
    context: Context,
    actor: Actor,
    guardianId = actor.userId,
): Promise<Authority> {
    const mayActForGuardian = actor.role === 'admin' || guardianId === actor.userId;
    const guardian = mayActForGuardian
        ? await findGuardian(context, actor.schoolId, guardianId)
        : null;
    const guardianName = requireFound(guardian, 'guardian').name;
    const wards = await listGuardianWards(context, guardianId);
    const linkedWards = wards.filter(({ id }) => !isRestricted(actor, id));
    return { actor, guardianId, guardianName, linkedWards };
}

export function listPlannableWards({ linkedWards }: Authority): PlannableWard[] {
    return linkedWards.filter((ward) => ward.mayCollect);
}

export function requirePlannableWard({ linkedWards }: Authority, studentId: string): PlannableWard {
    const ward = requireFound(
        linkedWards.find(({ id }) => id === studentId),
        'student',
    );
    assertMayCollect(ward);
    return ward;
}

/**
 * Locks the students and today's pickups until the transaction ends, so that two changes of plan,
 * or a change and a release, take effect one after the other.
 */
export async function lockWards(
    transaction: Context,
    schoolId: string,
    studentIds: string[],
): Promise<void> {
    await lockStudents(transaction, schoolId, studentIds);
    await syncPickups(transaction, schoolId, studentIds);
}

/** Runs `work` in a transaction, with the wards of `input` locked and the actor's rights checked. */
export async function runFamilyTransaction<Result>(
    request: { context: Context; actor: Actor; input: ScopeInput },
    work: (transaction: Context, scope: FamilyScope) => Promise<Result>,
): Promise<Result> {
    const { context, actor, input } = request;
    const studentIds = 'studentId' in input ? [input.studentId] : [...new Set(input.studentIds)];
    assertUnrestricted(actor, studentIds);
    await consumeRateLimit(context, CHANGE_LIMIT, actor.userId);
    return runTransaction(context, async (transaction) => {
        // Rights are read after the locks, so a custody bar that committed meanwhile is seen.
        await lockWards(transaction, actor.schoolId, studentIds);
        const authority = await requireAuthority(transaction, actor, input.guardianId);
        const wards = studentIds.map((studentId) => requirePlannableWard(authority, studentId));
        return work(transaction, { ...authority, wards, studentIds });
    });
}
