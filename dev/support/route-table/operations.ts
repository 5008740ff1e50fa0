import type { Endpoint } from '../../../contract/endpoint';
import type { ClientEvent } from '../../../contract/realtime';
import { features } from '../../../server/src/features';

/** Anything that a client can invoke. */
export type Operation = Endpoint | ClientEvent;

export const ENDPOINTS = features.flatMap(({ routes = [] }) =>
    routes.map(({ endpoint }) => endpoint),
);

export const CLIENT_EVENTS = features.flatMap(({ eventHandlers = [] }) =>
    eventHandlers.map(({ event }) => event),
);

export const OPERATIONS: Operation[] = [...ENDPOINTS, ...CLIENT_EVENTS];

export function isEndpoint(operation: Operation): operation is Endpoint {
    return 'method' in operation;
}

export function getOperationName(operation: Operation): string {
    return isEndpoint(operation) ? `${operation.method} ${operation.path}` : operation.name;
}
