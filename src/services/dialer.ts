import * as Linking from 'expo-linking';
import { buildDialUrl } from '../utils/dialUrl';
import { showToast } from './toasts';

/** A tablet has no dialer, so the number is shown instead. */
export async function openDialer(phone: string): Promise<void> {
    try {
        await Linking.openURL(buildDialUrl(phone));
    } catch {
        showToast('error', `The call did not start. The number is ${phone}.`);
    }
}
