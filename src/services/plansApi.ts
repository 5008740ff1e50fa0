import { plansEndpoints } from '../../contract/plans';
import { bindEndpoint } from './httpClient';

export const getWardPlan = bindEndpoint(plansEndpoints.getWardPlan);
export const listPlanChanges = bindEndpoint(plansEndpoints.listPlanChanges);
export const arrangePickup = bindEndpoint(plansEndpoints.arrangePickup);
export const arrangeOneTimePicker = bindEndpoint(plansEndpoints.arrangeOneTimePicker);
export const withdrawArrangement = bindEndpoint(plansEndpoints.withdrawArrangement);
export const setWeeklyPlan = bindEndpoint(plansEndpoints.setWeeklyPlan);
export const giveWalkerConsent = bindEndpoint(plansEndpoints.giveWalkerConsent);
export const withdrawWalkerConsent = bindEndpoint(plansEndpoints.withdrawWalkerConsent);
export const reportAbsence = bindEndpoint(plansEndpoints.reportAbsence);
export const withdrawAbsence = bindEndpoint(plansEndpoints.withdrawAbsence);
