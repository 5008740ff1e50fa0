import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/use-formatters';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import type { FieldFrameProps } from './FieldFrame';
import MonthCalendar, { type MonthCalendarProps } from './MonthCalendar';
import PickerField from './PickerField';

type Props = FieldFrameProps &
    Pick<MonthCalendarProps, 'isDateDisabled'> & {
        value: string | null;
        onChange: (date: string) => void;
    };

export default function CalendarField({
    value,
    onChange,
    isDateDisabled,
    ...frameProps
}: Props): ReactNode {
    const { formatLongDate } = useFormatters();
    return (
        <PickerField
            {...frameProps}
            icon="calendar-month"
            valueText={value ? formatLongDate(value) : 'Choose a date'}
            renderDialog={(close) => (
                <AppDialog
                    title={frameProps.label}
                    onDismiss={close}
                    actions={<AppButton label="Cancel" variant="text" onPress={close} />}
                >
                    <MonthCalendar
                        selectedDate={value}
                        isDateDisabled={isDateDisabled}
                        onSelect={(date) => {
                            close();
                            onChange(date);
                        }}
                    />
                </AppDialog>
            )}
        />
    );
}
