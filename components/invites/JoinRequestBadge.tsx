import type { ReactNode } from 'react';
import { useApiQuery } from '../../hooks/use-api-query';
import { listJoinRequests } from '../../src/services/invitesApi';
import CountBadge from '../ui/CountBadge';

export default function JoinRequestBadge(): ReactNode {
    const { data: requests = [] } = useApiQuery(
        listJoinRequests,
        {},
        { topics: ['invites', 'people'] },
    );
    return <CountBadge count={requests.length} />;
}
