import { useState, type ReactNode } from 'react';
import type { Choice } from '../ui/ChoiceList';
import ChooserDialog from '../ui/ChooserDialog';
import OptionChip from '../ui/OptionChip';

type Props = {
    /** The chip's text while nothing is chosen, and the dialog's title. */
    label: string;
    /** Adds a first choice with this title, which gives null. */
    allTitle?: string;
    value: string | null;
    valueText?: string;
    /** Called only while the dialog is open, because it reads the whole roster. */
    listChoices: () => Choice[];
    onChange: (value: string | null) => void;
};

export default function ChooserChip({
    label,
    allTitle,
    value,
    valueText,
    listChoices,
    onChange,
}: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const chosenText = value && (valueText ?? value);
    const leadingChoices = allTitle ? [{ value: '', title: allTitle }] : [];
    return (
        <>
            <OptionChip
                role="button"
                label={chosenText ?? label}
                accessibilityLabel={`${label}: ${chosenText ?? allTitle}`}
                isSelected={value !== null}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChooserDialog
                    title={label}
                    choices={[...leadingChoices, ...listChoices()]}
                    selectedValue={value}
                    onChoose={(chosenValue) => onChange(chosenValue || null)}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
