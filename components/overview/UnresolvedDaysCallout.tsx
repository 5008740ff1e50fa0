import type { ReactNode } from 'react';
import { formatCount } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { openScreen } from '../../src/navigation/navigate';
import { listUnresolvedDays } from '../../src/services/oversightApi';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

type Props = { excludedDate?: string };

export default function UnresolvedDaysCallout({ excludedDate }: Props): ReactNode {
    const { formatDate } = useFormatters();
    const days = useApiQuery(listUnresolvedDays, {}, { topics: ['school'] });
    const day = days.data?.find(({ date }) => date !== excludedDate);
    if (!day) return null;
    return (
        <Callout
            tone="danger"
            title={`${formatDate(day.date)} is not closed`}
            message={`${formatCount(day.unresolvedCount, 'child has', 'children have')} no outcome on the record.`}
            action={
                <AppButton
                    label="Close that day"
                    variant="dangerOutline"
                    size="compact"
                    onPress={() => openScreen('CloseDay', { date: day.date })}
                />
            }
        />
    );
}
