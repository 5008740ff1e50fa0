import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, dateSchema, emptySchema, idSchema, nameSchema } from './fields';
import { coordinatesSchema } from './geo';
import { STAFF_ROLES } from './roles';

const MAX_STOP_COUNT = 60;
const MAX_ASSIGNED_COUNT = 200;

/** A contracted cab with a driver account is a route too. */
export const routeKindSchema = z.enum(['bus', 'cab']);
export type RouteKind = z.infer<typeof routeKindSchema>;

export const stopSchema = coordinatesSchema.extend({
    id: idSchema,
    /** The stop's index in the route's `stops`. */
    order: z.number(),
    label: z.string(),
});
export type Stop = z.infer<typeof stopSchema>;

export const busRouteSchema = z.object({
    id: idSchema,
    schoolId: idSchema,
    name: z.string(),
    kind: routeKindSchema,
    driverId: idSchema,
    driverName: z.string(),
    isDriverActive: z.boolean(),
    vehicle: z.string(),
    stops: z.array(stopSchema),
    riderCount: z.number(),
});
export type BusRoute = z.infer<typeof busRouteSchema>;

const assignedRiderSchema = z.object({
    studentId: idSchema,
    name: z.string(),
    classLabel: z.string().nullable(),
    photoUrl: z.string().nullable(),
    stopId: idSchema.nullable(),
    mustBeMet: z.boolean(),
});
export type AssignedRider = z.infer<typeof assignedRiderSchema>;

/** A null driver or vehicle is the route's usual one. */
const substitutionSchema = z.object({
    date: dateSchema,
    driverId: idSchema.nullable(),
    driverName: z.string().nullable(),
    vehicle: z.string().nullable(),
});
export type Substitution = z.infer<typeof substitutionSchema>;

const routeDetailSchema = busRouteSchema.extend({
    riders: z.array(assignedRiderSchema),
    /** From today on. */
    substitutions: z.array(substitutionSchema),
});
export type RouteDetail = z.infer<typeof routeDetailSchema>;

const vehicleSchema = createTextSchema(60).min(1, 'Enter the vehicle, such as Bus 12.');
const routeInputSchema = z.object({ routeId: idSchema });
const riderInputSchema = routeInputSchema.extend({ studentId: idSchema });

export const stopFieldsSchema = coordinatesSchema.extend({ stopId: idSchema, label: nameSchema });
export type StopFields = z.infer<typeof stopFieldsSchema>;

const stopListSchema = z
    .array(stopFieldsSchema)
    .min(1, 'Add at least one stop.')
    .max(MAX_STOP_COUNT, `A route can have at most ${MAX_STOP_COUNT} stops.`)
    .refine(
        (stops) => new Set(stops.map(({ stopId }) => stopId)).size === stops.length,
        'A stop is listed twice.',
    );

export const routeFieldsSchema = z.object({
    name: nameSchema,
    kind: routeKindSchema,
    driverId: z.uuid('Choose a driver.').toLowerCase(),
    vehicle: vehicleSchema,
    /** In driving order. */
    stops: stopListSchema,
});

export const assignmentFieldsSchema = z.object({
    studentIds: z
        .array(idSchema)
        .min(1, 'Choose at least one student.')
        .max(MAX_ASSIGNED_COUNT, `Choose at most ${MAX_ASSIGNED_COUNT} students at a time.`),
    /** Left out, each student keeps their own setting. */
    mustBeMet: z.boolean().optional(),
});

export const substitutionFieldsSchema = z.object({
    date: dateSchema,
    driverId: idSchema.nullable(),
    vehicle: vehicleSchema.nullable(),
});

export const busRouteEndpoints = {
    listRoutes: defineEndpoint({
        method: 'GET',
        path: '/routes',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(busRouteSchema),
    }),
    getRoute: defineEndpoint({
        method: 'GET',
        path: '/routes/:routeId',
        access: ['admin'],
        input: routeInputSchema,
        output: routeDetailSchema,
    }),
    /** Creates or replaces a route. The device makes the ids of a new route and of new stops. */
    saveRoute: defineEndpoint({
        method: 'PUT',
        path: '/routes/:routeId',
        access: ['admin'],
        input: routeInputSchema.extend(routeFieldsSchema.shape),
        output: z.void(),
    }),
    /** Its riders go back to being collected by a guardian. */
    deleteRoute: defineEndpoint({
        method: 'DELETE',
        path: '/routes/:routeId',
        access: ['admin'],
        input: routeInputSchema,
        output: z.void(),
    }),
    /** Puts students on this route and stop, and makes the route their default way home. */
    assignRiders: defineEndpoint({
        method: 'POST',
        path: '/routes/:routeId/riders',
        access: ['admin'],
        input: routeInputSchema.extend({
            stopId: z.uuid('Choose a stop.').toLowerCase(),
            ...assignmentFieldsSchema.shape,
        }),
        output: z.void(),
    }),
    removeRider: defineEndpoint({
        method: 'DELETE',
        path: '/routes/:routeId/riders/:studentId',
        access: ['admin'],
        input: riderInputSchema,
        output: z.void(),
    }),
    /** Names another driver or vehicle for one date. Two nulls restore the usual ones. */
    setSubstitution: defineEndpoint({
        method: 'PUT',
        path: '/routes/:routeId/substitutions/:date',
        access: ['admin'],
        input: routeInputSchema.extend(substitutionFieldsSchema.shape),
        output: z.void(),
    }),
};
