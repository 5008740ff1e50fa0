import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import FileSourcePanel from '../../components/roster-import/FileSourcePanel';
import ImportActions from '../../components/roster-import/ImportActions';
import ImportOutcome from '../../components/roster-import/ImportOutcome';
import PlatformSourcePanel from '../../components/roster-import/PlatformSourcePanel';
import PreviewChanges from '../../components/roster-import/PreviewChanges';
import PreviewSourcePanel from '../../components/roster-import/PreviewSourcePanel';
import ReadingPanel from '../../components/roster-import/ReadingPanel';
import type { RosterImport } from '../../contract/roster-import';
import { useRosterImport } from '../../hooks/use-roster-import';

const TITLE = 'Import roster';

function OpenImport({ rosterImport }: { rosterImport: RosterImport }): ReactNode {
    const { previewId, preview, progress } = rosterImport;
    return (
        <TaskScreen
            title="Import preview"
            overline="Nothing is saved yet"
            footer={<ImportActions previewId={previewId} preview={preview} />}
        >
            {preview ? (
                <PreviewSourcePanel rosterImport={rosterImport} preview={preview} />
            ) : (
                <ReadingPanel progress={progress} />
            )}
            {preview && preview.orgKey !== null && (
                <PreviewChanges previewId={previewId} preview={preview} />
            )}
        </TaskScreen>
    );
}

export default function RosterImportScreen(): ReactNode {
    const query = useRosterImport();
    return (
        <QueryScreen title={TITLE} query={query} subject="the import">
            {({ rosterImport }) =>
                rosterImport?.status === 'reading' || rosterImport?.status === 'ready' ? (
                    <OpenImport rosterImport={rosterImport} />
                ) : (
                    <TaskScreen title={TITLE}>
                        {rosterImport && <ImportOutcome rosterImport={rosterImport} />}
                        <PlatformSourcePanel />
                        <FileSourcePanel />
                    </TaskScreen>
                )
            }
        </QueryScreen>
    );
}
