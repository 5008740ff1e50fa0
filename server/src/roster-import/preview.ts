import { ApiError } from '../../../contract/errors';
import {
    entryKindSchema,
    type ImportOptions,
    type OrgSummary,
    type RosterColumn,
    type RosterPreview,
} from '../../../contract/roster-import';
import { formatList } from '../../../contract/text';
import type { RosterDocument } from './files/read-roster-file';
import { resolveDeltaReferences } from './oneroster/delta';
import type { OneRosterDocument } from './oneroster/document';
import { buildOneRosterRosters } from './oneroster/rosters';
import { createEmptyEntries, type PlanOptions } from './plan/draft';
import { isMassWithdrawal, planImport } from './plan/plan-import';
import type { ImportPlan, PreviewEntries, Snapshot } from './plan/types';
import type { SchoolRoster } from './roster/types';
import { truncateText } from './roster/values';
import { matchColumns } from './spreadsheet/columns';
import type { SpreadsheetDocument } from './spreadsheet/document';
import { buildSpreadsheetRosters } from './spreadsheet/rosters';

const MAX_STUDENT_COUNT = 20_000;
const MAX_SAMPLE_NAME_COUNT = 3;

export const EMPTY_SNAPSHOT: Snapshot = {
    platformSchoolId: null,
    classes: [],
    students: [],
    users: [],
    links: [],
    classTeachers: [],
};

type PreviewRequest = Pick<PlanOptions, 'isErased'> & {
    options: ImportOptions;
    /** The date on which roles and enrolments must be current. */
    asOfDate: string;
    snapshot: Snapshot;
};

/** `plan` is null until the admin has chosen a school, or has matched a name column. */
type PreviewResult = {
    preview: RosterPreview;
    entries: PreviewEntries;
    plan: ImportPlan | null;
};

function listColumns(
    { headers, rows }: SpreadsheetDocument,
    { columnFields }: ImportOptions,
): RosterColumn[] {
    const fields = columnFields ?? matchColumns(headers);
    return headers.map((header, index) => ({
        header: truncateText(header),
        sample: truncateText(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
        field: fields[index] ?? null,
    }));
}

function listOneRosterRosters(
    document: OneRosterDocument,
    { asOfDate, snapshot }: PreviewRequest,
): SchoolRoster[] {
    const isDelta = document.coverage === 'delta';
    const rosters = buildOneRosterRosters(
        isDelta ? resolveDeltaReferences(document, snapshot) : document,
        asOfDate,
    );
    // An empty result is a fault of the export, and must not become a plan to withdraw everyone.
    if (
        rosters.some(
            ({ students, rejectedRows }) => isDelta || students.length + rejectedRows.length > 0,
        )
    ) {
        return rosters;
    }
    const listsStudents =
        document.users.length > 0 && document.roles.some(({ role }) => role === 'student');
    const cause = listsStudents
        ? `No student in this roster is enrolled on ${asOfDate}. Check that it is this school year’s.`
        : 'This roster lists no students. Check that the export includes users and, for OneRoster 1.2, their roles.';
    throw new ApiError('invalid_input', cause);
}

function chooseRoster(
    rosters: SchoolRoster[],
    { options, snapshot }: PreviewRequest,
): SchoolRoster | undefined {
    const orgKey = options.orgKey ?? snapshot.platformSchoolId;
    const candidates =
        rosters.length === 1 ? rosters : rosters.filter(({ students }) => students.length > 0);
    const defaultRoster = candidates.length === 1 ? candidates[0] : undefined;
    const roster = rosters.find((other) => other.orgKey === orgKey) ?? defaultRoster;
    if (roster && roster.students.length > MAX_STUDENT_COUNT) {
        const limit = MAX_STUDENT_COUNT.toLocaleString('en');
        throw new ApiError(
            'too_large',
            `The roster lists too many students. The limit is ${limit}.`,
        );
    }
    return roster;
}

function warnOfOtherSchool(roster: SchoolRoster, { platformSchoolId }: Snapshot): void {
    if (platformSchoolId === null || platformSchoolId === roster.orgKey) return;
    roster.warnings.unshift({
        title: roster.name ?? 'School',
        detail: 'This school has another ID than the one last imported. Check that it is yours.',
    });
}

/** Quotes names with letters outside ASCII, since only a reader can tell whether they are garbled. */
function buildEncodingWarning(rosters: SchoolRoster[]): string {
    const names = rosters
        .flatMap(({ students, teachers }) => [
            ...students,
            ...students.flatMap(({ links }) => links.map(({ guardian }) => guardian)),
            ...teachers,
        ])
        .flatMap(({ name }) => (name && /\P{ASCII}/u.test(name) ? name : []));
    const sampleNames = [...new Set(names)].slice(0, MAX_SAMPLE_NAME_COUNT);
    const sample = sampleNames.length > 0 ? `: ${formatList(sampleNames)}` : '';
    return `The file is not saved as UTF-8, so it was read as Western European text${sample}. If any letters are wrong, save it as “CSV UTF-8” or as an .xlsx workbook, and upload it again.`;
}

function summarizeRoster({ orgKey, name, students, teachers }: SchoolRoster): OrgSummary {
    const links = students.flatMap((student) => student.links);
    return {
        orgKey,
        name,
        studentCount: students.length,
        teacherCount: teachers.length,
        guardianCount: new Set(links.map(({ guardian }) => guardian)).size,
        linkCount: links.length,
    };
}

function countEntries(entries: PreviewEntries): RosterPreview['counts'] {
    const counts = entryKindSchema.options.map((kind) => [kind, entries[kind].length]);
    return Object.fromEntries(counts) as RosterPreview['counts'];
}

/** The one pipeline from any parsed source to a preview and the plan that Apply writes. */
export function buildPreview(document: RosterDocument, request: PreviewRequest): PreviewResult {
    const { options, snapshot, isErased } = request;
    const isSpreadsheet = document.format === 'spreadsheet';
    const columns = isSpreadsheet ? listColumns(document, options) : [];
    const coverage = isSpreadsheet ? 'unknown' : document.coverage;
    const rosters = isSpreadsheet
        ? buildSpreadsheetRosters(
              document,
              columns.map(({ field }) => field),
          )
        : listOneRosterRosters(document, request);

    const roster = chooseRoster(rosters, request);
    if (roster && !isSpreadsheet) warnOfOtherSchool(roster, snapshot);
    const isComplete = coverage === 'complete' || (coverage === 'unknown' && options.isWholeSchool);
    const draft = roster && planImport(roster, snapshot, { isComplete, isErased });
    const entries = draft?.entries ?? {
        ...createEmptyEntries(),
        rejectedRows: [...new Set(rosters.flatMap(({ rejectedRows }) => rejectedRows))],
    };
    const platformSchoolId = (!isSpreadsheet && roster?.orgKey) || snapshot.platformSchoolId;
    return {
        preview: {
            orgs: rosters.map(summarizeRoster),
            orgKey: roster?.orgKey ?? null,
            columns,
            coverage,
            encodingWarning: document.isLegacyEncoded ? buildEncodingWarning(rosters) : null,
            counts: countEntries(entries),
            isMassWithdrawal: draft !== undefined && isMassWithdrawal(draft),
        },
        entries,
        plan: draft ? { ...draft.plan, platformSchoolId } : null,
    };
}
