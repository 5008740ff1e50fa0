import { ApiError } from '../contract/errors';
import { MAX_ROSTER_BYTES, MAX_ROSTER_MEGABYTES } from '../contract/roster-import';
import { pickDocument } from '../src/device/document-picker';
import { deleteLocalFile, readLocalFile } from '../src/device/local-file';
import { uploadRoster } from '../src/services/rosterImportApi';
import { useApiMutation, type ApiMutation } from './use-api-mutation';

async function pickAndUploadRoster(): Promise<void> {
    const document = await pickDocument();
    if (!document) return;
    const { uri, fileName, byteCount = 0 } = document;
    try {
        if (byteCount > MAX_ROSTER_BYTES) {
            throw new ApiError(
                'too_large',
                `This file is too large. The limit is ${MAX_ROSTER_MEGABYTES} MB.`,
            );
        }
        await uploadRoster({ fileName }, { upload: await readLocalFile(uri) });
    } finally {
        // The picker's copy holds the whole school's personal data.
        deleteLocalFile(uri);
    }
}

export function useRosterUpload(): ApiMutation<void> {
    return useApiMutation<void, void>(pickAndUploadRoster);
}
