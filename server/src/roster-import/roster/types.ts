import type { PreviewEntry } from '../../../../contract/roster-import';

export type RosterAdult = {
    /** Where the source lists this person, such as "Row 12". */
    location: string;
    platformId: string | null;
    /** Null when the source gives only an e-mail address. */
    name: string | null;
    email: string | null;
    phone: string | null;
};

export type RosterLink = { guardian: RosterAdult; relation: string };

/** A contact who is no guardian. `reason` continues a sentence that starts with their name. */
export type ExcludedContact = Pick<RosterAdult, 'name' | 'email'> & { reason: string };

export type RosterStudent = {
    location: string;
    platformId: string | null;
    name: string;
    classLabel: string | null;
    /** Stands in for a class, such as "Grade 3". */
    gradeLabel: string | null;
    links: RosterLink[];
    excludedContacts: ExcludedContact[];
};

/** What any source says about one school. */
export type SchoolRoster = {
    orgKey: string;
    name: string | null;
    students: RosterStudent[];
    teachers: RosterAdult[];
    classTeachers: { classLabel: string; teacher: RosterAdult }[];
    /** Platform ids of students and guardians whom the source marks as having left. */
    departedPlatformIds: Set<string>;
    rejectedRows: PreviewEntry[];
    warnings: PreviewEntry[];
};
