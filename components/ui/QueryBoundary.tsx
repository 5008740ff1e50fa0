import type { ReactNode } from 'react';
import { ApiError } from '../../contract/errors';
import { getErrorMessage } from '../../src/services/toasts';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

type Props<Data> = {
    query: {
        data: Data | undefined;
        error: Error | null;
        isFetching: boolean;
        refetch: () => unknown;
    };
    /** Completes "Loading …" and "Could not load …", as in "the roster". */
    subject: string;
    /** Wraps the spinner and the error. */
    wrapFallback?: (fallback: ReactNode) => ReactNode;
    children: (data: Data) => ReactNode;
};

function isAccessError(error: Error | null): boolean {
    return error instanceof ApiError && (error.code === 'not_found' || error.code === 'forbidden');
}

/** Shows a query's data, its spinner or its error. Data outlives a lost signal, but not lost access. */
export default function QueryBoundary<Data>({
    query,
    subject,
    wrapFallback,
    children,
}: Props<Data>): ReactNode {
    const { data, error } = query;
    if (data !== undefined && !isAccessError(error)) return children(data);
    const fallback = error ? (
        <EmptyState
            icon="cloud-alert"
            tone="danger"
            title={`Could not load ${subject}`}
            message={getErrorMessage(error)}
        >
            <ActionButton
                label="Retry"
                icon="refresh"
                isBusy={query.isFetching}
                onPress={query.refetch}
            />
        </EmptyState>
    ) : (
        <LoadingState caption={`Loading ${subject}…`} />
    );
    return wrapFallback ? wrapFallback(fallback) : fallback;
}
