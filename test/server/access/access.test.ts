import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { inviteEndpoints } from '../../../contract/invites';
import { sendMessageEvent } from '../../../contract/messages';
import {
    buildInvocation,
    isRoleAllowed,
    listMembers,
} from '../../../dev/support/route-table/build-input';
import type { Fixture } from '../../../dev/support/route-table/fixture';
import { OPERATIONS, type Operation } from '../../../dev/support/route-table/operations';
import type { CallerCredentials } from '../../../dev/support/route-table/request';
import type { Person } from '../../../dev/support/school-builder';
import { startHarness, toTestCases, type Harness } from './harness';
import { listFamilyIds, listRecordFields, hasRecordField } from './record-fields';
import { addScenario, findSecrets, type Outsider, type Scenario } from './scenario';

/** The operations that name a record and are open to "may see, may not collect". */
const VIEW_ONLY_OPERATION_NAMES = [
    'GET /corrections',
    'GET /notices/:noticeId',
    'GET /photos/:photoId',
    'GET /wards/:studentId/call-target',
    'GET /wards/:studentId/events',
    'GET /wards/:studentId/ride',
    'POST /ward-emergencies/:emergencyId/response',
];

const PRIVATE_OPERATIONS = OPERATIONS.filter(({ access }) => access !== 'public');
const ROLE_OPERATIONS = PRIVATE_OPERATIONS.filter(({ access }) => access !== 'account');

let harness: Harness;
let scenario: Scenario;

beforeAll(async () => {
    harness = await startHarness();
    scenario = await addScenario(harness);
});
afterAll(() => harness.stop());

/** Sends the input that the family's own caller would send. */
function invokeAs(caller: CallerCredentials, operation: Operation) {
    return harness.invokeOperation(operation, {
        ...buildInvocation(operation, scenario.family),
        caller,
    });
}

describe('the rightful caller is served, and no socket of an outsider is told', () => {
    let listeners: Awaited<ReturnType<typeof connectListener>>[];

    async function connectListener(outsider: Outsider) {
        const device = await scenario.family.school.signIn(outsider.person);
        return { ...outsider, ...(await harness.server.connectSocket(device)) };
    }

    /** An acknowledgement arrives after every event that was emitted before it. */
    async function drainSecrets({ emitEvent, received, secrets }: (typeof listeners)[number]) {
        await emitEvent(sendMessageEvent, null);
        return findSecrets(JSON.stringify(received.splice(0)), secrets);
    }

    beforeAll(async () => {
        const { outsiders, removedUsers, viewOnlyGuardian } = scenario;
        listeners = await Promise.all(
            [...outsiders, ...removedUsers, viewOnlyGuardian].map(connectListener),
        );
    });
    afterEach(() => scenario.revertChanges([]));
    afterAll(() => listeners.forEach(({ socket }) => socket.close()));

    test.for(toTestCases(PRIVATE_OPERATIONS))('%s', async ([, operation]) => {
        const { status, text } = await harness.invokeOperation(
            operation,
            buildInvocation(operation, scenario.family),
        );

        expect(
            status,
            `${text} Add an override in dev/support/route-table/field-values.ts`,
        ).toBeOneOf([200, 204, 409]);
        await Promise.all(
            listeners.map(async (listener) =>
                expect(await drainSecrets(listener), listener.label).toEqual([]),
            ),
        );
    });

    test("the checks detect the family's data in a reply, an event and a changed row", async () => {
        const { family, secrets } = scenario;
        const listener = await connectListener({
            label: 'guardian',
            person: family.guardian,
            secrets,
        });

        const { text } = await invokeAs(family.guardian, sendMessageEvent);

        expect(findSecrets(text, secrets)).not.toEqual([]);
        expect(await drainSecrets(listener)).not.toEqual([]);
        expect(await scenario.revertChanges(secrets)).not.toEqual([]);
    });
});

describe('a stranger and a signed-out device get 401', () => {
    test.for(toTestCases(PRIVATE_OPERATIONS))('%s', async ([, operation]) => {
        const { id } = buildInvocation(operation, scenario.family).caller;
        const callers = [{ id }, scenario.signedOutGuardian];

        const responses = await Promise.all(callers.map((caller) => invokeAs(caller, operation)));

        expect(responses.map(({ status }) => status)).toEqual([401, 401]);
    });

    test('none of their requests has changed a row', async () => {
        expect(await scenario.snapshot.listChangedRows()).toEqual([]);
    });
});

