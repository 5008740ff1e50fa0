import * as Haptics from 'expo-haptics';

/** Lets gate staff feel a result while they look at the car. */
export function playResultHaptic(isSuccess: boolean): void {
    const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
    // The screen shows the same result, so a device that cannot vibrate loses nothing.
    Haptics.notificationAsync(isSuccess ? Success : Failure).catch(() => {});
}
