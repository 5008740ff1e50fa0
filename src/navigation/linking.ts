import type { LinkingOptions } from '@react-navigation/native';
import { TABS_ROUTE, type RootParams } from './navigate';
import type { ScreenDefinition } from './types';

function mapPathsByName(screens: ScreenDefinition[]): Record<string, string> {
    return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function buildLinking(
    tabScreens: ScreenDefinition[],
    stackScreens: ScreenDefinition[],
): LinkingOptions<RootParams> {
    return {
        prefixes: ['bellward://'],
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
