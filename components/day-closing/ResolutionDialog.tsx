import { useState, type ReactNode } from 'react';
import type { Resolution, UnresolvedPickup } from '../../contract/day-closing';
import { openScreen } from '../../src/navigation/navigate';
import { resolvePickups } from '../../src/services/oversightApi';
import { showToast } from '../../src/services/toasts';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import ChoiceList, { type Choice } from '../ui/ChoiceList';
import ReasonDialog from '../ui/ReasonDialog';

type Answer = Resolution | 'collected';

const AT_SCHOOL_CHOICES: Choice<Answer>[] = [
    {
        value: 'collected',
        icon: 'account-check',
        title: 'Was collected',
        subtitle: 'Record who took them, and when',
    },
    { value: 'absent', icon: 'account-off', title: 'Was absent' },
    { value: 'walked_home', icon: 'walk', title: 'Walked home' },
    {
        value: 'other',
        icon: 'dots-horizontal',
        title: 'Something else',
        subtitle: 'Such as after-school care',
    },
];

const ON_BUS_CHOICES: Choice<Answer>[] = [
    { value: 'dropped_off', icon: 'home-heart', title: 'Was dropped off' },
    { value: 'returned_to_school', icon: 'school', title: 'Came back to school' },
];

const SUGGESTIONS = ['Guardian confirmed by phone', 'Staff confirmed'];

type Props = { pickup: UnresolvedPickup; onClose: () => void };

/** Asks what became of a child, and then how the office knows. */
export default function ResolutionDialog({ pickup, onClose }: Props): ReactNode {
    const { id: pickupId, date, studentName } = pickup;
    const [resolution, setResolution] = useState<Resolution | null>(null);
    const choices = pickup.status === 'on_bus' ? ON_BUS_CHOICES : AT_SCHOOL_CHOICES;

    function handleAnswer(answer: Answer): void {
        if (answer !== 'collected') return setResolution(answer);
        onClose();
        openScreen('PaperRelease', { pickupId });
    }

    if (!resolution) {
        return (
            <AppDialog
                title={studentName}
                onDismiss={onClose}
                actions={<AppButton label="Cancel" variant="text" onPress={onClose} />}
            >
                <ChoiceList choices={choices} selectedValues={[]} onPress={handleAnswer} />
            </AppDialog>
        );
    }
    return (
        <ReasonDialog
            title={studentName}
            message={`${choices.find(({ value }) => value === resolution)?.title}. Say how you know: it goes on the record, and the guardians are told of the outcome.`}
            suggestions={SUGGESTIONS}
            submitLabel="Record"
            save={async (reason) => {
                const { resolvedCount } = await resolvePickups({
                    date,
                    pickupIds: [pickupId],
                    resolution,
                    reason,
                });
                if (resolvedCount === 0)
                    showToast('info', `${studentName} already has an outcome.`);
            }}
            onClose={onClose}
        />
    );
}
