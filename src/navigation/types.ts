import type { ComponentType } from 'react';
import type { Role } from '../../contract/roles';
import type { AccountParams } from './routes/account';
import type { AttendanceParams } from './routes/attendance';
import type { BusParams } from './routes/bus';
import type { CommunicationParams } from './routes/communication';
import type { FamilyParams } from './routes/family';
import type { GateParams } from './routes/gate';
import type { OfficeParams } from './routes/office';
import type { OversightParams } from './routes/oversight';
import type { SetupParams } from './routes/setup';

/** Parameters are strings, because they travel in the browser's address. */
export type ScreenParams = AccountParams &
    AttendanceParams &
    BusParams &
    CommunicationParams &
    FamilyParams &
    GateParams &
    OfficeParams &
    OversightParams &
    SetupParams;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = { route: { params: ScreenParams[Name] } };

export type ScreenDefinition = {
    [Name in ScreenName]: {
        name: Name;
        /** The browser tab's title. */
        title: string;
        /** The link pattern, such as `wards/:studentId`. Other parameters go in the query string. */
        path: string;
        roles: readonly Role[];
        component: ComponentType<ScreenProps<Name>>;
        /** Drawn on the screen's tab or menu entry, for an unread count. */
        Badge?: ComponentType;
    };
}[ScreenName];

/** What one subject contributes to the app. */
export type RouteGroup = {
    screens: ScreenDefinition[];
    /** Mounted for as long as someone is signed in, whichever screen is open. */
    SessionEffect?: ComponentType;
};
