import { randomUUID } from 'node:crypto';
import { attendanceEndpoints } from '../../contract/attendance';
import { correctionEndpoints } from '../../contract/corrections';
import { plansEndpoints } from '../../contract/plans';
import type { BuiltStudent, Person, SchoolBuilder } from '../../dev/support/school-builder';
import { listPickupEvents } from '../../server/src/pickups/queries';

/** A teacher on the Front gate's team, their class, and one student with a guardian. */
export async function addClassroom(school: SchoolBuilder) {
    const teacher = await school.addPerson('staff');
    const guardian = await school.addPerson('guardian');
    const teamId = await school.addTeam({ members: [teacher] });
    const classId = await school.addClass({ label: '2 Maple', teachers: [teacher], teamId });
    const student = await school.addStudent({ classId, guardians: [guardian] });
    const { id: pickupId } = await school.getPickup(student);
    return { teacher, guardian, classId, student, pickupId };
}

export function buildClockIn(school: SchoolBuilder, pickupIds: string[]) {
    return {
        pickupIds,
        actionId: randomUUID(),
        deviceTime: school.context.clock.now().toISOString(),
    };
}

export async function clockIn(school: SchoolBuilder, staff: Person, students: BuiltStudent[]) {
    const pickups = await Promise.all(students.map((student) => school.getPickup(student)));
    const pickupIds = pickups.map(({ id }) => id);
    return staff.call(attendanceEndpoints.clockIn, buildClockIn(school, pickupIds));
}

export function markAbsent(staff: Person, pickupId: string) {
    return staff.call(attendanceEndpoints.cancelPickup, {
        pickupId,
        actionId: randomUUID(),
        outcome: 'absent',
    });
}

/** Resolves with false when `person` has nothing to undo on the pickup. */
export async function undoLastMove(person: Person, pickupId: string) {
    const [correction] = await person.call(correctionEndpoints.listCorrections, { pickupId });
    if (!correction) return false;
    await person.call(correctionEndpoints.undoMove, {
        pickupId,
        eventId: correction.eventId,
        reason: 'Tapped by mistake',
    });
    return true;
}

/** Gives consent and plans today's walk home. */
export async function arrangeWalk(school: SchoolBuilder, guardian: Person, student: BuiltStudent) {
    await guardian.call(plansEndpoints.giveWalkerConsent, { studentId: student.id });
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [student.id],
        date: school.getToday(),
        mode: 'walk',
    });
}

export function signOutWalker(staff: Person, pickupId: string) {
    return staff.call(attendanceEndpoints.signOutWalker, { pickupId, actionId: randomUUID() });
}

export async function listMoves(school: SchoolBuilder, pickupId: string) {
    const events = await listPickupEvents(school.context, [pickupId]);
    return events.map(({ move }) => move);
}
