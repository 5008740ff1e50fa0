import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import TimeField from './TimeField';

type Props<Values extends FieldValues, Parsed> = {
    control: Control<Values, unknown, Parsed>;
    name: Path<Values>;
    label: string;
    hint?: string;
};

export default function FormTimeField<Values extends FieldValues, Parsed>({
    control,
    name,
    ...frameProps
}: Props<Values, Parsed>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <TimeField
            {...frameProps}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    );
}
