import type { z } from 'zod';
import type { ClientEvent } from '../../../contract/realtime';
import type { Context } from '../context';
import { parseInput } from '../http/input';
import {
    assertAccessDeclared,
    authenticateActor,
    type Actor,
    type Credentials,
} from '../session/authenticate';

export type EventHandler = {
    event: ClientEvent;
    handle: (context: Context, credentials: Credentials, rawInput: unknown) => Promise<unknown>;
};

/** Each event is authenticated again, exactly as an HTTP request is. */
export function defineEventHandler<Input extends z.ZodType, Output extends z.ZodType>(
    event: ClientEvent<Input, Output>,
    handler: (request: {
        context: Context;
        actor: Actor;
        input: z.output<Input>;
    }) => Promise<z.input<Output>>,
): EventHandler {
    assertAccessDeclared(event.name, event.access);
    return {
        event,
        handle: async (context, credentials, rawInput) => {
            const actor = await authenticateActor(context, credentials, event.access);
            const input = parseInput(event.input, rawInput);
            return event.output.parse(await handler({ context, actor, input }));
        },
    };
}
