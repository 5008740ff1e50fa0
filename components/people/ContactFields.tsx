import type { ReactNode } from 'react';
import { useController, useWatch, type Control, type Path } from 'react-hook-form';
import type { PersonDetails } from '../../contract/people';
import PhotoField from '../photo/PhotoField';
import FormTextField from '../ui/FormTextField';

type Props<Values extends PersonDetails> = {
    control: Control<Values>;
    /** Only guardians have a photo, which staff compare with the person at the gate. */
    hasPhoto: boolean;
    savedPhotoUrl?: string | null;
};

export default function ContactFields<Values extends PersonDetails>({
    control,
    hasPhoto,
    savedPhotoUrl,
}: Props<Values>): ReactNode {
    const { name = '', photoId } = useWatch({ control }) as Partial<PersonDetails>;
    const { field: photoField } = useController({ control, name: 'photoId' as Path<Values> });
    return (
        <>
            <FormTextField
                control={control}
                name={'email' as Path<Values>}
                label="E-mail"
                hint="Optional. Their invite goes here."
                keyboardType="email-address"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                isNullable
            />
            <FormTextField
                control={control}
                name={'phone' as Path<Values>}
                label="Phone"
                hint="Optional."
                keyboardType="phone-pad"
                autoComplete="off"
                isNullable
            />
            {hasPhoto && (
                <PhotoField
                    hint="Staff see it when this person collects."
                    name={name}
                    savedPhotoUrl={savedPhotoUrl}
                    value={photoId}
                    onChange={photoField.onChange}
                />
            )}
        </>
    );
}
