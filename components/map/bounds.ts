import { getOffset, moveCoordinates, type Coordinates } from '../../contract/geo';

/** Keeps a route with one stop from filling the map with a few metres. */
const MIN_SPAN_METERS = 300;

type Bounds = { center: Coordinates; widthMeters: number; heightMeters: number };

export function getBounds(points: readonly Coordinates[]): Bounds {
    const [origin = { lat: 0, lng: 0 }] = points;
    const offsets = [origin, ...points].map((point) => getOffset(origin, point));
    const eastings = offsets.map(({ x }) => x);
    const northings = offsets.map(({ y }) => y);
    const [west, east] = [Math.min(...eastings), Math.max(...eastings)];
    const [south, north] = [Math.min(...northings), Math.max(...northings)];
    return {
        center: moveCoordinates(origin, { x: (west + east) / 2, y: (south + north) / 2 }),
        widthMeters: Math.max(east - west, MIN_SPAN_METERS),
        heightMeters: Math.max(north - south, MIN_SPAN_METERS),
    };
}
