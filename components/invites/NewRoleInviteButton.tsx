import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { IssuedInvite } from '../../contract/invites';
import { ALL_ROLES, type Role } from '../../contract/roles';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { createRoleInvite } from '../../src/services/invitesApi';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import { ROLE_ICONS } from '../account/roleIcons';
import AppButton from '../ui/AppButton';
import ChooserDialog from '../ui/ChooserDialog';
import IssuedInviteDialog from './IssuedInviteDialog';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
    guardian: 'Sees no child until you link one',
    staff: 'Sees the whole roster at once',
    admin: 'Can change everything, as you can',
    driver: 'Sees no rider until you assign a route',
};

/** Makes a code for someone who is not on the roster. */
export default function NewRoleInviteButton(): ReactNode {
    const [isChoosing, setIsChoosing] = useState(false);
    const [invite, setInvite] = useState<IssuedInvite>();
    const creation = useApiMutation(createRoleInvite, {
        onSuccess: (newInvite) => setInvite(newInvite),
    });
    return (
        <>
            <AppButton
                label="New invite code"
                icon="plus"
                isBusy={creation.isPending}
                onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
                <ChooserDialog
                    title="Whoever uses it joins as"
                    choices={ALL_ROLES.map((role) => ({
                        value: role,
                        icon: ROLE_ICONS[role],
                        title: ROLE_LABELS[role],
                        subtitle: ROLE_DESCRIPTIONS[role],
                    }))}
                    onChoose={(role) => creation.run({ requestId: randomUUID(), role })}
                    onClose={() => setIsChoosing(false)}
                />
            )}
            {invite && <IssuedInviteDialog invite={invite} onClose={() => setInvite(undefined)} />}
        </>
    );
}
