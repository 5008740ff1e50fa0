import type { ComponentProps, ReactNode } from 'react';
import QueryBoundary from '../ui/QueryBoundary';
import TaskScreen from './TaskScreen';

type Props<Data> = ComponentProps<typeof QueryBoundary<Data>> & { title: string };

/** For a screen that cannot be drawn at all until its data is loaded, such as an edit form. */
export default function QueryScreen<Data>({ title, ...boundaryProps }: Props<Data>): ReactNode {
    return (
        <QueryBoundary
            {...boundaryProps}
            wrapFallback={(fallback) => <TaskScreen title={title}>{fallback}</TaskScreen>}
        />
    );
}
