import { getDisplayName } from '../roster/adult-index';
import { isSameName } from '../roster/names';
import type { RosterAdult, RosterLink } from '../roster/types';
import { truncateText } from '../roster/values';
import { AdultPlanner } from './adults';
import type { LinkedGuardian, PlanDraft } from './draft';
import type { ListedAdult } from './match-adults';
import type { PlannedStudent } from './students';

type Contact = Pick<RosterAdult, 'name' | 'email'>;

/** Compares two contacts of one child, among whom a name is enough. */
function isSameContact(first: Contact, second: Contact): boolean {
    return (
        isSameName(first.name, second.name) ||
        (first.email !== null && first.email === second.email)
    );
}

function listGuardians(draft: PlanDraft, students: PlannedStudent[]): ListedAdult[] {
    const listedByAdult = new Map<RosterAdult, ListedAdult>();
    for (const student of students) {
        for (const { guardian: adult } of student.listed.links) {
            const listed = listedByAdult.get(adult) ?? { adult, coGuardians: [] };
            listed.coGuardians.push(
                ...draft.listStoredLinks(student).map(({ guardian }) => guardian),
            );
            listedByAdult.set(adult, listed);
        }
    }
    return [...listedByAdult.values()];
}

/** Returns why the import must not create this link. */
function findLinkRefusal(student: PlannedStudent, isUnlinked: boolean): string | null {
    if (isUnlinked) return 'the office removed that link';
    // A barred person may be listed under a name or address that the restriction does not know.
    if (student.hasRestriction)
        return 'this child has a custody restriction. Link them under Students if that is right';
    return null;
}

function planAddedLinks(draft: PlanDraft, guardians: AdultPlanner, student: PlannedStudent): void {
    const storedLinks = draft.listStoredLinks(student);
    const linkedIds = new Set(
        storedLinks.filter((link) => !link.isUnlinked).map((link) => link.guardianId),
    );

    function planLink({ guardian, relation }: RosterLink): void {
        const storedLink = storedLinks.find(
            (link) => link.guardian === guardians.findStoredUser(guardian),
        );
        if (storedLink && !storedLink.isUnlinked) return;
        const isUnlinked = storedLinks.some(
            (link) =>
                link.isUnlinked &&
                (link === storedLink || isSameName(link.guardian.name, guardian.name)),
        );
        const name = getDisplayName(guardian);
        const refusal = findLinkRefusal(student, isUnlinked);
        if (refusal) {
            const detail = `${name} is not linked, because ${refusal}.`;
            draft.entries.warnings.push({ title: student.listed.name, detail });
            return;
        }
        const guardianId = guardians.resolveUserId(guardian);
        if (!guardianId || linkedIds.has(guardianId)) return;
        draft.plan.addedLinks.push({
            studentId: student.id,
            guardianId,
            relation,
            isPrimary: linkedIds.size === 0,
        });
        draft.entries.addedLinks.push({
            title: name,
            detail: `${relation} of ${student.listed.name}`,
        });
        linkedIds.add(guardianId);
    }

    student.listed.links.forEach(planLink);
}

function planRemovedLinks(
    draft: PlanDraft,
    student: PlannedStudent,
    unlistedLinks: LinkedGuardian[],
): void {
    for (const { studentId, guardianId, guardian, isImported } of unlistedLinks) {
        if (isImported) {
            draft.plan.removedLinks.push({ studentId, guardianId });
            const detail = `No longer a guardian of ${student.listed.name}`;
            draft.entries.removedLinks.push({ title: guardian.name, detail });
        } else {
            const detail = `${guardian.name} is not a guardian in this roster, and stays linked because the office made that link.`;
            draft.entries.warnings.push({ title: student.listed.name, detail });
        }
    }
}

function warnOfExcludedContacts(draft: PlanDraft, { listed }: PlannedStudent): void {
    for (const contact of listed.excludedContacts) {
        if (listed.links.some(({ guardian }) => isSameContact(guardian, contact))) continue;
        const detail = `${truncateText(getDisplayName(contact))} ${contact.reason}, so is not imported as a guardian.`;
        draft.entries.warnings.push({ title: listed.name, detail });
    }
}

export function planLinks(draft: PlanDraft, students: PlannedStudent[]): void {
    const { roster, entries } = draft;
    const guardians = new AdultPlanner(draft, 'guardian', listGuardians(draft, students));
    guardians.planStoredUsers();
    // Some platforms send no guardians at all, which says nothing about the stored links.
    const listsGuardians = roster.students.some(({ links }) => links.length > 0);
    if (!listsGuardians && students.length > 0) {
        const detail =
            'This roster lists no parents or guardians. Add them by spreadsheet, or under Students.';
        entries.warnings.unshift({ title: 'No guardians', detail });
    }

    for (const student of students) {
        const { links, excludedContacts } = student.listed;
        const listedUsers = links.map(({ guardian }) => guardians.findStoredUser(guardian));
        const unlistedLinks = draft
            .listStoredLinks(student)
            .filter(({ guardian, isUnlinked }) => !isUnlinked && !listedUsers.includes(guardian))
            .filter(
                ({ guardian }) =>
                    (listsGuardians && draft.canRemoveAbsentees()) ||
                    roster.departedPlatformIds.has(guardian.platformId ?? '') ||
                    excludedContacts.some((contact) => isSameContact(contact, guardian)),
            );
        planAddedLinks(draft, guardians, student);
        planRemovedLinks(draft, student, unlistedLinks);
        warnOfExcludedContacts(draft, student);
    }
}
