import { getLocales } from 'expo-localization';
import type { Pickup } from '../../contract/pickups';
import type { PlannableWard } from '../../contract/plans';
import { addDays } from '../../contract/school-time';
import type { Formatters } from './formatting';

const ANY_SUNDAY = '2023-01-01';

/** "Chess club until 4:30 PM", or "Dismissal at 3:00 PM". */
export function formatDismissal(
    { clubName, dismissalAt }: Pick<Pickup, 'clubName' | 'dismissalAt'>,
    { formatTime }: Formatters,
): string {
    return `${clubName ? `${clubName} until` : 'Dismissal at'} ${formatTime(dismissalAt)}`;
}

/** An ISO weekday, where Monday is 1, in the device's locale. */
export function formatWeekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
    const date = new Date(addDays(ANY_SUNDAY, weekday));
    return date.toLocaleDateString(getLocales()[0].languageTag, {
        weekday: length,
        timeZone: 'UTC',
    });
}

/** What a weekday with no mode of its own comes to. It mirrors the server's `resolve_plan`. */
export function getDefaultPlan(
    { defaultMode, routeName }: PlannableWard,
    hasClub: boolean,
): Pick<Pickup, 'mode' | 'collectorName'> {
    const lacksRide = routeName === null ? defaultMode === 'bus' : hasClub;
    if (lacksRide || defaultMode === 'guardian') return { mode: 'guardian', collectorName: null };
    return { mode: defaultMode, collectorName: routeName };
}
