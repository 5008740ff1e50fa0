import type { ReactNode } from 'react';
import { ApiError } from '../../contract/errors';
import { getErrorMessage } from '../../src/services/toasts';
import AppButton from './AppButton';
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

function renderFallback(
    { error, isFetching, refetch }: Props<unknown>['query'],
    subject: string,
): ReactNode {
    if (!error) return <LoadingState caption={`Loading ${subject}…`} />;
    const textProps = { title: `Could not load ${subject}`, message: getErrorMessage(error) };
    if (isAccessError(error)) return <EmptyState icon="link-variant-off" {...textProps} />;
    return (
        <EmptyState icon="cloud-alert" tone="danger" {...textProps}>
            <AppButton label="Retry" icon="refresh" isBusy={isFetching} onPress={refetch} />
        </EmptyState>
    );
}

/** Shows a query's data, its spinner or its error. Data outlives a lost signal, but not lost access. */
export default function QueryBoundary<Data>({
    query,
    subject,
    wrapFallback,
    children,
}: Props<Data>): ReactNode {
    if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
    const fallback = renderFallback(query, subject);
    return wrapFallback ? wrapFallback(fallback) : fallback;
}
