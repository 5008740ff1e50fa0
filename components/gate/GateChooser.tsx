import type { ReactNode } from 'react';
import { describeRefusal, REFUSAL_TITLES } from '../../contract/refusals';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { listOwnGates } from '../../src/services/verificationApi';
import { useGateStore } from '../../src/state/gateStore';
import AdminShortcut from '../office/AdminShortcut';
import ChooserChip from '../roster/ChooserChip';
import Callout from '../ui/Callout';
import WrapRow from '../ui/WrapRow';

/** Chooses the gate that a release records. Draws nothing for someone with exactly one. */
export default function GateChooser(): ReactNode {
    const { data: gates } = useApiQuery(listOwnGates, {}, { topics: ['people', 'school'] });
    const chosenTeamId = useGateStore((state) => state.teamId);
    const formatters = useFormatters();

    if (!gates || gates.length === 1) return null;
    const chosenGate = gates.find(({ teamId }) => teamId === chosenTeamId) ?? gates[0];
    if (!chosenGate) {
        const message = describeRefusal({ reason: 'not_on_team' }, formatters);
        return (
            <Callout tone="warning" title={REFUSAL_TITLES.not_on_team} message={message}>
                <AdminShortcut label="Add yourself to a team" screen="Teams" />
            </Callout>
        );
    }
    return (
        <WrapRow>
            <ChooserChip
                label="Your gate"
                value={chosenGate.teamId}
                valueText={`At ${chosenGate.gate}`}
                listChoices={() =>
                    gates.map(({ teamId, gate }) => ({ value: teamId, title: gate }))
                }
                onChange={(teamId) => useGateStore.setState({ teamId: teamId ?? undefined })}
            />
        </WrapRow>
    );
}
