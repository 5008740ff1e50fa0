import type { ReactNode } from 'react';
import OptionChip from '../ui/OptionChip';
import WrapRow from '../ui/WrapRow';

type Props = {
    gates: string[];
    selectedGate: string;
    formatLabel?: (gate: string) => string;
    onChange: (gate: string) => void;
};

export default function GateChips({
    gates,
    selectedGate,
    formatLabel,
    onChange,
}: Props): ReactNode {
    return (
        <WrapRow role="radiogroup" aria-label="Gate">
            {gates.map((gate) => (
                <OptionChip
                    key={gate}
                    label={formatLabel?.(gate) ?? gate}
                    isSelected={gate === selectedGate}
                    onPress={() => onChange(gate)}
                />
            ))}
        </WrapRow>
    );
}
