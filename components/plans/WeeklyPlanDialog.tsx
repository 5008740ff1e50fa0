import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { weeklyPlanInputSchema, type WardPlan } from '../../contract/plans';
import { useApiForm } from '../../hooks/use-api-form';
import { setWeeklyPlan } from '../../src/services/plansApi';
import { showPlanResult } from '../../src/services/planToasts';
import { formatPlan } from '../../src/utils/pickupLabels';
import { formatWeekdayName, getDefaultPlan } from '../../src/utils/planLabels';
import { getOptionKey, listPlanOptions } from '../../src/utils/planOptions';
import FormDialog from '../ui/FormDialog';
import FormTextField from '../ui/FormTextField';
import SelectField from '../ui/SelectField';
import TimeField from '../ui/TimeField';
import PlanOptionImage from './PlanOptionImage';
import WalkerConsentButton from './WalkerConsentButton';
import WeekdayChipsField from './WeekdayChipsField';

type Props = { plan: WardPlan; weekday: number; guardianId?: string; onClose: () => void };

export default function WeeklyPlanDialog({ plan, weekday, guardianId, onClose }: Props): ReactNode {
    const { ward } = plan;
    const saved = plan.weeklyPlans.find((weeklyPlan) => weeklyPlan.weekday === weekday);
    const form = useApiForm({
        schema: weeklyPlanInputSchema,
        defaultValues: {
            weekdays: [weekday],
            mode: null,
            fetcherId: null,
            clubName: null,
            clubEndTime: null,
            ...saved,
        },
        save: (values) => setWeeklyPlan({ ...values, studentId: ward.id, guardianId }),
        onSaved: (result) => {
            showPlanResult(result, 'Weekly plan saved.');
            onClose();
        },
    });
    const { control } = form;
    const weekdays = useController({ control, name: 'weekdays' });
    const mode = useController({ control, name: 'mode' });
    const clubEndTime = useController({ control, name: 'clubEndTime' });
    const [fetcherId, clubName] = useWatch({ control, name: ['fetcherId', 'clubName'] });
    const options = listPlanOptions(plan, [ward], guardianId !== undefined).filter(
        (option) => option.mode !== 'one_time',
    );

    function selectOption(key: string | null): void {
        const option = options.find((candidate) => getOptionKey(candidate) === key);
        form.setValue('fetcherId', option?.fetcher?.id ?? null, { shouldDirty: true });
        mode.field.onChange(option?.mode ?? null);
    }

    return (
        <FormDialog
            title={`Every ${formatWeekdayName(weekday)}`}
            form={form}
            submitLabel="Save"
            onClose={onClose}
        >
            <SelectField
                label="Way home"
                noneTitle={`As usual: ${formatPlan(getDefaultPlan(ward, !!clubName))}`}
                choices={options.map((option) => ({
                    value: getOptionKey(option),
                    title: option.title,
                    subtitle: option.subtitle,
                    leading: <PlanOptionImage option={option} />,
                }))}
                value={fetcherId ?? mode.field.value}
                error={mode.fieldState.error?.message}
                onChange={selectOption}
            />
            {mode.field.value === 'walk' && !ward.walkerConsent && (
                <WalkerConsentButton ward={ward} guardianId={guardianId} />
            )}
            <FormTextField control={control} name="clubName" label="Club (optional)" isNullable />
            {(!!clubName || !!clubEndTime.field.value) && (
                <TimeField
                    label="Club ends at"
                    hint="They are dismissed at this time instead."
                    value={clubEndTime.field.value ?? null}
                    error={clubEndTime.fieldState.error?.message}
                    onChange={clubEndTime.field.onChange}
                />
            )}
            <WeekdayChipsField
                label="Use this plan on"
                weekdays={weekdays.field.value}
                error={weekdays.fieldState.error?.message}
                onChange={weekdays.field.onChange}
            />
        </FormDialog>
    );
}
