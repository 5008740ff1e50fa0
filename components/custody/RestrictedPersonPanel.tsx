import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { custodyKindSchema, type CustodyKind, type NewRestriction } from '../../contract/custody';
import type { LinkedGuardian } from '../../contract/students';
import type { ApiForm } from '../../hooks/use-api-form';
import { CUSTODY_LABELS } from '../../src/utils/custodyLabels';
import FieldFrame from '../ui/FieldFrame';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

const KIND_HINTS: Record<CustodyKind, string> = {
    view_only: 'They see the status and can message staff. They have no pass and arrange nothing.',
    barred: 'A barred person sees nothing of the child, and nobody can name them to collect.',
};

type Props = { form: ApiForm<NewRestriction>; guardians: LinkedGuardian[] };

export default function RestrictedPersonPanel({ form, guardians }: Props): ReactNode {
    const { control, setValue } = form;
    const [guardianId, kind] = useWatch({ control, name: ['guardianId', 'kind'] });

    function choosePerson(guardian: LinkedGuardian | null): void {
        setValue('guardianId', guardian?.guardianId ?? null, { shouldDirty: true });
        setValue('personName', guardian?.name ?? '');
        if (!guardian) setValue('kind', 'barred');
    }

    return (
        <Panel title="Who is restricted?">
            <WrapRow role="radiogroup" aria-label="Who is restricted?">
                {guardians.map((guardian) => (
                    <OptionChip
                        key={guardian.guardianId}
                        label={guardian.name}
                        isSelected={guardian.guardianId === guardianId}
                        onPress={() => choosePerson(guardian)}
                    />
                ))}
                <OptionChip
                    label="Someone else"
                    isSelected={guardianId === null}
                    onPress={() => guardianId && choosePerson(null)}
                />
            </WrapRow>
            {guardianId !== null && (
                <FieldFrame label="Restriction" hint={KIND_HINTS[kind]}>
                    <WrapRow role="radiogroup" aria-label="Restriction">
                        {custodyKindSchema.options.map((option) => (
                            <OptionChip
                                key={option}
                                label={CUSTODY_LABELS[option]}
                                isSelected={option === kind}
                                onPress={() => setValue('kind', option)}
                            />
                        ))}
                    </WrapRow>
                </FieldFrame>
            )}
            <FormTextField
                control={control}
                name="personName"
                label="Full name, as on their ID"
                hint={guardianId ? undefined : KIND_HINTS.barred}
                autoCapitalize="words"
                autoCorrect={false}
            />
        </Panel>
    );
}
