import { getRandomValues, randomUUID } from 'expo-crypto';
import { drawPinCandidates } from '../../contract/passes';
import { issuePass } from './passesApi';
import { readPin, writePin } from './pinStorage';

export type PassIssuer = { sessionId: string; userId: string };

/** Without `fetcherId`, the pass is the issuer's own. */
type PassTarget = { date: string; fetcherId?: string; revokesOtherPasses?: boolean };
export type PassRequest = PassTarget & { passId: string; pinCandidates: string[] };

type PassState = { date: string; pass: { id: string } | null; isRevoked: boolean };

/** Overlapping loads, and a load after a lost reply, repeat one request and so get one pass. */
const firstRequestsByKey = new Map<string, PassRequest>();

export function buildPassRequest(target: PassTarget): PassRequest {
    return { ...target, passId: randomUUID(), pinCandidates: drawPinCandidates(getRandomValues) };
}

export async function issueDevicePass(issuer: PassIssuer, request: PassRequest): Promise<void> {
    const { pin } = await issuePass(request, { userId: issuer.userId });
    await writePin(issuer.sessionId, request, pin);
}

/**
 * Issues the device's first pass for a holder and date, and returns whether it had to. A later pass
 * is issued only on request, because it ends one that may have been printed.
 */
export async function issueFirstPass(
    issuer: PassIssuer,
    { date, pass, isRevoked }: PassState,
    fetcherId?: string,
): Promise<boolean> {
    if (isRevoked) return false;
    const key = [issuer.sessionId, issuer.userId, fetcherId, date].join();
    const request = firstRequestsByKey.get(key) ?? buildPassRequest({ date, fetcherId });
    const isReplyLost = pass?.id === request.passId && !(await readPin(issuer.sessionId, pass.id));
    if (pass && !isReplyLost) return false;
    firstRequestsByKey.set(key, request);
    await issueDevicePass(issuer, request);
    return true;
}
