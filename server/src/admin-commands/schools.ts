import { parseArgs } from 'node:util';
import { z } from 'zod';
import { nameSchema, timeOfDaySchema } from '../../../contract/fields';
import { INVITE_VALIDITY_DAYS } from '../../../contract/invites';
import { timezoneSchema, WEEKDAY_NAMES } from '../../../contract/school';
import { parseTimeOfDay } from '../../../contract/school-time';
import type { School } from '../../../contract/session';
import type { Context } from '../context';
import { createDatabase, createPool } from '../database/database';
import { createInvite } from '../invites/issue';
import { migrateDatabase } from '../migrate';
import { findSchools, insertSchool } from '../school/queries';
import { resolveTimezone } from '../school/timezones';
import { parseOption } from './command';
import { parseWeekdays } from './weekdays';

type CommandContext = Pick<Context, 'database' | 'clock'>;

const typedTimeSchema = z.string().transform(parseTimeOfDay).pipe(timeOfDaySchema);
const typedTimezoneSchema = z
    .string()
    .transform((text) => text.trim().replaceAll(' ', '_'))
    .pipe(timezoneSchema);

async function withMigratedDatabase(
    work: (context: CommandContext) => Promise<string>,
): Promise<string> {
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error('DATABASE_URL is required.');
    const pool = createPool(databaseUrl, 1);
    try {
        await migrateDatabase(databaseUrl);
        return await work({ database: createDatabase(pool), clock: { now: () => new Date() } });
    } finally {
        await pool.end();
    }
}

async function issueAdminInvite(context: CommandContext, school: School): Promise<string> {
    const { code } = await createInvite(context, { schoolId: school.id, role: 'admin' });
    const dayNames = school.weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
    return [
        `School:       ${school.name} (${school.id})`,
        `Dismissal:    ${school.dismissalTime} ${school.timezone} on ${dayNames.join(', ')}`,
        `Admin invite: ${code}`,
        '',
        `Sign in to the app and enter the invite. It works once, within ${INVITE_VALIDITY_DAYS} days.`,
    ].join('\n');
}

export async function createSchool(args: string[]): Promise<string> {
    const { values } = parseArgs({
        args,
        options: {
            name: { type: 'string' },
            timezone: { type: 'string' },
            dismissal: { type: 'string' },
            weekdays: { type: 'string', default: 'mon-fri' },
        },
    });
    const name = parseOption('name', nameSchema, values.name);
    const typedTimezone = parseOption('timezone', typedTimezoneSchema, values.timezone);
    const dismissalTime = parseOption('dismissal', typedTimeSchema, values.dismissal);
    const weekdays = parseWeekdays(values.weekdays);

    return withMigratedDatabase(async (context) => {
        if ((await findSchools(context, name)).length > 0) {
            throw new Error(
                `A school named "${name}" exists. Use invite-admin, or another --name.`,
            );
        }
        const timezone = await resolveTimezone(context, typedTimezone);
        const school = await insertSchool(context, { name, timezone, dismissalTime, weekdays });
        return issueAdminInvite(context, school);
    });
}

export async function inviteAdmin(args: string[]): Promise<string> {
    const { values } = parseArgs({ args, options: { school: { type: 'string' } } });
    const idOrName = parseOption('school', nameSchema, values.school);

    return withMigratedDatabase(async (context) => {
        const schools = await findSchools(context, idOrName);
        const [school] = schools;
        if (!school) throw new Error(`No school has the name or id "${idOrName}".`);
        if (schools.length > 1) {
            const ids = schools.map(({ id }) => id).join(', ');
            throw new Error(
                `Several schools are named "${idOrName}". Pass one of these ids: ${ids}`,
            );
        }
        return issueAdminInvite(context, school);
    });
}
