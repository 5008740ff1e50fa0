import type { Notice, SentNotice } from '../../contract/notices';

export function describeAudience({ audience, audienceName }: Notice): string {
    return audience === 'school' ? 'To all guardians' : `To guardians of ${audienceName}`;
}

export function describeReadCount({ readCount, recipientCount }: SentNotice): string {
    return `Read by ${readCount} of ${recipientCount}`;
}
