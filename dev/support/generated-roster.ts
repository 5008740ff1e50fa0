import { stringify } from 'csv-stringify/sync';
import type { OneRosterData } from './oneroster-server';

const CLASS_SIZE = 25;
const CHILD_NAMES = 'Aiko Bruno Céline Darius Esme Farid Greta Hugo Imani Jonas Kavya'.split(' ');
const ADULT_NAMES =
    'Lena Marco Nadia Oscar Paloma Quentin Rosa Stefan Tara Umar Vera Wei Yara'.split(' ');
const FAMILY_NAMES =
    'Abara Bergström Calloway Delgado Eze Fontaine Gallagher Horvat Ibrahim Jansen Kimura Laurent Moreau Novak Oyelaran Petrov Quinn'.split(
        ' ',
    );

type GeneratedPerson = { sourcedId: string; givenName: string; familyName: string };
type GeneratedAdult = GeneratedPerson & { email: string };

export type GeneratedStudent = GeneratedPerson & {
    classLabel: string;
    teacher: GeneratedAdult;
    guardians: GeneratedAdult[];
};

function pickName(names: string[], index: number): string {
    return names[index % names.length] ?? '';
}

function generateAdult(sourcedId: string, nameIndex: number, familyIndex: number): GeneratedAdult {
    const givenName = pickName(ADULT_NAMES, nameIndex);
    const email = `${givenName}.${sourcedId}@example.org`.toLowerCase();
    return { sourcedId, givenName, familyName: pickName(FAMILY_NAMES, familyIndex), email };
}

/** The same fictitious students on every call. Each has two parents, and two in three a sibling. */
export function generateStudents(studentCount: number): GeneratedStudent[] {
    const classCount = Math.ceil(studentCount / CLASS_SIZE);
    return Array.from({ length: studentCount }, (_, index) => {
        const familyIndex = Math.floor((index * 2) / 3);
        const classIndex = index % classCount;
        return {
            sourcedId: `S${1000 + index}`,
            givenName: pickName(CHILD_NAMES, index),
            familyName: pickName(FAMILY_NAMES, familyIndex),
            classLabel: `Room ${classIndex + 1}`,
            teacher: generateAdult(`T${classIndex}`, classIndex, classIndex + 5),
            guardians: [familyIndex * 2, familyIndex * 2 + 1].map((guardianIndex) =>
                generateAdult(`G${guardianIndex}`, guardianIndex, familyIndex),
            ),
        };
    });
}

function formatName({ givenName, familyName }: GeneratedPerson): string {
    return `${givenName} ${familyName}`;
}

export function toSpreadsheetRows(students: GeneratedStudent[]): string[][] {
    const headers = [
        'Student ID',
        'Student name',
        'Class',
        'Teacher',
        'Teacher e-mail',
        'Parent 1 name',
        'Parent 1 e-mail',
        'Parent 2 name',
        'Parent 2 e-mail',
    ];
    const rows = students.map((student) => [
        student.sourcedId,
        formatName(student),
        student.classLabel,
        ...[student.teacher, ...student.guardians].flatMap((adult) => [
            formatName(adult),
            adult.email,
        ]),
    ]);
    return [headers, ...rows];
}

export function toCsvFile(students: GeneratedStudent[]): Buffer {
    return Buffer.from(stringify(toSpreadsheetRows(students)));
}

export function toOneRosterData(students: GeneratedStudent[]): OneRosterData {
    const school = { sourcedId: 'alder-grove' };
    const usersById = new Map<string, object>();
    const classesById = new Map<string, object>();
    const enrollmentsByUserId = new Map<string, object>();

    for (const { classLabel, teacher, guardians, ...student } of students) {
        const agents = guardians.map(({ sourcedId }) => ({ sourcedId }));
        const users = [
            { ...student, role: 'student', agents },
            { ...teacher, role: 'teacher' },
            ...guardians.map((guardian) => ({ ...guardian, role: 'parent' })),
        ];
        for (const user of users)
            usersById.set(user.sourcedId, { ...user, status: 'active', orgs: [school] });
        classesById.set(classLabel, {
            sourcedId: classLabel,
            title: classLabel,
            classType: 'homeroom',
            school,
        });
        for (const { sourcedId } of [student, teacher]) {
            enrollmentsByUserId.set(sourcedId, {
                sourcedId: `E${sourcedId}`,
                user: { sourcedId },
                class: { sourcedId: classLabel },
            });
        }
    }
    return {
        orgs: [{ ...school, name: 'Alder Grove School', type: 'school', status: 'active' }],
        users: [...usersById.values()],
        classes: [...classesById.values()],
        enrollments: [...enrollmentsByUserId.values()],
    };
}
