import type { ReactNode } from 'react';
import type { Notice } from '../../contract/notices';
import { useTimestampFormatter } from '../../hooks/use-timestamp-formatter';
import { colors } from '../../src/theme';
import { describeAudience } from '../../src/utils/noticeLabels';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = { notice: Notice; children?: ReactNode };

export default function NoticePanel({ notice, children }: Props): ReactNode {
    const formatTimestamp = useTimestampFormatter();
    return (
        <Panel>
            <ListRow
                icon="bullhorn"
                title={describeAudience(notice)}
                subtitle={`From ${notice.senderName} · ${formatTimestamp(notice.sentAt)}`}
            />
            <AppText selectable color={colors.text}>
                {notice.body}
            </AppText>
            {children}
        </Panel>
    );
}
