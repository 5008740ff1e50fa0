import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import { canMove, type PickupMove, type PickupStatus } from '../../../contract/pickup-status';
import {
    isAboard,
    runEndpoints,
    type RiderAction,
    type RiderState,
    type Run,
    type RunDetail,
} from '../../../contract/runs';
import { TEST_DATE } from '../../support/test-clock';
import { registerRouteHandlers } from './bus-routes';
import type { MemoryApi } from './memory-api';

const RIDER_STATE_BY_STATUS: Partial<Record<PickupStatus, RiderState>> = {
    on_bus: 'aboard',
    arrived_home: 'dropped',
};

/** Holds at most one route, which `saveRoute` creates, and its run for today. */
export function registerBusHandlers(api: MemoryApi) {
    const { people, students, movePickup } = api.state;
    const routes = registerRouteHandlers(api);
    const appliedActionIds = new Set<string>();
    const run: Pick<Run, 'id' | 'status' | 'location' | 'delayMinutes' | 'isLocationDenied'> = {
        id: randomUUID(),
        status: 'not_started',
        location: null,
        delayMinutes: null,
        isLocationDenied: false,
    };

    function listRuns(): RunDetail[] {
        return routes.map((route) => ({
            ...route,
            ...run,
            routeId: route.id,
            routeName: route.name,
            date: TEST_DATE,
            startedAt: null,
            endedAt: null,
            driverPhone: people.driver.user.phone,
            isOnOtherDevice: false,
            riders: route.riders.map((rider) => {
                const student = students.find(({ id }) => id === rider.studentId)!;
                const { id: pickupId, status } = student.pickup;
                const state = RIDER_STATE_BY_STATUS[status] ?? 'expected';
                return {
                    ...rider,
                    pickupId,
                    status,
                    state,
                    clubName: null,
                    movedAt: null,
                    restrictedNames: [],
                };
            }),
        }));
    }

    function applyAction(
        { actionId, pickupId, deviceTime }: RiderAction,
        move: PickupMove,
        optionalMoves: PickupMove[] = [],
    ) {
        if (appliedActionIds.has(actionId)) return;
        const { pickup } = students.find((student) => student.pickup.id === pickupId)!;
        for (const optionalMove of optionalMoves) {
            if (canMove(pickup.status, optionalMove))
                movePickup(pickupId, optionalMove, { deviceTime });
        }
        movePickup(pickupId, move, { deviceTime });
        appliedActionIds.add(actionId);
        run.status = 'active';
    }

    api.handle(runEndpoints.listRuns, listRuns);
    api.handle(runEndpoints.listDriverRuns, listRuns);
    api.handle(runEndpoints.startRun, () => {
        run.status = 'active';
    });
    api.handle(runEndpoints.endRun, () => {
        if (listRuns()[0]!.riders.some(isAboard))
            throw new ApiError('conflict', 'A child is still on board.');
        Object.assign(run, { status: 'ended', location: null });
    });
    api.handle(runEndpoints.boardRider, (action) =>
        applyAction(action, 'board', ['clock_in', 'dismiss']),
    );
    api.handle(runEndpoints.dropRider, (action) => applyAction(action, 'drop'));
    api.handle(runEndpoints.reportDelay, ({ delayMinutes }) => {
        run.delayMinutes = delayMinutes;
    });
    api.handle(runEndpoints.sendPing, ({ lat, lng, at }) => {
        if (run.status !== 'active') throw new ApiError('conflict', 'This run is not under way.');
        Object.assign(run, { location: { lat, lng, at, etas: [] }, isLocationDenied: false });
        return { isAccepted: true };
    });
    api.handle(runEndpoints.reportLocationDenied, () => {
        Object.assign(run, { location: null, isLocationDenied: true });
    });
    api.handle(runEndpoints.getWardRide, ({ studentId }) => {
        const [detail] = listRuns();
        const rider = detail?.riders
            .filter(isAboard)
            .find((aboard) => aboard.studentId === studentId);
        return { ride: rider ? { run: detail!, stopId: rider.stopId, isUnmet: false } : null };
    });
}
