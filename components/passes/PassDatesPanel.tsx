import type { ReactNode } from 'react';
import type { SharedPassDay } from '../../contract/passes';
import { formatList } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { openScreen } from '../../src/navigation/navigate';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import PrintPassesButton from './PrintPassesButton';

type Props = { fetcherId: string; date: string; days: SharedPassDay[] };

/** The fetcher's days after `date`. Draws nothing when there are none. */
export default function PassDatesPanel({ fetcherId, date, days }: Props): ReactNode {
    const { formatDate } = useFormatters();
    const laterDays = days.filter((day) => day.date > date);
    if (laterDays.length === 0) return null;
    return (
        <Panel title="Later days">
            <AppText variant="caption">
                Each day has its own QR and PIN. Print them together, or open one to share it.
            </AppText>
            <PrintPassesButton fetcherId={fetcherId} date={date} days={days} />
            {laterDays.map((day) => (
                <ListRow
                    key={day.date}
                    icon="qrcode"
                    title={formatDate(day.date)}
                    subtitle={day.isRevoked ? 'Pass cancelled' : formatList(day.studentNames)}
                    onPress={() => openScreen('SharedPass', { fetcherId, date: day.date })}
                />
            ))}
        </Panel>
    );
}
