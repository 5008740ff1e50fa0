import { randomUUID } from 'node:crypto';
import { classEndpoints } from '../../../contract/classes';
import { ApiError } from '../../../contract/errors';
import { peopleEndpoints, type SchoolPerson } from '../../../contract/people';
import { isStaffRole } from '../../../contract/roles';
import { studentEndpoints, type StudentRecord } from '../../../contract/students';
import { teamEndpoints } from '../../../contract/teams';
import type { MemoryApi } from './memory-api';

function requireRecord<Item extends { id: string }>(records: Item[], id: string) {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new ApiError('not_found', 'This was not found.');
    return record;
}

export function registerOfficeHandlers(api: MemoryApi) {
    const { school, people, students } = api.state;
    const staff = people.staff.user;
    const schoolClass = { id: randomUUID(), label: '2 Maple' };
    const team = { id: randomUUID(), name: 'Front team', gate: 'Front gate' };

    function listPeople(): SchoolPerson[] {
        return Object.values(people)
            .map(({ user, account }) => ({
                ...user,
                email: account.email,
                active: true,
                hasJoined: true,
                wards: user.role === 'guardian' ? [...students] : [],
            }))
            .sort((first, second) => first.name.localeCompare(second.name));
    }

    function listStudents(): StudentRecord[] {
        const guardian = requireRecord(listPeople(), people.guardian.user.id);
        return [...students]
            .sort((first, second) => first.name.localeCompare(second.name))
            .map((student) => ({
                ...student,
                schoolId: school.id,
                classId: schoolClass.id,
                teamId: null,
                teamName: team.name,
                platformStudentId: null,
                routeId: null,
                routeName: null,
                defaultMode: 'guardian',
                withdrawnAt: null,
                guardianNames: [guardian.name],
                guardians: [
                    {
                        ...guardian,
                        studentId: student.id,
                        guardianId: guardian.id,
                        relation: 'Parent',
                        primary: true,
                        access: 'collects',
                    },
                ],
                siblings: students.filter((other) => other !== student),
                hasCustodyRestriction: false,
                restrictions: [],
            }));
    }

    api.handle(studentEndpoints.listStudents, listStudents);
    api.handle(studentEndpoints.getStudent, ({ studentId }) =>
        requireRecord(listStudents(), studentId),
    );
    api.handle(peopleEndpoints.listPeople, ({ role }) =>
        listPeople().filter((person) => !role || person.role === role),
    );
    api.handle(peopleEndpoints.listStaff, () =>
        listPeople().filter(({ role }) => isStaffRole(role)),
    );
    api.handle(peopleEndpoints.getPerson, ({ userId }) => requireRecord(listPeople(), userId));
    api.handle(classEndpoints.listClasses, () => [
        {
            ...schoolClass,
            dismissalTime: null,
            teamId: team.id,
            teamName: team.name,
            teachers: [staff],
            studentCount: students.length,
        },
    ]);
    api.handle(teamEndpoints.listTeams, () => [
        {
            ...team,
            schoolId: school.id,
            leadId: null,
            memberIds: [staff.id],
            members: [staff],
            classes: [schoolClass],
            students: [],
        },
    ]);
}
