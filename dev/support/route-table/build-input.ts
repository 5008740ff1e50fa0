import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Person } from '../school-builder';
import { getDefaultValues, getOverrides, NEW_ID, type FieldValues } from './field-values';
import type { Fixture } from './fixture';
import { getOperationName, isEndpoint, type Operation } from './operations';

const VALUES_FILE = 'dev/support/route-table/field-values.ts';

/** Tried in order on a field that has no value by name. */
const GENERIC_VALUES = ['Sample text', 10, true, null];

/** A valid input, and the member of the fixture who is entitled to send it. */
type Invocation = { caller: Person; input: FieldValues; upload?: Buffer };

export function listFields(operation: Operation): [fieldName: string, schema: z.ZodType][] {
    if (operation.input instanceof z.ZodObject) return Object.entries(operation.input.shape);
    throw new Error(`${getOperationName(operation)} must declare its input with z.object`);
}

/** True for a UUID, and for an array or object that holds one. */
export function isIdSchema(schema: z.ZodType): boolean {
    return JSON.stringify(z.toJSONSchema(schema, { io: 'input' })).includes('"format":"uuid"');
}

/** The server may connect to such a field's value, so it never gets a generated one. */
export function isUrlField(fieldName: string): boolean {
    return /ur[il]$/i.test(fieldName);
}

function listDeclaredValues(schema: z.core.$ZodType): unknown[] {
    if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
        return listDeclaredValues(schema.unwrap());
    }
    return schema instanceof z.ZodEnum ? schema.options : [];
}

function buildFieldValue(fieldName: string, schema: z.ZodType, values: FieldValues): unknown {
    if (fieldName in values) return values[fieldName] === NEW_ID ? randomUUID() : values[fieldName];
    if (isIdSchema(schema) || isUrlField(fieldName)) return undefined;
    const candidates = [...listDeclaredValues(schema), ...GENERIC_VALUES];
    return candidates.find((candidate) => schema.safeParse(candidate).success);
}

/** Fills every field, optional ones included, so that each id is subject to the access checks. */
function buildInput(operation: Operation, fixture: Fixture): FieldValues {
    const name = getOperationName(operation);
    const values = { ...getDefaultValues(fixture), ...getOverrides(fixture)[name] };
    const input: FieldValues = {};
    for (const [fieldName, schema] of listFields(operation)) {
        input[fieldName] = buildFieldValue(fieldName, schema, values);
        if (input[fieldName] === undefined) {
            throw new Error(
                `${name} has no value for "${fieldName}". Add it to getDefaultValues in ${VALUES_FILE}.`,
            );
        }
    }
    const { error } = operation.input.safeParse(input);
    if (error) {
        throw new Error(
            `${name} rejects its generated input. Add "${name}" to getOverrides in ${VALUES_FILE}.\n${z.prettifyError(error)}`,
        );
    }
    return input;
}

function findUpload(operation: Operation, fixture: Fixture): Buffer | undefined {
    if (!isEndpoint(operation) || operation.maxUploadBytes === undefined) return undefined;
    const name = getOperationName(operation);
    if (name === 'POST /photos') return fixture.photoFile;
    if (name === 'POST /roster-import/file') return fixture.rosterFile;
    throw new Error(`${name} has no file to upload. Add one to findUpload in ${__filename}.`);
}

/** One user of each role, the least privileged first. */
export function listMembers({ guardian, driver, staff, admin }: Fixture): Person[] {
    return [guardian, driver, staff, admin];
}

export function isRoleAllowed({ access }: Operation, { role }: Pick<Person, 'role'>): boolean {
    return typeof access === 'string' || access.includes(role);
}

export function buildInvocation(operation: Operation, fixture: Fixture): Invocation {
    return {
        caller:
            listMembers(fixture).find((member) => isRoleAllowed(operation, member)) ??
            fixture.admin,
        input: buildInput(operation, fixture),
        upload: findUpload(operation, fixture),
    };
}
