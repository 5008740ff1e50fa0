import { buildNameAndPhoneKey } from '../roster/adult-index';
import { hasCommonNameWord, hasSameFirstName, isSameName } from '../roster/names';
import type { RosterAdult, RosterStudent } from '../roster/types';
import { isGradeLabel } from '../roster/values';
import type { PlanDraft } from './draft';
import type { StoredStudent, StoredUser } from './types';

/** How a listed student compares with a stored one. `unknown` means that one side has no value. */
export type Comparison = {
    guardians: 'same_contact' | 'same_name' | 'different' | 'unknown';
    schoolClass: 'same' | 'different' | 'unknown';
    id: 'same' | 'different' | 'unknown';
    /** The stored student is enrolled, so a complete roster should list them. */
    isExpected: boolean;
};

export function compareIds(listed: RosterStudent, stored: StoredStudent): Comparison['id'] {
    if (!listed.platformId || !stored.platformId) return 'unknown';
    // A spreadsheet program drops leading zeros.
    const normalizeId = (id: string): string => id.replace(/^0+/, '').toLowerCase();
    return normalizeId(listed.platformId) === normalizeId(stored.platformId) ? 'same' : 'different';
}

function hasSameContact(listed: RosterAdult, stored: StoredUser): boolean {
    if (listed.email && [stored.email, stored.accountEmail].includes(listed.email)) return true;
    const nameAndPhoneKey = buildNameAndPhoneKey(listed);
    return nameAndPhoneKey !== null && nameAndPhoneKey === buildNameAndPhoneKey(stored);
}

export function compareGuardians(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): Comparison['guardians'] {
    const pairs = listed.links.flatMap((link) =>
        draft.listStoredLinks(stored).map(({ guardian }) => [link.guardian, guardian] as const),
    );
    if (pairs.length === 0) return 'unknown';
    if (pairs.some(([first, second]) => hasSameContact(first, second))) return 'same_contact';
    return pairs.some(([first, second]) => isSameName(first.name, second.name))
        ? 'same_name'
        : 'different';
}

export function compareClass(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): Comparison['schoolClass'] {
    const storedLabel = draft.getClassLabel(stored.classId);
    if (!storedLabel) return 'unknown';
    const listedLabel = listed.classLabel ?? (isGradeLabel(storedLabel) ? listed.gradeLabel : null);
    if (!listedLabel) return 'unknown';
    return listedLabel.toLowerCase() === storedLabel.toLowerCase() ? 'same' : 'different';
}

/** Tells a corrected name from a reused id, such as the row numbers of two class lists. */
export function isCorrectedName(
    draft: PlanDraft,
    listed: RosterStudent,
    stored: StoredStudent,
): boolean {
    if (!hasCommonNameWord(listed.name, stored.name)) return false;
    const guardians = compareGuardians(draft, listed, stored);
    const isInSameClass = compareClass(draft, listed, stored) !== 'different';

    if (guardians === 'same_contact')
        return isInSameClass || hasSameFirstName(listed.name, stored.name);
    return guardians !== 'different' && isInSameClass;
}
