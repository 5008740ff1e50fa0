import type { ReactNode } from 'react';
import { ApiError } from '../../contract/errors';
import { getErrorMessage } from '../../src/services/toasts';
import AppButton from './AppButton';
import EmptyState from './EmptyState';
import LoadFailureState from './LoadFailureState';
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
    /** Offered under Retry, as another way to get the task done. */
    errorAction?: ReactNode;
    /** Wraps the spinner and the error. */
    wrapFallback?: (fallback: ReactNode) => ReactNode;
    children: (data: Data) => ReactNode;
};

function isAccessError(error: Error | null): boolean {
    return error instanceof ApiError && (error.code === 'not_found' || error.code === 'forbidden');
}

function renderFallback(
    { error, isFetching, refetch }: Props<unknown>['query'],
    subject: string,
    errorAction: ReactNode,
): ReactNode {
    if (!error) return <LoadingState caption={`Loading ${subject}…`} />;
    const title = `Could not load ${subject}`;
    if (isAccessError(error)) {
        return (
            <EmptyState icon="link-variant-off" title={title} message={getErrorMessage(error)} />
        );
    }
    return (
        <LoadFailureState title={title} error={error}>
            <AppButton label="Retry" icon="refresh" isBusy={isFetching} onPress={refetch} />
            {errorAction}
        </LoadFailureState>
    );
}

/** Shows a query's data, its spinner or its error. Data outlives a lost signal, but not lost access. */
export default function QueryBoundary<Data>({
    query,
    subject,
    errorAction,
    wrapFallback,
    children,
}: Props<Data>): ReactNode {
    if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
    const fallback = renderFallback(query, subject, errorAction);
    return wrapFallback ? wrapFallback(fallback) : fallback;
}
