import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { openScreen } from '../../../src/navigation/navigate';
import { advanceTime, createPhone } from './phone';

export function getShownQr(): string {
    return screen.UNSAFE_getByType(QRCode).props.value;
}

export async function navigate(open: () => void) {
    act(open);
    await advanceTime();
}

export async function launchMyPass(phone = createPhone()) {
    await phone.launch('guardian');
    await navigate(() => openScreen('MyPass'));
    return phone;
}
