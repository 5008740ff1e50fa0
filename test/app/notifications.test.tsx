import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { AppState } from 'react-native';
import {
    notificationEndpoints,
    notificationKindSchema,
    type UserNotification,
} from '../../contract/notification';
import type { Role } from '../../contract/roles';
import { addMinutes } from '../../contract/school-time';
import { navigationRef } from '../../src/navigation/navigate';
import { useNotificationStore } from '../../src/state/notificationStore';
import { MAX_MISSED_BANNER_COUNT, selectMissedBanners } from '../../src/utils/missedBanners';
import { registerNotificationHandlers } from '../stand-ins/api/notifications';
import { advanceTime, createPhone, pressButton } from './support/phone';

const ACKNOWLEDGEMENT_DELAY_MS = 3000;

beforeEach(() => {
    AppState.currentState = 'active';
    useNotificationStore.setState(useNotificationStore.getInitialState());
});

function createScenario() {
    const phone = createPhone();
    const { push } = phone.devices;
    const storeNotification = registerNotificationHandlers(phone.api);

    async function emitNotification(fields?: Partial<UserNotification>) {
        const notification = storeNotification(fields);
        await act(async () => phone.socket.emitFromServer('notification:new', notification));
        await advanceTime(50);
        return notification;
    }

    async function pressBanner(notification: UserNotification) {
        act(() => push.pressBanner(notification));
        await advanceTime();
    }

    return { phone, push, storeNotification, emitNotification, pressBanner };
}

describe('presentation', () => {
    test('a notification that arrives in every way is shown once', async () => {
        const { phone, push, emitNotification } = createScenario();
        await phone.launch('guardian');
        const { pickup } = phone.state.students[0];

        const notification = await emitNotification();
        await act(async () => {
            phone.socket.emitFromServer('pickup:update', {
                ...pickup,
                pickupId: pickup.id,
                notification,
            });
            push.deliverMessage(notification);
        });
        await phone.setOnline(true);

        expect(push.banners).toMatchObject([{ body: notification.body }]);
    });

    test('an event that arrives in the background shows a banner', async () => {
        const { phone, push, emitNotification } = createScenario();
        await phone.launch('guardian');
        AppState.currentState = 'background';

        const { body } = await emitNotification();

        expect(push.banners).toMatchObject([{ body }]);
    });

    test('a restart after a lost acknowledgement acknowledges again without a banner', async () => {
        const { phone, push, emitNotification } = createScenario();
        await phone.launch('guardian');
        const restoreEndpoint = phone.api.fail(
            notificationEndpoints.acknowledgeNotifications,
            'unreachable',
        );
        const { sequence } = await emitNotification();
        await advanceTime(ACKNOWLEDGEMENT_DELAY_MS);
        restoreEndpoint();

        await phone.launch();
        await advanceTime(ACKNOWLEDGEMENT_DELAY_MS);

        expect(push.banners).toHaveLength(1);
        expect(phone.api.getInputs(notificationEndpoints.acknowledgeNotifications)).toEqual([
            { sequences: [sequence] },
        ]);
    });

    test('notifications that arrive together are acknowledged in one request', async () => {
        const { phone, emitNotification } = createScenario();
        await phone.launch('guardian');

        await emitNotification();
        await emitNotification();
        await advanceTime(ACKNOWLEDGEMENT_DELAY_MS);

        expect(phone.api.getInputs(notificationEndpoints.acknowledgeNotifications)).toEqual([
            { sequences: [1, 2] },
        ]);
    });

    test('an event updates the badge without a refetch', async () => {
        const { phone, emitNotification } = createScenario();
        await phone.launch('guardian');
        const requestCount = phone.api.getInputs(notificationEndpoints.listNotifications).length;

        await emitNotification();

        expect(screen.getByRole('tab', { name: /Alerts/ })).toHaveTextContent(/Alerts1$/);
        expect(phone.api.getInputs(notificationEndpoints.listNotifications)).toHaveLength(
            requestCount,
        );
    });

    test('a catch-up shows only the latest recent update of a pickup', async () => {
        const { phone, push, storeNotification } = createScenario();
        storeNotification({
            pickupId: randomUUID(),
            sentAt: addMinutes(phone.state.clock.now(), -60).toISOString(),
        });
        storeNotification();
        storeNotification({ kind: 'release', body: 'Maya Okafor left school.' });

        await phone.launch('guardian');

        expect(push.banners).toMatchObject([{ body: 'Maya Okafor left school.' }]);
    });

    test('any catch-up has few banners, and ends with the latest emergency', () => {
        const { phone, storeNotification } = createScenario();
        const kinds = fc.array(fc.constantFrom(...notificationKindSchema.options), {
            maxLength: 30,
            size: 'max',
        });
        fc.assert(
            fc.property(kinds, fc.nat(30), (earlierKinds, laterCount) => {
                const earlier = earlierKinds.map((kind) =>
                    storeNotification({ kind, pickupId: randomUUID() }),
                );
                const emergency = storeNotification({ kind: 'emergency' });
                const later = Array.from({ length: laterCount }, () => storeNotification());

                const banners = selectMissedBanners(
                    [...earlier, emergency, ...later],
                    phone.state.clock.now(),
                );

                expect(banners.length).toBeLessThanOrEqual(2 * MAX_MISSED_BANNER_COUNT);
                expect(banners.at(-1)).toEqual(emergency);
            }),
        );
    });

    test("the device's push token is stored on the server", async () => {
        const { phone, push } = createScenario();
        push.token = 'device-token';

        await phone.launch('guardian');

        expect(phone.state.people.guardian.user.pushToken).toBe('device-token');
    });
});

