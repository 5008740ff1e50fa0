import type { ReactNode } from 'react';
import { CHANGE_KINDS, type RosterImport } from '../../contract/roster-import';
import { useFormatters } from '../../hooks/use-formatters';
import { openScreen } from '../../src/navigation/navigate';
import { LABELS_BY_ENTRY_KIND } from '../../src/utils/rosterImportLabels';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import RejectedRowsCallout from './RejectedRowsCallout';

type Props = { rosterImport: RosterImport };

/** How the latest import ended: applied, or failed. */
export default function ImportOutcome({ rosterImport }: Props): ReactNode {
    const { previewId, source, preview, failureMessage, updatedAt } = rosterImport;
    const { formatDateTime } = useFormatters();
    const timeText = <AppText variant="caption">{formatDateTime(updatedAt)}</AppText>;

    if (!preview) {
        return (
            <Panel
                title={source === 'file' ? 'The file was refused' : 'The sync failed'}
                accessory={timeText}
            >
                <Callout
                    tone="danger"
                    title="Nothing was changed"
                    message={failureMessage ?? undefined}
                />
            </Panel>
        );
    }
    const { counts } = preview;
    return (
        <Panel
            title={counts.rejectedRows > 0 ? 'Roster partly imported' : 'Roster imported'}
            accessory={timeText}
        >
            <WrapRow>
                {CHANGE_KINDS.filter((kind) => counts[kind] > 0).map((kind) => {
                    const { label, icon, tone } = LABELS_BY_ENTRY_KIND[kind];
                    return (
                        <TonePill
                            key={kind}
                            label={`${label}: ${counts[kind]}`}
                            icon={icon}
                            tone={tone}
                        />
                    );
                })}
            </WrapRow>
            <RejectedRowsCallout previewId={previewId} rowCount={counts.rejectedRows} />
            {counts.addedPeople > 0 && (
                <AppButton
                    label="Invite the new people"
                    icon="email-fast"
                    onPress={() => openScreen('Invites')}
                />
            )}
        </Panel>
    );
}
