import { useState, type ReactNode } from 'react';
import type { Roster, RosterRow } from '../../contract/attendance';
import { formatCount } from '../../contract/text';
import { useWaitingKinds } from '../../hooks/use-offline-queue';
import { enqueueClockIn } from '../../src/services/clockIn';
import { showToast } from '../../src/services/toasts';
import { listClassLabels } from '../../src/utils/rosterFilters';
import AppButton from '../ui/AppButton';
import type { Choice } from '../ui/ChoiceList';
import ChooserDialog from '../ui/ChooserDialog';

type Props = { roster: Roster };

/** Clocks in everyone in a class who is still scheduled, so absences are marked before it. */
export default function ClassClockInButton({ roster }: Props): ReactNode {
    const [isChoosing, setIsChoosing] = useState(false);
    const waitingKinds = useWaitingKinds();
    const scheduledRows = roster.rows.filter(
        ({ id, status }) => status === 'scheduled' && !waitingKinds.has(id),
    );

    function listClassRows(classLabel: string): RosterRow[] {
        return scheduledRows.filter((row) => row.classLabel === classLabel);
    }

    function buildChoice(classLabel: string): Choice {
        return {
            value: classLabel,
            title: classLabel,
            subtitle: `Clock in ${formatCount(listClassRows(classLabel).length, 'student')}`,
            icon: roster.ownClassLabels.includes(classLabel) ? 'star' : 'account-group',
        };
    }

    function clockInClass(classLabel: string): void {
        const rows = listClassRows(classLabel);
        showToast('info', `Clocking in ${formatCount(rows.length, 'student')} of ${classLabel}.`);
        void enqueueClockIn(rows);
    }

    return (
        <>
            <AppButton
                label="Clock in a class"
                icon="account-multiple-check"
                isDisabled={!scheduledRows.some(({ classLabel }) => classLabel)}
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <ChooserDialog
                    title="Which class is here?"
                    choices={listClassLabels(scheduledRows, roster.ownClassLabels).map(buildChoice)}
                    onChoose={clockInClass}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
