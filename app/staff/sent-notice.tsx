import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import TaskScreen from '../../components/layout/TaskScreen';
import CallButton from '../../components/messages/CallButton';
import NoticePanel from '../../components/notices/NoticePanel';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { SentNotice, UnreadRecipient } from '../../contract/notices';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { getSentNotice } from '../../src/services/noticesApi';
import { radii, spacing } from '../../src/theme';
import { describeReadCount } from '../../src/utils/noticeLabels';

function renderSummary(notice: SentNotice): ReactNode {
    const { readCount, recipientCount } = notice;
    return (
        <>
            <NoticePanel notice={notice}>
                <View aria-hidden style={styles.progress}>
                    <ProgressBar
                        progress={readCount / Math.max(recipientCount, 1)}
                        style={styles.progress}
                    />
                </View>
                <AppText variant="strong" aria-live="polite">
                    {describeReadCount(notice)}
                </AppText>
            </NoticePanel>
            {readCount < recipientCount && (
                <AppText variant="heading" role="heading" aria-level={2} style={styles.listTitle}>
                    Not read yet
                </AppText>
            )}
        </>
    );
}

function renderRecipient({ name, phone, studentName, hasJoined }: UnreadRecipient): ReactNode {
    return (
        <ListRow
            title={name}
            subtitle={`Guardian of ${studentName}`}
            trailing={<CallButton name={name} phone={phone} />}
        >
            {!hasJoined && <TonePill label="Has not joined" icon="account-clock" tone="warning" />}
        </ListRow>
    );
}

export default function SentNoticeScreen({ route }: ScreenProps<'SentNotice'>): ReactNode {
    const { noticeId } = route.params;
    const query = useApiQuery(getSentNotice, { noticeId }, { topics: ['notices', 'people'] });
    return (
        <TaskScreen title="Sent notice" hasOwnScroll>
            <QueryBoundary query={query} subject="this notice">
                {(notice) => (
                    <DataList
                        items={notice.unreadRecipients}
                        getKey={({ guardianId }) => guardianId}
                        renderRow={renderRecipient}
                        header={renderSummary(notice)}
                        emptyState={
                            <EmptyState
                                icon="check-all"
                                tone="success"
                                title="Everyone has read it"
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    progress: { height: spacing.sm, borderRadius: radii.pill },
    listTitle: { paddingHorizontal: spacing.xs },
});
