import type { ReactNode } from 'react';
import { toggleItem } from '../../src/utils/lists';
import FieldFrame, { type FieldFrameProps } from '../ui/FieldFrame';
import OptionChip from '../ui/OptionChip';
import WrapRow from '../ui/WrapRow';

type Props = FieldFrameProps & {
    wards: { id: string; name: string }[];
    studentIds: string[];
    onChange: (studentIds: string[]) => void;
};

/** Toggles each of `wards` in `studentIds`. Draws nothing when `wards` is empty. */
export default function WardChipsField({
    wards,
    studentIds,
    onChange,
    ...frameProps
}: Props): ReactNode {
    if (wards.length === 0) return null;
    return (
        <FieldFrame {...frameProps}>
            <WrapRow role="group" aria-label={frameProps.label}>
                {wards.map(({ id, name }) => (
                    <OptionChip
                        key={id}
                        role="checkbox"
                        label={name}
                        icon={studentIds.includes(id) ? 'check' : 'plus'}
                        isSelected={studentIds.includes(id)}
                        onPress={() => onChange(toggleItem(studentIds, id))}
                    />
                ))}
            </WrapRow>
        </FieldFrame>
    );
}
