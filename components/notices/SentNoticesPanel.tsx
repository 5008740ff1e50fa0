import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SentNotice } from '../../contract/notices';
import { useApiQuery } from '../../hooks/use-api-query';
import { useTimestampFormatter } from '../../hooks/use-timestamp-formatter';
import { openScreen } from '../../src/navigation/navigate';
import { listSentNotices } from '../../src/services/noticesApi';
import { describeAudience, describeReadCount } from '../../src/utils/noticeLabels';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import QueryBoundary from '../ui/QueryBoundary';

/** Refetched on each visit and not on each read, since it counts the recipients of ten notices. */
export default function SentNoticesPanel(): ReactNode {
    const query = useApiQuery(listSentNotices, {}, { isEnabled: useIsFocused() });
    const formatTimestamp = useTimestampFormatter();

    function renderNotice(notice: SentNotice): ReactNode {
        const isReadByAll = notice.readCount === notice.recipientCount;
        return (
            <ListRow
                key={notice.id}
                title={describeAudience(notice)}
                subtitle={`${notice.senderName} · ${formatTimestamp(notice.sentAt)}`}
                onPress={() => openScreen('SentNotice', { noticeId: notice.id })}
            >
                <AppText numberOfLines={2}>{notice.body}</AppText>
                <TonePill
                    label={describeReadCount(notice)}
                    icon={isReadByAll ? 'check-all' : 'eye-outline'}
                    tone={isReadByAll ? 'success' : 'warning'}
                />
            </ListRow>
        );
    }

    return (
        <QueryBoundary query={query} subject="recent notices">
            {(notices) =>
                notices.length > 0 && (
                    <Panel title="Recently sent">{notices.map(renderNotice)}</Panel>
                )
            }
        </QueryBoundary>
    );
}
