import type { ReactNode } from 'react';
import { getLocalDate } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import AppText from '../ui/AppText';
import TimelineRow from '../ui/TimelineRow';
import type { RecordEntry } from './recordEntries';

type Props = {
    entries: RecordEntry[];
    /** An entry from after this date, such as a later correction, shows its own date. */
    date?: string;
};

export default function RecordTimeline({ entries, date }: Props): ReactNode {
    const { timezone } = useIdentity().school;
    const { formatTime, formatDateTime } = useFormatters();

    function formatEntryTime(timestamp: string): string {
        const isLaterDate = date && getLocalDate(new Date(timestamp), timezone) > date;
        return isLaterDate ? formatDateTime(timestamp) : formatTime(timestamp);
    }

    if (entries.length === 0) return <AppText>Nothing has been recorded.</AppText>;
    return entries.map(({ key, occurredAt, ...entry }) => (
        <TimelineRow key={key} time={formatEntryTime(occurredAt)} {...entry} />
    ));
}
