import { useState, type ReactNode } from 'react';
import type { MatchCard } from '../../contract/verification';
import type { GateNotice } from '../../hooks/use-code-check';
import { toggleItem } from '../../src/utils/lists';
import { listDefaultPickupIds, listDistinctWarnings } from '../../src/utils/matchCard';
import CustodyWarning from '../custody/CustodyWarning';
import TaskScreen from '../layout/TaskScreen';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import HolderPanel from './HolderPanel';
import MatchedWardRow from './MatchedWardRow';
import RejectButton from './RejectButton';
import ReleaseButton from './ReleaseButton';

type Props = {
    card: MatchCard;
    /** The child whom the person said that they came for. */
    expectedStudent?: { id: string; name: string };
    onClose: (notice: GateNotice) => void;
};

export default function MatchCardScreen({ card, expectedStudent, onClose }: Props): ReactNode {
    const [pickupIds, setPickupIds] = useState(() => listDefaultPickupIds(card.wards));
    const isExpectedMissing =
        expectedStudent &&
        !card.wards.some(({ pickup }) => pickup.studentId === expectedStudent.id);
    return (
        <TaskScreen
            overline="Valid pass"
            title="Is this them?"
            headerAction={<RejectButton verificationId={card.verificationId} onClose={onClose} />}
            footer={<ReleaseButton card={card} pickupIds={pickupIds} onClose={onClose} />}
        >
            {isExpectedMissing && (
                <Callout tone="danger" title={`This pass does not cover ${expectedStudent.name}`} />
            )}
            {/* First, so that Release is never on screen without it. */}
            <CustodyWarning warnings={listDistinctWarnings(card.wards)} />
            <HolderPanel holder={card.holder} />
            <Panel>
                {card.wards.map((ward) => (
                    <MatchedWardRow
                        key={ward.pickup.id}
                        ward={ward}
                        isSelected={pickupIds.includes(ward.pickup.id)}
                        onToggle={() => setPickupIds(toggleItem(pickupIds, ward.pickup.id))}
                    />
                ))}
            </Panel>
        </TaskScreen>
    );
}
