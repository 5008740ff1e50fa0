import type { PreviewEntry } from '../../../../contract/roster-import';
import { buildNameKey, hasCommonNameWord, isSameName } from './names';
import type { RosterAdult } from './types';

/** The digits that stay the same with or without a country code or trunk prefix. */
const SIGNIFICANT_PHONE_DIGIT_COUNT = 9;

export function getDisplayName({ name, email }: Pick<RosterAdult, 'name' | 'email'>): string {
    return name ?? email ?? '';
}

/** Neither part identifies a person alone: parents share numbers, and strangers share names. */
export function buildNameAndPhoneKey({
    name,
    phone,
}: Pick<RosterAdult, 'name' | 'phone'>): string | null {
    if (!name || !phone) return null;
    return `${buildNameKey(name)}|${phone.replace(/\P{Nd}/gu, '').slice(-SIGNIFICANT_PHONE_DIGIT_COUNT)}`;
}

/** True only if both values are known. */
export function isConflict(first: string | null, second: string | null): boolean {
    return first !== null && second !== null && first !== second;
}

/** A platform gives spouses who share an address separate ids. A spreadsheet has only the address. */
function isSameAddressee(known: RosterAdult, adult: RosterAdult): boolean {
    if (known.name === null || adult.name === null) return true;
    return adult.platformId
        ? isSameName(known.name, adult.name)
        : hasCommonNameWord(known.name, adult.name);
}

/** Merges the mentions of one person within a roster, such as a parent on three children's rows. */
export class AdultIndex {
    private readonly adultsByEmail = new Map<string, RosterAdult[]>();
    private readonly adultsByNameAndPhone = new Map<string, RosterAdult>();
    private readonly warnings: PreviewEntry[];

    constructor(warnings: PreviewEntry[]) {
        this.warnings = warnings;
    }

    /** Returns the same object for every mention of one person. */
    addMention(mention: RosterAdult): RosterAdult {
        const adult = this.findAdult(mention) ?? { ...mention, email: null };
        adult.name ??= mention.name;
        adult.phone ??= mention.phone;
        if (mention.email) this.assignEmail(adult, mention.email);
        const nameAndPhoneKey = buildNameAndPhoneKey(mention);
        if (nameAndPhoneKey) this.adultsByNameAndPhone.set(nameAndPhoneKey, adult);
        return adult;
    }

    private findAdult(mention: RosterAdult): RosterAdult | undefined {
        const addressee = this.adultsByEmail
            .get(mention.email ?? '')
            ?.find((known) => isSameAddressee(known, mention));
        if (addressee) return addressee;
        const namesake = this.adultsByNameAndPhone.get(buildNameAndPhoneKey(mention) ?? '');
        return namesake && !isConflict(namesake.email, mention.email) ? namesake : undefined;
    }

    /** An address is a sign-in, so it must not reach the children of two unrelated people. */
    private assignEmail(adult: RosterAdult, email: string): void {
        const addressees = this.adultsByEmail.get(email) ?? [];
        if (addressees.includes(adult)) return;
        this.adultsByEmail.set(email, [...addressees, adult]);
        const [owner] = addressees;
        if (!owner) {
            adult.email = email;
            return;
        }
        this.warnings.push({
            title: adult.location,
            detail: `${adult.name} has the same e-mail address as ${getDisplayName(owner)}, and is imported without one.`,
        });
    }
}
