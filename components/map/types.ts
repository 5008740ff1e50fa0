import type { RouteKind, Stop } from '../../contract/bus-routes';
import type { RunLocation } from '../../contract/runs';

export type MapViewProps = {
    kind: RouteKind;
    stops: readonly Stop[];
    /** The vehicle's position, if it is known. */
    location?: RunLocation | null;
    /** Greys the vehicle out, because its position is old. */
    isStale?: boolean;
    /** The viewer's own stop. */
    highlightedStopId?: string | null;
};
