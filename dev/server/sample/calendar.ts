import { schoolEndpoints } from '../../../contract/school';
import { addDays } from '../../../contract/school-time';
import type { NewSample } from './types';

/** Both periods are over a week ahead, after the sample's arranged pickups. */
export async function seedCalendar({ school, logins: { admin } }: NewSample): Promise<void> {
    const today = school.getToday();
    await admin.call(schoolEndpoints.saveCalendarPeriod, {
        startDate: addDays(today, 9),
        endDate: addDays(today, 9),
        kind: 'half_day',
        label: 'Parent and teacher conferences',
        dismissalTime: '12:00',
    });
    await admin.call(schoolEndpoints.saveCalendarPeriod, {
        startDate: addDays(today, 19),
        endDate: addDays(today, 23),
        kind: 'holiday',
        label: 'Mid-term break',
        dismissalTime: null,
    });
}
