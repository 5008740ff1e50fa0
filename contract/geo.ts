import { z } from 'zod';

export const coordinatesSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Metres east and north. */
export type Vector = { x: number; y: number };

const METERS_PER_DEGREE = 111_195;

/** An equirectangular projection, which is accurate over the length of a bus route. */
export function getOffset(from: Coordinates, to: Coordinates): Vector {
    const longitudeScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
    return {
        x: wrapLongitude(to.lng - from.lng) * METERS_PER_DEGREE * longitudeScale,
        y: (to.lat - from.lat) * METERS_PER_DEGREE,
    };
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
    const { x, y } = getOffset(from, to);
    return Math.hypot(x, y);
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
