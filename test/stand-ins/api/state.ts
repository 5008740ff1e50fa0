import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import {
    canMove,
    PICKUP_MOVES,
    type CancelOutcome,
    type PickupMove,
} from '../../../contract/pickup-status';
import type { Pickup, PickupEvent } from '../../../contract/pickups';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Role } from '../../../contract/roles';
import type { Account, School, User } from '../../../contract/session';
import {
    createTestClock,
    TEST_DATE,
    TEST_TIMEZONE,
    toTestTimestamp,
} from '../../support/test-clock';

export type MemoryState = ReturnType<typeof createMemoryState>;

function createPerson(school: School, role: Role, name: string) {
    const authId = randomUUID();
    const phone = '+1 202 555 0142';
    const user: User = {
        id: randomUUID(),
        authId,
        schoolId: school.id,
        role,
        name,
        phone,
        photoUrl: null,
        pushToken: null,
        biometricEnabled: false,
        deletionRequestedAt: null,
    };
    const email = `${role}@example.org`;
    const account: Account = {
        authId,
        sessionId: randomUUID(),
        revocationKey: randomUUID(),
        email,
        name,
        phone,
        users: [user],
        schools: [school],
    };
    return { user, account, token: randomUUID() as string };
}

function createStudent(name: string) {
    const id = randomUUID();
    const pickup: Pickup = {
        id: randomUUID(),
        studentId: id,
        date: TEST_DATE,
        status: 'scheduled',
        outcome: null,
        mode: 'guardian',
        planSource: 'default',
        fetcherId: null,
        routeId: null,
        collectorName: null,
        clubName: null,
        dismissalAt: toTestTimestamp('15:00'),
        codeExpiresAt: toTestTimestamp('17:00'),
        planChangedAt: null,
        releasedBy: null,
        releasedAt: null,
        emergency: false,
        emergencyReason: null,
        updatedAt: toTestTimestamp('00:00'),
    };
    return { id, name, classLabel: '2 Maple', photoUrl: null, pickup, events: [] as PickupEvent[] };
}

/** One school with one person in each role, and two students who are the guardian's wards. */
export function createMemoryState(onPickupUpdate: (update: PickupUpdate) => void) {
    const clock = createTestClock();
    const school: School = {
        id: randomUUID(),
        name: 'Alder Grove School',
        timezone: TEST_TIMEZONE,
        platformSchoolId: null,
        dismissalTime: '15:00',
        weekdays: [1, 2, 3, 4, 5],
        officePhone: '+1 202 555 0100',
        changeCutoffTime: null,
        lateAfterMinutes: 30,
    };
    const people = {
        guardian: createPerson(school, 'guardian', 'Grace Okafor'),
        staff: createPerson(school, 'staff', 'Sam Whitfield'),
        admin: createPerson(school, 'admin', 'Alma Reyes'),
        driver: createPerson(school, 'driver', 'Dev Kapoor'),
    };
    const students = [createStudent('Maya Okafor'), createStudent('Leo Okafor')] as const;

    /** Throws the real server's 404 and 409. */
    function movePickup(
        pickupId: string,
        move: PickupMove,
        {
            outcome = null,
            deviceTime = null,
        }: { outcome?: CancelOutcome | null; deviceTime?: string | null } = {},
    ) {
        const student = students.find(({ pickup }) => pickup.id === pickupId);
        if (!student) throw new ApiError('not_found', 'This pickup was not found.');
        const { pickup, events } = student;
        if (!canMove(pickup.status, move))
            throw new ApiError('conflict', `${student.name} is already ${pickup.status}.`);
        const status = PICKUP_MOVES[move].to;
        const updatedAt = new Date(
            Math.max(clock.now().getTime(), Date.parse(pickup.updatedAt) + 1),
        ).toISOString();
        events.push({
            id: events.length,
            pickupId,
            move,
            fromStatus: pickup.status,
            toStatus: status,
            outcome,
            actorId: null,
            actorName: null,
            reason: null,
            detail: null,
            deviceTime,
            serverTime: updatedAt,
        });
        Object.assign(pickup, { status, outcome, updatedAt });
        const update = { pickupId, studentId: student.id, status, outcome, updatedAt };
        onPickupUpdate(update);
        return update;
    }

    return { clock, school, people, students, movePickup };
}
