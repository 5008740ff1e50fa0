import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { cancelPickup, reinstatePickup } from '../../src/services/attendanceApi';
import ReasonDialog from '../ui/ReasonDialog';

const WORDING_BY_KIND = {
    absent: {
        formatTitle: (name: string) => `Mark ${name} absent?`,
        message: 'Today’s pickup is cancelled, and the guardians are told.',
        suggestions: ['Did not come to school', 'Unwell', 'Family called'],
        submitLabel: 'Mark absent',
        isDestructive: true,
    },
    other: {
        formatTitle: (name: string) => `Cancel the pickup of ${name}?`,
        message: 'The child is taken out of today’s dismissal, and the guardians are told.',
        suggestions: ['On a school trip', 'Moved to after-school care'],
        submitLabel: 'Cancel pickup',
        isDestructive: true,
    },
    found: {
        formatTitle: (name: string) => `Is ${name} at school?`,
        message: 'The child is clocked in, today’s pickup goes ahead, and the guardians are told.',
        suggestions: ['Arrived late', 'Seen in class'],
        submitLabel: 'Clock in',
    },
};

export type OutcomeKind = keyof typeof WORDING_BY_KIND;

type Props = { kind: OutcomeKind; row: RosterRow; onClose: () => void };

/** Cancels or reinstates a pickup, with the reason for the record. */
export default function OutcomeDialog({ kind, row, onClose }: Props): ReactNode {
    const [actionId] = useState(() => randomUUID());
    const { formatTitle, ...wording } = WORDING_BY_KIND[kind];

    function saveOutcome(reason: string): Promise<void> {
        const action = { pickupId: row.id, actionId, reason };
        return kind === 'found'
            ? reinstatePickup(action)
            : cancelPickup({ ...action, outcome: kind });
    }

    return (
        <ReasonDialog
            {...wording}
            title={formatTitle(row.studentName)}
            save={saveOutcome}
            onClose={onClose}
        />
    );
}
