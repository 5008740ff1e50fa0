import { AccessibilityInfo } from 'react-native';

/** Queued on iOS, so that one sibling's update does not cut off another's. */
export function announceMessage(message: string): void {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** For the text of a view with `role="alert"`, which iOS and Android do not announce by themselves. */
export const announceAlert = announceMessage;
