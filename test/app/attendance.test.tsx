import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { attendanceEndpoints } from '../../contract/attendance';
import { carLineEndpoints, type LinePosition } from '../../contract/car-line';
import { correctionEndpoints } from '../../contract/corrections';
import { addMinutes } from '../../contract/school-time';
import { openScreen } from '../../src/navigation/navigate';
import { queryClient } from '../../src/services/queryClient';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import { buildRosterRow } from '../stand-ins/api/attendance';
import { TEST_DATE } from '../support/test-clock';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

async function launchStaff(navigate: (studentId: string) => void, phone = createPhone()) {
    const [maya, leo] = phone.state.students;
    await phone.launch('staff');
    act(() => navigate(maya.id));
    await advanceTime();
    return { phone, maya, leo };
}

const openRoster = () => launchStaff(() => openScreen('Roster'));
const navigateToStudentDay = (studentId: string) => openScreen('StudentDay', { studentId });

describe('Roster', () => {
    test('search narrows the rows', async () => {
        await openRoster();

        await fillField('Search students', 'LÉO');

        expect(screen.getAllByTestId('list-row')).toHaveLength(1);
        expect(screen.getByText('Leo Okafor')).toBeOnTheScreen();
    });

    test('a count lists the names behind it', async () => {
        await openRoster();
        await pressButton('Clock in Maya Okafor');

        await pressButton('In class: 1', 'checkbox');

        expect(screen.getByTestId('list-row')).toHaveTextContent(/Maya Okafor/);
    });

    test('a count on Home opens the roster on the same count', async () => {
        await createPhone().launch('staff');

        await pressButton('Not in yet: 2');

        expect(screen.getByRole('checkbox', { name: 'Not in yet: 2' })).toBeChecked();
    });

    test('a link that filters on "cancelled" lists absent children', async () => {
        const phone = createPhone();
        phone.state.movePickup(phone.state.students[1].pickup.id, 'cancel', { outcome: 'absent' });

        await launchStaff(() => openScreen('Roster', { status: 'released,cancelled' }), phone);

        expect(screen.getByTestId('list-row')).toHaveTextContent(/Leo Okafor/);
    });

    test('one event redraws one row, without a refetch', async () => {
        const { phone, maya } = await openRoster();
        // An element gets a new props object each time that its parent renders.
        const listProps = () =>
            ['Maya Okafor', 'Leo Okafor'].map((name) => screen.getByText(name).props);
        const propsBefore = listProps();
        const fetchCount = phone.api.getInputs(attendanceEndpoints.getRoster).length;

        phone.state.movePickup(maya.pickup.id, 'clock_in');
        await advanceTime();

        expect(listProps().map((props, index) => props !== propsBefore[index])).toEqual([
            true,
            false,
        ]);
        expect(phone.api.getInputs(attendanceEndpoints.getRoster)).toHaveLength(fetchCount);
    });

    test('1,500 events at once update the cache once', async () => {
        const { phone, maya } = await openRoster();
        const updateSpy = jest.spyOn(queryClient, 'setQueryData');

        for (let index = 0; index < 1500; index++) {
            phone.socket.emitFromServer('pickup:update', {
                ...maya.pickup,
                pickupId: String(index),
            });
        }
        await advanceTime();

        expect(updateSpy).toHaveBeenCalledTimes(1);
        updateSpy.mockRestore();
    });

    test('an older update is ignored', async () => {
        const { phone, maya } = await openRoster();
        const olderUpdate = phone.state.movePickup(maya.pickup.id, 'clock_in');
        phone.state.movePickup(maya.pickup.id, 'dismiss');

        phone.socket.emitFromServer('pickup:update', olderUpdate);
        await advanceTime();

        expect(screen.getByText('Awaiting pickup')).toBeOnTheScreen();
    });

    test('a response that predates an update does not undo it', async () => {
        const { phone, maya } = await openRoster();
        const rows = phone.state.students.map(buildRosterRow);
        phone.api.handle(attendanceEndpoints.getRoster, () => ({
            date: TEST_DATE,
            rows,
            ownClassLabels: [],
        }));
        phone.state.movePickup(maya.pickup.id, 'clock_in');
        await advanceTime();

        phone.socket.emitFromServer('data:changed', { topics: ['pickups'] });
        await advanceTime();

        expect(screen.getByText('Clocked in')).toBeOnTheScreen();
    });

    test('a change to one student refetches only that row', async () => {
        const { phone, maya, leo } = await openRoster();
        maya.pickup.collectorName = 'Ruth Bello';
        leo.pickup.collectorName = 'Ana Ruiz';

        phone.socket.emitFromServer('data:changed', { topics: ['pickups'], studentIds: [maya.id] });
        await advanceTime();

        expect(screen.getByText(/Ruth Bello/)).toBeOnTheScreen();
        expect(screen.queryByText(/Ana Ruiz/)).toBeNull();
    });

    test('a refetched row moves to the position of its new name', async () => {
        const { phone, maya } = await openRoster();
        maya.name = 'Émi Okafor';

        phone.socket.emitFromServer('data:changed', { topics: ['people'], studentIds: [maya.id] });
        await advanceTime();

        expect(screen.getAllByTestId('list-row')[0]).toHaveTextContent(/Émi Okafor/);
    });

    test('a right-to-left name is marked off from the next one', async () => {
        const phone = createPhone();
        Object.assign(phone.state.students[0].pickup, { clubName: 'شطرنج', collectorName: 'ليلى' });

        await launchStaff(() => openScreen('Roster'), phone);

        expect(screen.getByText(/شطرنج\u200e · /)).toBeOnTheScreen();
    });

    test('the roster is readable after a restart with no signal', async () => {
        const { phone } = await openRoster();
        await phone.setOnline(false);

        await phone.launch();
        await pressButton('Roster', 'tab');

        expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
    });

    test('an account with two staff roles keeps one roster on the device', async () => {
        const phone = createPhone();
        const { staff, admin } = phone.state.people;
        staff.account.users.push(admin.user);
        await phone.launch('staff');

        await act(() => switchActingUser(admin.user.id));

        expect(
            queryClient.getQueriesData({ queryKey: [attendanceEndpoints.getRoster.path] }),
        ).toHaveLength(1);
    });

    test("yesterday's rows go at midnight, even with no signal", async () => {
        const { phone } = await openRoster();
        await phone.setOnline(false);

        jest.setSystemTime(addMinutes(new Date(), 15 * 60));
        await advanceTime();

        expect(await screen.findByText('Could not load the roster')).toBeOnTheScreen();
    });
});

