import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOwnPass } from '../../hooks/use-passes';

const REFRESH_INTERVAL_MS = 5 * 60_000;

type Props = { userId: string };

/** Keeps the next half hour's QR codes on the device, whether or not My pass is open. */
export default function OwnPassRefresher({ userId }: Props): null {
    const { refetch } = useOwnPass(userId);

    useEffect(() => {
        const timer = setInterval(() => void refetch(), REFRESH_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void refetch();
        });
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [refetch]);

    return null;
}
