import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { emergencyFormSchema } from '../../contract/emergencies';
import FormTextField from '../ui/FormTextField';
import MultiSelectField from '../ui/MultiSelectField';

type Props = {
    control: Control<
        z.input<typeof emergencyFormSchema>,
        unknown,
        z.output<typeof emergencyFormSchema>
    >;
    /** The guardians who may collect. */
    guardians: { id: string; name: string; relation: string }[];
};

export default function EmergencyFormFields({ control, guardians }: Props): ReactNode {
    return (
        <>
            <FormTextField
                control={control}
                name="reason"
                label="Reason"
                hint="Guardians who may collect will read this."
            />
            <FormTextField
                control={control}
                name="fetcherName"
                label="Who will collect"
                hint="Their full name, as on their ID."
                autoCapitalize="words"
                autoComplete="off"
            />
            <FormTextField control={control} name="fetcherRelation" label="Relation to the child" />
            {guardians.length > 0 && (
                <Controller
                    control={control}
                    name="excludedGuardianIds"
                    render={({ field }) => (
                        <MultiSelectField
                            label="Guardians who must not collect"
                            hint="Every other guardian’s own pass keeps working."
                            choices={guardians.map(({ id, name, relation }) => ({
                                value: id,
                                title: name,
                                subtitle: relation,
                            }))}
                            values={field.value ?? []}
                            onChange={field.onChange}
                        />
                    )}
                />
            )}
        </>
    );
}
