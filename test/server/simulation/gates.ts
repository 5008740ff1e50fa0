import pMap from 'p-map';
import { carLineEndpoints } from '../../../contract/car-line';
import { classroomEndpoints } from '../../../contract/classroom';
import { wardsEndpoints } from '../../../contract/wards';
import { signOutWalker } from '../../support/attendance-scenarios';
import { arrangePicker } from '../../support/family-scenarios';
import {
    getOwnQr,
    raiseEmergency,
    releaseCard,
    releaseEmergency,
    requireCard,
    verifyHolder,
    verifyQr,
} from '../../support/gate-scenarios';
import { CONCURRENCY, type Family, type Gate } from './population';

/** Follows the server's queue, so a car that is missing from it leaves a child unreleased. */
async function clearQueue({ name, staff }: Gate, families: Family[]) {
    const { entries } = await staff.call(carLineEndpoints.getCarLine);
    for (const { holderName, calls } of entries.filter(({ gate }) => gate === name)) {
        const family = families.find(({ primaryGuardian }) => primaryGuardian.name === holderName)!;
        const pickupIds = calls.map(({ pickupId }) => pickupId);
        for (const { teacher, pickupId } of family.students) {
            await teacher.call(classroomEndpoints.markSent, { pickupId, sentTo: name });
        }
        const card = requireCard(await verifyQr(staff, await getOwnQr(family.primaryGuardian)));
        await releaseCard(staff, card, { pickupIds });
    }
}

export async function runCarLines(gates: Gate[], families: Family[]) {
    await pMap(
        families,
        ({ primaryGuardian, gate }) =>
            primaryGuardian.call(carLineEndpoints.joinCarLine, { gate: gate.name }),
        CONCURRENCY,
    );
    await pMap(gates, (gate) => clearQueue(gate, families));
}

export async function signOutWalkers(families: Family[]) {
    for (const { gate, students } of families) {
        await pMap(students, ({ pickupId }) => signOutWalker(gate.staff, pickupId));
    }
}

export async function releaseToPickers(families: Family[]) {
    for (const { gate, primaryGuardian, students, studentIds } of families) {
        const fetcherId = await arrangePicker(primaryGuardian, students);
        const card = await verifyHolder(gate.staff, primaryGuardian, { fetcherId });
        await releaseCard(gate.staff, card);
        await pMap(studentIds, (studentId) =>
            primaryGuardian.call(wardsEndpoints.confirmArrival, { studentId }),
        );
    }
}

export async function releaseByEmergency(families: Family[]) {
    for (const { gate, students } of families) {
        const student = students[0]!;
        await releaseEmergency(gate.staff, await raiseEmergency(student.teacher, student));
    }
}
