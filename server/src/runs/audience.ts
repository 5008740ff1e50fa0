import type { Context } from '../context';
import { rooms, type Room } from '../realtime/commands';
import { listRestrictedStaff, listRiderGuardians, type RiderGuardian } from './rider-queries';
import type { RunRow } from './run-queries';

type RunKey = Pick<RunRow, 'schoolId' | 'routeId' | 'date'>;

/** The only guardians who may see the vehicle: those who may collect a child who is aboard. */
export async function listAboardGuardians(context: Context, run: RunKey): Promise<RiderGuardian[]> {
    const guardians = await listRiderGuardians(context, run);
    return guardians.filter(({ status }) => status === 'on_bus');
}

export function listGuardianRooms(guardians: readonly RiderGuardian[]): Room[] {
    return guardians.map(({ guardianId }) => rooms.forUser(guardianId));
}

export async function listRestrictedStaffRooms(context: Context, run: RunKey): Promise<Room[]> {
    const staff = await listRestrictedStaff(context, run);
    return staff.map(({ userId }) => rooms.forUser(userId));
}

export async function invalidateRun(context: Context, run: RunKey): Promise<void> {
    const guardianRooms = listGuardianRooms(await listAboardGuardians(context, run));
    const schoolRooms = [rooms.forStaff(run.schoolId), rooms.forDrivers(run.schoolId)];
    context.realtime.invalidate([...schoolRooms, ...guardianRooms], ['runs']);
}
