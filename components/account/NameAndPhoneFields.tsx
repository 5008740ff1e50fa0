import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import type { ContactDetails } from '../../contract/profile';
import FormTextField from '../ui/FormTextField';

type Props<Values extends ContactDetails, Parsed> = { control: Control<Values, unknown, Parsed> };

export default function NameAndPhoneFields<Values extends ContactDetails, Parsed>({
    control,
}: Props<Values, Parsed>): ReactNode {
    return (
        <>
            <FormTextField
                control={control}
                name={'name' as Path<Values>}
                label="Full name"
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FormTextField
                control={control}
                name={'phone' as Path<Values>}
                label="Phone number"
                hint="The school calls it in an emergency."
                inputMode="tel"
                autoComplete="tel"
            />
        </>
    );
}
