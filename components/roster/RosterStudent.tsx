import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { openScreen } from '../../src/navigation/navigate';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';

type Props = { row: RosterRow; subtitle?: string; children?: ReactNode };

/** A student's photo and name, which open their day. */
export default function RosterStudent({ row, subtitle, children }: Props): ReactNode {
    return (
        <View style={styles.student}>
            <ListRow
                title={row.studentName}
                subtitle={subtitle}
                leading={<Avatar name={row.studentName} photoUrl={row.photoUrl} />}
                trailing={false}
                onPress={() => openScreen('StudentDay', { studentId: row.studentId })}
            >
                {children}
            </ListRow>
        </View>
    );
}

const styles = StyleSheet.create({
    student: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
