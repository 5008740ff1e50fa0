import type { UseQueryResult } from '@tanstack/react-query';
import type { RosterRow } from '../contract/attendance';
import type { ClassroomBoard } from '../contract/classroom';
import { getClassroomBoard } from '../src/services/carLineApi';
import { queryClient } from '../src/services/queryClient';
import { useApiQuery } from './use-api-query';
import { useServerEvent } from './use-server-event';

/** Refetches for changes to `rows` only, so that one car does not make every classroom refetch. */
export function useClassroomBoard(
    classLabel: string,
    rows: RosterRow[],
): UseQueryResult<ClassroomBoard> {
    const query = useApiQuery(getClassroomBoard, { classLabel }, { topics: ['runs', 'school'] });

    useServerEvent('data:changed', async ({ studentIds = [] }) => {
        if (!rows.some(({ studentId }) => studentIds.includes(studentId))) return;
        // A first fetch in flight would be reused, although it may predate the change.
        await queryClient.cancelQueries({ queryKey: [getClassroomBoard.path] });
        await query.refetch();
    });

    return query;
}
