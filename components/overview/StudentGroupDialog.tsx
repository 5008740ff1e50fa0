import type { ReactNode } from 'react';
import { getPickupStatusLabel } from '../../contract/status-labels';
import { joinDetails } from '../../contract/text';
import { openScreen } from '../../src/navigation/navigate';
import { formatPlan } from '../../src/utils/pickupLabels';
import type { RosterGroup } from '../../src/utils/rosterCounts';
import Avatar from '../ui/Avatar';
import ChooserDialog from '../ui/ChooserDialog';

type Props = { group: RosterGroup; onClose: () => void };

/** The names behind a count. */
export default function StudentGroupDialog({ group, onClose }: Props): ReactNode {
    return (
        <ChooserDialog
            title={`${group.label} (${group.rows.length})`}
            choices={group.rows.map((row) => ({
                value: row.studentId,
                title: row.studentName,
                subtitle: joinDetails(
                    row.classLabel,
                    getPickupStatusLabel(row.status, row.outcome),
                    formatPlan(row),
                ),
                leading: <Avatar name={row.studentName} photoUrl={row.photoUrl} />,
            }))}
            onChoose={(studentId) => openScreen('StudentDay', { studentId })}
            onClose={onClose}
        />
    );
}
