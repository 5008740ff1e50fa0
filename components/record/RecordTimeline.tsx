import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/use-formatters';
import AppText from '../ui/AppText';
import TimelineRow from '../ui/TimelineRow';
import type { RecordEntry } from './recordEntries';

type Props = { entries: RecordEntry[] };

export default function RecordTimeline({ entries }: Props): ReactNode {
    const { formatTime } = useFormatters();
    if (entries.length === 0) return <AppText>Nothing has been recorded.</AppText>;
    return entries.map(({ key, occurredAt, ...entry }) => (
        <TimelineRow key={key} time={formatTime(occurredAt)} {...entry} />
    ));
}
