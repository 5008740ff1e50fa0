import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { attendanceEndpoints } from '../../contract/attendance';
import { ApiError } from '../../contract/errors';
import { discardSession, signOut } from '../../src/services/sessionLifecycle';
import { advanceTime, createPhone, pressButton, type Phone } from './support/phone';

const { clockIn } = attendanceEndpoints;

async function openRoster(phone = createPhone()) {
    await phone.launch('staff');
    await pressButton('Roster', 'tab');
    return phone;
}

async function queueClockIns(phone: Phone, ...names: string[]) {
    await phone.setOnline(false);
    for (const name of names) await pressButton(`Clock in ${name}`);
}

const listStatuses = (phone: Phone) => phone.state.students.map(({ pickup }) => pickup.status);

/** The stand-in's school starts with two students. */
function addThirdStudent({ state: { students } }: Phone) {
    const [id, pickupId] = [crypto.randomUUID(), crypto.randomUUID()];
    const pickup = { ...students[0].pickup, id: pickupId, studentId: id };
    Object.assign(students, { 2: { ...students[0], id, name: 'Ada Okafor', pickup, events: [] } });
}

test('offline, the banner counts the waiting actions and their rows are marked', async () => {
    const phone = await openRoster();

    await queueClockIns(phone, 'Maya Okafor', 'Leo Okafor');

    expect(screen.getByText('You are offline · 2 actions waiting to sync')).toBeOnTheScreen();
    expect(screen.getAllByText('Waiting to sync')).toHaveLength(2);
});

test('three queued clock-ins survive a restart and sync with their original times', async () => {
    const phone = createPhone();
    addThirdStudent(phone);
    await openRoster(phone);
    await queueClockIns(phone, 'Maya Okafor', 'Leo Okafor', 'Ada Okafor');
    jest.setSystemTime(Date.now() + 30 * 60_000);

    await phone.launch();
    await phone.setOnline(true);

    const expectedEvent = {
        deviceTime: expect.stringContaining('T14:00'),
        serverTime: expect.stringContaining('T14:30'),
    };
    expect(phone.state.students.map(({ events }) => events)).toMatchObject([
        [expectedEvent],
        [expectedEvent],
        [expectedEvent],
    ]);
});

test('a retry after a lost reply repeats the action id and shows no conflict', async () => {
    const phone = await openRoster();
    const restoreReplies = phone.api.fail(clockIn, 'lost_reply');
    await pressButton('Clock in Maya Okafor');

    restoreReplies();
    await advanceTime(2000);

    const [firstInput, ...retries] = phone.api.getInputs(clockIn);
    expect(retries).toEqual([firstInput]);
    expect(phone.state.students[0].events).toHaveLength(1);
    expect(screen.queryByText(/not saved|waiting to sync/)).toBeNull();
});

test.each([
    ['Wi-Fi that reaches nothing', 'timeout' as const],
    ['a server error', new ApiError('internal', 'Something went wrong.')],
    ['a rate limit', new ApiError('rate_limited', 'Too many requests.')],
])('on %s the action stays queued and is retried', async (_cause, failure) => {
    const phone = await openRoster();
    const restoreServer = phone.api.fail(clockIn, failure);
    await pressButton('Clock in Maya Okafor');
    await advanceTime(10_500);
    expect(screen.getByText('1 action waiting to sync')).toBeOnTheScreen();

    restoreServer();
    await advanceTime(15_000);

    expect(listStatuses(phone)).toEqual(['clocked_in', 'scheduled']);
});

async function syncWithConflict() {
    const phone = await openRoster();
    await queueClockIns(phone, 'Maya Okafor', 'Leo Okafor');
    phone.state.movePickup(phone.state.students[0].pickup.id, 'cancel', { outcome: 'absent' });
    await phone.setOnline(true);
    return phone;
}

test('a 409 discards that action alone and shows its child and cause', async () => {
    const phone = await syncWithConflict();

    expect(listStatuses(phone)).toEqual(['cancelled', 'clocked_in']);
    expect(screen.getByText('Clock in · Maya Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Maya Okafor is marked absent.')).toBeOnTheScreen();
});

test('a conflict outlives a restart, is not sent again, and goes when dismissed', async () => {
    const phone = await syncWithConflict();
    await phone.launch();

    await pressButton('Dismiss');

    expect(phone.api.getInputs(clockIn)).toHaveLength(2);
    expect(screen.queryByText('1 action was not saved')).toBeNull();
});

test('a queued class clock-in shows only the conflicting child', async () => {
    const phone = await openRoster();
    await queueClockIns(phone, 'a class');
    await pressButton(/Clock in 2 students/);
    phone.state.movePickup(phone.state.students[0].pickup.id, 'cancel', { outcome: 'absent' });

    await phone.setOnline(true);

    expect(listStatuses(phone)).toEqual(['cancelled', 'clocked_in']);
    expect(screen.getByText('1 action was not saved')).toBeOnTheScreen();
});

test('the queue survives a 401 and is sent when the same person signs in again', async () => {
    const phone = await openRoster();
    await queueClockIns(phone, 'Maya Okafor');
    phone.state.people.staff.token = 'token-of-the-next-sign-in';
    await phone.setOnline(true);
    expect(listStatuses(phone)).toEqual(['scheduled', 'scheduled']);

    await phone.launch('staff');

    expect(listStatuses(phone)).toEqual(['clocked_in', 'scheduled']);
});

test("the queue is neither shown nor sent under another person's sign-in", async () => {
    const phone = await openRoster();
    await queueClockIns(phone, 'Maya Okafor');
    await act(discardSession);
    await phone.setOnline(true);

    await phone.launch('admin');
    await advanceTime(20_000);

    expect(phone.api.getInputs(clockIn)).toEqual([]);
    expect(screen.queryByText(/waiting to sync/)).toBeNull();
});

test('an unreadable stored action does not block the others', async () => {
    const phone = createPhone();
    await AsyncStorage.setItem(`offline-queue:${phone.state.people.staff.user.authId}:0`, '{"vers');
    await openRoster(phone);

    await pressButton('Clock in Maya Okafor');

    expect(listStatuses(phone)).toEqual(['clocked_in', 'scheduled']);
});

test('signing out wipes the stored roster', async () => {
    const readStorage = async () =>
        JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    await openRoster();
    await advanceTime(2000);
    expect(await readStorage()).toContain('Maya Okafor');

    await act(signOut);
    await advanceTime(10_000);

    expect(await readStorage()).not.toContain('Maya Okafor');
});
