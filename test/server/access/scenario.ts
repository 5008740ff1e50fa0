import { custodyEndpoints, type CustodyKind } from '../../../contract/custody';
import { peopleEndpoints } from '../../../contract/people';
import { listMembers } from '../../../dev/support/route-table/build-input';
import type { Fixture } from '../../../dev/support/route-table/fixture';
import type { Person } from '../../../dev/support/school-builder';
import { signOut } from '../../support/account-scenarios';
import type { Harness } from './harness';
import { takeSnapshot, type TableRow } from './snapshot';

/** A signed-in user, and the strings that must never reach them. */
export type Outsider = { label: string; person: Person; secrets: string[] };

export type Scenario = Awaited<ReturnType<typeof addScenario>>;

/** Who collects, where the bus goes, and what others wrote. A view-only guardian sees none of it. */
function listCollectorSecrets({ tag, guardian, route, emergency, message, ...fixture }: Fixture) {
    const texts = [
        'Ruth',
        'Joseph',
        'Stefan',
        'Ngozi',
        'Court order',
        'Reason',
        'Message',
        'Route',
        'Stop',
        '0142',
    ];
    return [
        ...texts.map((text) => `${text} ${tag}`),
        ...[guardian.id, guardian.authId, guardian.name, guardian.email, fixture.sessionId],
        ...[fixture.fetcherId, emergency.fetcherId, fixture.passId, fixture.code, fixture.entryId],
        ...[route.routeId, route.runId, message.threadId, fixture.restrictionId],
    ];
}

function listFamilySecrets(fixture: Fixture) {
    return [
        ...listCollectorSecrets(fixture),
        ...Object.values(fixture.children).flatMap(({ id, pickupId }) => [id, pickupId]),
        ...[fixture.tag, fixture.studentPhotoId, fixture.emergency.id, fixture.noticeId],
    ];
}

export function findSecrets(text: string, secrets: string[]) {
    return secrets.filter((secret) => text.includes(secret));
}

function restrictGuardian({ admin, children, tag }: Fixture, guardian: Person, kind: CustodyKind) {
    return admin.call(custodyEndpoints.addRestriction, {
        studentIds: Object.values(children).map(({ id }) => id),
        guardianId: guardian.id,
        personName: guardian.name,
        kind,
        note: `Court order ${tag}`,
    });
}

async function addRemovedUsers({ school, admin }: Fixture, guardian: Person) {
    const users = [
        guardian,
        await school.addPerson('staff'),
        await school.addPerson('admin'),
        await school.addPerson('driver'),
    ];
    for (const { id } of users) await admin.call(peopleEndpoints.deactivatePerson, { userId: id });
    return users;
}

/** The target family, a second one in its school, a third in another school, and every wrong caller. */
export async function addScenario({ server, addFixture }: Harness) {
    const school = await server.addSchool();
    const [otherFamily, otherSchool] = await Promise.all([
        addFixture(school, 'Fontaine'),
        addFixture(await server.addSchool({ name: 'Birch Hill School' }), 'Kimura'),
    ]);
    const family = await addFixture(school, 'Oyelaran');

    // They lose access only now, so that their feeds hold the whole day.
    const [viewOnlyGuardian, barredGuardian, removedGuardian] = family.coGuardians;
    await restrictGuardian(family, viewOnlyGuardian, 'view_only');
    await restrictGuardian(family, barredGuardian, 'barred');
    const removedPeople = await addRemovedUsers(family, removedGuardian);
    const signedOutGuardian = await school.signIn(family.guardian);
    await signOut(signedOutGuardian);

    const secrets = listFamilySecrets(family);
    const schoolSecrets = [...secrets, school.id, family.staff.id, family.classId, family.teamId];
    const snapshot = await takeSnapshot(server);

    /** The office may be alerted about a child, and callers may mark their own feed as read. */
    function isFamilyRow({ tableName, json }: TableRow) {
        return tableName !== 'notifications' || JSON.parse(json).user_id === family.guardian.id;
    }

    return {
        family,
        otherFamily,
        otherSchool,
        secrets,
        schoolSecrets,
        signedOutGuardian,
        snapshot,
        viewOnlyGuardian: {
            label: 'view-only guardian',
            person: viewOnlyGuardian,
            secrets: listCollectorSecrets(family),
        },
        removedUsers: removedPeople.map((person) => ({
            label: `removed ${person.role}`,
            person,
            secrets,
        })),
        outsiders: [
            { label: 'barred guardian', person: barredGuardian, secrets },
            { label: "another family's guardian", person: otherFamily.guardian, secrets },
            { label: "another route's driver", person: otherFamily.driver, secrets },
            ...listMembers(otherSchool).map((person) => ({
                label: `another school's ${person.role}`,
                person,
                secrets: schoolSecrets,
            })),
        ],
        /** Restores the snapshot. Returns the rows that had changed and that hold one of `markers`. */
        async revertChanges(markers: string[]) {
            const changedRows = await snapshot.listChangedRows();
            if (changedRows.length > 0) await snapshot.restore();
            return changedRows.filter(
                (row) => isFamilyRow(row) && findSecrets(row.json, markers).length > 0,
            );
        },
    };
}
