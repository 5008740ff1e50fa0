import type { ReactNode } from 'react';
import type {
    ImportOptions,
    OrgSummary,
    RosterImport,
    RosterPreview,
} from '../../contract/roster-import';
import { formatCount } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import { updateImportOptions } from '../../src/services/rosterImportApi';
import Callout from '../ui/Callout';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';
import SwitchRow from '../ui/SwitchRow';

type Props = { rosterImport: RosterImport; preview: RosterPreview };

function describeOrg({ studentCount, guardianCount, teacherCount }: OrgSummary): string {
    return [
        formatCount(studentCount, 'student'),
        formatCount(guardianCount, 'guardian'),
        formatCount(teacherCount, 'teacher'),
    ].join(', ');
}

/** What was read, and the options that decide how it is read. */
export default function PreviewSourcePanel({ rosterImport, preview }: Props): ReactNode {
    const { previewId, fileName, options } = rosterImport;
    const { orgs, orgKey, columns, coverage, encodingWarning } = preview;
    const chosenOrg = orgs.find((org) => org.orgKey === orgKey);
    const update = useApiMutation(updateImportOptions);

    function changeOptions(changes: Partial<ImportOptions>): void {
        update.run({ previewId, ...options, ...changes });
    }

    return (
        <Panel>
            <ListRow
                title={fileName ?? 'School platform'}
                subtitle={
                    chosenOrg && [chosenOrg.name, describeOrg(chosenOrg)].filter(Boolean).join(': ')
                }
                icon={fileName === null ? 'sync' : 'file-table'}
            />
            {encodingWarning !== null && (
                <Callout tone="warning" title="Check the names" message={encodingWarning} />
            )}
            {orgs.length > 1 && (
                <SelectField
                    label="School to import"
                    hint={`This roster covers ${orgs.length} schools.`}
                    choices={orgs.map((org) => ({
                        value: org.orgKey,
                        title: org.name || org.orgKey || 'No school given',
                        subtitle: describeOrg(org),
                        icon: 'school',
                    }))}
                    value={orgKey}
                    onChange={(value) => changeOptions({ orgKey: value ?? '' })}
                />
            )}
            {columns.length > 0 && orgs.length === 0 && (
                <Callout
                    tone="warning"
                    title="No students found"
                    message="Open Columns, and say which one holds the student’s name."
                />
            )}
            {columns.length > 0 && (
                <ListRow
                    title="Columns"
                    subtitle={`${columns.filter(({ field }) => field).length} of ${columns.length} matched`}
                    icon="table-column"
                    onPress={() => openScreen('RosterColumns')}
                />
            )}
            {coverage === 'unknown' && chosenOrg && (
                <SwitchRow
                    title="This is the whole school"
                    subtitle="Withdraws students who are no longer listed"
                    icon="school"
                    isOn={update.pendingInput?.isWholeSchool ?? options.isWholeSchool}
                    isDisabled={update.isPending}
                    onChange={(isWholeSchool) => changeOptions({ isWholeSchool })}
                />
            )}
        </Panel>
    );
}
