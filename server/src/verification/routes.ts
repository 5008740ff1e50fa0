import { verificationEndpoints as endpoints } from '../../../contract/verification';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { assignMiss, liftPinLock } from './lockout';
import { matchCode } from './match';
import { findGateStudent, listOwnGates, lockStudentPickup } from './queries';
import { rejectVerification } from './reject';
import { releasePickups } from './release';
import { resolveQrCode } from './resolve-code';
import { verifyPin } from './verify-pin';

export const verificationRoutes = [
    defineRoute(endpoints.verifyQr, async ({ context, actor, input }) =>
        matchCode(context, actor, 'qr', await resolveQrCode(context, actor, input.code)),
    ),

    defineRoute(endpoints.verifyPin, ({ context, actor, input }) =>
        runTransaction(context, (transaction) => verifyPin(transaction, actor, input)),
    ),

    defineRoute(endpoints.assignAttempt, ({ context, actor, input }) =>
        runTransaction(context, async (transaction) => {
            const pickup = await lockStudentPickup(transaction, actor, input.studentId);
            return { isPinLocked: await assignMiss(transaction, actor, input.attemptId, pickup) };
        }),
    ),

    defineRoute(endpoints.releasePickups, ({ context, actor, input }) =>
        releasePickups(context, actor, input),
    ),

    defineRoute(endpoints.rejectVerification, ({ context, actor, input }) =>
        rejectVerification(context, actor, input.verificationId, input.reason),
    ),

    defineRoute(endpoints.listOwnGates, ({ context, actor }) =>
        listOwnGates(context, actor.userId),
    ),

    defineRoute(endpoints.getGateStudent, async ({ context, actor, input }) =>
        requireFound(await findGateStudent(context, actor, input.studentId), 'student'),
    ),

    defineRoute(endpoints.liftPinLock, ({ context, actor, input }) =>
        runTransaction(context, async (transaction) => {
            const pickup = await lockStudentPickup(transaction, actor, input.studentId);
            await liftPinLock(transaction, actor, pickup);
        }),
    ),
];
