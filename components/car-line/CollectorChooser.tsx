import type { ReactNode } from 'react';
import type { RosterRow } from '../../contract/attendance';
import { useApiQuery } from '../../hooks/use-api-query';
import { getStudentDay } from '../../src/services/attendanceApi';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import QueryBoundary from '../ui/QueryBoundary';

type Props = { row: RosterRow; onChoose: (holderId: string) => void; onClose: () => void };

/** Picks one of the people who may collect the child today. */
export default function CollectorChooser({ row, onChoose, onClose }: Props): ReactNode {
    const query = useApiQuery(getStudentDay, { studentId: row.studentId });
    return (
        <AppDialog
            title={`Who is here for ${row.studentName}?`}
            onDismiss={onClose}
            actions={<AppButton label="Cancel" variant="text" onPress={onClose} />}
        >
            <QueryBoundary query={query} subject="who may collect">
                {({ collectors }) =>
                    collectors.map(({ id, name, relation, photoUrl }) => (
                        <ListRow
                            key={id}
                            title={name}
                            subtitle={relation}
                            leading={<Avatar name={name} photoUrl={photoUrl} />}
                            onPress={() => onChoose(id)}
                        />
                    ))
                }
            </QueryBoundary>
            <AppText variant="caption">Send anyone who is not listed to the office.</AppText>
        </AppDialog>
    );
}
