import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { OPEN_STATUSES, type PickupStatus } from '../../contract/pickup-status';
import { joinDetails } from '../../contract/text';
import { useRoster } from '../../hooks/use-roster';
import { getStatusAppearance } from '../../src/utils/pickupLabels';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import Avatar from '../ui/Avatar';
import ChoiceList, { type Choice } from '../ui/ChoiceList';
import QueryBoundary from '../ui/QueryBoundary';

type Props = {
    title: string;
    /** Defaults to the statuses of children who have not left. */
    statuses?: readonly PickupStatus[];
    onChoose: (row: RosterRow) => void;
    /** Called before `onChoose`, and on Cancel. */
    onClose: () => void;
};

function buildChoice(row: RosterRow): Choice {
    const statusLabel = getStatusAppearance(row.status, row.outcome).label;
    return {
        value: row.id,
        title: row.studentName,
        subtitle: joinDetails(row.classLabel, statusLabel),
        leading: <Avatar name={row.studentName} photoUrl={row.photoUrl} />,
    };
}

/** A dialog that picks one student from today's roster. */
export default function StudentChooser({
    title,
    statuses = OPEN_STATUSES,
    onChoose,
    onClose,
}: Props): ReactNode {
    const roster = useRoster();

    function handlePress(pickupId: string): void {
        const row = roster.data?.rows.find(({ id }) => id === pickupId);
        onClose();
        if (row) onChoose(row);
    }

    return (
        <AppDialog
            title={title}
            onDismiss={onClose}
            actions={<AppButton label="Cancel" variant="text" onPress={onClose} />}
        >
            <QueryBoundary query={roster} subject="the roster">
                {({ rows }) => (
                    <ChoiceList
                        choices={rows
                            .filter(({ status }) => statuses.includes(status))
                            .map(buildChoice)}
                        selectedValues={[]}
                        onPress={handlePress}
                    />
                )}
            </QueryBoundary>
        </AppDialog>
    );
}
