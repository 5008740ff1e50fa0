import { useEffect, useRef } from 'react';
import { isSamePass } from '../contract/passes';
import { MAX_SCANNED_CODE_LENGTH } from '../contract/verification';

/** A code is new again once the camera has not seen it for this long. */
const REPEAT_INTERVAL_MS = 4000;

export type ScanFilterOptions = {
    onScan: (code: string) => void;
    isPaused?: boolean;
    /** A pass that was handled before the scanner mounted, and may still be in front of it. */
    handledCode?: string;
};

type ScanFilter = { handleCameraReady: () => void; handleDetection: (text: string) => void };

/** The camera reports a code on every frame. This calls `onScan` once each time one is shown. */
export function useScanFilter(options: ScanFilterOptions): ScanFilter {
    // In a browser, expo-camera keeps calling the handler of its first render.
    const optionsRef = useRef(options);
    const lastScanRef = useRef({
        code: options.handledCode ?? '',
        isHandled: true,
        seenAt: Infinity,
    });
    useEffect(() => {
        optionsRef.current = options;
    });

    function markSeen(): void {
        lastScanRef.current.seenAt = Date.now();
    }

    function handleDetection(text: string): void {
        const code = text.slice(0, MAX_SCANNED_CODE_LENGTH);
        const last = lastScanRef.current;
        const isSameCode = last.isHandled ? isSamePass(last.code, code) : last.code === code;
        if (isSameCode && Date.now() - last.seenAt < REPEAT_INTERVAL_MS) return markSeen();
        if (optionsRef.current.isPaused) return;
        lastScanRef.current = { code, isHandled: false, seenAt: Date.now() };
        optionsRef.current.onScan(code);
    }

    return { handleCameraReady: markSeen, handleDetection };
}
