import type { ReactNode } from 'react';
import { formatCount } from '../../contract/text';
import { useIdentity } from '../../hooks/use-identity';
import { useWaitingActionCount } from '../../hooks/use-offline-queue';
import { TABS_BY_ROLE } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { signOut } from '../../src/services/sessionLifecycle';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

function describeSignOut(waitingActionCount: number): string {
    if (waitingActionCount === 0)
        return 'This device will get no more alerts until you sign in again.';
    return `${formatCount(waitingActionCount, 'action has', 'actions have')} not reached the school yet. If you sign out now, nothing is sent until you sign in again on this device.`;
}

export default function SignOutButton(): ReactNode {
    const [homeTab] = TABS_BY_ROLE[useIdentity().user.role];
    const waitingActionCount = useWaitingActionCount();

    async function confirmSignOut(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Sign out?',
            message: describeSignOut(waitingActionCount),
            confirmLabel: waitingActionCount > 0 ? 'Sign out anyway' : 'Yes, sign out',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        // A browser keeps its address, and the next sign-in should not open on Settings.
        if (homeTab) openScreen(homeTab.screen);
        setTimeout(signOut);
    }

    return <AppButton label="Sign out" icon="logout" onPress={confirmSignOut} />;
}
