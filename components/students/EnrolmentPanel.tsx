import type { ReactNode } from 'react';
import type { Student } from '../../contract/students';
import { useFormatters } from '../../hooks/use-formatters';
import { restoreStudent, withdrawStudent } from '../../src/services/studentsApi';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

type Props = { student: Student };

export default function EnrolmentPanel({ student }: Props): ReactNode {
    const { formatDateTime } = useFormatters();
    const { id: studentId, name, withdrawnAt } = student;
    if (withdrawnAt) {
        return (
            <Panel title="Enrolment">
                <AppText>{`Withdrawn ${formatDateTime(withdrawnAt)}.`}</AppText>
                <ConfirmedActionButton
                    label="Restore student"
                    icon="restore"
                    confirmation={{
                        title: `Restore ${name}?`,
                        message: 'They return to the roster today, with their guardians and plans.',
                        confirmLabel: 'Restore',
                    }}
                    action={() => restoreStudent({ studentId })}
                />
            </Panel>
        );
    }
    return (
        <Panel title="Enrolment">
            <AppText>Withdraw a child who has left the school. Their pickup record stays.</AppText>
            <ConfirmedActionButton
                label="Withdraw student"
                icon="account-off"
                confirmation={{
                    title: `Withdraw ${name}?`,
                    message:
                        'They leave the roster now, or after today if they are already clocked in. You can restore them later.',
                    confirmLabel: 'Withdraw',
                    isDestructive: true,
                }}
                action={() => withdrawStudent({ studentId })}
            />
        </Panel>
    );
}
