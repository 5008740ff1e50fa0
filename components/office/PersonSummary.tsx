import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> & {
    person: { name: string; photoUrl: string | null };
};

/** A student's or an adult's photo and name, as a list row or as a table's first cell. */
export default function PersonSummary({ person, ...rowProps }: Props): ReactNode {
    return (
        <View style={styles.frame}>
            <ListRow
                title={person.name}
                leading={<Avatar name={person.name} photoUrl={person.photoUrl} />}
                {...rowProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'stretch' },
});
