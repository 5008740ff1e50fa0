import { usesQueryString } from '../../../contract/endpoint';
import { isUrlField } from '../../../dev/support/route-table/build-input';
import { isEndpoint, type Operation } from '../../../dev/support/route-table/operations';

type Input = Record<string, unknown>;

const WRONG_TYPES = [null, undefined, false, 7, 'text', [], {}, [[null]], { toString: 1 }];
const NUMBERS = [0, -1, 0.5, 5e-324, 90, -180, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const DATES = ['0000-01-01', '2000-01-01', '2027-02-30', '2999-12-31', '9999-12-31'];
const TIMES = ['00:00', '23:59', '24:00'];
const LONE_SURROGATE = 'a\ud800';
const TEXTS = [
    '',
    'a\0b',
    LONE_SURROGATE,
    `a'"\\%_$1{,}(.*[\r\n\u202e😀`,
    '\u200b',
    'ﷺ'.repeat(60),
    'x'.repeat(5000),
];

/** The last two are the same instant as `timestamp`, in forms that PostgreSQL cannot parse. */
function listTimestampVariants(timestamp: string) {
    const shifted = new Date(Date.parse(timestamp) + 23 * 3_600_000).toISOString();
    return [
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:59',
        shifted.replace('Z', '+23:00'),
        timestamp.replace('Z', `${'0'.repeat(300)}Z`),
    ];
}

function listStringVariants(text: string) {
    if (/^[\da-f-]{36}$/.test(text))
        return [text.toUpperCase(), '00000000-0000-0000-0000-000000000000', `${text}\0`];
    if (/^\d{4}-\d\d-\d\d$/.test(text)) return DATES;
    if (/^\d{4}-\d\d-\d\dT/.test(text)) return listTimestampVariants(text);
    return /^\d\d:\d\d$/.test(text) ? TIMES : TEXTS;
}

function listObjectVariants(object: Input): Input[] {
    return Object.entries(object)
        .filter(([field]) => !isUrlField(field))
        .flatMap(([field, value]) =>
            listVariants(value).map((variant) => ({ ...object, [field]: variant })),
        );
}

function listVariants(value: unknown): unknown[] {
    if (typeof value === 'string') return [...listStringVariants(value), ...WRONG_TYPES];
    if (typeof value === 'number') return [...NUMBERS, ...WRONG_TYPES];
    if (Array.isArray(value)) {
        const itemVariants = listVariants(value[0]).map((item) => [item, ...value.slice(1)]);
        return [[...value, ...value], Array(5001).fill(value[0]), ...itemVariants, ...WRONG_TYPES];
    }
    return value instanceof Object
        ? [...listObjectVariants(value as Input), ...WRONG_TYPES]
        : WRONG_TYPES;
}

/** A URL can carry neither a lone surrogate nor an object. */
function isEncodable(operation: Operation, input: Input) {
    if (!isEndpoint(operation)) return true;
    return Object.entries(input)
        .filter(([field]) => usesQueryString(operation) || operation.path.includes(`:${field}`))
        .every(([, value]) => value !== LONE_SURROGATE && !(value instanceof Object));
}

/** Copies of the valid `input` with one value replaced in each, by whether the schema accepts them. */
export function listMutations(operation: Operation, input: Input) {
    const mutations = listObjectVariants(input).filter((mutation) =>
        isEncodable(operation, mutation),
    );
    const accepted = mutations.filter((mutation) => operation.input.safeParse(mutation).success);
    return { accepted, rejected: mutations.filter((mutation) => !accepted.includes(mutation)) };
}
