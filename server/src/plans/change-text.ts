import { Info } from 'luxon';
import type { PickupMode } from '../../../contract/pickups';
import type { PlanChange } from '../../../contract/plans';
import { formatDateInText } from '../../../contract/school-time';
import { formatList } from '../../../contract/text';

type Phrases = { student: string; date: string; weekdays: string; plan: string; fetcher: string };

const SUMMARY_BY_KIND = {
    pickup_arranged: ({ student, plan, date }) => `${student} ${plan} on ${date}.`,
    arrangement_withdrawn: ({ student, date }) =>
        `${student} is back on the usual plan for ${date}.`,
    weekly_plan_set: ({ student, plan, weekdays }) => `${student} ${plan} on ${weekdays}.`,
    absence_reported: ({ student, date }) => `${student} is reported absent on ${date}.`,
    absence_withdrawn: ({ student, date }) =>
        `${student} is expected at school on ${date} after all.`,
    consent_given: ({ student }) => `${student} has consent to walk home.`,
    consent_withdrawn: ({ student }) => `${student} no longer has consent to walk home.`,
    fetcher_approved: ({ student, fetcher }) => `${student} can now be collected by ${fetcher}.`,
    fetcher_edited: ({ student, fetcher }) =>
        `The details of ${fetcher}, who can collect ${student}, have changed.`,
    fetcher_removed: ({ student, fetcher }) =>
        `${student} can no longer be collected by ${fetcher}. Any days planned with them are back on the usual plan.`,
    late_change_requested: ({ student, plan, date }) =>
        `Waiting for the office: ${student} ${plan} on ${date}.`,
    late_change_approved: ({ student, plan, date }) =>
        `The office approved the change: ${student} ${plan} on ${date}.`,
    late_change_declined: ({ student, date }) =>
        `The office declined the change for ${student} on ${date}. The plan stays as it was.`,
    late_change_cancelled: ({ student, date }) =>
        `The late change for ${student} on ${date} was cancelled. The plan stays as it was.`,
} satisfies Record<string, (phrases: Phrases) => string>;

export type ChangeKind = keyof typeof SUMMARY_BY_KIND;

export type ChangeRow = Pick<PlanChange, 'id' | 'createdAt'> & {
    kind: ChangeKind;
    studentId: string;
    studentName: string;
    guardianName: string;
    /** Null when the guardian acted in person. */
    adminName: string | null;
    date: string | null;
    weekdays: number[];
    mode: PickupMode | null;
    /** Null when the plan names no fetcher, or the fetcher has been erased. */
    fetcherName: string | null;
    hasClub: boolean;
};

const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en-US' });

/** A late change can also be a return to the default plan, which names no guardian. */
const KINDS_NAMING_GUARDIAN: ChangeKind[] = ['pickup_arranged', 'weekly_plan_set'];

const PHRASE_BY_MODE: Record<PickupMode, string> = {
    guardian: 'goes home with a guardian',
    fetcher: 'goes home with a fetcher',
    one_time: 'goes home with a one-time picker',
    cab: 'goes home by cab',
    bus: 'takes the bus',
    walk: 'walks home',
};

function formatPlanPhrase({ kind, mode, fetcherName, guardianName }: ChangeRow): string {
    if (mode === null) return 'follows the usual plan';
    if (fetcherName) return `goes home with ${fetcherName}`;
    const namesGuardian = mode === 'guardian' && KINDS_NAMING_GUARDIAN.includes(kind);
    return namesGuardian ? `goes home with ${guardianName}` : PHRASE_BY_MODE[mode];
}

function formatClubPhrase(row: ChangeRow): string {
    return row.mode === null
        ? 'stays for a club'
        : `stays for a club and then ${formatPlanPhrase(row)}`;
}

export function formatChangeSummary(row: ChangeRow): string {
    return SUMMARY_BY_KIND[row.kind]({
        student: row.studentName,
        date: row.date ? formatDateInText(row.date) : '',
        weekdays: formatList(row.weekdays.map((weekday) => `${WEEKDAY_NAMES[weekday - 1]}s`)),
        plan: row.hasClub ? formatClubPhrase(row) : formatPlanPhrase(row),
        fetcher: row.fetcherName ?? 'a fetcher',
    });
}

export function formatAttribution({ adminName, guardianName }: ChangeRow): string {
    return adminName === null
        ? `By ${guardianName}.`
        : `By ${adminName} in the office, for ${guardianName}.`;
}
