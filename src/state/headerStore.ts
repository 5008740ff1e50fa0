import { create } from 'zustand';

export type HeaderButtons = {
    hasBackButton: boolean;
    /** The width of the actions opposite Back, or 0 when there are none. */
    actionWidth: number;
    /** Whether the buttons are at the edges of the wide column. */
    isWide?: boolean;
};

/** The buttons in the focused screen's header. */
export const useHeaderStore = create<HeaderButtons>(() => ({
    hasBackButton: false,
    actionWidth: 0,
}));
