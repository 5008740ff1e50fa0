import type { UseQueryResult } from '@tanstack/react-query';
import type { RosterImport } from '../contract/roster-import';
import { getRosterImport } from '../src/services/rosterImportApi';
import { useApiQuery } from './use-api-query';

export function useRosterImport(): UseQueryResult<{ rosterImport: RosterImport | null }> {
    return useApiQuery(getRosterImport, {}, { topics: ['roster_import'] });
}
