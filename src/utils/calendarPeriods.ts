import type { IconName } from '../../components/ui/Icon';
import type { DayMark } from '../../components/ui/MonthCalendar';
import type { CalendarPeriod } from '../../contract/school';
import { addDays } from '../../contract/school-time';

export const MARKS_BY_CALENDAR_KIND: Record<CalendarPeriod['kind'], DayMark & { icon: IconName }> =
    {
        holiday: { label: 'Holiday', tone: 'danger', icon: 'calendar-remove' },
        half_day: { label: 'Half day', tone: 'info', icon: 'clock-fast' },
    };

export function buildDayMarks(periods: CalendarPeriod[]): Record<string, DayMark> {
    const marksByDate: Record<string, DayMark> = {};
    for (const { startDate, endDate, kind } of periods) {
        for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
            marksByDate[date] = MARKS_BY_CALENDAR_KIND[kind];
        }
    }
    return marksByDate;
}
