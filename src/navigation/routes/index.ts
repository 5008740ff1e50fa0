import type { Role } from '../../../contract/roles';
import { TABS_BY_ROLE } from '../menus';
import type { RouteGroup, ScreenDefinition } from '../types';
import { accountRoutes } from './account';
import { attendanceRoutes } from './attendance';
import { busRoutes } from './bus';
import { communicationRoutes } from './communication';
import { familyRoutes } from './family';
import { gateRoutes } from './gate';
import { officeRoutes } from './office';
import { oversightRoutes } from './oversight';
import { setupRoutes } from './setup';

export const routeGroups: RouteGroup[] = [
    accountRoutes,
    attendanceRoutes,
    busRoutes,
    communicationRoutes,
    familyRoutes,
    gateRoutes,
    officeRoutes,
    oversightRoutes,
    setupRoutes,
];

export function listScreens(role: Role): ScreenDefinition[] {
    return routeGroups
        .flatMap((group) => group.screens)
        .filter((screen) => screen.roles.includes(role));
}

export function listTabScreens(role: Role): ScreenDefinition[] {
    const screens = listScreens(role);
    return TABS_BY_ROLE[role].flatMap((tab) => screens.filter(({ name }) => name === tab.screen));
}

export function listStackScreens(role: Role): ScreenDefinition[] {
    const tabScreens = listTabScreens(role);
    return listScreens(role).filter((screen) => !tabScreens.includes(screen));
}

/** The side rail's entry for a screen: `Students` for `students/:studentId`, as for itself. */
export function findRailScreen(role: Role, screenName: string | undefined): string | undefined {
    const screens = listScreens(role);
    const rootPath = screens.find(({ name }) => name === screenName)?.path.split('/')[0];
    return screens.find(({ path }) => path === rootPath)?.name ?? screenName;
}
