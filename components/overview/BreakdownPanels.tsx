import { useState, type ReactNode } from 'react';
import type { RosterBreakdown } from '../../src/utils/rosterCounts';
import PanelGrid from '../layout/PanelGrid';
import BreakdownPanel from './BreakdownPanel';
import StudentGroupDialog from './StudentGroupDialog';

type Props = { breakdowns: RosterBreakdown[]; minColumnWidth: number };

/** Live counts by group. Pressing one lists the names behind it. */
export default function BreakdownPanels({ breakdowns, minColumnWidth }: Props): ReactNode {
    const [selection, setSelection] = useState<{ title: string; label: string } | null>(null);
    const selectedGroups = breakdowns.find(({ title }) => title === selection?.title)?.groups;
    const selectedRows =
        selectedGroups?.find(({ label }) => label === selection?.label)?.rows ?? [];
    return (
        <>
            <PanelGrid minColumnWidth={minColumnWidth}>
                {breakdowns.map((breakdown) => (
                    <BreakdownPanel
                        key={breakdown.title}
                        breakdown={breakdown}
                        onPressGroup={(label) => setSelection({ title: breakdown.title, label })}
                    />
                ))}
            </PanelGrid>
            {selection && (
                <StudentGroupDialog
                    group={{ label: selection.label, rows: selectedRows }}
                    onClose={() => setSelection(null)}
                />
            )}
        </>
    );
}
