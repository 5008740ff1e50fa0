import type { ReactNode } from 'react';
import { hasChanges, type EntryKind, type RosterPreview } from '../../contract/roster-import';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { describeRemovals, LABELS_BY_ENTRY_KIND } from '../../src/utils/rosterImportLabels';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import CountGrid from '../ui/CountGrid';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import RejectedRowsCallout from './RejectedRowsCallout';

const GRID_KINDS: EntryKind[] = [
    'addedStudents',
    'changedStudents',
    'withdrawnStudents',
    'addedLinks',
];
const ROW_KINDS: EntryKind[] = [
    'warnings',
    'removedLinks',
    'addedPeople',
    'changedPeople',
    'classTeachers',
];

type Props = { previewId: string; preview: RosterPreview };

export default function PreviewChanges({ previewId, preview }: Props): ReactNode {
    const { counts, isMassWithdrawal } = preview;
    const isUpToDate = !hasChanges(preview) && counts.rejectedRows === 0;
    const rowKinds = ROW_KINDS.filter((kind) => counts[kind] > 0);

    function openEntries(kind: EntryKind): void {
        openScreen('RosterChanges', { previewId, kind });
    }

    function renderRow(kind: EntryKind): ReactNode {
        const { label, icon, tone } = LABELS_BY_ENTRY_KIND[kind];
        return (
            <ListRow
                key={kind}
                title={label}
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={
                    <>
                        <AppText variant="heading">{counts[kind]}</AppText>
                        <Icon name="chevron-right" color={colors.goldDark} />
                    </>
                }
                onPress={() => openEntries(kind)}
            />
        );
    }

    return (
        <>
            {(isUpToDate || isMassWithdrawal || counts.rejectedRows > 0) && (
                <Panel>
                    {isUpToDate && (
                        <Callout
                            tone="success"
                            title="Already up to date"
                            message="There is nothing to save."
                        />
                    )}
                    {isMassWithdrawal && (
                        <Callout
                            tone="warning"
                            title={`This removes ${describeRemovals(counts)}`}
                            message="Check that it is the right school’s roster, and that it is complete."
                        />
                    )}
                    <RejectedRowsCallout previewId={previewId} rowCount={counts.rejectedRows} />
                </Panel>
            )}
            {hasChanges(preview) && (
                <AppText variant="caption" color={colors.navy} isCentered>
                    Open a count to check the names behind it.
                </AppText>
            )}
            <CountGrid
                counts={GRID_KINDS.map((kind) => ({
                    ...LABELS_BY_ENTRY_KIND[kind],
                    value: counts[kind],
                    tone: counts[kind] > 0 ? LABELS_BY_ENTRY_KIND[kind].tone : 'neutral',
                    onPress: counts[kind] > 0 ? () => openEntries(kind) : undefined,
                }))}
            />
            {rowKinds.length > 0 && <Panel>{rowKinds.map(renderRow)}</Panel>}
        </>
    );
}
