import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { markPlanSeen } from '../../src/services/carLineApi';
import { formatPlan } from '../../src/utils/pickupLabels';
import ActionButton from '../ui/ActionButton';
import Callout from '../ui/Callout';

type Props = { row: RosterRow; planChangedAt: string };

export default function PlanChangeCallout({ row, planChangedAt }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const mutation = useApiMutation(markPlanSeen);
    const club = row.clubName && `${row.clubName} until ${formatTime(row.dismissalAt)}`;
    const details = [club, formatPlan(row), `changed at ${formatTime(planChangedAt)}`];
    return (
        <Callout
            tone={row.emergency ? 'danger' : 'warning'}
            icon="swap-horizontal"
            title={row.studentName}
            message={details.filter(Boolean).join(' · ')}
        >
            <ActionButton
                label="Seen"
                accessibilityLabel={`Seen: new plan of ${row.studentName}`}
                variant="outline"
                size="compact"
                isBusy={mutation.isPending}
                onPress={() => mutation.run({ pickupId: row.id, planChangedAt })}
            />
        </Callout>
    );
}
