import { emailSchema, phoneSchema } from '../../../../contract/fields';
import { AdultIndex } from './adult-index';
import { isSameName } from './names';
import type { RosterAdult, RosterLink, SchoolRoster } from './types';
import { RowError, truncateText } from './values';

/** What offices type where a form demands an address. Such addresses are shared by many families. */
const PLACEHOLDER_EMAIL_PATTERN = /^(none|no[._-]?e?mail|no[._-]?reply|na|unknown)@/;

/** An adult as the source gives them, with contact details not yet validated. */
export type AdultMention = Omit<RosterAdult, 'email' | 'phone'> & { email: string; phone: string };

/** Keeps one link to each guardian, and drops a mention without an address if another has that name. */
function removeRepeatedLinks(links: RosterLink[]): RosterLink[] {
    return links.filter(({ guardian }, index) =>
        links.every(({ guardian: other }, otherIndex) => {
            if (other === guardian) return index <= otherIndex;
            if (guardian.email || !isSameName(other.name, guardian.name)) return true;
            return !other.email && index < otherIndex;
        }),
    );
}

/** Collects one school's roster from any source. */
export class RosterBuilder {
    readonly roster: SchoolRoster;
    private readonly guardianIndex: AdultIndex;
    private readonly teacherIndex: AdultIndex;

    constructor(orgKey: string, name: string | null) {
        this.roster = {
            orgKey,
            name,
            students: [],
            teachers: [],
            classTeachers: [],
            departedPlatformIds: new Set(),
            rejectedRows: [],
            warnings: [],
        };
        this.guardianIndex = new AdultIndex(this.roster.warnings);
        this.teacherIndex = new AdultIndex(this.roster.warnings);
    }

    /** Runs `read`, and records a `RowError` that it throws as a rejected row. */
    readRow<Result>(location: string, read: () => Result): Result | undefined {
        try {
            return read();
        } catch (error) {
            if (!(error instanceof RowError)) throw error;
            this.roster.rejectedRows.push({ title: location, detail: error.message });
            return undefined;
        }
    }

    addWarning(title: string, detail: string): void {
        this.roster.warnings.push({ title, detail });
    }

    /** Returns undefined for a guardian who has neither a name nor a valid address. */
    addGuardian(mention: AdultMention): RosterAdult | undefined {
        const adult = this.parseAdult(mention);
        return adult && this.guardianIndex.addMention(adult);
    }

    addTeacher(mention: AdultMention): RosterAdult | undefined {
        const adult = this.parseAdult(mention);
        const teacher = adult && this.teacherIndex.addMention(adult);
        if (teacher && !this.roster.teachers.includes(teacher)) this.roster.teachers.push(teacher);
        return teacher;
    }

    build(): SchoolRoster {
        for (const student of this.roster.students)
            student.links = removeRepeatedLinks(student.links);
        return this.roster;
    }

    private parseAdult(mention: AdultMention): RosterAdult | undefined {
        const email = this.parseEmail(mention);
        if (!mention.name && !email) return undefined;
        return { ...mention, email, phone: this.parsePhone(mention) };
    }

    /** Accepts the forms that a mail program copies: `mailto:` and `Name <address>`. */
    private parseEmail({ email: text, location }: AdultMention): string | null {
        if (!text) return null;
        const email = emailSchema.safeParse(text.replace(/^mailto:|^[^<@]*<|>$/gi, '')).data;
        if (email && !PLACEHOLDER_EMAIL_PATTERN.test(email)) return email;
        this.addWarning(
            location,
            `“${truncateText(text)}” is not one person’s e-mail address, and is left out.`,
        );
        return null;
    }

    private parsePhone({ phone: text, location }: AdultMention): string | null {
        if (!text) return null;
        if (phoneSchema.safeParse(text).success && !/\de\+\d/i.test(text)) return text;
        this.addWarning(
            location,
            `“${truncateText(text)}” is not a phone number, and is left out.`,
        );
        return null;
    }
}
