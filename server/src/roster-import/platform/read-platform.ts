import {
    PLATFORM_COLLECTIONS,
    type PlatformCollection,
    type SyncProgress,
} from '../../../../contract/roster-import';
import { createOneRosterDocument, type OneRosterDocument } from '../oneroster/document';
import { addRecords, toSourceRecord } from '../oneroster/records';
import type { OneRosterClient } from './client';
import { createPlatformError } from './http';

const PAGE_SIZE = 1000;

type ProgressListener = (progress: SyncProgress) => void;

/** Servers cap `limit` without saying so, so only an empty page marks the end. */
async function readCollection(
    client: OneRosterClient,
    document: OneRosterDocument,
    collection: PlatformCollection,
    onProgress: ProgressListener,
): Promise<void> {
    const pageKeys = new Set<string>();
    let recordCount = 0;
    let totalCount: number | null = null;
    for (;;) {
        onProgress({ collection, recordCount, totalCount });
        const page = await client.fetchPage(collection, recordCount, PAGE_SIZE);
        totalCount ??= page.totalCount;
        if (page.records.length === 0) break;

        const records = page.records.map(toSourceRecord);
        const pageKey = records.map(({ location }) => location).join();
        if (pageKeys.has(pageKey)) {
            throw createPlatformError(
                `The platform sent the same page of ${collection} twice, so its list may be incomplete. Ask its vendor whether it supports paging by offset.`,
            );
        }
        pageKeys.add(pageKey);
        addRecords(document, collection, records);
        recordCount += records.length;
    }
    if (totalCount !== null && recordCount < totalCount) {
        throw createPlatformError(
            `The platform announced ${totalCount} ${collection} but sent ${recordCount}. Sync again.`,
        );
    }
}

/** Rejects unless every page was read, since a partial roster would look like withdrawals. */
export async function readPlatform(
    client: OneRosterClient,
    onProgress: ProgressListener,
): Promise<OneRosterDocument> {
    const document = createOneRosterDocument('complete');
    for (const collection of PLATFORM_COLLECTIONS) {
        // Enrollments are by far the largest collection, and only those of homerooms are used.
        if (collection === 'enrollments' && document.homerooms.length === 0) continue;
        await readCollection(client, document, collection, onProgress);
    }
    return document;
}
