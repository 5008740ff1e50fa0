import { ALL_ROLES } from '../../../contract/roles';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/database/database';
import { SchoolBuilder } from '../../support/school-builder';
import { seedBus } from './bus';
import { seedCalendar } from './calendar';
import { seedCarLine } from './car-line';
import { seedCustody } from './custody';
import { seedHistory } from './history';
import { seedMessages } from './messages';
import { seedPasses } from './passes';
import { SECOND_BELL_MINUTES, seedPeople } from './people';
import { seedPlans } from './plans';
import type { Sample } from './types';

const SEED_STEPS = [
    seedCalendar,
    seedCustody,
    seedPlans,
    seedPasses,
    seedBus,
    seedMessages,
    seedCarLine,
    seedHistory,
];

type StoredSample = Omit<Sample, 'school'> & { schoolId: string; timezone: string };

/** A restart keeps the sample, and what was done in it, for as long as it is still mid-dismissal. */
async function findCurrentSample(context: Context, serverUrl: string): Promise<Sample | undefined> {
    const stored = await context.database.queryFirst<StoredSample>(sql`
        SELECT school_id, timezone, logins, hints
        FROM sample_schools JOIN schools ON schools.id = school_id
        WHERE expires_at > ${context.clock.now()}
    `);
    if (!stored) return undefined;
    const { schoolId, timezone, logins, hints } = stored;
    const school = new SchoolBuilder(context, serverUrl, timezone, schoolId);
    for (const role of ALL_ROLES) logins[role] = await school.signIn(logins[role]);
    return { school, logins, hints };
}

/** Earlier samples are closed, not deleted: nothing here drops data from a developer's database. */
async function retireSamples({ database }: Context): Promise<void> {
    await database.query(sql`
        WITH retired AS (DELETE FROM sample_schools RETURNING school_id),
        closed AS (UPDATE schools SET weekdays = '{}' WHERE id IN (TABLE retired))
        UPDATE users SET active = false WHERE school_id IN (TABLE retired)
    `);
}

async function createSample(context: Context, serverUrl: string): Promise<Sample> {
    await retireSamples(context);
    const sample = await seedPeople(context, serverUrl);
    await context.database.query(
        sql`INSERT INTO sample_schools (school_id) VALUES (${sample.school.id})`,
    );
    for (const seed of SEED_STEPS) await seed(sample);
    await context.database.query(sql`
        UPDATE sample_schools
        SET logins = ${JSON.stringify(sample.logins)}, hints = ${sample.hints},
            expires_at = ${addMinutes(context.clock.now(), SECOND_BELL_MINUTES - 10)}
    `);
    return sample;
}

export async function openSample(
    context: Context,
    serverUrl: string,
    isFresh: boolean,
): Promise<Sample> {
    await context.database.query(sql`
        CREATE TABLE IF NOT EXISTS sample_schools (school_id uuid, logins jsonb, hints text[], expires_at timestamptz)
    `);
    const currentSample = isFresh ? undefined : await findCurrentSample(context, serverUrl);
    return currentSample ?? createSample(context, serverUrl);
}
