import { randomUUID } from 'node:crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import type { UserNotification } from '../../contract/notification';
import { biometrics } from '../../src/device/biometrics';
import { location } from '../../src/device/location';
import { push } from '../../src/device/push';

// Every other test hands in stand-ins. These run the phone's own services, on mocked libraries.
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
    Accuracy: {},
    ActivityType: {},
    getForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
    AndroidNotificationPriority: { MAX: 'max', HIGH: 'high' },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
}));

const EMERGENCY: UserNotification = {
    id: randomUUID(),
    userId: randomUUID(),
    sequence: 1,
    kind: 'emergency',
    pickupId: null,
    studentId: null,
    subjectId: null,
    body: 'Emergency pickup for Maya Okafor.',
    sentAt: '2027-02-03T20:00:00.000Z',
    delivered: false,
    readAt: null,
};

async function presentEmergency() {
    await push.presentLocal({
        title: 'Emergency',
        body: EMERGENCY.body,
        isHighPriority: true,
        source: EMERGENCY,
    });
    return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall![0];
}

test.each([
    ['authentication_failed', 'failed'],
    ['user_cancel', 'failed'],
    ['lockout', 'locked_out'],
    ['system_cancel', 'interrupted'],
] as const)('the biometric error %s counts as %s', async (error, expected) => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate('Unlock')).toBe(expected);
});

test("an emergency is time-sensitive on iOS, and uses Android's emergency channel", async () => {
    expect(await presentEmergency()).toMatchObject({
        content: { interruptionLevel: 'timeSensitive', priority: 'max' },
        trigger: { channelId: 'emergencies' },
    });
});

test('the tap that launched the app carries the notification of its banner', async () => {
    const response = { notification: { request: await presentEmergency() } };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(
        response as Notifications.NotificationResponse,
    );
    const handlePress = jest.fn();

    push.onPress(handlePress);

    expect(handlePress).toHaveBeenCalledWith(EMERGENCY);
});

test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'coarse' } }, false],
])('with the location grant %j, hasPermission is %s', async (details, expected) => {
    const response = { granted: true, ...details } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

    expect(await location.hasPermission()).toBe(expected);
});

test('the background task reports only the newest fix of a batch', async () => {
    const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
    const locations = [1, 2].map((timestamp) => ({
        timestamp,
        coords: { latitude: 40.7, longitude: -74 },
    }));
    const handleFix = jest.fn();
    location.setFixListener(handleFix);

    await runTask({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });

    expect(handleFix.mock.calls).toEqual([[{ lat: 40.7, lng: -74, timestamp: 2 }]]);
});
