import { getRandomValues, randomUUID } from 'node:crypto';
import { custodyEndpoints, type CustodyKind } from '../../contract/custody';
import { emergenciesEndpoints, type Emergency } from '../../contract/emergencies';
import type { EndpointInput } from '../../contract/endpoint';
import { drawPinCandidates, passesEndpoints } from '../../contract/passes';
import {
    verificationEndpoints,
    type MatchCard,
    type VerificationResult,
} from '../../contract/verification';
import type { BuiltStudent, Person, SchoolBuilder } from '../../dev/support/school-builder';
import { sql } from '../../server/src/database/database';
import { addClassroom, clockIn } from './attendance-scenarios';
import { TEST_DATE } from './test-clock';
import type { TestServer } from './test-server';

type IssueOptions = Partial<EndpointInput<typeof passesEndpoints.issuePass>>;
type ReleaseOptions = Partial<EndpointInput<typeof verificationEndpoints.releasePickups>>;
type EmergencyOptions = Partial<EndpointInput<typeof emergenciesEndpoints.raiseEmergency>>;

/** Sets the clock to 15:05, with one student awaiting and their teacher on the Front gate's team. */
export async function addAwaitingStudent(server: TestServer, school: SchoolBuilder) {
    server.clock.setTime('15:05', school.getToday(), school.timezone);
    const { teacher: staff, ...classroom } = await addClassroom(school);
    await clockIn(school, staff, [classroom.student]);
    return { staff, ...classroom };
}

export async function addAwaitingSibling(
    school: SchoolBuilder,
    { staff, guardian, classId }: { staff: Person; guardian: Person; classId: string },
    name = 'Leo Okafor',
) {
    const sibling = await school.addStudent({ name, classId, guardians: [guardian] });
    await clockIn(school, staff, [sibling]);
    return sibling;
}

export async function addSecondGate(school: SchoolBuilder) {
    const staff = await school.addPerson('staff', { name: 'Nora Castellanos' });
    await school.addTeam({ members: [staff], name: 'Garden team', gate: 'Garden gate' });
    return staff;
}

/** Issues `issuer`'s own pass, or with `options.fetcherId` a fetcher's. */
export function issuePass(issuer: Person, options: IssueOptions = {}) {
    return issuer.call(passesEndpoints.issuePass, {
        passId: randomUUID(),
        date: TEST_DATE,
        pinCandidates: drawPinCandidates(getRandomValues),
        ...options,
    });
}

/** The QR that My pass would show now. Issues the pass if the device has none. */
export async function getOwnQr(guardian: Person): Promise<string> {
    const { pass, date } = await guardian.call(passesEndpoints.getOwnPass);
    if (pass) return pass.codes[0]!.code;
    await issuePass(guardian, { date });
    return getOwnQr(guardian);
}

export async function issueSharedPass(issuer: Person, fetcherId: string, date = TEST_DATE) {
    const { pin } = await issuePass(issuer, { fetcherId, date });
    const { days } = await issuer.call(passesEndpoints.listSharedPasses, { fetcherId, date });
    return { pin, code: days[0]!.pass!.code };
}

export function getWrongPin(...pins: string[]) {
    return drawPinCandidates(getRandomValues).find((candidate) => !pins.includes(candidate))!;
}

export function verifyQr(staff: Person, code: string) {
    return staff.call(verificationEndpoints.verifyQr, { code });
}

export function verifyPin(staff: Person, pin: string, student?: BuiltStudent) {
    return staff.call(verificationEndpoints.verifyPin, { pin, studentId: student?.id });
}

export function requireCard(result: VerificationResult) {
    if (result.outcome === 'matched') return result.card;
    throw new Error(`Expected a match card, got refusals ${JSON.stringify(result.refusals)}`);
}

/** The first refusal's reason, or `matched`. */
export function getOutcome(result: VerificationResult) {
    return result.outcome === 'matched' ? 'matched' : result.refusals[0]!.reason;
}

/** Opens a match card with a new PIN, which unlike a QR cannot expire between two calls. */
export async function verifyHolder(staff: Person, issuer: Person, options: IssueOptions = {}) {
    const { pin } = await issuePass(issuer, options);
    return requireCard(await verifyPin(staff, pin));
}

export function releaseCard(staff: Person, card: MatchCard, options: ReleaseOptions = {}) {
    return staff.call(verificationEndpoints.releasePickups, {
        verificationId: card.verificationId,
        pickupIds: card.wards.filter(({ refusal }) => !refusal).map(({ pickup }) => pickup.id),
        ...options,
    });
}

/** Releases every child that the pass covers, as an early sign-out where they are not yet awaiting. */
export async function releaseFamily(staff: Person, issuer: Person, options: IssueOptions = {}) {
    const card = await verifyHolder(staff, issuer, options);
    await releaseCard(staff, card, { earlySignOutReason: 'Appointment' });
    return card;
}

export function raiseEmergency(
    staff: Person,
    student: BuiltStudent,
    options: EmergencyOptions = {},
) {
    return staff.call(emergenciesEndpoints.raiseEmergency, {
        emergencyId: randomUUID(),
        studentId: student.id,
        reason: 'Guardian is in hospital',
        fetcherName: 'Joseph Adler',
        fetcherRelation: 'Uncle',
        ...options,
    });
}

export function releaseEmergency(
    staff: Person,
    { id, fetcherId }: Pick<Emergency, 'id' | 'fetcherId'>,
) {
    return staff.call(emergenciesEndpoints.releaseEmergency, {
        emergencyId: id,
        fetcherId,
        hasCheckedId: true,
    });
}

/** Acts as a new admin. A `person` without an id is barred by name. */
export async function restrictPerson(
    school: SchoolBuilder,
    student: BuiltStudent,
    person: { id?: string; name: string },
    kind: CustodyKind = 'barred',
) {
    const admin = await school.addPerson('admin');
    await admin.call(custodyEndpoints.addRestriction, {
        studentIds: [student.id],
        guardianId: person.id ?? null,
        personName: person.name,
        kind,
        note: 'Court order on file',
    });
}

export function listAttempts({ context, id }: SchoolBuilder) {
    return context.database.query<{
        pickupId: string | null;
        method: string;
        refusal: string | null;
    }>(sql`
        SELECT pickup_id, method, refusal FROM verification_attempts
        WHERE staff_id IN (SELECT id FROM users WHERE school_id = ${id})
        ORDER BY at
    `);
}

/** Releases that have not been undone. */
export function listReleases({ context, id }: SchoolBuilder) {
    return context.database.query<{ studentId: string; holderId: string; method: string }>(sql`
        SELECT releases.*, pickups.student_id
        FROM releases JOIN pickups ON pickups.id = releases.pickup_id
        WHERE pickups.school_id = ${id} AND releases.undone_at IS NULL
    `);
}
