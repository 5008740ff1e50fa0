import { stringify } from 'csv-stringify/sync';
import type { FileOutput } from '../../../contract/fields';
import { ROSTER_TEMPLATE_FILE_NAME } from '../../../contract/roster-import';

const TEMPLATE_HEADERS = [
    'Student ID',
    'Student first name',
    'Student last name',
    'Class',
    'Teacher name',
    'Teacher e-mail',
    'Guardian 1 name',
    'Guardian 1 relation',
    'Guardian 1 e-mail',
    'Guardian 1 phone',
    'Guardian 2 name',
    'Guardian 2 relation',
    'Guardian 2 e-mail',
    'Guardian 2 phone',
];

/** It has no example row, since one left in would be imported. The BOM makes Excel keep UTF-8. */
export function buildRosterTemplate(): FileOutput {
    return {
        contentType: 'text/csv; charset=utf-8',
        fileName: ROSTER_TEMPLATE_FILE_NAME,
        bytes: Buffer.from(stringify([TEMPLATE_HEADERS], { bom: true })),
    };
}
