import Toast from 'react-native-toast-message';
import { ApiError } from '../../contract/errors';
import { announceAlert } from '../device/screen-reader';
import { ConnectionError } from './httpClient';

export type ToastAction = { label: string; onPress: () => void };
type ToastType = 'success' | 'info' | 'error';

let latestAction: ToastAction | undefined;

export function showToast(type: ToastType, message: string, action?: ToastAction): void {
    const visibilityTime = type === 'error' || action ? 8000 : 3000;
    latestAction = action;
    Toast.show({ type, text1: message, visibilityTime, props: { action } });
    announceAlert(message);
}

export function hideToast(): void {
    Toast.hide();
}

/** Hides the toast that offers `retry`, and leaves any other. */
export function hideRetryToast(retry: () => void): void {
    if (latestAction?.onPress === retry) hideToast();
}

/** Only the app's own errors carry text that is meant for users. */
export function getErrorMessage(error: unknown): string {
    const isUserFacing = error instanceof ApiError || error instanceof ConnectionError;
    return isUserFacing ? error.message : 'Something went wrong. Try again.';
}

/** Offers `retry` only when the server gave no answer; a refusal would be the same again. */
export function showErrorToast(error: unknown, retry?: () => void): void {
    const canRetry = retry && error instanceof ConnectionError;
    showToast(
        'error',
        getErrorMessage(error),
        canRetry ? { label: 'Retry', onPress: retry } : undefined,
    );
}
