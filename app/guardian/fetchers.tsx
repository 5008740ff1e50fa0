import type { ReactNode } from 'react';
import FetcherRow from '../../components/fetchers/FetcherRow';
import NoWardsState from '../../components/fetchers/NoWardsState';
import SchoolChips from '../../components/layout/SchoolChips';
import TaskScreen from '../../components/layout/TaskScreen';
import AuthorityCallout from '../../components/plans/AuthorityCallout';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import EmptyState from '../../components/ui/EmptyState';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { FetcherList } from '../../contract/fetchers';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { listFetchers } from '../../src/services/fetchersApi';

export default function FetchersScreen({
    route: { params = {} },
}: ScreenProps<'Fetchers'>): ReactNode {
    const { user } = useIdentity();
    const ownerId = params.guardianId ?? user.id;
    const query = useApiQuery(listFetchers, params, { topics: ['plans', 'people'] });

    function renderFetchers({ wards, fetchers }: FetcherList): ReactNode {
        if (wards.length === 0) return <NoWardsState />;
        if (fetchers.length === 0) {
            return (
                <EmptyState
                    icon="account-multiple-plus"
                    title="No approved fetchers yet"
                    message="Add a grandparent, a minder or a cab once, then choose them for any day."
                />
            );
        }
        const ownFetchers = fetchers.filter(({ guardianId }) => guardianId === ownerId);
        const otherFetchers = fetchers.filter(({ guardianId }) => guardianId !== ownerId);
        return (
            <>
                {ownFetchers.length > 0 && (
                    <Panel>
                        <AppText variant="caption">
                            A fetcher can collect only on the days that a plan names them.
                        </AppText>
                        {ownFetchers.map((fetcher) => (
                            <FetcherRow
                                key={fetcher.id}
                                fetcher={fetcher}
                                wards={wards}
                                onPress={() =>
                                    openScreen('FetcherForm', { ...params, fetcherId: fetcher.id })
                                }
                            />
                        ))}
                    </Panel>
                )}
                {otherFetchers.length > 0 && (
                    <Panel title="From other guardians">
                        {otherFetchers.map((fetcher) => (
                            <FetcherRow key={fetcher.id} fetcher={fetcher} wards={wards} />
                        ))}
                    </Panel>
                )}
            </>
        );
    }

    return (
        <TaskScreen
            title="Approved fetchers"
            footer={
                !!query.data?.wards.length && (
                    <AppButton
                        label="Add a fetcher"
                        icon="account-plus"
                        onPress={() => openScreen('FetcherForm', params)}
                    />
                )
            }
        >
            {user.role === 'guardian' && <SchoolChips />}
            {query.data && <AuthorityCallout guardianName={query.data.guardianName} />}
            <QueryBoundary query={query} subject="the fetchers">
                {renderFetchers}
            </QueryBoundary>
        </TaskScreen>
    );
}
