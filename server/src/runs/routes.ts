import { ApiError } from '../../../contract/errors';
import { locationPingEvent, runEndpoints, type LocationPing } from '../../../contract/runs';
import type { Context } from '../context';
import { defineRoute } from '../http/route';
import { defineEventHandler } from '../realtime/event-handler';
import type { Actor } from '../session/authenticate';
import {
    endRun,
    isOnOtherDevice,
    moveRunToDevice,
    reportDelay,
    startRun,
    withDriverRun,
} from './lifecycle';
import { recordLocationDenial, recordPing } from './pings';
import { performRiderAction } from './rider-actions';
import { boardRule, dropRule, takeBackRider, unmetRule } from './rider-rules';
import { findWardRide, listTodayRuns } from './views';

function handlePing(request: {
    context: Context;
    actor: Actor;
    input: LocationPing;
}): Promise<{ isAccepted: boolean }> {
    return withDriverRun(request, async (transaction, run) => {
        if (isOnOtherDevice(run, request.actor)) {
            throw new ApiError('conflict', 'This run is on another device.');
        }
        return { isAccepted: await recordPing(transaction, run, request.input) };
    });
}

export const runEventHandlers = [defineEventHandler(locationPingEvent, handlePing)];

export const runRoutes = [
    defineRoute(runEndpoints.listRuns, ({ context, actor }) => listTodayRuns(context, actor)),
    defineRoute(runEndpoints.listDriverRuns, ({ context, actor }) => listTodayRuns(context, actor)),
    defineRoute(runEndpoints.getWardRide, async ({ context, actor, input }) => ({
        ride: await findWardRide(context, actor, input.studentId),
    })),

    defineRoute(runEndpoints.startRun, (request) =>
        withDriverRun(request, async (transaction, run) => {
            await moveRunToDevice(transaction, run, request.actor);
            await startRun(transaction, run);
        }),
    ),
    defineRoute(runEndpoints.endRun, (request) => withDriverRun(request, endRun)),
    defineRoute(runEndpoints.reportDelay, (request) =>
        withDriverRun(request, (transaction, run) =>
            reportDelay(transaction, run, request.input.delayMinutes),
        ),
    ),

    defineRoute(runEndpoints.boardRider, (request) => performRiderAction(request, boardRule)),
    defineRoute(runEndpoints.dropRider, (request) => performRiderAction(request, dropRule)),
    defineRoute(runEndpoints.reportUnmet, (request) => performRiderAction(request, unmetRule)),
    defineRoute(runEndpoints.takeBackRider, ({ context, actor, input }) =>
        takeBackRider(context, actor, input),
    ),

    defineRoute(runEndpoints.sendPing, handlePing),
    defineRoute(runEndpoints.reportLocationDenied, (request) =>
        withDriverRun(request, recordLocationDenial),
    ),
];
