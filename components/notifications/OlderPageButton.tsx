import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';

type Props = {
    label: string;
    query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
};

/** The end of a paged list. It shows the page that is loading, and retries one that failed. */
export default function OlderPageButton({ label, query }: Props): ReactNode {
    if (!query.hasNextPage) return null;
    return (
        <AppButton
            label={label}
            variant="outline"
            size="compact"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center', marginVertical: spacing.md },
});
