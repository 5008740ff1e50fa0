import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import NoticeForm from '../../components/notices/NoticeForm';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { listAudienceOptions } from '../../src/services/noticesApi';

export default function AlertParentsScreen({ route }: ScreenProps<'AlertParents'>): ReactNode {
    const query = useApiQuery(listAudienceOptions, {}, { topics: ['people'] });
    return (
        <QueryScreen title="Alert parents" query={query} subject="the classes and routes">
            {(options) => (
                <NoticeForm options={options} studentId={route.params?.studentId ?? null} />
            )}
        </QueryScreen>
    );
}
