import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../../contract/errors';
import { verificationEndpoints } from '../../contract/verification';
import { openScreen } from '../../src/navigation/navigate';
import { getShownQr, launchMyPass, navigate } from './support/passes';
import { advanceTime, fillField, pressButton } from './support/phone';

let mockCameraStatus = 'granted';

jest.mock('expo-camera', () => {
    const askPermission = jest.fn();
    return {
        CameraView: jest.requireActual('react-native').View,
        useCameraPermissions: () => [
            { status: mockCameraStatus, granted: mockCameraStatus === 'granted' },
            askPermission,
            askPermission,
        ],
    };
});
jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    openSettings: jest.fn(),
}));

beforeEach(() => {
    mockCameraStatus = 'granted';
});

/** Staff are on Verify, and `awaitingCount` of the guardian's two wards are awaiting. */
async function launchGate(awaitingCount = 2) {
    const phone = await launchMyPass();
    const code = getShownQr();
    for (const { pickup } of phone.state.students.slice(0, awaitingCount))
        pickup.status = 'awaiting';
    await phone.launch('staff');
    await navigate(() => openScreen('Verify'));
    return { phone, code };
}

async function scanCode(data: string, elapsedMs = 1000) {
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
    // The first pass shows the result, and the second runs the timers that it starts.
    await advanceTime(50);
    await advanceTime(elapsedMs);
}

