import { wardsEndpoints } from '../../../contract/wards';
import { defineRoute } from '../http/route';
import { listAccountWards } from './queries';
import { confirmArrival, listWardEvents } from './rules';

export const wardRoutes = [
    defineRoute(wardsEndpoints.listWards, ({ context, actor }) =>
        listAccountWards(context, actor.authId),
    ),
    defineRoute(wardsEndpoints.listWardEvents, ({ context, actor, input }) =>
        listWardEvents(context, actor, input.studentId),
    ),
    defineRoute(wardsEndpoints.confirmArrival, ({ context, actor, input }) =>
        confirmArrival(context, actor, input.studentId),
    ),
];
