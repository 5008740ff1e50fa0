import { create } from 'zustand';

/** The team whose gate this device is at, for a staff member who is on several. */
export const useGateStore = create<{ teamId?: string }>(() => ({}));
