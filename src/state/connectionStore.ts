import { create } from 'zustand';

type ConnectionState = {
    /** Follows the socket, so Wi-Fi that reaches nothing counts as offline. */
    status: 'connecting' | 'live' | 'offline';
    /** Until the session's socket has connected, failed or timed out for the first time. */
    isFirstAttempt: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
    status: 'connecting',
    isFirstAttempt: true,
}));
