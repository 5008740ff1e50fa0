import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AuthorityCallout from '../../components/plans/AuthorityCallout';
import PendingPlanCallout from '../../components/plans/PendingPlanCallout';
import WalkerConsentButton from '../../components/plans/WalkerConsentButton';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import WeeklyPlanDialog from '../../components/plans/WeeklyPlanDialog';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import TonePill from '../../components/ui/TonePill';
import type { PlannableWard, WardPlan } from '../../contract/plans';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { formatPlan, MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import { formatWeekdayName, getDefaultPlan } from '../../src/utils/planLabels';

const TITLE = 'Weekly plan';

export default function WeeklyPlanScreen({
    route: { params },
}: ScreenProps<'WeeklyPlan'>): ReactNode {
    const { school } = useIdentity();
    const { formatTimeOfDay, formatDateTime } = useFormatters();
    const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

    function renderWeekday({ ward, weeklyPlans }: WardPlan, weekday: number): ReactNode {
        const saved = weeklyPlans.find((weeklyPlan) => weeklyPlan.weekday === weekday);
        const dayPlan = saved?.mode
            ? { ...saved, mode: saved.mode }
            : getDefaultPlan(ward, !!saved?.clubName);
        return (
            <ListRow
                key={weekday}
                icon={MODE_APPEARANCES[dayPlan.mode].icon}
                title={formatWeekdayName(weekday)}
                subtitle={saved?.mode ? formatPlan(dayPlan) : `As usual: ${formatPlan(dayPlan)}`}
                onPress={() => setEditedWeekday(weekday)}
            >
                {saved?.clubEndTime ? (
                    <TonePill
                        icon="clock-outline"
                        tone="info"
                        label={`${saved.clubName} until ${formatTimeOfDay(saved.clubEndTime)}`}
                    />
                ) : null}
            </ListRow>
        );
    }

    function formatConsent({ name, walkerConsent }: PlannableWard): string {
        return walkerConsent
            ? `${walkerConsent.guardianName} gave consent on ${formatDateTime(walkerConsent.givenAt)}.`
            : `${name} can walk home only with a guardian’s consent on record.`;
    }

    return (
        <WardPlanBoundary title={TITLE} params={params}>
            {(plan) => (
                <TaskScreen
                    title={TITLE}
                    overline={plan.ward.name}
                    footer={
                        <AppButton
                            label="Upcoming dates and passes"
                            icon="calendar-clock"
                            onPress={() => openScreen('UpcomingPickups', params)}
                        />
                    }
                >
                    <AuthorityCallout guardianName={plan.guardianName} />
                    {plan.pendingPlan && <PendingPlanCallout {...params} plan={plan.pendingPlan} />}
                    <Panel>{school.weekdays.map((weekday) => renderWeekday(plan, weekday))}</Panel>
                    <Panel title="Walking home">
                        <AppText>{formatConsent(plan.ward)}</AppText>
                        <WalkerConsentButton ward={plan.ward} guardianId={params.guardianId} />
                    </Panel>
                    {editedWeekday !== null && (
                        <WeeklyPlanDialog
                            plan={plan}
                            weekday={editedWeekday}
                            guardianId={params.guardianId}
                            onClose={() => setEditedWeekday(null)}
                        />
                    )}
                </TaskScreen>
            )}
        </WardPlanBoundary>
    );
}
