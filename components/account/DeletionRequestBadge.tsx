import type { ReactNode } from 'react';
import { useApiQuery } from '../../hooks/use-api-query';
import { listDeletionRequests } from '../../src/services/deletionApi';
import CountBadge from '../ui/CountBadge';

export default function DeletionRequestBadge(): ReactNode {
    const { data: requests = [] } = useApiQuery(listDeletionRequests, {}, { topics: ['people'] });
    return <CountBadge count={requests.length} />;
}
