import { ApiError } from '../../../contract/errors';
import { getLocalDate } from '../../../contract/school-time';
import type { Context } from '../context';
import type { Actor } from '../session/authenticate';
import { hasPickupsInProgress, listDatabaseTimezones } from './queries';

const GEOGRAPHIC_ZONE_PATTERN =
    /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export async function listSelectableTimezones(context: Context): Promise<string[]> {
    const names = await listDatabaseTimezones(context);
    return names.filter((name) => GEOGRAPHIC_ZONE_PATTERN.test(name));
}

/** Returns PostgreSQL's spelling. A zone that it lacks would fail the sweeps of every school. */
export async function resolveTimezone(
    context: Pick<Context, 'database'>,
    timezone: string,
): Promise<string> {
    const names = await listDatabaseTimezones(context);
    const resolvedName = names.find((name) => name.toLowerCase() === timezone.toLowerCase());
    if (resolvedName) return resolvedName;
    const message = `The database does not know the time zone ${timezone}. Choose another name for it.`;
    throw new ApiError('invalid_input', message, { timezone: message });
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
