import { rosterImportEndpoints } from '../../../contract/roster-import';
import {
    schoolEndpoints,
    type CalendarPeriod,
    type OptionalSetupStep,
} from '../../../contract/school';
import { schoolPlatformEndpoints } from '../../../contract/school-platform';
import type { MemoryApi } from './memory-api';

export function registerSetupHandlers(api: MemoryApi) {
    const { school, students } = api.state;
    const periods: CalendarPeriod[] = [];
    const skippedSteps: OptionalSetupStep[] = [];

    api.handle(
        schoolEndpoints.updateSchoolDetails,
        (details) => void Object.assign(school, details),
    );
    api.handle(schoolEndpoints.updateWeekdays, (input) => void Object.assign(school, input));
    api.handle(schoolEndpoints.listTimezones, () => [school.timezone, 'Europe/London']);
    api.handle(schoolEndpoints.listCalendarPeriods, () => periods);
    api.handle(schoolEndpoints.saveCalendarPeriod, (period) => void periods.push(period));
    api.handle(schoolEndpoints.skipSetupStep, ({ step }) => void skippedSteps.push(step));
    api.handle(schoolEndpoints.getSetupStatus, () => ({
        hasOfficePhone: school.officePhone !== null,
        calendarDayCount: periods.length,
        studentCount: students.length,
        staffedTeamCount: 1,
        routeCount: 0,
        guardianCount: 1,
        invitedGuardianCount: 1,
        skippedSteps,
    }));
    api.handle(rosterImportEndpoints.getRosterImport, () => ({ rosterImport: null }));
    api.handle(schoolPlatformEndpoints.getPlatformConnection, () => ({ connection: null }));
}