describe("another role, a removed user and a session with someone else's user id get 403", () => {
    test.for(toTestCases(ROLE_OPERATIONS))('%s', async ([, operation]) => {
        const { family, otherFamily, removedUsers } = scenario;
        const callers = [
            ...listMembers(family).filter((member) => !isRoleAllowed(operation, member)),
            ...removedUsers
                .map(({ person }) => person)
                .filter((person) => isRoleAllowed(operation, person)),
            { id: buildInvocation(operation, family).caller.id, token: otherFamily.guardian.token },
        ];

        const responses = await Promise.all(callers.map((caller) => invokeAs(caller, operation)));

        expect(responses.filter(({ status }) => status !== 403)).toEqual([]);
    });

    test('none of their requests has changed a row', async () => {
        expect(await scenario.snapshot.listChangedRows()).toEqual([]);
    });
});

describe('an outsider in an allowed role neither reads nor changes the family', () => {
    // An invite code is a credential, so whoever holds one may join the school.
    const operations = PRIVATE_OPERATIONS.filter(
        (operation) => operation !== inviteEndpoints.redeemInvite,
    );

    test.for(toTestCases(operations))('%s', async ([, operation]) => {
        const outsiders = [
            ...scenario.outsiders.filter(({ person }) => isRoleAllowed(operation, person)),
            ...(operation.access === 'account' ? scenario.removedUsers : []),
        ];

        for (const { label, person, secrets } of outsiders) {
            const { status, text } = await invokeAs(person, operation);

            expect(await scenario.revertChanges(secrets), label).toEqual([]);
            expect(findSecrets(text, secrets), label).toEqual([]);
            expect(status, `${label}: ${text}`).toBeOneOf(
                hasRecordField(operation) ? [404] : [200, 204, 404, 409],
            );
        }
    });
});

describe('a view-only guardian arranges nothing and is not told who collects', () => {
    const operations = PRIVATE_OPERATIONS.filter((operation) =>
        isRoleAllowed(operation, { role: 'guardian' }),
    );

    test.for(toTestCases(operations))('%s', async ([name, operation]) => {
        const { person, secrets } = scenario.viewOnlyGuardian;
        const childIds = Object.values(scenario.family.children).flatMap(({ id, pickupId }) => [
            id,
            pickupId,
        ]);
        const isAllowed = !hasRecordField(operation) || VIEW_ONLY_OPERATION_NAMES.includes(name);

        const { status, text } = await invokeAs(person, operation);

        expect(await scenario.revertChanges([...secrets, ...childIds])).toEqual([]);
        expect(findSecrets(text, secrets)).toEqual([]);
        expect(status, text).toBeOneOf(isAllowed ? [200, 204] : [403, 404, 409]);
    });
});

describe("one of the family's ids among a caller's own is neither read, stored nor overwritten", () => {
    async function assertIsolation(
        operation: Operation,
        fixture: Fixture,
        caller: Person,
        secrets: string[],
    ) {
        for (const { field, value } of listFamilyIds(operation, scenario.family)) {
            const { input, upload } = buildInvocation(operation, fixture);
            const label = `${field} from the ${caller.role} of ${fixture.tag}`;

            const { status, text } = await harness.invokeOperation(operation, {
                caller,
                upload,
                input: { ...input, [field]: value },
            });

            expect(await scenario.revertChanges([...secrets, String(value)]), label).toEqual([]);
            expect(findSecrets(text, secrets), label).toEqual([]);
            expect(status, `${label}: ${text}`).toBeOneOf([200, 204, 404, 409]);
        }
    }

    test.for(
        toTestCases(
            PRIVATE_OPERATIONS.filter((operation) => listRecordFields(operation).length > 1),
        ),
    )('%s', async ([, operation]) => {
        const { otherFamily, otherSchool, secrets, schoolSecrets } = scenario;
        const isAllowed = (person: Person) => isRoleAllowed(operation, person);

        for (const caller of listMembers(otherSchool).filter(isAllowed)) {
            await assertIsolation(operation, otherSchool, caller, schoolSecrets);
        }
        for (const caller of [otherFamily.guardian, otherFamily.driver].filter(isAllowed)) {
            await assertIsolation(operation, otherFamily, caller, secrets);
        }
    });
});
