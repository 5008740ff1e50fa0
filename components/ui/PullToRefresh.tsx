import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { invalidateAllQueries } from '../../src/services/queryClient';
import { colors } from '../../src/theme';

/** On Android a scroll view passes itself to its refresh control, as `children`. */
type Props = Pick<RefreshControlProps, 'tintColor' | 'style' | 'children'>;

/** A scroll view's `refreshControl`, which refetches every query in use. */
export default function PullToRefresh(props: Props): ReactNode {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshQueries(): Promise<void> {
        setIsRefreshing(true);
        await invalidateAllQueries();
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            tintColor={colors.navy}
            colors={[colors.navy]}
            {...props}
            refreshing={isRefreshing}
            onRefresh={refreshQueries}
        />
    );
}
