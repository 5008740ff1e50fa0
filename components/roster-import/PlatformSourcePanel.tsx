import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { openScreen } from '../../src/navigation/navigate';
import { startPlatformSync } from '../../src/services/rosterImportApi';
import { getPlatformConnection } from '../../src/services/schoolPlatformApi';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';

export default function PlatformSourcePanel(): ReactNode {
    const query = useApiQuery(getPlatformConnection, {}, { topics: ['roster_import'] });
    const sync = useApiMutation(startPlatformSync, { onSuccess: () => openScreen('RosterImport') });
    return (
        <QueryBoundary query={query} subject="the platform connection">
            {({ connection }) => (
                <Panel title="From your school platform">
                    {connection ? (
                        <ListRow
                            title="Connection"
                            subtitle={new URL(connection.baseUrl).host}
                            icon="lan-connect"
                            onPress={() => openScreen('PlatformConnection')}
                        />
                    ) : (
                        <AppText>
                            Works with any platform that offers OneRoster. The first sync asks for
                            its address and credentials.
                        </AppText>
                    )}
                    <AppButton
                        label="Sync from school platform"
                        icon="sync"
                        isBusy={sync.isPending}
                        onPress={() =>
                            connection ? sync.run({}) : openScreen('PlatformConnection')
                        }
                    />
                </Panel>
            )}
        </QueryBoundary>
    );
}
