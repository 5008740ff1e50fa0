import { noticeEndpoints } from '../../contract/notices';
import { bindEndpoint } from './httpClient';

export const sendNotice = bindEndpoint(noticeEndpoints.sendNotice);
export const listSentNotices = bindEndpoint(noticeEndpoints.listSentNotices);
export const getSentNotice = bindEndpoint(noticeEndpoints.getSentNotice);
export const listAudienceOptions = bindEndpoint(noticeEndpoints.listAudienceOptions);
export const getReceivedNotice = bindEndpoint(noticeEndpoints.getReceivedNotice);
