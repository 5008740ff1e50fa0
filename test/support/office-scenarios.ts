import { randomUUID } from 'node:crypto';
import type { ClassForm } from '../../contract/classes';
import { custodyEndpoints } from '../../contract/custody';
import { peopleEndpoints, type NewPerson } from '../../contract/people';
import type { Topic } from '../../contract/realtime';
import { studentEndpoints, type StudentForm } from '../../contract/students';
import type { TeamForm } from '../../contract/teams';
import { wardsEndpoints } from '../../contract/wards';
import type { BuiltStudent, Person, SchoolBuilder } from '../../dev/support/school-builder';
import { addFamily } from './family-scenarios';
import type { connectTestSocket } from './test-socket';

/** An admin, and a family of two guardians and two children. */
export async function addOffice(school: SchoolBuilder) {
    return { admin: await school.addPerson('admin'), ...(await addFamily(school)) };
}

export function buildStudentForm(fields: Partial<StudentForm> = {}): StudentForm {
    return {
        studentId: randomUUID(),
        name: 'Ada Okafor',
        classId: null,
        teamId: null,
        platformStudentId: null,
        defaultMode: 'guardian',
        ...fields,
    };
}

export function buildNewPerson(fields: Partial<NewPerson> = {}): NewPerson {
    return {
        userId: randomUUID(),
        role: 'staff',
        name: 'Nora Castellanos',
        email: null,
        phone: null,
        ...fields,
    };
}

export function buildClassForm(fields: Partial<ClassForm> = {}): ClassForm {
    return {
        classId: randomUUID(),
        label: '2 Maple',
        teacherIds: [],
        dismissalTime: null,
        ...fields,
    };
}

export function buildTeamForm(fields: Partial<TeamForm> = {}): TeamForm {
    return {
        teamId: randomUUID(),
        name: 'Garden team',
        gate: 'Garden gate',
        leadId: null,
        memberIds: [],
        classIds: [],
        studentIds: [],
        ...fields,
    };
}

export function getStudentRecord(admin: Person, student: Pick<BuiltStudent, 'id'>) {
    return admin.call(studentEndpoints.getStudent, { studentId: student.id });
}

export function linkGuardian(
    admin: Person,
    student: BuiltStudent,
    guardian: Pick<Person, 'id'>,
    primary = false,
) {
    return admin.call(studentEndpoints.linkGuardian, {
        studentId: student.id,
        guardianId: guardian.id,
        relation: 'Parent',
        primary,
    });
}

export function renamePerson(admin: Person, person: Person, name: string) {
    return admin.call(peopleEndpoints.updatePerson, {
        userId: person.id,
        name,
        email: person.email,
        phone: null,
    });
}

export async function liftRestrictions(admin: Person, student: BuiltStudent) {
    const { restrictions } = await getStudentRecord(admin, student);
    for (const { id } of restrictions) {
        await admin.call(custodyEndpoints.liftRestriction, { restrictionId: id });
    }
}

export async function listWardNames(guardian: Person) {
    const wards = await guardian.call(wardsEndpoints.listWards);
    return wards.map(({ name }) => name).sort();
}

export function hasReceivedTopic(
    socket: Awaited<ReturnType<typeof connectTestSocket>>,
    topic: Topic,
) {
    return socket.getPayloads('data:changed').some(({ topics }) => topics.includes(topic));
}
