import type { UseQueryResult } from '@tanstack/react-query';
import type { SetupStatus } from '../contract/school';
import { getSetupStatus } from '../src/services/schoolApi';
import { useApiQuery } from './use-api-query';
import { useIdentity } from './use-identity';

/** Stays empty for anyone but an admin. */
export function useSetupStatus(): UseQueryResult<SetupStatus> {
    const isEnabled = useIdentity().user.role === 'admin';
    return useApiQuery(getSetupStatus, {}, { isEnabled, topics: ['school', 'people', 'invites'] });
}
