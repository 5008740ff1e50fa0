import type { ReactNode } from 'react';
import type { DayClosing } from '../../contract/day-closing';
import { formatCount } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import Panel from '../ui/Panel';
import MarkAbsentButton from './MarkAbsentButton';

type Props = { closing: DayClosing };

/** Says where the day stands, and what is left to do. */
export default function ClosingSummary({ closing }: Props): ReactNode {
    const { date, pickupCount, unresolvedPickups, hasNoAttendance, closedAt, closedByName } =
        closing;
    const { formatDateTime } = useFormatters();
    const closedText = closedAt && `Closed by ${closedByName}, ${formatDateTime(closedAt)}.`;

    if (pickupCount === 0) {
        return (
            <EmptyState
                icon="calendar-blank"
                title="No dismissal on this day"
                message="There is nothing to close."
            />
        );
    }
    if (unresolvedPickups.length === 0) {
        return (
            <EmptyState
                icon="check-decagram"
                tone="success"
                title="Every child is accounted for"
                message={closedText ?? 'The day is ready to close.'}
            />
        );
    }
    if (hasNoAttendance) {
        return (
            <Panel title={closedText ? 'There was no school' : 'Nobody was clocked in'}>
                <AppText>
                    {closedText ??
                        'If dismissal ran on paper, choose each child and say what became of them.'}
                </AppText>
            </Panel>
        );
    }
    const scheduledIds = unresolvedPickups
        .filter(({ status }) => status === 'scheduled')
        .map(({ id }) => id);
    return (
        <Panel
            title={`${formatCount(unresolvedPickups.length, 'child needs', 'children need')} an answer`}
        >
            <AppText>Say what became of each one.</AppText>
            {scheduledIds.length > 1 && <MarkAbsentButton date={date} pickupIds={scheduledIds} />}
        </Panel>
    );
}
