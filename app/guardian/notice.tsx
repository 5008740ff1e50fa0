import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import CallButton from '../../components/messages/CallButton';
import NoticePanel from '../../components/notices/NoticePanel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import type { ScreenProps } from '../../src/navigation/types';
import { getReceivedNotice } from '../../src/services/noticesApi';

export default function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactNode {
    const { officePhone } = useIdentity().school;
    const { noticeId } = route.params;
    const query = useApiQuery(getReceivedNotice, { noticeId }, { topics: ['people'] });
    return (
        <TaskScreen title="School notice">
            <QueryBoundary query={query} subject="this notice">
                {(notice) => (
                    <NoticePanel notice={notice}>
                        <CallButton name="the office" label="Call the office" phone={officePhone} />
                    </NoticePanel>
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
