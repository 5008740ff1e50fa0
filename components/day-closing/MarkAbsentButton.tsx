import { useState, type ReactNode } from 'react';
import { resolvePickups } from '../../src/services/oversightApi';
import AppButton from '../ui/AppButton';
import ReasonDialog from '../ui/ReasonDialog';

type Props = { date: string; pickupIds: string[] };

/** Gives one answer for all the children who were never clocked in. */
export default function MarkAbsentButton({ date, pickupIds }: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <AppButton
                label={`Mark the ${pickupIds.length} never clocked in as absent`}
                variant="outline"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ReasonDialog
                    title={`Mark ${pickupIds.length} children absent?`}
                    message="Their guardians are told."
                    suggestions={['Checked against the register']}
                    submitLabel="Mark absent"
                    isDestructive
                    save={(reason) =>
                        resolvePickups({ date, pickupIds, resolution: 'absent', reason })
                    }
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
