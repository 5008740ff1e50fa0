import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** For a step outside the navigator, where Android's Back would otherwise leave the app. */
export function useBackButton(onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
