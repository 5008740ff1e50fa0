import {
    buildInvocation,
    isIdSchema,
    listFields,
} from '../../../dev/support/route-table/build-input';
import { getDefaultValues } from '../../../dev/support/route-table/field-values';
import type { Fixture } from '../../../dev/support/route-table/fixture';
import type { Operation } from '../../../dev/support/route-table/operations';

/** `requestId` and `actionId` only make a retry recognisable. */
export function listRecordFields(operation: Operation) {
    return listFields(operation)
        .filter(
            ([field, schema]) => isIdSchema(schema) && !['requestId', 'actionId'].includes(field),
        )
        .map(([field]) => field);
}

export function hasRecordField(operation: Operation) {
    return listRecordFields(operation).length > 0;
}

/** The family's existing record for each field, also where a device would make a new id. */
export function listFamilyIds(operation: Operation, family: Fixture) {
    const [input, nextInput] = [0, 1].map(() => buildInvocation(operation, family).input);
    const existingIds = {
        ...getDefaultValues(family),
        messageId: family.message.id,
        passId: family.passId,
    };
    return listRecordFields(operation).map((field) => {
        const isNewId = String(input![field]) !== String(nextInput![field]);
        return {
            field,
            value: isNewId ? existingIds[field as keyof typeof existingIds] : input![field],
        };
    });
}
