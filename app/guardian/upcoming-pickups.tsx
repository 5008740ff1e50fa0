import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AuthorityCallout from '../../components/plans/AuthorityCallout';
import PendingPlanCallout from '../../components/plans/PendingPlanCallout';
import UpcomingPickupRow from '../../components/plans/UpcomingPickupRow';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import AppButton from '../../components/ui/AppButton';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import type { UpcomingPickup } from '../../contract/plans';
import { useToday } from '../../hooks/use-server-time';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';

const TITLE = 'Upcoming pickups';

function differsFromDefault({ planSource, clubName, isReportedAbsent }: UpcomingPickup): boolean {
    return planSource !== 'default' || clubName !== null || isReportedAbsent;
}

export default function UpcomingPickupsScreen({
    route: { params },
}: ScreenProps<'UpcomingPickups'>): ReactNode {
    const today = useToday();
    return (
        <WardPlanBoundary title={TITLE} params={params}>
            {({ ward, guardianName, upcomingPickups, pendingPlan }) => (
                <TaskScreen
                    title={TITLE}
                    overline={ward.name}
                    hasOwnScroll
                    footer={
                        <AppButton
                            label="Arrange pickup"
                            icon="account-switch"
                            onPress={() => openScreen('ArrangePickup', params)}
                        />
                    }
                >
                    <DataList
                        items={upcomingPickups.filter(differsFromDefault)}
                        getKey={({ date }) => date}
                        renderRow={(pickup) => (
                            <UpcomingPickupRow
                                params={params}
                                pickup={pickup}
                                isToday={pickup.date === today}
                            />
                        )}
                        header={
                            <>
                                <AuthorityCallout guardianName={guardianName} />
                                {pendingPlan && (
                                    <PendingPlanCallout {...params} plan={pendingPlan} />
                                )}
                            </>
                        }
                        emptyState={
                            <EmptyState
                                icon="calendar-check"
                                title="Every day follows the usual plan"
                                message="Arranged pickups, weekly plans, clubs and absences will appear here."
                            />
                        }
                    />
                </TaskScreen>
            )}
        </WardPlanBoundary>
    );
}
