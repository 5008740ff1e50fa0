import type { UseQueryResult } from '@tanstack/react-query';
import type { WardPlan } from '../contract/plans';
import type { WardParams } from '../src/navigation/routes/family';
import { getWardPlan } from '../src/services/plansApi';
import { useApiQuery } from './use-api-query';

export function useWardPlan({ studentId, guardianId }: WardParams): UseQueryResult<WardPlan> {
    return useApiQuery(
        getWardPlan,
        { studentId, guardianId },
        { topics: ['plans', 'pickups', 'pickup_status', 'school'] },
    );
}
