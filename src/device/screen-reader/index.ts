import { AccessibilityInfo } from 'react-native';

/** Queued on iOS, so that one sibling's update does not cut off another's. */
export function announceMessage(message: string): void {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
