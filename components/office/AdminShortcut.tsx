import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import type { MenuScreenName } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import AppButton from '../ui/AppButton';

type Props = { label: string; screen: MenuScreenName };

/** Opens the screen on which an admin adds what is missing. Draws nothing for other roles. */
export default function AdminShortcut({ label, screen }: Props): ReactNode {
    if (useIdentity().user.role !== 'admin') return null;
    return (
        <AppButton
            label={label}
            variant="outline"
            size="compact"
            onPress={() => openScreen(screen)}
        />
    );
}
