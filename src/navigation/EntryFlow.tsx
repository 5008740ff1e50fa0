import type { ReactNode } from 'react';
import JoinSchoolScreen from '../../app/entry/join-school';
import SignInScreen from '../../app/entry/sign-in';
import UnlockScreen from '../../app/entry/unlock';
import YourDetailsScreen from '../../app/entry/your-details';
import { findActingUser, useSessionStore } from '../state/sessionStore';

/** The step follows from the session and not from a history, so a restart resumes it. */
export default function EntryFlow(): ReactNode {
    const isLocked = useSessionStore((state) => state.isLocked);
    const session = useSessionStore((state) => state.session);
    if (isLocked) return <UnlockScreen />;
    if (!session) return <SignInScreen />;
    const user = findActingUser(session);
    if (!user) return <JoinSchoolScreen email={session.account.email} />;
    return <YourDetailsScreen account={session.account} user={user} />;
}
