import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { passesEndpoints } from '../../contract/passes';
import { openScreen } from '../../src/navigation/navigate';
import { readPin } from '../../src/services/pinStorage';
import { signOut } from '../../src/services/sessionLifecycle';
import { formatPin } from '../../src/utils/passSheet';
import { TEST_DATE } from '../support/test-clock';
import { getShownQr, launchMyPass, navigate } from './support/passes';
import { advanceTime, createPhone, pressButton, type Phone } from './support/phone';
import { buildSharedPassDay } from './support/sample-records';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
    captureRef: jest.fn(async () => 'file:///cache/pass.png'),
}));

/** The stand-in takes the first candidate. */
function getIssuedPass(phone: Phone) {
    const { passId, pinCandidates } = phone.api.getInputs(passesEndpoints.issuePass).at(-1)!;
    return { passId, pin: pinCandidates[0]! };
}

describe('My pass', () => {
    test('the PIN is hidden until tapped', async () => {
        const pin = formatPin(getIssuedPass(await launchMyPass()).pin);
        expect(screen.queryByText(pin)).toBeNull();

        await pressButton('Show PIN');

        expect(screen.getByText(pin)).toBeOnTheScreen();
    });

    test('after an offline restart it shows the current code, though it was never opened', async () => {
        const phone = createPhone();
        await phone.launch('guardian');
        await phone.setOnline(false);
        jest.setSystemTime(Date.now() + 25 * 60_000);

        await phone.launch();
        await navigate(() => openScreen('MyPass'));

        expect(getShownQr()).toContain('T14:26:00');
    });

    test('once the fetched codes run out it asks for a connection', async () => {
        const phone = await launchMyPass();
        await phone.setOnline(false);

        jest.setSystemTime(Date.now() + 31 * 60_000);

        expect(await screen.findByText('Connect to refresh your QR')).toBeOnTheScreen();
    });

    test('the PIN is recovered after a lost reply', async () => {
        const phone = createPhone();
        const restoreReplies = phone.api.fail(passesEndpoints.issuePass, 'lost_reply');
        await launchMyPass(phone);
        const { pin } = getIssuedPass(phone);
        restoreReplies();

        await pressButton('Retry');
        await pressButton('Show PIN');

        expect(screen.getByText(formatPin(pin))).toBeOnTheScreen();
    });

    test('signing out deletes the stored PIN', async () => {
        const phone = await launchMyPass();
        const { sessionId } = phone.state.people.guardian.account;

        await act(signOut);
        await advanceTime();

        expect(await readPin(sessionId, getIssuedPass(phone).passId)).toBeNull();
    });

    test('the PIN is never written to unencrypted storage', async () => {
        const { pin } = getIssuedPass(await launchMyPass());
        await advanceTime();

        const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

        expect(entries.join()).not.toContain(`"${pin}"`);
    });
});

describe('a shared pass', () => {
    async function launchSharedPass(day = buildSharedPassDay()) {
        const phone = createPhone();
        phone.api.handle(passesEndpoints.listSharedPasses, () => ({
            fetcherName: 'Ana <Ruiz>',
            days: [day],
        }));
        await phone.launch('guardian');
        await navigate(() =>
            openScreen('SharedPass', { fetcherId: randomUUID(), date: TEST_DATE }),
        );
    }

    test('Share hands a picture of the pass to the share sheet', async () => {
        await launchSharedPass();

        await pressButton('Share');

        expect(Sharing.shareAsync).toHaveBeenCalledWith(
            'file:///cache/pass.png',
            expect.objectContaining({ mimeType: 'image/png' }),
        );
    });

    test('Share takes no picture in the frame that reveals the PIN', async () => {
        await launchSharedPass();
        jest.mocked(captureRef).mockClear();

        await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));

        expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
        expect(captureRef).not.toHaveBeenCalled();
    });

    test('it says so, and cannot be shared, once the children are collected', async () => {
        await launchSharedPass({ ...buildSharedPassDay(), isCollected: true });

        expect(screen.getByText('Collected')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    });

    test('Print sends the QR, with names as text', async () => {
        await launchSharedPass();

        await pressButton('Print');

        expect(Print.printAsync).toHaveBeenCalledWith({
            html: expect.stringMatching(/<svg[^]*Ana &lt;Ruiz&gt;/),
        });
    });
});
