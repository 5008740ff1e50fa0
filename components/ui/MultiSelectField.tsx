import type { ReactNode } from 'react';
import { formatList } from '../../contract/text';
import { toggleItem } from '../../src/utils/lists';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import ChoiceList, { type Choice } from './ChoiceList';
import type { FieldFrameProps } from './FieldFrame';
import PickerField from './PickerField';

const MAX_NAMED_COUNT = 4;

type Props<Value extends string> = FieldFrameProps & {
    choices: Choice<Value>[];
    values: readonly Value[];
    onChange: (values: Value[]) => void;
};

export default function MultiSelectField<Value extends string>({
    choices,
    values,
    onChange,
    ...frameProps
}: Props<Value>): ReactNode {
    const titles = choices
        .filter((choice) => values.includes(choice.value))
        .map(({ title }) => title);
    return (
        <PickerField
            {...frameProps}
            valueText={
                titles.length > MAX_NAMED_COUNT
                    ? `${titles.length} chosen`
                    : formatList(titles) || 'None'
            }
            renderDialog={(close) => (
                <AppDialog
                    title={frameProps.label}
                    onDismiss={close}
                    actions={<AppButton label="Done" onPress={close} />}
                >
                    <ChoiceList
                        isMultiple
                        choices={choices}
                        selectedValues={values}
                        onPress={(value) => onChange(toggleItem(values, value))}
                    />
                </AppDialog>
            )}
        />
    );
}
