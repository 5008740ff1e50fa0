import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import {
    getNotificationSettings,
    saveNotificationSettings,
} from '../../src/services/notificationsApi';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';

const TITLE = 'E-mail what I miss';

export default function MailCoverToggle(): ReactNode {
    const { data: settings, error, refetch } = useApiQuery(getNotificationSettings, {});
    const { run: saveToggle, pendingInput } = useApiMutation(
        async (isMailCoverEnabled: boolean) => {
            await saveNotificationSettings({ isMailCoverEnabled });
            // Awaited, so that the switch does not flip back before the new value arrives.
            await refetch();
        },
    );
    if (!settings)
        return <ListRow title={TITLE} subtitle={error ? 'Connect to change this.' : 'Loading…'} />;
    return (
        <SwitchRow
            title={TITLE}
            subtitle="Hand-overs and problems that none of your devices gets within a minute"
            isOn={pendingInput ?? settings.isMailCoverEnabled}
            onChange={saveToggle}
        />
    );
}
