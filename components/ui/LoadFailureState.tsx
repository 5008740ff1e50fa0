import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/use-is-offline';
import { ConnectionError } from '../../src/services/httpClient';
import { getErrorMessage } from '../../src/services/toasts';
import EmptyState from './EmptyState';

type Props = { title: string; error: Error; children: ReactNode };

/** Having no signal is no fault, and the reconnect refetches, so it is not drawn as an error. */
export default function LoadFailureState({ error, ...stateProps }: Props): ReactNode {
    const isOffline = useIsOffline();
    return isOffline && error instanceof ConnectionError ? (
        <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            message="This loads by itself when you are back online."
            {...stateProps}
        />
    ) : (
        <EmptyState
            icon="cloud-alert"
            tone="danger"
            message={getErrorMessage(error)}
            {...stateProps}
        />
    );
}