describe('without permission', () => {
    test('a notification shows as a toast', async () => {
        const { phone, push, emitNotification } = createScenario();
        push.permission = 'denied';
        await phone.launch('guardian');

        await emitNotification();

        expect(screen.getByTestId('toast')).toHaveTextContent(/Maya Okafor is clocked in/);
    });

    test('a toast does not cover the pass', async () => {
        const { phone, push, emitNotification } = createScenario();
        push.permission = 'denied';
        await phone.launch('guardian');
        await pressButton(/My pass/, 'tab');

        const { body } = await emitNotification();

        expect(screen.queryByText(body)).toBeNull();
    });

    test('a notification received in the background is left to the e-mail cover', async () => {
        const { phone, push, emitNotification } = createScenario();
        push.permission = 'denied';
        await phone.launch('guardian');
        AppState.currentState = 'background';

        await emitNotification({ kind: 'release' });
        await advanceTime(ACKNOWLEDGEMENT_DELAY_MS);

        expect(phone.api.getInputs(notificationEndpoints.acknowledgeNotifications)).toEqual([]);
    });

    test('the feed offers to turn notifications on', async () => {
        const { phone, push } = createScenario();
        push.permission = 'undetermined';
        await phone.launch('guardian');
        await pressButton(/Alerts/, 'tab');

        await pressButton('Turn on notifications');

        expect(push.permission).toBe('granted');
        expect(screen.queryByText('Notifications are off')).toBeNull();
    });
});

describe('toggles', () => {
    test('a muted notification has no banner but is in the feed', async () => {
        const { phone, push, emitNotification } = createScenario();
        await phone.launch('guardian');
        await pressButton(/Settings/, 'tab');
        await pressButton(/During the day/, 'switch');

        const { body } = await emitNotification();
        await pressButton(/Alerts/, 'tab');

        expect(push.banners).toEqual([]);
        expect(screen.getByText(body)).toBeOnTheScreen();
    });

    test('an emergency has high priority even when everything else is muted', async () => {
        const { phone, push, emitNotification } = createScenario();
        useNotificationStore.setState({
            mutedCategories: [
                'status',
                'handover',
                'plans',
                'bus',
                'messages',
                'notices',
                'office',
            ],
        });
        await phone.launch('guardian');

        await emitNotification({ kind: 'emergency' });

        expect(push.banners).toMatchObject([{ title: 'Emergency pickup', isHighPriority: true }]);
    });

    test('the e-mail cover is saved on the server', async () => {
        const { phone } = createScenario();
        await phone.launch('guardian');
        await pressButton(/Settings/, 'tab');

        await pressButton(/E-mail what I miss/, 'switch');

        expect(phone.api.getInputs(notificationEndpoints.saveNotificationSettings)).toEqual([
            { isMailCoverEnabled: false },
        ]);
    });
});

describe('taps', () => {
    test.each<[Role, UserNotification['kind'], string]>([
        ['guardian', 'release', 'WardDetail'],
        ['guardian', 'emergency', 'GuardianHome'],
        ['staff', 'emergency_unseen', 'Emergency'],
        ['admin', 'pass_rejected', 'StudentDay'],
        ['admin', 'approval_request', 'Approvals'],
        ['admin', 'bus_problem', 'Run'],
        ['admin', 'day_unresolved', 'StaffHome'],
        ['driver', 'bus_change', 'DriverRun'],
    ])('a cold start as %s from the %s banner opens %s', async (role, kind, screenName) => {
        const { phone, push, storeNotification } = createScenario();
        const userId = phone.state.people[role].user.id;
        push.pressBanner(
            storeNotification({ userId, kind, subjectId: randomUUID(), delivered: true }),
        );

        await phone.launch(role);

        expect(navigationRef.getCurrentRoute()?.name).toBe(screenName);
    });

    test('a tap marks the notification as read', async () => {
        const { phone, emitNotification, pressBanner } = createScenario();
        await phone.launch('guardian');

        await pressBanner(await emitNotification());

        expect(phone.api.getInputs(notificationEndpoints.markNotificationsRead)).toEqual([
            { sequences: [1] },
        ]);
    });

    test("a tap on another account's banner opens nothing", async () => {
        const { phone, storeNotification, pressBanner } = createScenario();
        await phone.launch('guardian');

        await pressBanner(storeNotification({ userId: randomUUID() }));

        expect(navigationRef.getCurrentRoute()?.name).toBe('GuardianHome');
    });
});
