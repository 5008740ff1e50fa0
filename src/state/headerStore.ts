import { create } from 'zustand';

export type HeaderButtons = { hasBackButton: boolean; hasHeaderAction: boolean };

/** The buttons in the focused screen's header. */
export const useHeaderStore = create<HeaderButtons>(() => ({
    hasBackButton: false,
    hasHeaderAction: false,
}));
