import type { ReactNode } from 'react';
import type { WardPlan } from '../../contract/plans';
import { useToday } from '../../hooks/use-server-time';
import { formatPlan } from '../../src/utils/pickupLabels';
import { listOpenDates } from '../../src/utils/planOptions';
import Callout from '../ui/Callout';
import CalendarField from '../ui/CalendarField';

type Props = { plan: WardPlan; value: string | null; onChange: (date: string) => void };

export default function ArrangementDateField({ plan, value, onChange }: Props): ReactNode {
    const today = useToday();
    const pickupsByDate = new Map(plan.upcomingPickups.map((pickup) => [pickup.date, pickup]));
    const todayPickup = pickupsByDate.get(today);
    const chosenPickup = value ? pickupsByDate.get(value) : undefined;
    const openDates = listOpenDates(plan, 'canArrange');

    return (
        <>
            {todayPickup?.canArrange === false && (
                <Callout
                    tone="info"
                    message={
                        todayPickup.planSource === 'emergency'
                            ? 'Only staff can change today’s emergency pickup. This is for a later day.'
                            : 'Today’s pickup can no longer be changed. This is for a later day.'
                    }
                />
            )}
            <CalendarField
                label="Date"
                hint={
                    chosenPickup &&
                    `${value === today ? 'Today’s plan' : 'That day’s plan'} now: ${formatPlan(chosenPickup)}`
                }
                value={value}
                isDateDisabled={(date) => !openDates.includes(date)}
                onChange={onChange}
            />
        </>
    );
}
