import type { ReactNode } from 'react';
import type { Privacy } from '../../contract/profile';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { getPrivacy, updatePrivacy } from '../../src/services/profileApi';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';
import SchoolChips from '../layout/SchoolChips';
import PrivacySwitches from './PrivacySwitches';

export default function PrivacyPanel(): ReactNode {
    const { user } = useIdentity();
    const query = useApiQuery(getPrivacy, {}, { topics: ['account'], isPersisted: true });
    const change = useApiMutation(async (changes: Partial<Privacy>) => {
        await updatePrivacy(changes);
        // The switch shows the pending value until the saved one has loaded, so it does not flick back.
        await query.refetch();
    });
    return (
        <QueryBoundary query={query} subject="your privacy choices">
            {(privacy) => (
                <Panel title="Privacy">
                    <SchoolChips />
                    <PrivacySwitches
                        role={user.role}
                        privacy={{ ...privacy, ...change.pendingInput }}
                        onChange={(field, isOn) => change.run({ [field]: isOn })}
                    />
                </Panel>
            )}
        </QueryBoundary>
    );
}
