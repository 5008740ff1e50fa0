import type { UseQueryResult } from '@tanstack/react-query';
import type { LateChange } from '../contract/late-changes';
import { listLateChanges } from '../src/services/lateChangesApi';
import { useApiQuery } from './use-api-query';
import { useServerEvent } from './use-server-event';

export function useLateChanges(): UseQueryResult<LateChange[]> {
    const query = useApiQuery(listLateChanges, {}, { topics: ['plans', 'pickups'] });
    // A request lapses when its child leaves. Other children's updates need no refetch.
    useServerEvent('pickup:update', ({ studentId }) => {
        if (query.data?.some((change) => change.studentId === studentId)) void query.refetch();
    });
    return query;
}
