import { getCalendars } from 'expo-localization';

/** The day on which the device's week starts. 0 is Sunday, where expo-localization counts from 1. */
export function getFirstWeekday(): number {
    return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
