import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LazyScene from '../../components/layout/LazyScene';
import OfflineBanner from '../../components/layout/OfflineBanner';
import { ScreenListContext } from '../../components/layout/ScreenBadge';
import SideRail from '../../components/layout/SideRail';
import { useIdentity } from '../../hooks/use-identity';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { buildLinking } from './linking';
import { navigationRef, TABS_ROUTE } from './navigate';
import RoleTabs from './RoleTabs';
import {
    findRailScreen,
    listScreens,
    listStackScreens,
    listTabScreens,
    routeGroups,
} from './routes';

const Stack = createNativeStackNavigator();

/** The signed-in app: the acting role's tabs, with its other screens on a stack above them. */
export default function RoleNavigator(): ReactNode {
    const { role } = useIdentity().user;
    const isDeskWidth = useIsDeskWidth();
    const [activeScreen, setActiveScreen] = useState<string>();
    const stackScreens = listStackScreens(role);

    function trackActiveScreen(): void {
        setActiveScreen(navigationRef.getCurrentRoute()?.name);
    }

    return (
        <ScreenListContext value={listScreens(role)}>
            <View style={styles.frame}>
                {isDeskWidth && (
                    <SideRail role={role} activeScreen={findRailScreen(role, activeScreen)} />
                )}
                <View style={styles.content} role="main">
                    <OfflineBanner />
                    <NavigationContainer
                        key={role}
                        ref={navigationRef}
                        linking={buildLinking(listTabScreens(role), stackScreens)}
                        documentTitle={{ formatter: (options) => `${options?.title} · Bellward` }}
                        onReady={trackActiveScreen}
                        onStateChange={trackActiveScreen}
                    >
                        <Stack.Navigator screenOptions={{ headerShown: false }}>
                            <Stack.Screen
                                name={TABS_ROUTE}
                                component={RoleTabs}
                                options={{ title: 'Home' }}
                            />
                            {stackScreens.map(({ name, title, component }) => (
                                <Stack.Screen
                                    key={name}
                                    name={name}
                                    component={component as ComponentType}
                                    options={{ title }}
                                    layout={({ children }) => <LazyScene>{children}</LazyScene>}
                                />
                            ))}
                        </Stack.Navigator>
                    </NavigationContainer>
                </View>
            </View>
            {routeGroups.map(
                ({ SessionEffect }, index) => SessionEffect && <SessionEffect key={index} />,
            )}
        </ScreenListContext>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row' },
    content: { flex: 1 },
});
