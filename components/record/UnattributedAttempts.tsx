import { useState, type ReactNode } from 'react';
import type { FailedAttempt } from '../../contract/record';
import { formatCount } from '../../contract/text';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import ListRow from '../ui/ListRow';
import { toAttemptEntry } from './recordEntries';
import RecordTimeline from './RecordTimeline';

type Props = { attempts: FailedAttempt[] };

export default function UnattributedAttempts({ attempts }: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const title = `${formatCount(attempts.length, 'failed attempt')} named no child`;
    const closeDialog = (): void => setIsOpen(false);
    if (attempts.length === 0) return null;
    return (
        <>
            <ListRow icon="shield-remove" title={title} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <AppDialog
                    title={title}
                    onDismiss={closeDialog}
                    actions={<AppButton label="Done" onPress={closeDialog} />}
                >
                    <RecordTimeline entries={attempts.map(toAttemptEntry)} />
                </AppDialog>
            )}
        </>
    );
}
