import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Run, RunDetail, RunLocation, WardRide } from '../contract/runs';
import { getWardRide, listRuns } from '../src/services/runsApi';
import { useApiQuery } from './use-api-query';
import { useServerEvent } from './use-server-event';

function pickNewer(first: RunLocation | null | undefined, second: RunLocation): RunLocation {
    return first && Date.parse(first.at) >= Date.parse(second.at) ? first : second;
}

export function useSchoolRuns(): UseQueryResult<RunDetail[]> {
    return useApiQuery(listRuns, {}, { topics: ['runs', 'pickups', 'pickup_status'] });
}

/** `ride` is null unless the ward is aboard and this guardian may see the vehicle. */
export function useWardRide(
    studentId: string,
    userId?: string,
): UseQueryResult<{ ride: WardRide | null }> {
    return useApiQuery(
        getWardRide,
        { studentId },
        { userId, topics: ['runs', 'pickups', 'pickup_status'] },
    );
}

/** The newest of the run's fetched position and its `run:location` events. */
export function useRunLocation(run: Run | undefined): RunLocation | null {
    const [locationsByRunId, setLocationsByRunId] = useState<Record<string, RunLocation>>({});
    useServerEvent('run:location', ({ runId, ...location }) => {
        if (runId !== run?.id) return;
        setLocationsByRunId((previous) => ({ [runId]: pickNewer(previous[runId], location) }));
    });

    if (run?.status !== 'active' || run.isLocationDenied) return null;
    const receivedLocation = locationsByRunId[run.id];
    return receivedLocation ? pickNewer(run.location, receivedLocation) : run.location;
}
