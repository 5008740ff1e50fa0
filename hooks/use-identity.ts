import { createContext, useContext } from 'react';
import type { Account, School, User } from '../contract/session';

export type Identity = { token: string; account: Account; user: User; school: School };

/** A context and not the store, so that a signed-in screen never renders without a user. */
export const IdentityContext = createContext<Identity | null>(null);

/** The signed-in account, the user that it is acting as, and that user's school. */
export function useIdentity(): Identity {
    const identity = useContext(IdentityContext);
    if (!identity) throw new Error('useIdentity was called outside a signed-in screen');
    return identity;
}
