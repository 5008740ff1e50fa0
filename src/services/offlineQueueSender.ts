import { ApiError, type ErrorCode } from '../../contract/errors';
import { clockIn } from './attendanceApi';
import type { ActionConflict, StoredAction } from './offlineQueueStorage';
import { applyRosterUpdates } from './rosterCache';
import { boardRider, dropRider, reportUnmet } from './runsApi';

/** Repeating the call would get the same answer. Every other failure leaves the action queued. */
const FINAL_ERROR_CODES: readonly ErrorCode[] = [
    'conflict',
    'not_found',
    'forbidden',
    'invalid_input',
    'too_large',
];

const RIDER_CALL_BY_KIND = { board: boardRider, drop: dropRider, unmet: reportUnmet };

async function callActionEndpoint(action: StoredAction, token: string): Promise<ActionConflict[]> {
    const { actionId, deviceTime, userId } = action;
    const options = { token, userId };
    if (action.kind !== 'clock_in') {
        const [{ pickupId }] = action.targets;
        const input = { actionId, deviceTime, runId: action.runId, pickupId };
        await RIDER_CALL_BY_KIND[action.kind](input, options);
        return [];
    }
    const pickupIds = action.targets.map(({ pickupId }) => pickupId);
    const { updates, conflicts } = await clockIn({ actionId, deviceTime, pickupIds }, options);
    applyRosterUpdates(userId, updates);
    return action.targets.flatMap((target) => {
        const conflict = conflicts.find(({ pickupId }) => pickupId === target.pickupId);
        return conflict ? { ...target, message: conflict.message } : [];
    });
}

/** Resolves with the targets that the server refused. Rejects when `action` must be sent again. */
export async function sendAction(action: StoredAction, token: string): Promise<ActionConflict[]> {
    try {
        return await callActionEndpoint(action, token);
    } catch (error) {
        if (!(error instanceof ApiError && FINAL_ERROR_CODES.includes(error.code))) throw error;
        return action.targets.map((target) => ({ ...target, message: error.message }));
    }
}
