import {
    CommonActions,
    createNavigationContainerRef,
    StackActions,
    type NavigatorScreenParams,
    type ParamListBase,
} from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { findActingUser, useSessionStore } from '../state/sessionStore';
import { TABS_BY_ROLE, type MenuScreenName } from './menus';
import type { ScreenName, ScreenParams } from './types';

export const TABS_ROUTE = 'Tabs';

export type RootParams = { [TABS_ROUTE]: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<RootParams>();

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]];

function isTabScreen(name: ScreenName): boolean {
    const user = findActingUser(useSessionStore.getState().session);
    return user !== undefined && TABS_BY_ROLE[user.role].some((tab) => tab.screen === name);
}

/** Closes every stack screen, and then calls `onClosed`, unless the user keeps an unsaved form open. */
function closeStack(onClosed: () => void): void {
    const requestId = randomUUID();
    const unsubscribe = navigationRef.addListener('state', () => {
        unsubscribe();
        const params: { requestId?: string } =
            navigationRef.getRootState()?.routes[0]?.params ?? {};
        // React Navigation syncs the browser's history in a microtask, which must run first.
        if (params.requestId === requestId) queueMicrotask(onClosed);
    });
    navigationRef.dispatch(StackActions.popTo(TABS_ROUTE, { requestId }));
}

function openTab(name: ScreenName, params: object | undefined): void {
    const action = CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true });
    const hasStackScreens = (navigationRef.getRootState()?.index ?? 0) > 0;
    // A single action would replace the previous tab's history entry, and Back could leave the app.
    if (Platform.OS === 'web' && hasStackScreens) closeStack(() => navigationRef.dispatch(action));
    else navigationRef.dispatch(action);
}

/** Opens a screen, whether the acting role has it as a tab or on the stack. */
export function openScreen<Name extends ScreenName>(
    name: Name,
    ...[params]: ParamsArgument<Name>
): void {
    if (isTabScreen(name)) openTab(name, params);
    else navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Opens a stack screen in place of the current one, so that Back skips a finished form. */
export function replaceScreen<Name extends ScreenName>(
    name: Name,
    ...[params]: ParamsArgument<Name>
): void {
    navigationRef.dispatch(StackActions.replace(name, params));
}

/** Goes back to a stack screen, or opens it in place of the current one after a link skipped it. */
export function returnToScreen<Name extends ScreenName>(
    name: Name,
    ...[params]: ParamsArgument<Name>
): void {
    navigationRef.dispatch(StackActions.popTo(name, params));
}

export function closeScreen(): void {
    navigationRef.goBack();
}

/**
 * Opens a screen from the side rail. The open stack screens close, which asks about unsaved changes,
 * and stay as history entries that `LazyScene` mounts again on Back.
 */
export function openMenuScreen(name: MenuScreenName): void {
    if (isTabScreen(name)) return openScreen(name);
    const state = navigationRef.getRootState();
    if (!state || navigationRef.getCurrentRoute()?.name === name) return;
    const stackRoutes = [...state.routes.slice(1), { name }].map((route) => ({
        ...route,
        key: randomUUID(),
    }));
    // Under a new state key the browser's history entry is replaced, and Back would leave the app.
    const routes = [...state.routes.slice(0, 1), ...stackRoutes];
    navigationRef.resetRoot({ ...state, routes, index: stackRoutes.length });
}
