import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { WardPlan } from '../../contract/plans';
import { useArrangementForm } from '../../hooks/use-arrangement-form';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import TaskScreen from '../layout/TaskScreen';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import ArrangementDateField from './ArrangementDateField';
import AuthorityCallout from './AuthorityCallout';
import WardChipsField from './WardChipsField';
import WayHomePanel from './WayHomePanel';

type Props = { plan: WardPlan; guardianId?: string; initialDate?: string };

export default function ArrangementForm({ plan, guardianId, initialDate }: Props): ReactNode {
    const params = { studentId: plan.ward.id, guardianId };
    const form = useArrangementForm({ ...params, date: initialDate });
    const { control, setValue } = form;
    const [studentIds, date, mode] = useWatch({
        control,
        name: ['studentIds', 'date', 'mode'],
    });
    const { errors } = useFormState({ control });
    useDiscardGuard(form.hasUnsavedChanges && mode === 'one_time');

    // Shown by the button, since the field itself may have scrolled out of view.
    const errorMessage = (errors.mode ?? errors.date)?.message;

    return (
        <TaskScreen
            title="Arrange pickup"
            overline={plan.ward.name}
            footer={
                <>
                    {errorMessage ? <Callout tone="danger" message={errorMessage} /> : null}
                    <AppButton
                        label="Confirm pickup"
                        isBusy={form.isSubmitting}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <AuthorityCallout guardianName={plan.guardianName} />
            <Panel>
                <ArrangementDateField
                    plan={plan}
                    value={date}
                    onChange={(value) => setValue('date', value, { shouldValidate: true })}
                />
                <WardChipsField
                    label="Together with"
                    wards={plan.siblings}
                    studentIds={studentIds}
                    onChange={(value) => setValue('studentIds', value)}
                />
            </Panel>
            <WayHomePanel form={form} plan={plan} guardianId={guardianId} />
        </TaskScreen>
    );
}
