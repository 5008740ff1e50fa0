import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { custodyEndpoints } from '../../../contract/custody';
import { profileEndpoints } from '../../../contract/profile';
import { buildInvocation, isRoleAllowed } from '../../../dev/support/route-table/build-input';
import type { Fixture } from '../../../dev/support/route-table/fixture';
import { OPERATIONS, type Operation } from '../../../dev/support/route-table/operations';
import { startHarness, toTestCases, type Harness } from './harness';
import { findSecrets } from './scenario';
import { takeSnapshot } from './snapshot';

/** These write to a child's rows, but none of them lets anyone take the child. */
const PERMITTED_WRITE_NAMES = [
    'POST /clock-ins',
    'PUT /teams/:teamId',
    'PUT /classes/:classId',
    'DELETE /classes/:classId',
    'DELETE /car-line/entries/:entryId',
    'POST /verifications/:verificationId/rejection',
];

const EMPLOYEE_OPERATIONS = OPERATIONS.filter(
    ({ access }) => Array.isArray(access) && access.some((role) => role !== 'guardian'),
);

const GUARDIAN_PHONE = '+1 202 555 0177';

let harness: Harness;
let family: Fixture;
let snapshot: Awaited<ReturnType<typeof takeSnapshot>>;

beforeAll(async () => {
    harness = await startHarness();
    family = await harness.addFixture(await harness.server.addSchool(), 'Oyelaran');
    await family.guardian.call(profileEndpoints.updateProfile, {
        name: family.guardian.name,
        phone: GUARDIAN_PHONE,
    });
    const otherAdmin = await family.school.addPerson('admin', { name: 'Nora Castellanos' });
    for (const { name } of [family.admin, family.staff, family.driver]) {
        await otherAdmin.call(custodyEndpoints.addRestriction, {
            studentIds: Object.values(family.children).map(({ id }) => id),
            guardianId: null,
            personName: name,
            kind: 'barred',
            note: `Court order ${family.tag}`,
        });
    }
    snapshot = await takeSnapshot(harness.server);
});
afterAll(() => harness.stop());

function invokeAsEmployee(operation: Operation) {
    const { staff, admin, driver } = family;
    const caller = [staff, admin, driver].find((person) => isRoleAllowed(operation, person))!;
    return harness.invokeOperation(operation, { ...buildInvocation(operation, family), caller });
}

describe('a barred employee changes nothing for the child and is not told who collects', () => {
    test.for(toTestCases(EMPLOYEE_OPERATIONS))('%s', async ([name, operation]) => {
        const { guardian, children, tag } = family;
        const secrets = ['Ruth', 'Joseph', 'Court order', 'Reason', 'Message'].map(
            (text) => `${text} ${tag}`,
        );
        const familyIds = [
            ...Object.values(children).flatMap(({ id, pickupId }) => [id, pickupId]),
            guardian.id,
            family.fetcherId,
        ];

        const { status, text } = await invokeAsEmployee(operation);

        const changedRows = await snapshot.listChangedRows();
        if (changedRows.length > 0) await snapshot.restore();
        // A refusal is logged, and may alert the office.
        const changedFamilyRows = changedRows
            .filter(
                ({ tableName }) => !['notifications', 'verification_attempts'].includes(tableName),
            )
            .filter(({ json }) => findSecrets(json, familyIds).length > 0);
        expect(status, text).toBeLessThan(500);
        expect(findSecrets(text, secrets)).toEqual([]);
        expect(changedFamilyRows.length > 0).toBe(PERMITTED_WRITE_NAMES.includes(name));
    });
});

describe("a barred employee is not given the contact details of the child's guardian", () => {
    const readCases = toTestCases(EMPLOYEE_OPERATIONS).filter(([name]) => name.startsWith('GET'));

    test.for(readCases)('%s', async ([, operation]) => {
        const { text } = await invokeAsEmployee(operation);

        expect(findSecrets(text, [family.guardian.email, GUARDIAN_PHONE])).toEqual([]);
    });
});
