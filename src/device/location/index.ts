import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../../theme';
import type { FixListener, LocationService } from './types';

const TASK_NAME = 'run-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
    accuracy: Location.Accuracy.High,
    // iOS ignores `timeInterval` and delivers about one fix a second.
    timeInterval: 5000,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would otherwise pause during a long wait, and not resume in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a foreground service, Android needs only the while-in-use permission.
    foregroundService: {
        notificationTitle: 'Run under way',
        notificationBody: 'Families can see where the vehicle is until you end the run.',
        notificationColor: colors.navy,
    },
};

let fixListener: FixListener | undefined;

TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
        const newest = data?.locations?.at(-1);
        if (!newest) return;
        const { coords, timestamp } = newest;
        await fixListener?.({ lat: coords.latitude, lng: coords.longitude, timestamp });
    },
);

/** An approximate position is off by kilometres, which would give guardians a wrong ETA. */
function isPreciseGrant({ granted, ios, android }: Location.LocationPermissionResponse): boolean {
    return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

async function hasPermission(): Promise<boolean> {
    return isPreciseGrant(await Location.getForegroundPermissionsAsync());
}

export const location: LocationService = {
    setFixListener: (listener) => {
        fixListener = listener;
    },
    hasPermission,
    // Android pauses the activity for a request, even one that is already granted.
    requestPermission: async () =>
        (await hasPermission()) ||
        isPreciseGrant(await Location.requestForegroundPermissionsAsync()),
    startUpdates: async () => {
        // Android would register the task and deliver nothing, even after the services are enabled.
        if (!(await Location.hasServicesEnabledAsync())) {
            throw new Error('Location services are disabled');
        }
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    },
    stopUpdates: async () => {
        if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(TASK_NAME);
        }
    },
    getCurrentPosition: async () => {
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.High,
        });
        return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
    },
};
