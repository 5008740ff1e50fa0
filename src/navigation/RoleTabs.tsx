import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import TabBar from '../../components/layout/TabBar';
import TabScene from '../../components/layout/TabScene';
import { useIdentity } from '../../hooks/use-identity';
import { useIsDeskWidth } from '../../hooks/use-is-desk-width';
import { TABS_BY_ROLE } from './menus';
import { listTabScreens } from './routes';

const Tabs = createBottomTabNavigator();

export default function RoleTabs(): ReactNode {
    const { role } = useIdentity().user;
    const isDeskWidth = useIsDeskWidth();
    return (
        <Tabs.Navigator
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            tabBar={({ state }) =>
                !isDeskWidth && (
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
