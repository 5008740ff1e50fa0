import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
    control: Control<Values, unknown, Parsed>;
    name: Path<Values>;
    /** Gives the form null, not an empty string, when nothing is typed. */
    isNullable?: boolean;
};

export default function FormTextField<Values extends FieldValues, Parsed>({
    control,
    name,
    isNullable,
    ...fieldProps
}: Props<Values, Parsed>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const { ref: registerInput, value, onChange, onBlur } = field;
    return (
        <TextField
            ref={registerInput}
            value={value ?? ''}
            onChangeText={(text) => onChange(isNullable && text === '' ? null : text)}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
