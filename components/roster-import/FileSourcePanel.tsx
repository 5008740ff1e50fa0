import type { ReactNode } from 'react';
import { MAX_ROSTER_MEGABYTES, ROSTER_TEMPLATE_FILE_NAME } from '../../contract/roster-import';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useRosterUpload } from '../../hooks/use-roster-upload';
import { exportFile } from '../../src/device/file-export';
import { downloadRosterTemplate } from '../../src/services/rosterImportApi';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

async function exportTemplate(): Promise<void> {
    await exportFile(ROSTER_TEMPLATE_FILE_NAME, await downloadRosterTemplate({}));
}

export default function FileSourcePanel(): ReactNode {
    const upload = useRosterUpload();
    const templateExport = useApiMutation<void, void>(exportTemplate);
    return (
        <Panel title="From a file">
            <AppText>
                {`Your own spreadsheet (CSV or XLSX) or a OneRoster zip, up to ${MAX_ROSTER_MEGABYTES} MB. You see every change before it is saved.`}
            </AppText>
            <AppButton
                label="Upload a file"
                icon="file-upload"
                isBusy={upload.isPending}
                onPress={upload.run}
            />
            <AppButton
                label="Download the template"
                icon="download"
                variant="outline"
                isBusy={templateExport.isPending}
                onPress={templateExport.run}
            />
        </Panel>
    );
}
