import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { addDays } from '../../contract/school-time';
import { wardsEndpoints, type Ward } from '../../contract/wards';
import { signOut } from '../../src/services/sessionLifecycle';
import { showToast } from '../../src/services/toasts';
import { TEST_DATE } from '../support/test-clock';
import { advanceTime, createPhone, pressButton } from './support/phone';

function getMayaCard() {
    return screen.getByRole('button', { name: /^Maya Okafor/ });
}

/** Launches as the guardian of Maya alone, with `overrides` applied to her card. */
async function launchWithWard(overrides: Partial<Ward>) {
    const phone = createPhone();
    const { school, students, people } = phone.state;
    const ward = {
        ...students[0],
        schoolId: school.id,
        guardianId: people.guardian.user.id,
        date: TEST_DATE,
        mayCollect: true,
        collectedBy: null,
        pendingPlan: null,
        ...overrides,
    };
    phone.api.handle(wardsEndpoints.listWards, () => [ward as Ward]);
    await phone.launch('guardian');
}

test('a guardian with no wards is told to ask the school', async () => {
    const phone = createPhone();
    phone.api.handle(wardsEndpoints.listWards, () => []);

    await phone.launch('guardian');

    expect(
        screen.getByText('No wards linked yet — ask your school for an invite code.'),
    ).toBeOnTheScreen();
});

test('a status event updates the card without a request', async () => {
    const phone = createPhone();
    await phone.launch('guardian');
    const requestCount = phone.api.getInputs(wardsEndpoints.listWards).length;

    phone.state.movePickup(phone.state.students[0].pickup.id, 'clock_in');
    await advanceTime();

    expect(getMayaCard()).toHaveTextContent(/Clocked in.*Updated 9:00/);
    expect(phone.api.getInputs(wardsEndpoints.listWards)).toHaveLength(requestCount);
});

test('a status event is announced to a screen reader', async () => {
    const phone = createPhone();
    await phone.launch('guardian');

    phone.state.movePickup(phone.state.students[1].pickup.id, 'clock_in');
    await advanceTime();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
        'Leo Okafor: Clocked in',
        { queue: true },
    );
});

test('an event that arrives out of order is ignored', async () => {
    const phone = createPhone();
    const pickupId = phone.state.students[0].pickup.id;
    const clockInUpdate = phone.state.movePickup(pickupId, 'clock_in');
    phone.state.movePickup(pickupId, 'dismiss');
    await phone.launch('guardian');

    act(() => phone.socket.emitFromServer('pickup:update', clockInUpdate));
    await advanceTime();

    expect(getMayaCard()).toHaveTextContent(/Awaiting pickup/);
});

test('the cards are readable after a restart with no signal', async () => {
    const phone = createPhone();
    await phone.launch('guardian');
    await phone.setOnline(false);

    await phone.launch();

    expect(getMayaCard()).toHaveTextContent(/Scheduled/);
});

test('an earlier day’s status is not shown as today’s', async () => {
    await launchWithWard({ date: addDays(TEST_DATE, -1) });

    expect(getMayaCard()).toHaveTextContent(/No update today yet/);
    expect(getMayaCard()).not.toHaveTextContent(/Scheduled/);
});

test('a card says when there is no school today', async () => {
    await launchWithWard({ pickup: null });

    expect(getMayaCard()).toHaveTextContent(/No school today/);
});

test('a view-only guardian is offered nothing to arrange', async () => {
    await launchWithWard({ mayCollect: false });

    await pressButton(/^Maya Okafor/);

    expect(await screen.findByText('Today’s timeline')).toBeOnTheScreen();
    expect(screen.queryByText(/Arrange pickup|Plan ahead/)).toBeNull();
});

test('Ward Detail names a change that waits for the office', async () => {
    await launchWithWard({ pendingPlan: { mode: 'walk', fetcherId: null, collectorName: null } });

    await pressButton(/^Maya Okafor/);

    expect(screen.getByText(/Asked for: Walks home/)).toBeOnTheScreen();
});

test.each([
    ['on_bus', 'Message driver'],
    ['arrived_home', 'Arrange another day'],
] as const)('when the status is %s, Ward Detail offers %s', async (status, expectedLabel) => {
    const phone = createPhone();
    phone.state.students[0].pickup.status = status;
    await phone.launch('guardian');

    await pressButton(/^Maya Okafor/);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Arrange pickup' })).toBeNull();
});

test('a guardian confirms the arrival after a release', async () => {
    const phone = createPhone();
    const { pickup } = phone.state.students[0];
    pickup.status = 'released';
    await phone.launch('guardian');
    await pressButton(/^Maya Okafor/);

    await pressButton('Arrived home');

    expect(pickup.status).toBe('arrived_home');
});

test('a guardian confirms the arrival from the ward’s card', async () => {
    const phone = createPhone();
    const { pickup } = phone.state.students[0];
    pickup.status = 'released';
    await phone.launch('guardian');

    await pressButton('Arrived home: Maya Okafor');

    expect(pickup.status).toBe('arrived_home');
});

test('My pass says so once every ward has been released', async () => {
    const phone = createPhone();
    for (const { pickup } of phone.state.students) pickup.status = 'released';
    await phone.launch('guardian');

    await pressButton(/My pass/, 'tab');

    expect(await screen.findByText(/The school has released Maya Okafor/)).toBeOnTheScreen();
});

test('a ward who awaits pickup is listed above one who is in class', async () => {
    const phone = createPhone();
    phone.state.students[1].pickup.status = 'awaiting';

    await phone.launch('guardian');

    expect(screen.getAllByTestId('ward-card')[0]).toHaveTextContent(/Leo Okafor/);
});

test('pull to refresh refetches the wards', async () => {
    const phone = createPhone();
    await phone.launch('guardian');
    phone.state.students[0].pickup.status = 'clocked_in';

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(getMayaCard()).toHaveTextContent(/Clocked in/);
});

test('offline, Ward Detail offers the office’s number on a first visit', async () => {
    const phone = createPhone();
    await phone.launch('guardian');
    await phone.setOnline(false);

    await pressButton(/^Maya Okafor/);

    expect(await screen.findByRole('button', { name: 'Call office' })).toBeOnTheScreen();
});

test('a toast that names a ward is hidden at sign-out', async () => {
    await createPhone().launch('guardian');
    act(() => showToast('info', 'Maya Okafor is on board.'));
    const toast = screen.getByText('Maya Okafor is on board.');

    await act(signOut);

    expect(toast).not.toBeOnTheScreen();
});

test('after a release to a restricted person, the card offers a call to the office', async () => {
    const { pickup } = createPhone().state.students[0];

    await launchWithWard({
        pickup: { ...pickup, status: 'released' },
        collectedBy: { name: 'Victor Hale', relation: 'Uncle', isRestricted: true },
    });

    expect(screen.getByRole('button', { name: 'Call the office' })).toBeOnTheScreen();
});
