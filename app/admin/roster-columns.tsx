import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import ColumnsForm from '../../components/roster-import/ColumnsForm';
import EmptyState from '../../components/ui/EmptyState';
import { useRosterImport } from '../../hooks/use-roster-import';

const TITLE = 'Match columns';

export default function RosterColumnsScreen(): ReactNode {
    const query = useRosterImport();
    return (
        <QueryScreen title={TITLE} query={query} subject="the columns">
            {({ rosterImport }) =>
                rosterImport?.preview?.columns.length ? (
                    <ColumnsForm
                        key={rosterImport.previewId}
                        title={TITLE}
                        rosterImport={rosterImport}
                        columns={rosterImport.preview.columns}
                    />
                ) : (
                    <TaskScreen title={TITLE}>
                        <EmptyState
                            icon="table-column"
                            title="No spreadsheet is open"
                            message="Upload one under Import roster, and its columns appear here."
                        />
                    </TaskScreen>
                )
            }
        </QueryScreen>
    );
}
