import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../state/serverClock';
import {
    deleteAction,
    QUEUE_FORMAT_VERSION,
    readActions,
    writeAction,
    type ActionConflict,
    type ActionRequest,
    type StoredAction,
} from './offlineQueueStorage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

type Options = {
    authId: string;
    /** Resolves with the refused targets. A rejection leaves the action queued. */
    send: (action: StoredAction) => Promise<ActionConflict[]>;
    onActionsChange: (actions: StoredAction[]) => void;
    onRetryingChange: (isRetrying: boolean) => void;
};

export function isWaiting(action: StoredAction): boolean {
    return action.conflicts.length === 0;
}

/** Stores one account's actions, and sends them one at a time in the order that they were made. */
export class ActionQueue {
    private readonly options: Options;
    private lastStorageUpdate: Promise<unknown> = Promise.resolve();
    private retryTimer: ReturnType<typeof setTimeout> | undefined;
    private retryDelayMs = FIRST_RETRY_DELAY_MS;
    private isReplaying = false;
    private isStopped = false;

    constructor(options: Options) {
        this.options = options;
    }

    /** Resolves once the action is stored, which is before it is first sent. */
    async enqueue(userId: string, request: ActionRequest): Promise<void> {
        const { authId } = this.options;
        const deviceTime = getServerNow().toISOString();
        await this.updateStorage(async () => {
            const lastAction = (await readActions(authId)).at(-1);
            await writeAction({
                ...request,
                version: QUEUE_FORMAT_VERSION,
                actionId: randomUUID(),
                authId,
                userId,
                sequence: (lastAction?.sequence ?? 0) + 1,
                deviceTime,
                conflicts: [],
            });
        });
        void this.replay();
    }

    async dismiss(actions: StoredAction[]): Promise<void> {
        await this.updateStorage(() => Promise.all(actions.map(deleteAction)));
    }

    /** Sends every waiting action. The first failure ends the pass and schedules another. */
    async replay(): Promise<void> {
        if (this.isReplaying || this.isStopped) return;
        this.isReplaying = true;
        clearTimeout(this.retryTimer);
        try {
            await this.sendWaitingActions();
            if (!this.isStopped) this.options.onRetryingChange(false);
        } catch {
            if (!this.isStopped) this.scheduleRetry();
        } finally {
            this.isReplaying = false;
        }
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.retryTimer);
    }

    private async sendWaitingActions(): Promise<void> {
        let actions = await this.updateStorage();
        while (!this.isStopped) {
            const action = actions.find(isWaiting);
            if (!action) return;
            const conflicts = await this.options.send(action);
            this.retryDelayMs = FIRST_RETRY_DELAY_MS;
            actions = await this.updateStorage(() =>
                conflicts.length > 0 ? writeAction({ ...action, conflicts }) : deleteAction(action),
            );
        }
    }

    private scheduleRetry(): void {
        this.options.onRetryingChange(true);
        this.retryTimer = setTimeout(() => this.replay(), this.retryDelayMs);
        this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    /** Runs `write` after all earlier writes, then rereads storage, which another tab may share. */
    private updateStorage(write?: () => Promise<unknown>): Promise<StoredAction[]> {
        const update = this.lastStorageUpdate.then(async () => {
            await write?.();
            const actions = await readActions(this.options.authId);
            if (!this.isStopped) this.options.onActionsChange(actions);
            return actions;
        });
        this.lastStorageUpdate = update.catch(() => {});
        return update;
    }
}
