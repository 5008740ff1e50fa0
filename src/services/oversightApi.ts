import { dayClosingEndpoints } from '../../contract/day-closing';
import { paperEndpoints } from '../../contract/paper';
import { recordEndpoints } from '../../contract/record';
import { bindEndpoint } from './httpClient';

export const listUnresolvedDays = bindEndpoint(dayClosingEndpoints.listUnresolvedDays);
export const getDayClosing = bindEndpoint(dayClosingEndpoints.getDayClosing);
export const resolvePickups = bindEndpoint(dayClosingEndpoints.resolvePickups);
export const closeDay = bindEndpoint(dayClosingEndpoints.closeDay);

export const getPaperSheet = bindEndpoint(paperEndpoints.getPaperSheet);
export const getPaperEntry = bindEndpoint(paperEndpoints.getPaperEntry);
export const recordPaperRelease = bindEndpoint(paperEndpoints.recordPaperRelease);

export const getDayRecord = bindEndpoint(recordEndpoints.getDayRecord);
export const getPickupRecord = bindEndpoint(recordEndpoints.getPickupRecord);
export const exportRecord = bindEndpoint(recordEndpoints.exportRecord);
export const listDayReports = bindEndpoint(recordEndpoints.listDayReports);
