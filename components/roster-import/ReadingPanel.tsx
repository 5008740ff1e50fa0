import type { ReactNode } from 'react';
import {
    PLATFORM_COLLECTIONS,
    type RosterImport,
    type SyncProgress,
} from '../../contract/roster-import';
import { LABELS_BY_COLLECTION } from '../../src/utils/rosterImportLabels';
import ProgressMeter from '../setup/ProgressMeter';
import AppText from '../ui/AppText';
import LoadingState from '../ui/LoadingState';
import Panel from '../ui/Panel';

type Props = Pick<RosterImport, 'progress'>;

/** Each collection gets an equal share of the bar, since not every platform announces its totals. */
function computeFraction({ collection, recordCount, totalCount }: SyncProgress): number {
    const collectionFraction = totalCount ? Math.min(recordCount / totalCount, 1) : 0;
    return (
        (PLATFORM_COLLECTIONS.indexOf(collection) + collectionFraction) /
        PLATFORM_COLLECTIONS.length
    );
}

export default function ReadingPanel({ progress }: Props): ReactNode {
    if (!progress) return <LoadingState caption="Preparing the preview…" />;
    const { collection, recordCount, totalCount } = progress;
    const countText = totalCount ? `${recordCount} of ${totalCount}` : `${recordCount} so far`;
    return (
        <Panel title="Syncing">
            <ProgressMeter label="Sync progress" fraction={computeFraction(progress)} />
            <AppText variant="strong">{`Reading ${LABELS_BY_COLLECTION[collection]}: ${countText}`}</AppText>
            <AppText>
                You can leave this screen. Nothing changes until you apply the preview.
            </AppText>
        </Panel>
    );
}
