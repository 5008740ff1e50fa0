import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import { toggleItem } from '../../src/utils/lists';
import { formatWeekdayName } from '../../src/utils/planLabels';
import FieldFrame, { type FieldFrameProps } from '../ui/FieldFrame';
import OptionChip from '../ui/OptionChip';
import WrapRow from '../ui/WrapRow';

type Props = FieldFrameProps & { weekdays: number[]; onChange: (weekdays: number[]) => void };

/** Chooses among the school's weekdays. */
export default function WeekdayChipsField({ weekdays, onChange, ...frameProps }: Props): ReactNode {
    const { school } = useIdentity();
    return (
        <FieldFrame {...frameProps}>
            <WrapRow role="group" aria-label={frameProps.label}>
                {school.weekdays.map((weekday) => (
                    <OptionChip
                        key={weekday}
                        role="checkbox"
                        label={formatWeekdayName(weekday, 'short')}
                        accessibilityLabel={formatWeekdayName(weekday)}
                        isSelected={weekdays.includes(weekday)}
                        onPress={() => onChange(toggleItem(weekdays, weekday))}
                    />
                ))}
            </WrapRow>
        </FieldFrame>
    );
}
