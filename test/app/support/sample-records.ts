import { randomUUID } from 'node:crypto';
import type { Emergency } from '../../../contract/emergencies';
import type { SentNotice } from '../../../contract/notices';
import type { SharedPassDay } from '../../../contract/passes';
import {
    DEFAULT_IMPORT_OPTIONS,
    entryKindSchema,
    type RosterImport,
    type RosterPreview,
} from '../../../contract/roster-import';
import type { MemoryState } from '../../stand-ins/api/state';
import { TEST_DATE } from '../../support/test-clock';

export function buildEmergency({ students, clock }: MemoryState): Emergency {
    const [{ id: studentId, name: studentName, pickup }] = students;
    return {
        id: randomUUID(),
        pickupId: pickup.id,
        studentId,
        studentName,
        studentPhotoUrl: null,
        state: 'open',
        reason: 'Car accident',
        fetcherId: randomUUID(),
        fetcherName: 'Joseph Adler',
        fetcherRelation: 'Uncle',
        raisedByName: 'Sam Whitfield',
        raisedAt: clock.now().toISOString(),
        guardians: [],
        departure: null,
        needsCalls: false,
    };
}

export function buildNotice(): SentNotice {
    return {
        id: randomUUID(),
        senderName: 'Sam Whitfield',
        audience: 'class',
        audienceName: '2 Maple',
        body: 'We are at the Garden gate.',
        sentAt: '2027-02-03T14:00:00Z',
        recipientCount: 2,
        readCount: 2,
    };
}

export function buildSharedPassDay(): SharedPassDay {
    return {
        date: TEST_DATE,
        studentNames: ['Maya Okafor'],
        expiresAt: '2027-02-03T22:00:00Z',
        pass: { id: randomUUID(), code: 'STATICCODE' },
        isRevoked: false,
        isCollected: false,
    };
}

export function buildRosterImport(
    counts: Partial<RosterPreview['counts']>,
    status: RosterImport['status'] = 'ready',
): RosterImport {
    const zeroCounts = Object.fromEntries(entryKindSchema.options.map((kind) => [kind, 0]));
    return {
        previewId: randomUUID(),
        source: 'file',
        status,
        updatedAt: '2027-02-03T14:00:00Z',
        fileName: 'roster.csv',
        options: DEFAULT_IMPORT_OPTIONS,
        progress: null,
        failureMessage: null,
        preview: {
            orgs: [
                {
                    orgKey: '',
                    name: null,
                    studentCount: 1,
                    teacherCount: 0,
                    guardianCount: 0,
                    linkCount: 0,
                },
            ],
            orgKey: '',
            columns: [
                { header: 'Name', sample: 'Grace Okafor', field: 'studentName' },
                { header: 'Kind', sample: 'Maya Okafor', field: null },
            ],
            coverage: 'unknown',
            encodingWarning: null,
            counts: { ...zeroCounts, ...counts } as RosterPreview['counts'],
            isMassWithdrawal: counts.withdrawnStudents !== undefined,
        },
    };
}
