import { z } from 'zod';

export const coordinatesSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Metres east and north. */
export type Vector = { x: number; y: number };

export const METERS_PER_DEGREE = 111_195;

export function getMetersPerLongitude(lat: number): number {
    return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** An equirectangular projection, which is accurate over the length of a bus route. */
export function getOffset(from: Coordinates, to: Coordinates): Vector {
    return {
        x: wrapLongitude(to.lng - from.lng) * getMetersPerLongitude((from.lat + to.lat) / 2),
        y: (to.lat - from.lat) * METERS_PER_DEGREE,
    };
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
    const { x, y } = getOffset(from, to);
    return Math.hypot(x, y);
}

/** The inverse of `getOffset`. */
export function moveCoordinates(from: Coordinates, { x, y }: Vector): Coordinates {
    const lat = from.lat + y / METERS_PER_DEGREE;
    return { lat, lng: wrapLongitude(from.lng + x / getMetersPerLongitude((from.lat + lat) / 2)) };
}

export function interpolateCoordinates(
    from: Coordinates,
    to: Coordinates,
    fraction: number,
): Coordinates {
    return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
    };
}

function wrapLongitude(degrees: number): number {
    return degrees - 360 * Math.round(degrees / 360);
}
