import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { dateSchema, idSchema } from '../../contract/fields';
import { TABS_ROUTE, type RootParams } from './navigate';
import type { ScreenDefinition } from './types';

function mapPathsByName(screens: ScreenDefinition[]): Record<string, string> {
    return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

function isValidParam(name: string, value: unknown): boolean {
    if (name.endsWith('Id')) return idSchema.safeParse(value).success;
    return name !== 'date' || dateSchema.safeParse(value).success;
}

/** A path with a malformed id or date is treated like an unknown path, which opens the home screen. */
const getStateFromValidPath: typeof getStateFromPath = (path, options) => {
    const state = getStateFromPath(path, options);
    const params = (state && findFocusedRoute(state)?.params) ?? {};
    const isValid = Object.entries(params).every(([name, value]) => isValidParam(name, value));
    return isValid ? state : undefined;
};

export function buildLinking(
    tabScreens: ScreenDefinition[],
    stackScreens: ScreenDefinition[],
): LinkingOptions<RootParams> {
    return {
        prefixes: ['bellward://'],
        getStateFromPath: getStateFromValidPath,
        config: {
            // A link to a stack screen opens above the tabs, so that Back leads home.
            initialRouteName: TABS_ROUTE,
            screens: {
                [TABS_ROUTE]: { screens: mapPathsByName(tabScreens) },
                ...mapPathsByName(stackScreens),
            },
        },
    };
}
