import { useEffect, useEffectEvent, useState, type RefCallback } from 'react';

const FOCUSABLE_SELECTOR = 'input, textarea, [tabindex="0"]';
const SPACE_KEY_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

function isTopDialog(dialog: HTMLElement): boolean {
    return [...document.querySelectorAll('[role=dialog]')].at(-1) === dialog;
}

/** Sends Tab from the dialog's last control to its first, and Shift+Tab the other way. */
function wrapFocus(dialog: HTMLElement, event: KeyboardEvent): void {
    const controls = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)];
    if (event.shiftKey) controls.reverse();
    const focusedIndex = controls.findIndex((control) => control === document.activeElement);
    if (focusedIndex === -1 || focusedIndex === controls.length - 1) {
        event.preventDefault();
        controls[0]?.focus();
    }
}

/** Keeps focus in the dialog that takes the returned ref, and restores it when that unmounts. */
export function useFocusTrap(onEscape: () => void): RefCallback<HTMLElement> {
    // Read while rendering, before an `autoFocus` field in the dialog takes the focus.
    const [opener] = useState(() => document.activeElement);
    const [dialog, setDialog] = useState<HTMLElement | null>(null);

    const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
        if (!dialog || !isTopDialog(dialog)) return;
        if (event.key === 'Escape') onEscape();
        if (event.key === 'Tab') wrapFocus(dialog, event);
    });

    useEffect(() => {
        if (!dialog) return undefined;
        dialog.setAttribute('tabindex', '-1');
        if (!dialog.contains(document.activeElement)) dialog.focus();
        // The capture phase is needed because a text input stops the event from bubbling.
        document.addEventListener('keydown', handleKeyDown, { capture: true });
        return () => {
            document.removeEventListener('keydown', handleKeyDown, { capture: true });
            if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
        };
    }, [dialog, opener]);

    return setDialog;
}

function activateOnSpace(event: KeyboardEvent): void {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement)) return;
    if (!target.matches(SPACE_KEY_SELECTOR)) return;
    event.preventDefault();
    if (!repeat) target.click();
}

/** react-native-web activates only buttons with Space. */
export function useSpaceKeyActivation(): void {
    useEffect(() => {
        document.addEventListener('keydown', activateOnSpace, { capture: true });
        return () => document.removeEventListener('keydown', activateOnSpace, { capture: true });
    }, []);
}
