import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../contract/collections';
import { joinDetails } from '../../../../contract/text';
import { getDisplayName } from '../roster/adult-index';
import { hasSameFirstName } from '../roster/names';
import type { RosterAdult } from '../roster/types';
import { describeChanges, type PlanDraft } from './draft';
import { matchAdults, type AdultRole, type ListedAdult } from './match-adults';
import type { StoredUser, UserValues } from './types';

const LABELS_BY_ROLE: Record<AdultRole, string> = { guardian: 'Guardian', staff: 'Teacher' };

/** The guardians of a child under a custody restriction, whose details only the office may edit. */
function listProtectedUserIds(draft: PlanDraft): Set<string> {
    const restrictedStudents = draft.snapshot.students.filter((student) => student.hasRestriction);
    const links = restrictedStudents.flatMap((student) => draft.listStoredLinks(student));
    return new Set(links.map(({ guardianId }) => guardianId));
}

/** Another first name at the same address is a spouse, who must not take over this record. */
function chooseName(user: StoredUser, { name, platformId }: RosterAdult): string {
    if (!name) return user.name;
    const isUnnamed = user.name === user.email;
    const hasSameId = platformId !== null && platformId === user.platformId;
    return isUnnamed || hasSameId || hasSameFirstName(name, user.name) ? name : user.name;
}

/** Plans the users of one role. A new one is planned only when `resolveUserId` asks for it. */
export class AdultPlanner {
    private readonly draft: PlanDraft;
    private readonly role: AdultRole;
    private readonly usersByAdult: Map<RosterAdult, StoredUser>;
    /** Omits a user whom the roster lists twice, since its two sets of details may disagree. */
    private readonly adultsByUser = new Map<StoredUser, RosterAdult>();
    private readonly usersByPlatformId: Map<string | null, StoredUser>;
    private readonly protectedUserIds: Set<string>;
    /** The addresses that stay with their present user whatever the roster says. */
    private readonly ownersByEmail = new Map<string | null, StoredUser>();
    private readonly resolvedIdsByAdult = new Map<RosterAdult, string | null>();

    constructor(draft: PlanDraft, role: AdultRole, listedAdults: ListedAdult[]) {
        this.draft = draft;
        this.role = role;
        // A listed teacher may be stored as an admin or a driver.
        const users = draft.snapshot.users.filter(
            (user) => (user.role === 'guardian') === (role === 'guardian'),
        );
        this.usersByAdult = matchAdults(listedAdults, users, role);
        this.usersByPlatformId = new Map(users.map((user) => [user.platformId, user]));
        this.protectedUserIds = listProtectedUserIds(draft);
        for (const [user, [match, ...otherMatches]] of groupBy(
            this.usersByAdult,
            ([, stored]) => stored,
        )) {
            if (match && otherMatches.length === 0) this.adultsByUser.set(user, match[0]);
        }
        for (const user of users) {
            if (this.isEditable(user) && this.adultsByUser.get(user)?.email) continue;
            this.ownersByEmail.set(user.email, user).set(user.accountEmail, user);
        }
    }

    planStoredUsers(): void {
        for (const [user, adult] of this.adultsByUser) this.planStoredUser(user, adult);
    }

    findStoredUser(adult: RosterAdult): StoredUser | undefined {
        return this.usersByAdult.get(adult);
    }

    /** Returns null for someone who has been deactivated or erased. */
    resolveUserId(adult: RosterAdult): string | null {
        if (!this.resolvedIdsByAdult.has(adult)) {
            const user = this.usersByAdult.get(adult);
            this.resolvedIdsByAdult.set(
                adult,
                user ? this.getActiveId(user) : this.planNewUser(adult),
            );
        }
        return this.resolvedIdsByAdult.get(adult) ?? null;
    }

    /** Whoever has joined keeps their own profile. */
    private isEditable(user: StoredUser): boolean {
        return user.isActive && user.accountEmail === null && !this.protectedUserIds.has(user.id);
    }

    private getActiveId(user: StoredUser): string | null {
        if (user.isActive) return user.id;
        const detail = 'Deactivated by the office, and stays so.';
        this.draft.entries.warnings.push({ title: user.name, detail });
        return null;
    }

    private getAvailableEmail(adult: RosterAdult): string | null {
        const owner = adult.email && this.ownersByEmail.get(adult.email);
        if (!owner) return adult.email;
        const detail = `${adult.email} is the address of ${owner.name}, and is left out.`;
        this.draft.entries.warnings.push({ title: getDisplayName(adult), detail });
        return null;
    }

    private saveUser(values: UserValues): void {
        const idHolder = values.platformId && this.usersByPlatformId.get(values.platformId);
        if (idHolder && idHolder.id !== values.id)
            this.draft.plan.detachedUsers.push({ id: idHolder.id });
        this.draft.plan.savedUsers.push(values);
    }

    private planStoredUser(user: StoredUser, adult: RosterAdult): void {
        const { id, role, name, email, phone } = user;
        const values = {
            id,
            role,
            name,
            email,
            phone,
            platformId: adult.platformId ?? user.platformId,
        };
        if (this.isEditable(user)) {
            values.name = chooseName(user, adult);
            values.phone = adult.phone ?? phone;
            if (adult.email && adult.email !== email) values.email = this.getAvailableEmail(adult);
        }
        const detail = describeChanges([
            ['Name', name, values.name],
            ['E-mail', email, values.email],
            ['Phone', phone, values.phone],
            ['ID', user.platformId, values.platformId],
        ]);
        if (!detail) return;
        this.saveUser(values);
        this.draft.entries.changedPeople.push({ title: values.name, detail });
    }

    private planNewUser(adult: RosterAdult): string | null {
        const { location, phone, platformId } = adult;
        const name = getDisplayName(adult);
        if (
            this.draft.options.isErased({
                name,
                email: adult.email,
                phone,
                platformUserId: platformId,
            })
        ) {
            const detail =
                'An adult listed here asked for their data to be erased, and is not added again.';
            this.draft.entries.warnings.push({ title: location, detail });
            return null;
        }
        const id = randomUUID();
        const email = this.getAvailableEmail(adult);
        this.saveUser({ id, role: this.role, name, email, phone, platformId });
        const detail = joinDetails(LABELS_BY_ROLE[this.role], email ?? 'No e-mail', phone);
        this.draft.entries.addedPeople.push({ title: name, detail });
        return id;
    }
}
