import { addMinutes, getLocalDate } from '../../../contract/school-time';
import type { Context } from '../context';
import type { Actor } from '../session/authenticate';

const MAX_CLOCK_DRIFT_MINUTES = 2;

/** Returns the message that refuses `deviceTime`, or null when it is today and not in the future. */
export function findDeviceTimeProblem(
    { clock }: Context,
    { timezone, today }: Actor,
    deviceTime: string,
): string | null {
    const instant = new Date(deviceTime);
    if (instant > addMinutes(clock.now(), MAX_CLOCK_DRIFT_MINUTES)) {
        return "The time of this action is in the future. Check the device's clock.";
    }
    const isToday = [0, MAX_CLOCK_DRIFT_MINUTES, -MAX_CLOCK_DRIFT_MINUTES].some(
        (driftMinutes) => getLocalDate(addMinutes(instant, driftMinutes), timezone) === today,
    );
    return isToday ? null : 'This was done on another day, so it can no longer be saved.';
}
