import { addMinutes, getLocalTime } from '../../../contract/school-time';
import type { Context } from '../../../server/src/context';
import { movePickups } from '../../../server/src/pickups/move';
import { findAfternoonTimezone } from '../../support/afternoon-timezone';
import { SchoolBuilder, type BuiltStudent, type Person } from '../../support/school-builder';
import type { NewSample, SampleFamily } from './types';

export const SECOND_BELL_MINUTES = 90;

const AWAITING_NAMES = [
    ['Sofia Marchetti', 'Elena Marchetti'],
    ['Noah Lindqvist', 'Erik Lindqvist'],
    ['Priya Raman', 'Anand Raman'],
    ['Mateo Álvarez', 'Lucía Álvarez'],
    ['Hana Sato', 'Yuki Sato'],
    ['Oliver Brennan', 'Fiona Brennan'],
    ['Zainab Hussain', 'Farah Hussain'],
    ['Ethan Nguyen', 'Linh Nguyen'],
    ['Chloé Dubois', 'Marc Dubois'],
    ['Isaac Mensah', 'Abena Mensah'],
] as const;

const SCHEDULED_NAMES = [
    ['Amelia Kowalski', 'Marta Kowalski'],
    ['Jun Park', 'Min-seo Park'],
    ['Layla Haddad', 'Omar Haddad'],
    ['Theo Papadakis', 'Irene Papadakis'],
    ['Ruby Thompson', 'Carl Thompson'],
    ['Arjun Mehta', 'Nisha Mehta'],
    ['Freya Olsen', 'Anders Olsen'],
    ['Diego Santos', 'Camila Santos'],
] as const;

function buildEmail(name: string): string {
    return `${name
        .normalize('NFKD')
        .replace(' ', '.')
        .replace(/[^\w.]/g, '')
        .toLowerCase()}@example.org`;
}

function addNamedPerson(
    school: SchoolBuilder,
    role: Person['role'],
    name: string,
): Promise<Person> {
    return school.addPerson(role, { name, email: buildEmail(name) });
}

async function addFamilies(
    school: SchoolBuilder,
    classId: string,
    names: readonly (readonly [string, string])[],
): Promise<SampleFamily[]> {
    const families: SampleFamily[] = [];
    for (const [name, guardianName] of names) {
        const guardian = await addNamedPerson(school, 'guardian', guardianName);
        families.push({
            guardian,
            student: await school.addStudent({ name, classId, guardians: [guardian] }),
        });
    }
    return families;
}

async function dismissStudents(
    school: SchoolBuilder,
    teacher: Person,
    students: BuiltStudent[],
): Promise<void> {
    const pickups = await Promise.all(students.map((student) => school.getPickup(student)));
    const request = {
        schoolId: school.id,
        date: school.getToday(),
        pickupIds: pickups.map(({ id }) => id),
    };
    const deviceTime = addMinutes(school.context.clock.now(), -20).toISOString();
    await movePickups(school.context, {
        ...request,
        move: 'clock_in',
        actorId: teacher.id,
        deviceTime,
    });
    await movePickups(school.context, { ...request, move: 'dismiss', actorId: null });
}

export async function seedPeople(context: Context, serverUrl: string): Promise<NewSample> {
    const now = context.clock.now();
    const timezone = findAfternoonTimezone(now);
    const school = await SchoolBuilder.create(context, serverUrl, {
        timezone,
        dismissalTime: getLocalTime(now, timezone),
        weekdays: [1, 2, 3, 4, 5, 6, 7],
    });
    const logins = {
        guardian: await addNamedPerson(school, 'guardian', 'Grace Okafor'),
        staff: await addNamedPerson(school, 'staff', 'Sam Whitfield'),
        admin: await addNamedPerson(school, 'admin', 'Alma Reyes'),
        driver: await addNamedPerson(school, 'driver', 'Dev Kapoor'),
    };
    const coGuardian = await addNamedPerson(school, 'guardian', 'Daniel Okafor');
    const secondTeacher = await addNamedPerson(school, 'staff', 'Nora Castellanos');

    const awaitingClassId = await school.addClass({
        label: '2 Maple',
        teachers: [logins.staff],
        teamId: await school.addTeam({ members: [logins.staff, logins.admin], lead: logins.staff }),
    });
    const scheduledClassId = await school.addClass({
        label: '5 Cedar',
        teachers: [logins.staff, secondTeacher],
        dismissalTime: getLocalTime(addMinutes(now, SECOND_BELL_MINUTES), timezone),
        teamId: await school.addTeam({
            name: 'Garden team',
            gate: 'Garden gate',
            members: [secondTeacher],
        }),
    });

    const addWard = (name: string, classId: string): Promise<BuiltStudent> =>
        school.addStudent({ name, classId, guardians: [logins.guardian, coGuardian] });
    const wards = {
        maya: await addWard('Maya Okafor', awaitingClassId),
        leo: await addWard('Leo Okafor', awaitingClassId),
        tobi: await addWard('Tobi Adeyemi', awaitingClassId),
        ada: await addWard('Ada Okafor', scheduledClassId),
    };
    const awaitingFamilies = await addFamilies(school, awaitingClassId, AWAITING_NAMES);
    const scheduledFamilies = await addFamilies(school, scheduledClassId, SCHEDULED_NAMES);
    const classmates = awaitingFamilies.map(({ student }) => student);
    await dismissStudents(school, logins.staff, [wards.maya, wards.leo, wards.tobi, ...classmates]);

    return { school, logins, hints: [], wards, coGuardian, awaitingFamilies, scheduledFamilies };
}
