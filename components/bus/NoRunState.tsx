import type { ReactNode } from 'react';
import EmptyState from '../ui/EmptyState';

export default function NoRunState(): ReactNode {
    return (
        <EmptyState
            icon="bus-school"
            title="No run today"
            message="On a school day, the route that the office has given you appears here."
        />
    );
}
