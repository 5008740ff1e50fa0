import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '../../contract/notification';
import type { PickupMove } from '../../contract/pickup-status';
import { fetchersEndpoints } from '../../contract/fetchers';
import { plansEndpoints } from '../../contract/plans';
import type { BuiltStudent, Person, SchoolBuilder } from '../../dev/support/school-builder';
import { sql } from '../../server/src/database/database';
import { movePickups, type MoveRequest } from '../../server/src/pickups/move';
import { syncPickups } from '../../server/src/pickups/sync';
import { TEST_DATE } from './test-clock';

type FetcherOptions = { name?: string; relation?: string; fetcherId?: string; guardianId?: string };

/** Two guardians and their two children. */
export async function addFamily(school: SchoolBuilder) {
    const guardian = await school.addPerson('guardian');
    const coGuardian = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    const guardians = [guardian, coGuardian];
    const maya = await school.addStudent({ guardians });
    const leo = await school.addStudent({ name: 'Leo Okafor', guardians });
    return { guardian, coGuardian, maya, leo };
}

/** Links "Ngozi Adeyemi", who is on the roster and has never signed in. Returns her user id. */
export async function addUnjoinedGuardian(school: SchoolBuilder, student: BuiltStudent) {
    const { guardianId } = await school.context.database.queryOne<{ guardianId: string }>(sql`
        WITH guardian AS (
            INSERT INTO users (school_id, role, name, phone)
            VALUES (${school.id}, 'guardian', 'Ngozi Adeyemi', '+1 202 555 0177') RETURNING id
        )
        INSERT INTO guardian_links (student_id, guardian_id, relation)
        SELECT ${student.id}, id, 'Grandmother' FROM guardian
        RETURNING guardian_id
    `);
    return guardianId;
}

/** Adds a fetcher, or edits the one with `options.fetcherId`. Returns the id. */
export async function approveFetcher(
    caller: Person,
    students: BuiltStudent[],
    options: FetcherOptions & { kind?: 'approved' | 'cab'; photoId?: string } = {},
) {
    const { fetcherId = randomUUID() } = options;
    await caller.call(fetchersEndpoints.saveFetcher, {
        name: 'Ruth Bello',
        relation: 'Grandmother',
        kind: 'approved',
        studentIds: students.map(({ id }) => id),
        ...options,
        fetcherId,
    });
    return fetcherId;
}

export function arrangeFetcher(
    guardian: Person,
    students: BuiltStudent[],
    fetcherId: string,
    date = TEST_DATE,
) {
    const studentIds = students.map(({ id }) => id);
    return guardian.call(plansEndpoints.arrangePickup, {
        studentIds,
        date,
        mode: 'fetcher',
        fetcherId,
    });
}

/** Returns the picker's fetcher id. */
export async function arrangePicker(
    caller: Person,
    students: BuiltStudent[],
    options: FetcherOptions & { date?: string } = {},
) {
    const { fetcherId = randomUUID() } = options;
    await caller.call(plansEndpoints.arrangeOneTimePicker, {
        name: 'Ana Ruiz',
        relation: 'Neighbour',
        date: TEST_DATE,
        studentIds: students.map(({ id }) => id),
        ...options,
        fetcherId,
    });
    return fetcherId;
}

/** Puts the student on a new route, "Route 7", and makes the bus their default. */
export async function assignBus(school: SchoolBuilder, student: BuiltStudent) {
    const driver = await school.addPerson('driver');
    await school.context.database.query(sql`
        WITH route AS (
            INSERT INTO routes (school_id, name, driver_id, vehicle)
            VALUES (${school.id}, 'Route 7', ${driver.id}, 'Bus 12') RETURNING id
        )
        UPDATE students SET route_id = (TABLE route), default_mode = 'bus' WHERE id = ${student.id}
    `);
    await syncPickups(school.context, school.id, [student.id]);
}

export async function setChangeCutoff(school: SchoolBuilder, timeOfDay: string) {
    await school.context.database.query(
        sql`UPDATE schools SET change_cutoff_time = ${timeOfDay} WHERE id = ${school.id}`,
    );
}

/** Makes one status move as the server would. */
export async function moveStudent(
    school: SchoolBuilder,
    student: BuiltStudent,
    move: PickupMove,
    options: Partial<MoveRequest> = {},
) {
    const { id, date } = await school.getPickup(student);
    await movePickups(school.context, {
        move,
        schoolId: school.id,
        date,
        pickupIds: [id],
        actorId: null,
        ...options,
    });
}

/** Oldest first. Without `kind`, it lists every kind. */
export async function listNotificationBodies(
    school: SchoolBuilder,
    person: Pick<Person, 'id'>,
    kind?: NotificationKind,
) {
    const rows = await school.context.database.query<{ body: string; kind: NotificationKind }>(
        sql`SELECT body, kind FROM notifications WHERE user_id = ${person.id} ORDER BY sequence`,
    );
    return rows.filter((row) => !kind || row.kind === kind).map(({ body }) => body);
}

export function arrangeMode(
    caller: Person,
    student: BuiltStudent,
    mode: 'guardian' | 'bus' | 'walk',
    options: { date?: string; guardianId?: string } = {},
) {
    return caller.call(plansEndpoints.arrangePickup, {
        studentIds: [student.id],
        date: TEST_DATE,
        mode,
        ...options,
    });
}

/** A family in which Maya rides the bus, at a school whose change cut-off is 08:30. */
export async function addRiderPastCutoff(school: SchoolBuilder) {
    const family = await addFamily(school);
    await assignBus(school, family.maya);
    await setChangeCutoff(school, '08:30');
    return { ...family, admin: await school.addPerson('admin') };
}
