import { schoolEndpoints } from '../../contract/school';
import { bindEndpoint } from './httpClient';

export const updateSchoolDetails = bindEndpoint(schoolEndpoints.updateSchoolDetails);
export const listTimezones = bindEndpoint(schoolEndpoints.listTimezones);
export const updateWeekdays = bindEndpoint(schoolEndpoints.updateWeekdays);
export const listCalendarPeriods = bindEndpoint(schoolEndpoints.listCalendarPeriods);
export const saveCalendarPeriod = bindEndpoint(schoolEndpoints.saveCalendarPeriod);
export const deleteCalendarPeriod = bindEndpoint(schoolEndpoints.deleteCalendarPeriod);
export const getSetupStatus = bindEndpoint(schoolEndpoints.getSetupStatus);
export const skipSetupStep = bindEndpoint(schoolEndpoints.skipSetupStep);
