import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../../contract/auth';

export type SentCode = { email: string; isFallback: boolean };

type SignInState = { sentCode: SentCode | null; expiresAt: number };

const NO_SENT_CODE: SignInState = { sentCode: null, expiresAt: 0 };

/** Persisted, because a phone may unload the app or its tab while its owner reads the e-mail. */
export const useSignInStore = create<SignInState>()(
    persist(() => NO_SENT_CODE, {
        name: 'sign-in',
        storage: createJSONStorage(() => AsyncStorage),
        merge: (persistedState, currentState) => {
            const storedState = persistedState as SignInState | undefined;
            return storedState && storedState.expiresAt > Date.now() ? storedState : currentState;
        },
    }),
);

export function recordSentCode(sentCode: SentCode): void {
    const expiresAt = Date.now() + SIGN_IN_CODE_VALIDITY_MINUTES * 60_000;
    useSignInStore.setState({ sentCode, expiresAt });
}

export function clearSentCode(): void {
    useSignInStore.setState(NO_SENT_CODE);
}
