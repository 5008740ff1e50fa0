import type { ReactNode } from 'react';
import type { Choice } from './ChoiceList';
import ChooserDialog from './ChooserDialog';
import type { FieldFrameProps } from './FieldFrame';
import PickerField from './PickerField';

type Props<Value extends string> = FieldFrameProps & {
    choices: Choice<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value | null) => void;
    /** Adds a first choice with this title, which gives null. */
    noneTitle?: string;
};

export default function SelectField<Value extends string>({
    choices,
    value,
    onChange,
    noneTitle,
    ...frameProps
}: Props<Value>): ReactNode {
    const allChoices: Choice<Value | ''>[] = noneTitle
        ? [{ value: '', title: noneTitle }, ...choices]
        : choices;
    return (
        <PickerField
            {...frameProps}
            valueText={
                choices.find((choice) => choice.value === value)?.title ?? noneTitle ?? 'Choose'
            }
            renderDialog={(close) => (
                <ChooserDialog
                    title={frameProps.label}
                    choices={allChoices}
                    selectedValue={value}
                    onChoose={(chosenValue) => onChange(chosenValue || null)}
                    onClose={close}
                />
            )}
        />
    );
}
