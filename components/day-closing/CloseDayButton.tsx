import type { ReactNode } from 'react';
import type { DayClosing } from '../../contract/day-closing';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { closeDay } from '../../src/services/oversightApi';
import { showToast } from '../../src/services/toasts';
import AppButton from '../ui/AppButton';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';

type Props = { closing: DayClosing };

function announceClosed(): void {
    showToast('success', 'The day is closed.');
}

export default function CloseDayButton({ closing }: Props): ReactNode {
    const { date, unresolvedPickups, hasNoAttendance } = closing;
    const closure = useApiMutation(closeDay, { onSuccess: announceClosed });
    const isLocked = unresolvedPickups.length > 0;

    if (isLocked && hasNoAttendance) {
        return (
            <ConfirmedActionButton
                label="There was no school"
                icon="calendar-remove"
                variant="solid"
                confirmation={{
                    title: 'Close it as a day with no school?',
                    message: 'No child gets an outcome, and no guardian is told.',
                    confirmLabel: 'Close the day',
                }}
                action={() => closeDay({ date })}
                onSuccess={announceClosed}
            />
        );
    }
    return (
        <AppButton
            label="Close the day"
            icon={isLocked ? 'lock' : 'flag-checkered'}
            isDisabled={isLocked}
            isBusy={closure.isPending}
            onPress={() => closure.run({ date })}
        />
    );
}
