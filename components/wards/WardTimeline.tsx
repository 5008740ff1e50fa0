import type { ReactNode } from 'react';
import { useApiQuery } from '../../hooks/use-api-query';
import { listWardEvents } from '../../src/services/wardsApi';
import PickupTimeline from '../pickup/PickupTimeline';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';

type Props = { studentId: string; pickupId: string; children?: ReactNode };

export default function WardTimeline({ studentId, pickupId, children }: Props): ReactNode {
    const query = useApiQuery(
        listWardEvents,
        { studentId },
        { topics: ['pickups', 'pickup_status'], isPersisted: true },
    );
    return (
        <QueryBoundary query={query} subject="the timeline">
            {(events) => (
                <Panel title="Today’s timeline">
                    {/* The persisted events can be those of an earlier day's pickup. */}
                    <PickupTimeline
                        events={events.filter((event) => event.pickupId === pickupId)}
                    />
                    {children}
                </Panel>
            )}
        </QueryBoundary>
    );
}
