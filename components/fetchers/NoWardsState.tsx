import type { ReactNode } from 'react';
import EmptyState from '../ui/EmptyState';

export default function NoWardsState(): ReactNode {
    return (
        <EmptyState
            icon="account-child"
            title="No child to approve fetchers for"
            message="The school office links guardians to the children whom they may collect."
        />
    );
}
