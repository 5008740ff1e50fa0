import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import FormScreen from '../../components/layout/FormScreen';
import AuthorityCallout from '../../components/plans/AuthorityCallout';
import WardChipsField from '../../components/plans/WardChipsField';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import AppText from '../../components/ui/AppText';
import Callout from '../../components/ui/Callout';
import CalendarField from '../../components/ui/CalendarField';
import Panel from '../../components/ui/Panel';
import { absenceSchema, type WardPlan } from '../../contract/plans';
import { useApiForm } from '../../hooks/use-api-form';
import { useToday } from '../../hooks/use-server-time';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { reportAbsence } from '../../src/services/plansApi';
import { showToast } from '../../src/services/toasts';
import { listOpenDates } from '../../src/utils/planOptions';

const TITLE = 'Report an absence';

type FormProps = { plan: WardPlan; guardianId?: string };

function AbsenceForm({ plan, guardianId }: FormProps): ReactNode {
    const today = useToday();
    const openDates = listOpenDates(plan, 'canReportAbsence');
    const form = useApiForm({
        schema: absenceSchema,
        defaultValues: { studentIds: [plan.ward.id], date: openDates[0] },
        save: (values) => reportAbsence({ ...values, guardianId }),
        onSaved: () => {
            showToast('success', 'Absence reported.');
            closeScreen();
        },
    });

    return (
        <FormScreen
            title={TITLE}
            overline={plan.ward.name}
            form={form}
            submitLabel="Report absence"
        >
            <AuthorityCallout guardianName={plan.guardianName} />
            <Panel>
                {plan.schoolDates.includes(today) && !openDates.includes(today) && (
                    <Callout
                        tone="info"
                        message="An absence can no longer be reported for today. This is for a later day."
                    />
                )}
                <Controller
                    control={form.control}
                    name="date"
                    render={({ field, fieldState }) => (
                        <CalendarField
                            label="Date"
                            value={field.value}
                            error={fieldState.error?.message}
                            isDateDisabled={(date) => !openDates.includes(date)}
                            onChange={field.onChange}
                        />
                    )}
                />
                <Controller
                    control={form.control}
                    name="studentIds"
                    render={({ field }) => (
                        <WardChipsField
                            label="Also absent"
                            wards={plan.siblings}
                            studentIds={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
                <AppText variant="caption">
                    The pickup for that day is cancelled and the other guardians are told. It can be
                    taken back under Upcoming pickups.
                </AppText>
            </Panel>
        </FormScreen>
    );
}

export default function ReportAbsenceScreen({
    route: { params },
}: ScreenProps<'ReportAbsence'>): ReactNode {
    return (
        <WardPlanBoundary title={TITLE} params={params}>
            {(plan) => (
                <AbsenceForm key={plan.ward.id} plan={plan} guardianId={params.guardianId} />
            )}
        </WardPlanBoundary>
    );
}
