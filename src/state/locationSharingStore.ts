import { create } from 'zustand';

type LocationSharingState = {
    /** `denied` also covers a device whose location services are off. */
    status: 'off' | 'sharing' | 'denied';
    /** In epoch milliseconds, by the device's clock. */
    lastPingTime: number;
};

export const useLocationSharingStore = create<LocationSharingState>(() => ({
    status: 'off',
    lastPingTime: 0,
}));
