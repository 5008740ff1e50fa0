import type { UseQueryResult } from '@tanstack/react-query';
import type { PaperSheet } from '../contract/paper';
import { getPaperSheet } from '../src/services/oversightApi';
import { useApiQuery } from './use-api-query';
import { useToday } from './use-server-time';

/** Today's sheet, readable offline. It follows plans and custody, but not statuses. */
export function usePaperSheet(): UseQueryResult<PaperSheet> {
    return useApiQuery(
        getPaperSheet,
        { date: useToday() },
        {
            topics: ['pickups', 'people'],
            isPersisted: true,
            isEventDriven: true,
            isBackground: true,
        },
    );
}
