import type { z } from 'zod';
import type { ErrorBody } from './errors';
import type { MessageEvents } from './messages';
import type { UserNotification } from './notification';
import type { Pickup } from './pickups';
import type { Role } from './roles';
import type { RunEvents } from './runs';

/** A kind of data that a client refetches when `data:changed` names it. */
export type Topic =
    | 'account'
    | 'car_line'
    | 'emergencies'
    | 'invites'
    | 'messages'
    | 'notices'
    | 'notifications'
    | 'passes'
    | 'people'
    | 'pickups'
    | 'plans'
    | 'roster_import'
    | 'runs'
    | 'school';

export type PickupUpdate = Pick<Pickup, 'studentId' | 'status' | 'outcome' | 'updatedAt'> & {
    pickupId: string;
    /** A guardian's own stored notification of this change. */
    notification?: UserNotification;
};

/** Payloads of the events that the server emits, by event name. */
export type ServerEvents = MessageEvents &
    RunEvents & {
        'pickup:update': PickupUpdate;
        /** What staff get for several moves close together, so that a bell is not 1,500 events. */
        'pickup:batch': PickupUpdate[];
        'notification:new': UserNotification;
        /** `studentIds` narrows the change for clients that hold a whole roster. */
        'data:changed': { topics: Topic[]; studentIds?: string[] };
        emergency: { emergencyId: string; pickupId: string; studentId: string };
    };

/** An event that clients emit, with the arguments `(actingUserId, input, acknowledge)`. */
export type ClientEvent<
    Input extends z.ZodType = z.ZodType,
    Output extends z.ZodType = z.ZodType,
> = {
    name: string;
    access: readonly Role[];
    input: Input;
    output: Output;
};

export type Acknowledgement<Output> = { output: Output } | { error: ErrorBody };

export function defineClientEvent<Input extends z.ZodType, Output extends z.ZodType>(
    event: ClientEvent<Input, Output>,
): ClientEvent<Input, Output> {
    return event;
}
