import {
    rosterImportEndpoints,
    type EntryKind,
    type ImportOptions,
} from '../../contract/roster-import';
import { studentEndpoints } from '../../contract/students';
import type { Person } from '../../dev/support/school-builder';
import type { TestServer } from './test-server';

export function joinLines(...lines: string[]) {
    return lines.join('\n');
}

/** Drives one school's imports through the public API, as `admin`. */
export function createImportClient(server: TestServer, admin: Person) {
    async function getImport() {
        const { rosterImport } = await admin.call(rosterImportEndpoints.getRosterImport);
        return rosterImport!;
    }

    async function waitForPreview() {
        while ((await getImport()).status === 'reading') await server.runSweeps();
        return getImport();
    }

    async function changeOptions(changes: Partial<ImportOptions>) {
        const { previewId, options } = await getImport();
        await admin.call(rosterImportEndpoints.updateImportOptions, {
            previewId,
            ...options,
            ...changes,
        });
        return waitForPreview();
    }

    async function previewFile(content: string | Buffer) {
        await admin.call(
            rosterImportEndpoints.uploadRoster,
            { fileName: 'roster.csv' },
            Buffer.from(content),
        );
        return waitForPreview();
    }

    async function previewSync() {
        await admin.call(rosterImportEndpoints.startPlatformSync);
        return waitForPreview();
    }

    async function applyPreview(isMassWithdrawalConfirmed = false) {
        const { previewId } = await getImport();
        await admin.call(rosterImportEndpoints.applyRosterImport, {
            previewId,
            isMassWithdrawalConfirmed,
        });
    }

    async function importFile(content: string | Buffer) {
        await previewFile(content);
        await applyPreview();
    }

    async function listEntries(kind: EntryKind) {
        const { previewId } = await getImport();
        return admin.call(rosterImportEndpoints.listPreviewEntries, { previewId, kind });
    }

    function listStudents() {
        return admin.call(studentEndpoints.listStudents);
    }

    async function getStudent(name: string) {
        const student = (await listStudents()).find((other) => other.name === name)!;
        return admin.call(studentEndpoints.getStudent, { studentId: student.id });
    }

    return {
        getImport,
        waitForPreview,
        changeOptions,
        previewFile,
        previewSync,
        applyPreview,
        importFile,
        listEntries,
        listStudents,
        getStudent,
    };
}
