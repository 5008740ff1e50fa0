import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import SelectField from './SelectField';

type Props<Values extends FieldValues, Parsed> = Omit<
    ComponentProps<typeof SelectField>,
    'value' | 'onChange'
> & {
    control: Control<Values, unknown, Parsed>;
    name: Path<Values>;
};

export default function FormSelectField<Values extends FieldValues, Parsed>({
    control,
    name,
    ...fieldProps
}: Props<Values, Parsed>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <SelectField
            {...fieldProps}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    );
}
