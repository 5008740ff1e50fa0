import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { calendarPeriodInputSchema, type CalendarPeriod } from '../../contract/school';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useToday } from '../../hooks/use-server-time';
import { closeScreen } from '../../src/navigation/navigate';
import { deleteCalendarPeriod, saveCalendarPeriod } from '../../src/services/schoolApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { MARKS_BY_CALENDAR_KIND } from '../../src/utils/calendarPeriods';
import FormScreen from '../layout/FormScreen';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import CalendarField from '../ui/CalendarField';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import FormTimeField from '../ui/FormTimeField';

type Props = {
    title: string;
    date: string;
    /** The period that contains `date`, if there is one. */
    period: CalendarPeriod | undefined;
};

export default function CalendarPeriodForm({ title, date, period }: Props): ReactNode {
    const today = useToday();
    const form = useApiForm({
        schema: calendarPeriodInputSchema,
        defaultValues: period ?? {
            startDate: date,
            endDate: date,
            kind: 'holiday',
            label: '',
            dismissalTime: null,
        },
        save: (values) =>
            saveCalendarPeriod({
                ...values,
                previousStartDate: period?.startDate,
                previousEndDate: period?.endDate,
            }),
        onSaved: closeScreen,
    });
    const { control } = form;
    const { field: kind } = useController({ control, name: 'kind' });
    const { field: startDate } = useController({ control, name: 'startDate' });
    const { field: endDate, fieldState: endDateState } = useController({
        control,
        name: 'endDate',
    });
    const removal = useApiMutation(deleteCalendarPeriod, { onSuccess: closeScreen });

    function handleKindChange(value: CalendarPeriod['kind']): void {
        kind.onChange(value);
        if (value === 'holiday') form.setValue('dismissalTime', null);
    }

    function handleStartDateChange(value: string): void {
        startDate.onChange(value);
        if (endDate.value < value) endDate.onChange(value);
    }

    async function handleRemove(removedPeriod: CalendarPeriod): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Remove from the calendar?',
            message: 'These dates go back to the usual weekly timetable.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        form.reset();
        removal.run({ startDate: removedPeriod.startDate, endDate: removedPeriod.endDate });
    }

    return (
        <FormScreen title={title} form={form} submitLabel="Save">
            <Panel>
                <WrapRow role="radiogroup" aria-label="Kind of day">
                    {calendarPeriodInputSchema.shape.kind.options.map((value) => (
                        <OptionChip
                            key={value}
                            label={MARKS_BY_CALENDAR_KIND[value].label}
                            icon={MARKS_BY_CALENDAR_KIND[value].icon}
                            isSelected={value === kind.value}
                            onPress={() => handleKindChange(value)}
                        />
                    ))}
                </WrapRow>
                <FormTextField control={control} name="label" label="Name (optional)" />
                <CalendarField
                    label="First day"
                    value={startDate.value}
                    onChange={handleStartDateChange}
                />
                <CalendarField
                    label="Last day"
                    value={endDate.value}
                    onChange={endDate.onChange}
                    error={endDateState.error?.message}
                />
                {kind.value === 'half_day' && (
                    <FormTimeField
                        control={control}
                        name="dismissalTime"
                        label="School ends at"
                        hint="Every class leaves at this time, and there are no clubs."
                    />
                )}
                {startDate.value <= today && today <= endDate.value && (
                    <Callout
                        tone="warning"
                        message="This includes today, so today’s pickups change as soon as you save."
                    />
                )}
                {period && (
                    <AppButton
                        label="Remove from calendar"
                        variant="dangerOutline"
                        icon="delete"
                        isBusy={removal.isPending}
                        onPress={() => handleRemove(period)}
                    />
                )}
            </Panel>
        </FormScreen>
    );
}
