import type { ReactNode } from 'react';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import ChoiceList, { type Choice } from './ChoiceList';

type Props<Value extends string> = {
    title: string;
    choices: Choice<Value>[];
    selectedValue?: Value | null;
    onChoose: (value: Value) => void;
    /** Called before `onChoose`, and on Cancel. */
    onClose: () => void;
};

export default function ChooserDialog<Value extends string>({
    title,
    choices,
    selectedValue,
    onChoose,
    onClose,
}: Props<Value>): ReactNode {
    function handlePress(value: Value): void {
        onClose();
        onChoose(value);
    }

    return (
        <AppDialog
            title={title}
            onDismiss={onClose}
            actions={<AppButton label="Cancel" variant="text" onPress={onClose} />}
        >
            <ChoiceList
                choices={choices}
                selectedValues={selectedValue ? [selectedValue] : []}
                onPress={handlePress}
            />
        </AppDialog>
    );
}
