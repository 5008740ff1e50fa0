import MyPassScreen from '../../../app/guardian/my-pass';
import SharedPassScreen from '../../../app/guardian/shared-pass';
import EmergencyScreen from '../../../app/staff/emergency';
import RaiseEmergencyScreen from '../../../app/staff/raise-emergency';
import VerifyScreen from '../../../app/staff/verify';
import PassesEffect from '../../../components/passes/PassesEffect';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type GateParams = {
    MyPass: undefined;
    SharedPass: { fetcherId: string; date: string };
    Verify: { studentId?: string } | undefined;
    RaiseEmergency: { studentId?: string } | undefined;
    Emergency: { emergencyId: string };
};

export const gateRoutes: RouteGroup = {
    screens: [
        {
            name: 'MyPass',
            title: 'My pass',
            path: 'pass',
            roles: ['guardian'],
            component: MyPassScreen,
        },
        {
            name: 'SharedPass',
            title: 'Pickup pass',
            path: 'passes/:fetcherId/:date',
            roles: ['guardian', 'admin'],
            component: SharedPassScreen,
        },
        {
            name: 'Verify',
            title: 'Verify',
            path: 'verify',
            roles: STAFF_ROLES,
            component: VerifyScreen,
        },
        {
            name: 'RaiseEmergency',
            title: 'Emergency pickup',
            path: 'emergencies/new',
            roles: STAFF_ROLES,
            component: RaiseEmergencyScreen,
        },
        {
            name: 'Emergency',
            title: 'Emergency pickup',
            path: 'emergencies/:emergencyId',
            roles: STAFF_ROLES,
            component: EmergencyScreen,
        },
    ],
    SessionEffect: PassesEffect,
};
