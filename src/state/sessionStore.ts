import { create } from 'zustand';
import type { Account, User } from '../../contract/session';

export type DeviceSession = {
    token: string;
    account: Account;
    actingUserId: string | null;
    requiresBiometrics: boolean;
};

type SessionState = {
    isRestoring: boolean;
    /** A stored session is waiting for a biometric check. `session` is null until it passes. */
    isLocked: boolean;
    session: DeviceSession | null;
};

export const useSessionStore = create<SessionState>(() => ({
    isRestoring: true,
    isLocked: false,
    session: null,
}));

/** The chosen user, or the account's first if none is chosen or the chosen one was removed. */
export function findActingUser(session: DeviceSession | null): User | undefined {
    const users = session?.account.users ?? [];
    return users.find((user) => user.id === session?.actingUserId) ?? users[0];
}
