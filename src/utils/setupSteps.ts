import type { IconName } from '../../components/ui/Icon';
import type { OptionalSetupStep, SetupStatus } from '../../contract/school';
import { formatCount } from '../../contract/text';
import type { MenuScreenName } from '../navigation/menus';

export type SetupStep = {
    title: string;
    icon: IconName;
    screen: MenuScreenName;
    /** What to do, until the step is done. */
    instruction: string;
    /** What has been entered. Null while the step is open. */
    result: string | null;
    /** Why the step cannot be started. Importing a roster is always the fix. */
    lockReason?: string | null;
    skip?: { step: OptionalSetupStep; label: string };
};

function describeCount(count: number, singular: string, plural?: string): string | null {
    return count > 0 ? formatCount(count, singular, plural) : null;
}

function describeInvites({
    guardianCount,
    invitedGuardianCount,
}: SetupStatus): Pick<SetupStep, 'instruction' | 'result'> {
    const uninvitedCount = guardianCount - invitedGuardianCount;
    return {
        instruction: `Invite ${formatCount(uninvitedCount, 'guardian')} by e-mail or letter`,
        result:
            uninvitedCount > 0
                ? null
                : describeCount(guardianCount, 'guardian invited', 'guardians invited'),
    };
}

export function listSetupSteps(status: SetupStatus): SetupStep[] {
    const describeSkip = (step: OptionalSetupStep, text: string): string | null =>
        status.skippedSteps.includes(step) ? text : null;
    return [
        {
            title: 'School details',
            icon: 'school',
            screen: 'SchoolDetails',
            instruction: 'Check the dismissal time and add the office’s phone',
            result: status.hasOfficePhone ? 'Dismissal time and office phone are set' : null,
        },
        {
            title: 'Calendar',
            icon: 'calendar-month',
            screen: 'Calendar',
            instruction: 'Mark holidays and half days',
            result:
                describeCount(status.calendarDayCount, 'day marked', 'days marked') ??
                describeSkip('calendar', 'No holidays yet'),
            skip: { step: 'calendar', label: 'None to add yet' },
        },
        {
            title: 'Roster',
            icon: 'database-import',
            screen: 'RosterImport',
            instruction: 'Sync from your platform or upload a spreadsheet',
            result: describeCount(status.studentCount, 'student'),
        },
        {
            title: 'Teams',
            icon: 'account-group',
            screen: 'Teams',
            instruction: 'Choose who releases children at each gate',
            result: describeCount(status.staffedTeamCount, 'team'),
        },
        {
            title: 'Routes',
            icon: 'routes',
            screen: 'Routes',
            instruction: 'Add each bus with its stops and riders',
            result: describeCount(status.routeCount, 'route') ?? describeSkip('routes', 'No buses'),
            lockReason: status.studentCount === 0 ? 'There are no students to ride yet' : null,
            skip: { step: 'routes', label: 'We have no buses' },
        },
        {
            title: 'Invites',
            icon: 'email-fast',
            screen: 'Invites',
            ...describeInvites(status),
            lockReason: status.guardianCount === 0 ? 'There are no guardians to invite yet' : null,
        },
    ];
}
