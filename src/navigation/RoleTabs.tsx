import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import TabBar from '../../components/layout/TabBar';
import TabScene from '../../components/layout/TabScene';
import { useIdentity } from '../../hooks/use-identity';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { TABS_BY_ROLE } from './menus';
import { listTabScreens } from './routes';

// A browser's Back retraces every visit, while Android's passes each tab once.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

const Tabs = createBottomTabNavigator();

export default function RoleTabs(): ReactNode {
    const { role } = useIdentity().user;
    const isDeskWidth = useIsDeskWidth();
    // Above an open keyboard, the bar would take most of a small phone's remaining height.
    const isKeyboardOpen = useIsKeyboardOpen();
    const hasTabBar = !isDeskWidth && !isKeyboardOpen;
    return (
        <Tabs.Navigator
            backBehavior={BACK_BEHAVIOR}
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            tabBar={({ state }) =>
                hasTabBar && (
                    <TabBar
                        tabs={TABS_BY_ROLE[role]}
                        activeScreen={state.routeNames[state.index]}
                    />
                )
            }
        >
            {listTabScreens(role).map(({ name, title, component }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                    options={{ title }}
                />
            ))}
        </Tabs.Navigator>
    );
}
