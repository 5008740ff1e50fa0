import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { zipSync } from 'fflate';
import { DateTime } from 'luxon';
import { z } from 'zod';
import {
    DEFAULT_IMPORT_OPTIONS,
    MAX_ROSTER_BYTES,
    MAX_ROSTER_MEGABYTES,
    type OrgSummary,
    type PreviewEntry,
} from '../../../contract/roster-import';
import { formatCount } from '../../../contract/text';
import type { PreviewEntries } from '../roster-import/plan/types';
import { runRosterWorker } from '../run-roster-worker';
import { parseOption } from './command';

/** A directory is read as the zip of its files. */
function readRosterBytes(rosterPath: string): Buffer {
    if (!existsSync(rosterPath)) throw new Error(`${rosterPath} does not exist.`);
    const stats = statSync(rosterPath);
    if (stats.size > MAX_ROSTER_BYTES) {
        throw new Error(`The file is too large. The limit is ${MAX_ROSTER_MEGABYTES} MB.`);
    }
    if (!stats.isDirectory()) return readFileSync(rosterPath);
    const files = readdirSync(rosterPath)
        .filter((fileName) => /\.(csv|json)$/i.test(fileName))
        .map((fileName) => [fileName, readFileSync(path.join(rosterPath, fileName))]);
    return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

function formatOrg({
    orgKey,
    name,
    studentCount,
    teacherCount,
    guardianCount,
    linkCount,
}: OrgSummary): string {
    const counts = [
        formatCount(studentCount, 'student'),
        formatCount(teacherCount, 'teacher'),
        formatCount(guardianCount, 'guardian'),
        formatCount(linkCount, 'link'),
    ];
    return `${name || orgKey || 'School'}: ${counts.join(', ')}`;
}

function formatOrgsAsJson(orgs: OrgSummary[]): string {
    const schools = orgs.map((org) => ({
        name: org.name,
        students: org.studentCount,
        teachers: org.teacherCount,
        guardians: org.guardianCount,
        links: org.linkCount,
    }));
    return JSON.stringify(schools, null, 2);
}

function formatEntries(label: string, entries: PreviewEntry[]): string[] {
    return entries.map(({ title, detail }) => `${label}: ${title}: ${detail}`);
}

export async function previewRoster(args: string[]): Promise<string> {
    const { values, positionals } = parseArgs({
        args,
        allowPositionals: true,
        options: {
            'as-of': { type: 'string', default: DateTime.now().toISODate() },
            json: { type: 'boolean', default: false },
        },
    });
    const [filePath] = positionals;
    if (!filePath || positionals.length > 1)
        throw new Error('preview-roster takes exactly one FILE.');
    const asOfDate = parseOption('as-of', z.iso.date('Use YYYY-MM-DD.'), values['as-of']);
    // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
    const bytes = readRosterBytes(path.resolve(process.env.INIT_CWD ?? '', filePath));

    const { preview, entriesJson } = await runRosterWorker({
        source: { kind: 'file', bytes },
        options: DEFAULT_IMPORT_OPTIONS,
        asOfDate,
    });
    if (preview.encodingWarning) console.error(`Warning: ${preview.encodingWarning}`);
    if (preview.orgs.length === 0) {
        const headers = preview.columns.map(({ header }) => header).join(', ');
        throw new Error(
            `No student was found. Title a column "Student name", or two "First name" and "Last name". The columns are: ${headers}`,
        );
    }
    const { rejectedRows, warnings } = JSON.parse(entriesJson) as PreviewEntries;
    // Problems go to stderr, so that stdout stays valid JSON.
    for (const line of [
        ...formatEntries('Rejected', rejectedRows),
        ...formatEntries('Warning', warnings),
    ]) {
        console.error(line);
    }
    return values.json ? formatOrgsAsJson(preview.orgs) : preview.orgs.map(formatOrg).join('\n');
}
