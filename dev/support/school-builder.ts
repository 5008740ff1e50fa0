import { randomUUID } from 'node:crypto';
import type { Role } from '../../contract/roles';
import { getLocalDate } from '../../contract/school-time';
import type { Context } from '../../server/src/context';
import { sql, type Sql } from '../../server/src/database/database';
import { listPickups, type NamedPickup } from '../../server/src/pickups/queries';
import { syncPickups } from '../../server/src/pickups/sync';
import { createSession } from '../../server/src/session/queries';
import { createApiCaller, type ApiCaller } from './api-client';

/** A signed-in user. `call` makes API requests as them. */
export type Person = {
    id: string;
    authId: string;
    schoolId: string;
    role: Role;
    name: string;
    email: string;
    token: string;
    call: ApiCaller;
};

export type BuiltStudent = { id: string; name: string };

export type SchoolOptions = {
    name?: string;
    timezone?: string;
    dismissalTime?: string;
    weekdays?: number[];
};

type PersonOptions = { name?: string; email?: string; phone?: string };
type ClassOptions = { label: string; teachers?: Person[]; dismissalTime?: string; teamId?: string };
type TeamOptions = { members: Person[]; name?: string; gate?: string; lead?: Person };
type StudentOptions = { name?: string; classId?: string; guardians?: Person[] };

const DEFAULT_NAME_BY_ROLE: Record<Role, string> = {
    guardian: 'Grace Okafor',
    staff: 'Sam Whitfield',
    admin: 'Alma Reyes',
    driver: 'Dev Kapoor',
};

/** Inserts a school's records directly, for the sample school and as the set-up of tests. */
export class SchoolBuilder {
    readonly id: string;
    readonly context: Context;
    readonly serverUrl: string;
    readonly timezone: string;

    constructor(context: Context, serverUrl: string, timezone: string, id: string = randomUUID()) {
        this.id = id;
        this.context = context;
        this.serverUrl = serverUrl;
        this.timezone = timezone;
    }

    static async create(
        context: Context,
        serverUrl: string,
        options: SchoolOptions = {},
    ): Promise<SchoolBuilder> {
        const {
            name = 'Alder Grove School',
            dismissalTime = '15:00',
            weekdays = [1, 2, 3, 4, 5],
        } = options;
        const school = new SchoolBuilder(
            context,
            serverUrl,
            options.timezone ?? 'America/New_York',
        );
        await context.database.query(sql`
            INSERT INTO schools (id, name, timezone, dismissal_time, weekdays, office_phone)
            VALUES (${school.id}, ${name}, ${school.timezone}, ${dismissalTime}, ${weekdays}, '+1 202 555 0100')
        `);
        return school;
    }

    getToday(): string {
        return getLocalDate(this.context.clock.now(), this.timezone);
    }

    /** Passing another person's `email` adds a role or school to that person's account. */
    async addPerson(role: Role, options: PersonOptions = {}): Promise<Person> {
        const { name = DEFAULT_NAME_BY_ROLE[role], phone = '+1 202 555 0142' } = options;
        const email = options.email ?? `${role}.${randomUUID().slice(0, 8)}@example.org`;
        const authId = await this.insertRow(sql`
            INSERT INTO accounts (email, name, phone) VALUES (${email}, ${name}, ${phone})
            ON CONFLICT (email) DO UPDATE SET name = excluded.name
        `);
        const id = await this.insertRow(sql`
            INSERT INTO users (auth_id, school_id, role, name, email, phone)
            VALUES (${authId}, ${this.id}, ${role}, ${name}, ${email}, ${phone})
        `);
        return this.signIn({ id, authId, schoolId: this.id, role, name, email });
    }

    /** Gives the person a new session, as on another device. */
    async signIn(person: Omit<Person, 'token' | 'call'>): Promise<Person> {
        const token = await createSession(this.context, person.authId, 'Sample device');
        const call = createApiCaller({ serverUrl: this.serverUrl, token, userId: person.id });
        return { ...person, token, call };
    }

    async addTeam({
        members,
        name = 'Front team',
        gate = 'Front gate',
        lead,
    }: TeamOptions): Promise<string> {
        const teamId = await this.insertRow(sql`
            INSERT INTO teams (school_id, name, gate, lead_id) VALUES (${this.id}, ${name}, ${gate}, ${lead?.id})
        `);
        await this.context.database.query(sql`
            INSERT INTO team_members (team_id, user_id)
            SELECT ${teamId}, unnest(${members.map(({ id }) => id)}::uuid[])
        `);
        return teamId;
    }

    async addClass({ label, teachers = [], dismissalTime, teamId }: ClassOptions): Promise<string> {
        const classId = await this.insertRow(sql`
            INSERT INTO classes (school_id, label, dismissal_time, team_id)
            VALUES (${this.id}, ${label}, ${dismissalTime}, ${teamId})
        `);
        await this.context.database.query(sql`
            INSERT INTO class_teachers (class_id, user_id)
            SELECT ${classId}, unnest(${teachers.map(({ id }) => id)}::uuid[])
        `);
        return classId;
    }

    /** The first of `guardians` is the primary one. */
    async addStudent({
        name = 'Maya Okafor',
        classId,
        guardians = [],
    }: StudentOptions = {}): Promise<BuiltStudent> {
        const id = await this.insertRow(sql`
            INSERT INTO students (school_id, name, class_id) VALUES (${this.id}, ${name}, ${classId})
        `);
        await this.context.database.query(sql`
            INSERT INTO guardian_links (student_id, guardian_id, relation, is_primary)
            SELECT ${id}, guardian_id, 'Parent', position = 1
            FROM unnest(${guardians.map((guardian) => guardian.id)}::uuid[]) WITH ORDINALITY links (guardian_id, position)
        `);
        await syncPickups(this.context, this.id, [id]);
        return { id, name };
    }

    /** Reads the student's pickup for today from the database. */
    async getPickup(student: Pick<BuiltStudent, 'id'>): Promise<NamedPickup> {
        const date = this.getToday();
        const [pickup] = await listPickups(
            this.context,
            sql`student_id = ${student.id} AND date = ${date}`,
        );
        if (!pickup) throw new Error(`Student ${student.id} has no pickup on ${date}`);
        return pickup;
    }

    private async insertRow(statement: Sql): Promise<string> {
        const { id } = await this.context.database.queryOne<{ id: string }>(
            sql`${statement} RETURNING id`,
        );
        return id;
    }
}
