import type { ReactNode } from 'react';
import FetcherEditor from '../../components/fetchers/FetcherEditor';
import NoWardsState from '../../components/fetchers/NoWardsState';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import EmptyState from '../../components/ui/EmptyState';
import type { FetcherList } from '../../contract/fetchers';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { listFetchers } from '../../src/services/fetchersApi';

const TITLE = 'Fetcher';

export default function FetcherFormScreen({ route }: ScreenProps<'FetcherForm'>): ReactNode {
    const { guardianId, fetcherId, studentId, kind } = route.params ?? {};
    const query = useApiQuery(listFetchers, { guardianId }, { topics: ['plans', 'people'] });

    function renderEditor(list: FetcherList): ReactNode {
        if (list.wards.length === 0) {
            return (
                <TaskScreen title={TITLE}>
                    <NoWardsState />
                </TaskScreen>
            );
        }
        const fetcher = list.fetchers.find(({ id }) => id === fetcherId);
        if (fetcherId && !fetcher) {
            return (
                <TaskScreen title={TITLE}>
                    <EmptyState
                        icon="account-remove"
                        title="This fetcher is no longer approved"
                        message="Go back to see who is."
                    />
                </TaskScreen>
            );
        }
        // Approval is child by child, so one of several wards is never preselected unasked.
        const initialWards = list.wards.filter(
            ({ id }) => id === studentId || list.wards.length === 1,
        );
        return (
            <FetcherEditor
                key={fetcherId}
                list={list}
                guardianId={guardianId}
                fetcher={fetcher}
                initialValues={
                    fetcher ?? {
                        name: '',
                        relation: '',
                        kind: kind === 'cab' ? 'cab' : 'approved',
                        studentIds: initialWards.map(({ id }) => id),
                    }
                }
            />
        );
    }

    return (
        <QueryScreen title={TITLE} query={query} subject="the fetcher">
            {renderEditor}
        </QueryScreen>
    );
}
