import { useEffect, useState } from 'react';
import { describeRefusal, REFUSAL_TITLES, type Refusal } from '../contract/refusals';
import type { MatchCard, VerificationResult } from '../contract/verification';
import { playResultHaptic } from '../src/device/haptics';
import { announceAlert, announceMessage } from '../src/device/screen-reader';
import { ConnectionError } from '../src/services/httpClient';
import { showErrorToast } from '../src/services/toasts';
import { assignAttempt, verifyPin, verifyQr } from '../src/services/verificationApi';
import type { Tone } from '../src/theme';
import { useApiMutation } from './use-api-mutation';
import { useFormatters } from './use-formatters';

const SUCCESS_NOTICE_DURATION_MS = 10_000;

export type GateNotice = { tone: Tone; title: string; message: string };

type CodeInput = { code: string } | { pin: string; studentId?: string };

type CheckState = {
    card?: MatchCard;
    /** The QR behind the current or the just closed card. */
    matchedCode?: string;
    notices: GateNotice[];
    unassignedAttemptId?: string;
};

export type CodeCheck = CheckState & {
    isChecking: boolean;
    checkCode: (input: CodeInput) => void;
    /** Counts the last wrong PIN against a student, unless it already counts against one. */
    assignLastMiss: (student: { studentId: string; studentName: string }) => void;
    closeCard: (notice: GateNotice) => void;
};

export const OFFLINE_NOTICE: GateNotice = {
    tone: 'warning',
    title: 'Connect to verify',
    message:
        'Every code is checked by the server, so this needs a signal. If it stays off, use the office’s paper sheet.',
};

function verifyCode(input: CodeInput): Promise<VerificationResult> {
    return 'code' in input ? verifyQr(input) : verifyPin(input);
}

function announceState({ card, notices: [notice] }: CheckState): void {
    playResultHaptic(card !== undefined || notice?.tone === 'success');
    if (!notice) return announceMessage(`Match: ${card?.holder.name}`);
    // Only a danger callout has `role="alert"`.
    const announce = notice.tone === 'danger' ? announceAlert : announceMessage;
    announce(`${notice.title}. ${notice.message}`);
}

/** The Verify screen's progress from a code to a match card or a refusal. */
export function useCodeCheck(onStudentNeeded: () => void): CodeCheck {
    const formatters = useFormatters();
    const [state, setState] = useState<CheckState>({ notices: [] });

    // The last family's "Released" must not be read as the next car's result.
    useEffect(() => {
        if (state.notices[0]?.tone !== 'success') return;
        const timer = setTimeout(() => setState({ notices: [] }), SUCCESS_NOTICE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [state]);

    function showState(nextState: CheckState): void {
        setState(nextState);
        announceState(nextState);
    }

    function toNotice(refusal: Refusal): GateNotice {
        const message = describeRefusal(refusal, formatters);
        return { tone: 'danger', title: REFUSAL_TITLES[refusal.reason], message };
    }

    function showResult(result: VerificationResult, input: CodeInput): void {
        if (result.outcome === 'matched') {
            const matchedCode = 'code' in input ? input.code : undefined;
            return showState({ card: result.card, matchedCode, notices: [] });
        }
        const { refusals, unassignedAttemptId } = result;
        showState({ notices: refusals.map(toNotice), unassignedAttemptId });
        const reason = refusals[0]?.reason;
        const isUnassignedMiss = reason === 'wrong_pin' && unassignedAttemptId;
        if (isUnassignedMiss || reason === 'student_required') onStudentNeeded();
    }

    const check = useApiMutation(verifyCode, {
        onSuccess: showResult,
        onError: (error, retry) => {
            setState({ notices: error instanceof ConnectionError ? [OFFLINE_NOTICE] : [] });
            showErrorToast(error, retry);
        },
    });

    const assignment = useApiMutation(
        ({ attemptId, studentId }: { attemptId: string; studentId: string; studentName: string }) =>
            assignAttempt({ attemptId, studentId }),
        {
            onSuccess: ({ isPinLocked }, { studentName }) => {
                if (isPinLocked)
                    showState({ notices: [toNotice({ reason: 'locked', studentName })] });
            },
        },
    );

    function checkCode(input: CodeInput): void {
        setState({ notices: [] });
        check.run(input);
    }

    function closeCard(notice: GateNotice): void {
        const closedState = { matchedCode: state.matchedCode, notices: [notice] };
        // A late retry for an earlier card must not close the next family's.
        setState((current) => (current.card === state.card ? closedState : current));
        announceState(closedState);
    }

    return {
        ...state,
        isChecking: check.isPending || assignment.isPending,
        checkCode,
        assignLastMiss: (student) => {
            if (!state.unassignedAttemptId) return;
            assignment.run({ ...student, attemptId: state.unassignedAttemptId });
            setState({ notices: state.notices });
        },
        closeCard,
    };
}
