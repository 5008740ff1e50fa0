import type { IconName } from '../../components/ui/Icon';
import type { EntryKind, PlatformCollection, RosterPreview } from '../../contract/roster-import';
import { formatCount, formatList } from '../../contract/text';
import type { Tone } from '../theme';

type EntryLabel = { label: string; icon: IconName; tone: Tone; columnTitles: [string, string] };

export const LABELS_BY_ENTRY_KIND: Record<EntryKind, EntryLabel> = {
    addedStudents: {
        label: 'New students',
        icon: 'account-plus',
        tone: 'success',
        columnTitles: ['Student', 'Class'],
    },
    changedStudents: {
        label: 'Changed students',
        icon: 'account-edit',
        tone: 'info',
        columnTitles: ['Student', 'Change'],
    },
    withdrawnStudents: {
        label: 'Withdrawn students',
        icon: 'account-minus',
        tone: 'danger',
        columnTitles: ['Student', 'Class and cause'],
    },
    addedLinks: {
        label: 'New guardian links',
        icon: 'human-male-child',
        tone: 'success',
        columnTitles: ['Guardian', 'May collect as'],
    },
    removedLinks: {
        label: 'Removed guardian links',
        icon: 'link-variant-off',
        tone: 'danger',
        columnTitles: ['Guardian', 'Change'],
    },
    addedPeople: {
        label: 'New guardians and teachers',
        icon: 'account-multiple-plus',
        tone: 'success',
        columnTitles: ['Name', 'Details'],
    },
    changedPeople: {
        label: 'Changed guardians and teachers',
        icon: 'card-account-details',
        tone: 'info',
        columnTitles: ['Name', 'Change'],
    },
    classTeachers: {
        label: 'Class teachers',
        icon: 'human-male-board',
        tone: 'info',
        columnTitles: ['Teacher', 'Change'],
    },
    rejectedRows: {
        label: 'Rejected rows',
        icon: 'table-row-remove',
        tone: 'danger',
        columnTitles: ['Row', 'Cause'],
    },
    warnings: {
        label: 'Warnings',
        icon: 'alert',
        tone: 'warning',
        columnTitles: ['About', 'Warning'],
    },
};

export const LABELS_BY_COLLECTION: Record<PlatformCollection, string> = {
    orgs: 'schools',
    users: 'people',
    classes: 'classes',
    enrollments: 'class lists',
};

export function describeRemovals({
    withdrawnStudents,
    removedLinks,
}: RosterPreview['counts']): string {
    const parts = [];
    if (withdrawnStudents > 0) parts.push(formatCount(withdrawnStudents, 'student'));
    if (removedLinks > 0) parts.push(formatCount(removedLinks, 'guardian link'));
    return formatList(parts);
}
