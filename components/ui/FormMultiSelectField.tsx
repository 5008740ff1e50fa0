import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import MultiSelectField from './MultiSelectField';

type Props<Values extends FieldValues, Parsed> = Omit<
    ComponentProps<typeof MultiSelectField>,
    'values' | 'onChange'
> & {
    control: Control<Values, unknown, Parsed>;
    name: Path<Values>;
};

export default function FormMultiSelectField<Values extends FieldValues, Parsed>({
    control,
    name,
    ...fieldProps
}: Props<Values, Parsed>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <MultiSelectField
            {...fieldProps}
            values={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    );
}
