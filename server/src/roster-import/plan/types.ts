import type { Role } from '../../../../contract/roles';
import type { EntryKind, PreviewEntry } from '../../../../contract/roster-import';

export type StudentValues = {
    id: string;
    name: string;
    classId: string | null;
    platformId: string | null;
};

export type UserValues = {
    id: string;
    role: Role;
    name: string;
    email: string | null;
    phone: string | null;
    platformId: string | null;
};

export type LinkKey = { studentId: string; guardianId: string };
export type ClassTeacherKey = { classId: string; userId: string };
export type SchoolClass = { id: string; label: string };

export type StoredStudent = StudentValues & {
    state: 'enrolled' | 'withdrawn_by_import' | 'withdrawn_by_office';
    isImported: boolean;
    hasRestriction: boolean;
};

export type StoredUser = UserValues & {
    isActive: boolean;
    /** Null until the person has joined. */
    accountEmail: string | null;
};

export type StoredLink = LinkKey & { isImported: boolean; isUnlinked: boolean };

/** Everything of a school's that a plan depends on. */
export type Snapshot = {
    platformSchoolId: string | null;
    classes: SchoolClass[];
    students: StoredStudent[];
    /** Active users first, then those who have joined. */
    users: StoredUser[];
    links: StoredLink[];
    classTeachers: (ClassTeacherKey & { isImported: boolean })[];
};

/** The rows that Apply writes. New records already have their ids. */
export type ImportPlan = {
    platformSchoolId: string | null;
    addedClasses: SchoolClass[];
    savedStudents: StudentValues[];
    withdrawnStudents: { id: string }[];
    savedUsers: UserValues[];
    /** Users whose platform id the roster now gives to another person. */
    detachedUsers: { id: string }[];
    addedLinks: (LinkKey & { relation: string; isPrimary: boolean })[];
    removedLinks: LinkKey[];
    addedClassTeachers: ClassTeacherKey[];
    removedClassTeachers: ClassTeacherKey[];
};

export type PreviewEntries = Record<EntryKind, PreviewEntry[]>;
