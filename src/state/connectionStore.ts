import { create } from 'zustand';

type ConnectionState = {
    /** Follows the socket, so Wi-Fi that reaches nothing counts as offline. */
    status: 'connecting' | 'live' | 'offline';
};

export const useConnectionStore = create<ConnectionState>(() => ({ status: 'connecting' }));
