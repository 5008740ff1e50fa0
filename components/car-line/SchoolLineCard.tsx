import { useState, type ReactNode } from 'react';
import { isExpected } from '../../contract/car-line';
import { useApiQuery } from '../../hooks/use-api-query';
import { useServerTime } from '../../hooks/use-server-time';
import { getOwnLineStatus } from '../../src/services/carLineApi';
import WideActionCard from '../ui/WideActionCard';
import JoinLineDialog from './JoinLineDialog';
import LinePositionPanel from './LinePositionPanel';

type Props = {
    userId: string;
    /** Given when the account has more than one school. */
    schoolName?: string;
};

export default function SchoolLineCard({ userId, schoolName }: Props): ReactNode {
    const [isJoining, setIsJoining] = useState(false);
    const now = new Date(useServerTime(60_000));
    const { data: status } = useApiQuery(
        getOwnLineStatus,
        {},
        { userId, topics: ['car_line', 'pickup_status', 'pickups', 'people'] },
    );

    if (!status) return null;
    const canJoin =
        status.gates.length > 0 && status.children.some((child) => isExpected(child, now));
    return (
        <>
            {status.entry && <LinePositionPanel userId={userId} entry={status.entry} />}
            {!status.entry && canJoin && (
                <WideActionCard
                    title="I'm here"
                    subtitle={
                        schoolName ? `Join the car line at ${schoolName}` : 'Join the car line'
                    }
                    icon="car"
                    onPress={() => setIsJoining(true)}
                />
            )}
            {isJoining && (
                <JoinLineDialog
                    userId={userId}
                    status={status}
                    onClose={() => setIsJoining(false)}
                />
            )}
        </>
    );
}
