import { toInstant } from '../../contract/school-time';

/** A Wednesday. Tests never depend on the real date, hour or time zone. */
export const TEST_DATE = '2027-02-03';
export const TEST_TIMEZONE = 'America/New_York';

/** The ISO timestamp of the school's `timeOfDay` on `TEST_DATE`. */
export function toTestTimestamp(timeOfDay: string) {
    return toInstant(TEST_DATE, timeOfDay, TEST_TIMEZONE).toISOString();
}

/** Starts at 09:00 on `TEST_DATE` and runs at real speed until it is frozen. */
export function createTestClock() {
    let baseTime = toInstant(TEST_DATE, '09:00', TEST_TIMEZONE).getTime();
    let runningSince: number | null = Date.now();

    const now = () => new Date(baseTime + (runningSince === null ? 0 : Date.now() - runningSince));

    return {
        now,
        /** Sets the school's wall-clock time, and lets the clock run. */
        setTime(timeOfDay: string, date = TEST_DATE, timezone = TEST_TIMEZONE) {
            baseTime = toInstant(date, timeOfDay, timezone).getTime();
            runningSince = Date.now();
        },
        advanceSeconds(secondCount: number) {
            baseTime += secondCount * 1000;
        },
        freezeAt(instant = now()) {
            baseTime = instant.getTime();
            runningSince = null;
        },
    };
}
