import { getLocales } from 'expo-localization';
import { Info } from 'luxon';
import type { Pickup } from '../../contract/pickups';
import type { Formatters } from './formatting';

/** "Chess club until 4:30 PM", or "Dismissal at 3:00 PM". */
export function formatDismissal(
    { clubName, dismissalAt }: Pick<Pickup, 'clubName' | 'dismissalAt'>,
    { formatTime }: Formatters,
): string {
    return `${clubName ? `${clubName} until` : 'Dismissal at'} ${formatTime(dismissalAt)}`;
}

/** An ISO weekday, where Monday is 1, in the device's locale. */
export function formatWeekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
    return Info.weekdays(length, { locale: getLocales()[0].languageTag })[weekday - 1] ?? '';
}
