import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** On a phone, Paper's dialog already handles Android's Back and VoiceOver's escape gesture. */
export function useFocusTrap(_onEscape: () => void): RefCallback<View> | undefined {
    return undefined;
}

/** A phone activates the focused control with Space by itself. */
export function useSpaceKeyActivation(): void {}
