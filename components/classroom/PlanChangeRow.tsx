import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { joinDetails } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { markPlanSeen } from '../../src/services/carLineApi';
import { formatPlan } from '../../src/utils/pickupLabels';
import AppButton from '../ui/AppButton';
import ListRow from '../ui/ListRow';

type Props = { row: RosterRow; planChangedAt: string };

export default function PlanChangeRow({ row, planChangedAt }: Props): ReactNode {
    const { formatTime } = useFormatters();
    const mutation = useApiMutation(markPlanSeen);
    const club = row.clubName && `${row.clubName} until ${formatTime(row.dismissalAt)}`;
    const details = [club, formatPlan(row), `changed at ${formatTime(planChangedAt)}`];
    return (
        <ListRow
            title={row.studentName}
            subtitle={joinDetails(...details)}
            trailing={
                <AppButton
                    label="Seen"
                    accessibilityLabel={`Seen: new plan of ${row.studentName}`}
                    variant="outline"
                    size="compact"
                    isBusy={mutation.isPending}
                    onPress={() => mutation.run({ pickupId: row.id, planChangedAt })}
                />
            }
        />
    );
}
