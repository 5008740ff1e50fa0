import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import SearchField from '../ui/SearchField';
import WrapRow from '../ui/WrapRow';

type Props = {
    searchLabel: string;
    searchText: string;
    onSearch: (searchText: string) => void;
    /** The filter chips. */
    children: ReactNode;
};

/** A list's search field and chips, which share a line where they fit. */
export default function FilterBar({
    searchLabel,
    searchText,
    onSearch,
    children,
}: Props): ReactNode {
    return (
        <WrapRow style={styles.bar}>
            <View style={styles.search}>
                <SearchField label={searchLabel} value={searchText} onChange={onSearch} />
            </View>
            <WrapRow style={styles.chips}>{children}</WrapRow>
        </WrapRow>
    );
}

const styles = StyleSheet.create({
    bar: { rowGap: spacing.md },
    search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
    chips: { maxWidth: '100%' },
});