describe("Student's day", () => {
    test('staff mark a child absent with a reason', async () => {
        const { phone } = await launchStaff(navigateToStudentDay);

        await pressButton('Mark absent');
        await pressButton('Family called', 'radio');
        fireEvent(screen.getByLabelText('Reason'), 'submitEditing');
        await advanceTime();

        expect(phone.api.getInputs(attendanceEndpoints.cancelPickup)).toMatchObject([
            { outcome: 'absent', reason: 'Family called' },
        ]);
    });

    test('Back from Verify returns to it', async () => {
        await launchStaff(navigateToStudentDay);
        await pressButton('Verify a fetcher');

        await pressButton('Back');

        expect(screen.getByRole('heading', { name: 'Student’s day' })).toBeOnTheScreen();
    });

    test('Undo goes when its ten minutes are over', async () => {
        const phone = createPhone();
        const pickupId = phone.state.students[0].pickup.id;
        const expiresAt = addMinutes(phone.state.clock.now(), 10).toISOString();
        phone.api.handle(correctionEndpoints.listCorrections, () => [
            { pickupId, expiresAt, eventId: 1, move: 'clock_in' as const, outcome: null },
        ]);
        await launchStaff(navigateToStudentDay, phone);
        expect(await screen.findByText('Undo clock-in')).toBeOnTheScreen();

        jest.setSystemTime(addMinutes(new Date(), 11));
        await advanceTime();

        expect(screen.queryByText('Undo clock-in')).toBeNull();
    });
});

describe('Car line', () => {
    test('an entry opens Verify for its child', async () => {
        const phone = createPhone();
        const { id: pickupId, updatedAt: joinedAt } = phone.state.students[0].pickup;
        const entry = {
            id: pickupId,
            gate: 'Front gate',
            holderName: 'Grace Okafor',
            joinedAt,
            calls: [{ pickupId, sentTo: null }],
        };
        phone.api.handle(carLineEndpoints.getCarLine, () => ({
            gates: [entry.gate],
            entries: [entry],
        }));
        await launchStaff(() => openScreen('CarLine'), phone);

        await pressButton('Verify Grace Okafor');

        expect(await screen.findByText('Here for Maya Okafor')).toBeOnTheScreen();
    });

    test('a guardian who joins sees their position', async () => {
        const phone = createPhone();
        const { id: studentId, name: studentName, pickup } = phone.state.students[0];
        const children = [
            { studentId, studentName, gate: null, isPlanned: true, expectedFrom: pickup.updatedAt },
        ];
        let entry: LinePosition | null = null;
        phone.api.handle(carLineEndpoints.getOwnLineStatus, () => ({
            gates: ['Front gate'],
            children,
            entry,
        }));
        phone.api.handle(
            carLineEndpoints.joinCarLine,
            ({ gate }) => (entry = { gate, position: 3, studentNames: [studentName] }),
        );
        await phone.launch('guardian');

        await pressButton(/I'm here/);
        await pressButton('Join the line');

        expect(await screen.findByText('2 cars ahead at Front gate')).toBeOnTheScreen();
    });

    test('a call is announced to a screen reader', async () => {
        const phone = createPhone();
        phone.state.clock.setTime('15:00');
        const rows = [{ ...buildRosterRow(phone.state.students[0]), mode: 'walk' as const }];
        phone.api.handle(attendanceEndpoints.getRoster, () => ({
            date: TEST_DATE,
            rows,
            ownClassLabels: [],
        }));

        await launchStaff(() => openScreen('ClassroomBoard'), phone);

        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
            'Called: Maya Okafor to Walkers',
            { queue: true },
        );
    });

    test("the projector calls a walker at the bell and shows no custody mark or adult's name", async () => {
        const phone = createPhone();
        const [maya, leo] = phone.state.students;
        phone.state.clock.setTime('15:00');
        const rows = [
            { ...buildRosterRow(maya), mode: 'walk' as const, hasCustodyWarning: true },
            {
                ...buildRosterRow(leo),
                collectorName: 'Ruth Bello',
                planChangedAt: leo.pickup.updatedAt,
            },
        ];
        phone.api.handle(attendanceEndpoints.getRoster, () => ({
            date: TEST_DATE,
            rows,
            ownClassLabels: [],
        }));

        await launchStaff(() => openScreen('ClassroomProjector'), phone);

        expect(
            screen.getByRole('button', { name: 'Sent: Maya Okafor to Walkers' }),
        ).toBeOnTheScreen();
        expect(
            screen.queryByText(/Ruth Bello|Custody/, { includeHiddenElements: true }),
        ).toBeNull();
    });
});
