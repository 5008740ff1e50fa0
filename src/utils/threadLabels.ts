import type { Thread, ThreadKind } from '../../contract/messages';
import type { Role } from '../../contract/roles';

const THANKS = 'Thank you';
const RUNNING_LATE = 'Running 10 minutes late';
const REPLIES_TO_SCHOOL = [RUNNING_LATE, 'On my way', 'I’m at the gate', THANKS];

const GUARDIAN_REPLIES_BY_KIND: Record<ThreadKind, string[]> = {
    teachers: REPLIES_TO_SCHOOL,
    staff: REPLIES_TO_SCHOOL,
    driver: ['I’m at the stop', 'On my way', RUNNING_LATE, THANKS],
    guardian: [RUNNING_LATE, 'On my way', THANKS],
};

export function listQuickReplies({ kind }: Thread, viewerRole: Role): string[] {
    if (viewerRole === 'guardian') return GUARDIAN_REPLIES_BY_KIND[kind];
    if (viewerRole === 'driver') return ['I’m at the stop', RUNNING_LATE, THANKS];
    return ['Got it, thank you', 'Are you on your way?', 'Please call the office'];
}

export function describeThread({ kind, studentName }: Thread, viewerRole: Role): string {
    if (!studentName) return 'Guardian';
    return kind === 'driver' && viewerRole === 'guardian'
        ? `Driver of ${studentName}`
        : `About ${studentName}`;
}
