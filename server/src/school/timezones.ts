import { ApiError } from '../../../contract/errors';
import { getLocalDate } from '../../../contract/school-time';
import { listTimezoneNames } from '../../../contract/timezone-names';
import type { Context } from '../context';
import { createFieldError } from '../http/errors';
import type { Actor } from '../session/authenticate';
import { hasPickupsInProgress, listDatabaseTimezones } from './queries';

const GEOGRAPHIC_ZONE_PATTERN =
    /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export async function listSelectableTimezones(
    context: Pick<Context, 'database'>,
): Promise<string[]> {
    const names = await listDatabaseTimezones(context);
    return names.filter((name) => GEOGRAPHIC_ZONE_PATTERN.test(name));
}

/**
 * Returns the canonical name of `timezone`. A name that PostgreSQL lacks would fail the sweeps of
 * every school, and Hermes on iOS throws for US/Eastern, Etc/GMT+5 and other aliases.
 */
export async function resolveTimezone(
    context: Pick<Context, 'database'>,
    timezone: string,
): Promise<string> {
    const icuName = new Intl.DateTimeFormat('en-US', { timeZone: timezone }).resolvedOptions()
        .timeZone;
    const acceptedNames = ['UTC', ...(await listSelectableTimezones(context))];
    const resolvedName = listTimezoneNames(icuName).find((name) => acceptedNames.includes(name));
    if (resolvedName) return resolvedName;
    const message = `The time zone ${timezone} is not supported. Choose a nearby city's.`;
    throw createFieldError('timezone', message);
}

/** A change of today's date would hide children who are clocked in under the previous date. */
export async function assertTimezoneChangeIsSafe(
    context: Context,
    { schoolId, today }: Actor,
    timezone: string,
): Promise<void> {
    if (getLocalDate(context.clock.now(), timezone) === today) return;
    if (!(await hasPickupsInProgress(context, schoolId, today))) return;
    const message =
        'It is another date in that time zone. Change it once every child has left for today.';
    throw new ApiError('conflict', message, { timezone: message });
}
