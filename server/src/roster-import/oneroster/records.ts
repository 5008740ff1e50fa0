import { buildFullName } from '../roster/names';
import { normalizeText } from '../roster/values';
import type { DateRange, OneRosterDocument, RoleRecord, UserRecord } from './document';

/** Reads a CSV column or a JSON property by its name in the standard. */
export type FieldReader = (name: string) => unknown;
export type SourceRecord = { location: string; getField: FieldReader };

export const ONEROSTER_COLLECTIONS = ['orgs', 'users', 'roles', 'classes', 'enrollments'] as const;
export type OneRosterCollection = (typeof ONEROSTER_COLLECTIONS)[number];

function createJsonFieldReader(value: unknown): FieldReader {
    return (name) => (value instanceof Object ? Reflect.get(value, name) : undefined);
}

/** Returns null unless `body` is `{ [collection]: [...] }`. Some servers send null for no records. */
export function readJsonCollection(
    body: unknown,
    collection: OneRosterCollection,
): unknown[] | null {
    const records = Array.isArray(body) ? body : createJsonFieldReader(body)(collection);
    if (records === null) return [];
    return Array.isArray(records) ? records : null;
}

function readText(value: unknown): string {
    return typeof value === 'string' || typeof value === 'number'
        ? normalizeText(String(value))
        : '';
}

export function toSourceRecord(value: unknown): SourceRecord {
    const getField = createJsonFieldReader(value);
    return { location: `Record ${readText(getField('sourcedId')) || 'without an ID'}`, getField };
}

/** Reads an id, or a JSON reference to one. */
function readId(value: unknown): string {
    return readText(createJsonFieldReader(value)('sourcedId') ?? value);
}

/** Reads a JSON array, or a CSV cell of comma-separated items. */
function readList(value: unknown): string[] {
    const items = typeof value === 'string' ? value.split(',') : [value].flat();
    return items.map(readId).filter(Boolean);
}

function isActive(getField: FieldReader): boolean {
    return !/^(tobedeleted|inactive)$/i.test(readText(getField('status')));
}

function readDateRange(getField: FieldReader): DateRange {
    return { beginDate: readText(getField('beginDate')), endDate: readText(getField('endDate')) };
}

function readUser({ location, getField }: SourceRecord): UserRecord {
    return {
        location,
        id: readText(getField('sourcedId')),
        isActive: isActive(getField),
        name: buildFullName(readText(getField('givenName')), readText(getField('familyName'))),
        email: readText(getField('email')),
        phone: readText(getField('sms')) || readText(getField('phone')),
        grade: readList(getField('grades') ?? getField('grade'))[0] ?? '',
        agentIds: readList(getField('agentSourcedIds') ?? getField('agents')),
    };
}

function readRole(getField: FieldReader, userId: string, orgId: string): RoleRecord {
    const role = readText(getField('role')).toLowerCase();
    return { userId, orgId, role, isActive: isActive(getField), ...readDateRange(getField) };
}

/** Up to 1.1 a user has one role in several orgs. In 1.2's JSON it has a list of roles. */
function readUserRoles({ getField }: SourceRecord): RoleRecord[] {
    const userId = readText(getField('sourcedId'));
    const roles = getField('roles');
    if (Array.isArray(roles) && roles.length > 0) {
        return roles
            .map(createJsonFieldReader)
            .map((getRoleField) => readRole(getRoleField, userId, readId(getRoleField('org'))));
    }
    if (getField('role') === undefined) return [];
    const orgIds = readList(
        getField('orgSourcedIds') ?? getField('orgs') ?? getField('orgSourcedId'),
    );
    return (orgIds.length > 0 ? orgIds : ['']).map((orgId) => readRole(getField, userId, orgId));
}

const ADDERS_BY_COLLECTION: Record<
    OneRosterCollection,
    (document: OneRosterDocument, records: SourceRecord[]) => void
> = {
    orgs(document, records) {
        for (const { getField } of records) {
            document.orgs.push({
                id: readText(getField('sourcedId')),
                name: readText(getField('name')),
                isActiveSchool: isActive(getField) && /^school$/i.test(readText(getField('type'))),
            });
        }
    },
    users(document, records) {
        for (const record of records) {
            document.users.push(readUser(record));
            document.roles.push(...readUserRoles(record));
        }
    },
    roles(document, records) {
        for (const { getField } of records) {
            const userId = readId(getField('userSourcedId'));
            document.roles.push(readRole(getField, userId, readId(getField('orgSourcedId'))));
        }
    },
    classes(document, records) {
        for (const { getField } of records) {
            if (!isActive(getField) || !/^homeroom$/i.test(readText(getField('classType'))))
                continue;
            document.homerooms.push({
                id: readText(getField('sourcedId')),
                title: readText(getField('title')),
                code: readText(getField('classCode')),
                orgId: readId(getField('schoolSourcedId') ?? getField('school')),
            });
        }
    },
    enrollments(document, records) {
        const homeroomIds = new Set(document.homerooms.map(({ id }) => id));
        for (const { getField } of records) {
            const classId = readId(getField('classSourcedId') ?? getField('class'));
            if (!isActive(getField) || !homeroomIds.has(classId)) continue;
            const userId = readId(getField('userSourcedId') ?? getField('user'));
            document.enrollments.push({ classId, userId, ...readDateRange(getField) });
        }
    },
};

/** Add collections in the order of `ONEROSTER_COLLECTIONS`: enrollments are kept for known homerooms only. */
export function addRecords(
    document: OneRosterDocument,
    collection: OneRosterCollection,
    records: SourceRecord[],
): void {
    ADDERS_BY_COLLECTION[collection](document, records);
}
