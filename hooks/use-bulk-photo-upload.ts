import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../contract/errors';
import { ConnectionError } from '../src/services/httpClient';
import { uploadImage } from '../src/services/photosApi';
import { setStudentPhoto } from '../src/services/studentsApi';
import { getErrorMessage, showErrorToast } from '../src/services/toasts';
import type { PhotoMatch, PhotoProblem } from '../src/utils/photoMatching';
import { useApiMutation } from './use-api-mutation';

type BulkPhotoUpload = {
    /** Starts at the first unprocessed match, so that it also resumes. */
    start: () => void;
    stop: () => void;
    isRunning: boolean;
    processedCount: number;
    failures: PhotoProblem[];
};

/** Resolves with the file's own problem, and rejects with one that every later file would have too. */
async function uploadMatch({ file, student }: PhotoMatch): Promise<PhotoProblem | null> {
    try {
        await setStudentPhoto({ studentId: student.id, photoId: await uploadImage(file) });
        return null;
    } catch (error) {
        const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
        if (error instanceof ConnectionError || isRateLimited) throw error;
        return { file, cause: getErrorMessage(error) };
    }
}

/** Uploads one photo at a time, because each is decoded at full size on the device. */
export function useBulkPhotoUpload(matches: PhotoMatch[]): BulkPhotoUpload {
    const [results, setResults] = useState<(PhotoProblem | null)[]>([]);
    const isStopRequested = useRef(false);

    async function uploadMatches(remainingMatches: PhotoMatch[]): Promise<void> {
        isStopRequested.current = false;
        for (const match of remainingMatches) {
            if (isStopRequested.current) return;
            const result = await uploadMatch(match);
            setResults((previousResults) => [...previousResults, result]);
        }
    }

    // The toast offers no Retry, which would start over. The screen offers Continue.
    const upload = useApiMutation(uploadMatches, { onError: (error) => showErrorToast(error) });

    function stop(): void {
        isStopRequested.current = true;
    }

    useEffect(() => stop, []);

    return {
        start: () => upload.run(matches.slice(results.length)),
        stop,
        isRunning: upload.isPending,
        processedCount: results.length,
        failures: results.filter((result) => result !== null),
    };
}
