import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android has no `Will` events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export function useIsKeyboardOpen(): boolean {
    const [isOpen, setIsOpen] = useState(false);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, () => setIsOpen(true)),
            Keyboard.addListener(HIDE_EVENT, () => setIsOpen(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return isOpen;
}
