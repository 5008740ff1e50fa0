import type { Departure } from '../../../contract/refusals';
import { sql } from '../database/database';

export type DepartureColumns = {
    /** Null while the child is at school. */
    departure: Departure | null;
    /** The verification or emergency by which the child was released. */
    releaseSourceId: string | null;
};

/** The `DepartureColumns` of the row aliased `pickups`, for a select list. */
export const DEPARTURE_COLUMNS = sql`
    (SELECT source_id FROM releases WHERE pickup_id = pickups.id AND undone_at IS NULL) AS release_source_id,
    CASE WHEN pickups.released_at IS NOT NULL THEN json_build_object(
        'at', pickups.released_at,
        'staffName', coalesce((SELECT name FROM users WHERE id = pickups.released_by), 'the school'),
        'detail', coalesce(
            (
                SELECT concat_ws(' at ', 'with ' || collector_name, nullif(gate, ''))
                FROM releases WHERE pickup_id = pickups.id AND undone_at IS NULL
            ),
            CASE WHEN pickups.outcome = 'walked_home' THEN 'on foot' ELSE 'on the bus' END
        )
    ) END AS departure`;
