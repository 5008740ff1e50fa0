import { useEffect, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import ConfirmationDialog from '../../components/ui/ConfirmationDialog';
import { IdentityContext, type Identity } from '../../hooks/use-identity';
import { startConnection } from '../services/connection';
import { findActingUser, useSessionStore, type DeviceSession } from '../state/sessionStore';
import EntryFlow from './EntryFlow';
import RoleNavigator from './RoleNavigator';

/** Null until the person has joined a school and given their name. */
function findIdentity(session: DeviceSession | null): Identity | null {
    const user = findActingUser(session);
    const school = session?.account.schools.find(({ id }) => id === user?.schoolId);
    if (!session?.account.name || !user || !school) return null;
    return { token: session.token, account: session.account, user, school };
}

export default function SessionGate(): ReactNode {
    const session = useSessionStore((state) => state.session);
    const identity = findIdentity(session);
    const token = session?.token;

    useEffect(() => (token ? startConnection() : undefined), [token]);

    return (
        <IdentityContext value={identity}>
            {/* Dialogs render at their host, so it must be inside the context that they read. */}
            <Portal.Host key={identity ? 'signed-in' : 'entry'}>
                {identity ? <RoleNavigator /> : <EntryFlow />}
                <ConfirmationDialog />
            </Portal.Host>
        </IdentityContext>
    );
}
