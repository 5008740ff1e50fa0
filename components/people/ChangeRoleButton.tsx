import { useState, type ReactNode } from 'react';
import type { SchoolPerson } from '../../contract/people';
import { isStaffRole, type Role } from '../../contract/roles';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { replaceScreen } from '../../src/navigation/navigate';
import { changeRole } from '../../src/services/peopleApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import AppButton from '../ui/AppButton';
import ChooserDialog from '../ui/ChooserDialog';
import { ROLE_CHOICES, ROLE_LOSS_MESSAGES } from './roleChoices';

type Props = { person: SchoolPerson };

function describeRoleChange(previousRole: Role, role: Role): string {
    const effect =
        isStaffRole(previousRole) && isStaffRole(role)
            ? 'They keep their teams and classes.'
            : ROLE_LOSS_MESSAGES[previousRole];
    return role === 'admin' ? `${effect} An admin can see and change every record.` : effect;
}

export default function ChangeRoleButton({ person }: Props): ReactNode {
    const [isChoosing, setIsChoosing] = useState(false);
    const roleChange = useApiMutation(changeRole, {
        onSuccess: ({ id }) => {
            if (id !== person.id) replaceScreen('Person', { userId: id });
        },
    });

    async function confirmRole(role: Role): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Change ${person.name} to ${ROLE_LABELS[role]}?`,
            message: describeRoleChange(person.role, role),
            confirmLabel: 'Change',
        });
        if (isConfirmed) roleChange.run({ userId: person.id, role });
    }

    return (
        <>
            <AppButton
                label="Change role"
                icon="account-switch"
                variant="outline"
                isBusy={roleChange.isPending}
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <ChooserDialog
                    title="New role"
                    choices={ROLE_CHOICES.filter(({ value }) => value !== person.role)}
                    onChoose={confirmRole}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
