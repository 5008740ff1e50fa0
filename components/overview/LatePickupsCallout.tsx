import { useState, type ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { formatCount } from '../../contract/text';
import { useIdentity } from '../../hooks/use-identity';
import { useServerTime } from '../../hooks/use-server-time';
import { isLate } from '../../src/utils/rosterCounts';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import StudentGroupDialog from './StudentGroupDialog';

type Props = { rows: RosterRow[] };

export default function LatePickupsCallout({ rows }: Props): ReactNode {
    const { lateAfterMinutes } = useIdentity().school;
    const time = useServerTime(60_000);
    const [isOpen, setIsOpen] = useState(false);
    const lateRows = rows.filter((row) => isLate(row, lateAfterMinutes, time));
    if (lateRows.length === 0) return null;
    return (
        <Callout
            tone="warning"
            title={`${formatCount(lateRows.length, 'child has', 'children have')} not been collected`}
            message={`It is over ${formatCount(lateAfterMinutes, 'minute')} since their dismissal.`}
            action={
                <AppButton
                    label="See who"
                    variant="outline"
                    size="compact"
                    onPress={() => setIsOpen(true)}
                />
            }
        >
            {isOpen && (
                <StudentGroupDialog
                    group={{ label: 'Not collected', rows: lateRows }}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </Callout>
    );
}
