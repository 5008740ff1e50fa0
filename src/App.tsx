import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '../components/layout/AppFrame';
import ToastHost from '../components/layout/ToastHost';
import Icon, { type IconName } from '../components/ui/Icon';
import { useSpaceKeyActivation } from './device/keyboard';
import SessionGate from './navigation/SessionGate';
import { queryClient } from './services/queryClient';
import { restoreSession } from './services/sessionLifecycle';
import { sendStoredRevocations } from './services/sessionRevocation';
import { showErrorToast } from './services/toasts';
import { useSessionStore } from './state/sessionStore';
import { paperTheme } from './theme/paperTheme';

type PaperIconProps = { name: string; color?: string; size: number };

function renderPaperIcon({ name, color, size }: PaperIconProps): ReactNode {
    return <Icon name={name as IconName} color={color} size={size} />;
}

export default function App(): ReactNode {
    const isRestoring = useSessionStore((state) => state.isRestoring);
    useSpaceKeyActivation();
    // The first icon can be the offline notice's, and a browser never retries a failed font request.
    useFonts(MaterialCommunityIcons.font);

    useEffect(() => {
        restoreSession().catch(showErrorToast).finally(SplashScreen.hide);
        void sendStoredRevocations();
    }, []);

    return (
        <SafeAreaProvider>
            <QueryClientProvider client={queryClient}>
                <PaperProvider theme={paperTheme} settings={{ icon: renderPaperIcon }}>
                    <AppFrame>{!isRestoring && <SessionGate />}</AppFrame>
                    <ToastHost />
                </PaperProvider>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}
