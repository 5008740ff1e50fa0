import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import ConnectionForm from '../../components/roster-import/ConnectionForm';
import { useApiQuery } from '../../hooks/use-api-query';
import { getPlatformConnection } from '../../src/services/schoolPlatformApi';

const TITLE = 'School platform';

export default function PlatformConnectionScreen(): ReactNode {
    const query = useApiQuery(getPlatformConnection, {}, { topics: ['roster_import'] });
    return (
        <QueryScreen title={TITLE} query={query} subject="the connection">
            {({ connection }) => <ConnectionForm title={TITLE} connection={connection} />}
        </QueryScreen>
    );
}
