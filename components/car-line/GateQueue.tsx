import type { ReactNode } from 'react';
import type { CarLine, CarLineEntry } from '../../contract/car-line';
import { groupBy } from '../../contract/collections';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useRoster } from '../../hooks/use-roster';
import { removeFromCarLine } from '../../src/services/carLineApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import DataList from '../ui/DataList';
import EmptyState from '../ui/EmptyState';
import CarLineRow from './CarLineRow';
import GateChips from './GateChips';

type Props = { carLine: CarLine; gate: string; onGateChange: (gate: string) => void };

export default function GateQueue({ carLine, gate, onGateChange }: Props): ReactNode {
    const rowsByPickupId = new Map(useRoster().data?.rows.map((row) => [row.id, row]));
    const removal = useApiMutation(removeFromCarLine);
    const entriesByGate = groupBy(carLine.entries, (entry) => entry.gate);
    const entries = entriesByGate.get(gate) ?? [];

    async function confirmRemoval({ id, holderName }: CarLineEntry): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${holderName} from the line?`,
            message: 'Their children are no longer called.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) removal.run({ entryId: id });
    }

    return (
        <DataList
            items={entries}
            getKey={(entry) => entry.id}
            renderRow={(entry) => (
                <CarLineRow
                    entry={entry}
                    position={entries.indexOf(entry) + 1}
                    rowsByPickupId={rowsByPickupId}
                    onRemove={confirmRemoval}
                />
            )}
            header={
                <GateChips
                    gates={carLine.gates}
                    selectedGate={gate}
                    formatLabel={(name) => `${name} · ${entriesByGate.get(name)?.length ?? 0}`}
                    onChange={onGateChange}
                />
            }
            emptyState={
                <EmptyState
                    icon="car-multiple"
                    title={`No cars at ${gate}`}
                    message={`A car appears when a guardian taps "I'm here", or when you scan a pass or pick a name.`}
                />
            }
        />
    );
}