describe('Verify', () => {
    test('a code that stays in front of the camera is checked once', async () => {
        const { phone } = await launchGate();

        for (let frameCount = 0; frameCount < 5; frameCount++) await scanCode('not a pass');

        expect(phone.api.getInputs(verificationEndpoints.verifyQr)).toHaveLength(1);
    });

    test('after a release the scanner ignores that pass and takes the next', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);
        await pressButton('Release both');

        await scanCode(code.replace('T14:01', 'T14:02'));
        await scanCode('next car');

        expect(phone.api.getInputs(verificationEndpoints.verifyQr)).toEqual([
            { code },
            { code: 'next car' },
        ]);
    });

    test('a tap that lands as the card appears releases nobody', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code, 200);

        await pressButton('Release both');

        expect(phone.api.getInputs(verificationEndpoints.releasePickups)).toEqual([]);
    });

    test('"Released" leaves the screen after ten seconds', async () => {
        const { code } = await launchGate();
        await scanCode(code);
        await pressButton('Release both');
        const notice = screen.getByText('Released');

        await advanceTime(10_000);

        expect(notice).not.toBeOnTheScreen();
    });

    test('Reject sends the chosen reason and returns to the scanner', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);

        await pressButton('Reject');
        await pressButton(/Not this person/);

        expect(phone.api.getInputs(verificationEndpoints.rejectVerification)).toMatchObject([
            { reason: 'not_this_person' },
        ]);
        expect(screen.getByTestId('camera')).toBeOnTheScreen();
    });

    test('staff can leave one sibling out', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);

        await pressButton(/Leo Okafor/, 'checkbox');
        await pressButton('Release 1 of 2');

        expect(phone.state.students.map(({ pickup }) => pickup.status)).toEqual([
            'released',
            'awaiting',
        ]);
    });

    test('a sibling who is still in class starts unticked', async () => {
        const { code } = await launchGate(1);

        await scanCode(code);

        expect(screen.getByRole('checkbox', { name: /Leo Okafor/ })).not.toBeChecked();
    });

    test('an early sign-out is sent with its reason', async () => {
        const { phone, code } = await launchGate(0);
        await scanCode(code);

        await pressButton('Release both');
        await pressButton('Unwell', 'radio');
        await pressButton('Sign out and release');

        expect(phone.api.getInputs(verificationEndpoints.releasePickups)).toMatchObject([
            { earlySignOutReason: 'Unwell' },
        ]);
    });

    test('success shows only once the server has answered', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);
        const restoreReplies = phone.api.fail(verificationEndpoints.releasePickups, 'lost_reply');
        await pressButton('Release both');
        expect(screen.queryByText('Released')).toBeNull();

        restoreReplies();
        await pressButton('Retry');

        expect(screen.getByText('Released')).toBeOnTheScreen();
    });

    test("a second Release hides the first one's error", async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);
        const restoreEndpoint = phone.api.fail(verificationEndpoints.releasePickups, 'unreachable');
        await pressButton('Release both');
        const toast = screen.getByTestId('toast');
        restoreEndpoint();

        await pressButton('Release both');

        expect(toast).not.toBeOnTheScreen();
    });

    test('a cancelled early sign-out cannot be retried from its error toast', async () => {
        const { phone, code } = await launchGate(0);
        await scanCode(code);
        phone.api.fail(verificationEndpoints.releasePickups, 'unreachable');
        await pressButton('Release both');
        await pressButton('Unwell', 'radio');
        await pressButton('Sign out and release');
        const retryButton = screen.getByText('Retry', { includeHiddenElements: true });

        await pressButton('Cancel');

        expect(retryButton).not.toBeOnTheScreen();
    });

    test('a screen reader announces who left with whom', async () => {
        const { code } = await launchGate(1);
        await scanCode(code);

        await pressButton('Release 1 of 2');

        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
            'Released. Maya Okafor left with Grace Okafor.',
            { queue: true },
        );
    });

    test('someone on two teams releases at the gate that they chose', async () => {
        const { phone, code } = await launchGate();
        const gates = ['Front gate', 'Garden gate'].map((gate) => ({ gate, teamId: randomUUID() }));
        phone.api.handle(verificationEndpoints.listOwnGates, () => gates);
        act(() => phone.socket.emitFromServer('data:changed', { topics: ['people'] }));

        await pressButton('Your gate: At Front gate');
        await pressButton(/^Garden gate/);
        await scanCode(code);
        await pressButton('Release both');

        expect(phone.api.getInputs(verificationEndpoints.releasePickups)).toMatchObject([
            { teamId: gates[1].teamId },
        ]);
    });

    test('a refused release says why', async () => {
        const { phone, code } = await launchGate();
        await scanCode(code);
        phone.api.fail(
            verificationEndpoints.releasePickups,
            new ApiError('conflict', 'Already released.'),
        );

        await pressButton('Release both');

        expect(screen.getByText('Not released')).toBeOnTheScreen();
        expect(screen.getByText('Already released.')).toBeOnTheScreen();
    });

    test('offline, it says "Connect to verify" and takes no code', async () => {
        const { phone } = await launchGate();

        await phone.setOnline(false);

        expect(screen.getByText('Connect to verify')).toBeOnTheScreen();
        expect(screen.queryByLabelText('PIN')).toBeNull();
    });

    test('a PIN typed with Arabic digits and a space is read', async () => {
        const { phone } = await launchGate();

        await fillField('PIN', '١٢٣ ٤٥٦');
        await pressButton('Check PIN');

        expect(phone.api.getInputs(verificationEndpoints.verifyPin)).toEqual([{ pin: '123456' }]);
    });

    test("opened from a child's row, a wrong PIN counts against that child", async () => {
        const { phone } = await launchGate();
        const studentId = phone.state.students[0].id;
        await navigate(() => openScreen('StudentDay', { studentId }));
        await pressButton('Verify a fetcher');

        await fillField('PIN', '123456');
        await pressButton('Check PIN');

        expect(phone.api.getInputs(verificationEndpoints.verifyPin)).toMatchObject([{ studentId }]);
    });

    test('the camera stops when another tab opens', async () => {
        await launchGate();

        await navigate(() => openScreen('StaffHome'));

        expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    });

    test("with the camera denied, the link opens the system's settings", async () => {
        mockCameraStatus = 'denied';
        await launchGate();

        await pressButton('Open Settings');

        expect(Linking.openSettings).toHaveBeenCalled();
    });
});
