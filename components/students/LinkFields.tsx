import type { ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import type { GuardianLink } from '../../contract/students';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import SwitchRow from '../ui/SwitchRow';
import WrapRow from '../ui/WrapRow';

const COMMON_RELATIONS = ['Mother', 'Father', 'Grandparent', 'Step-parent', 'Carer'];

type Props<Values extends GuardianLink> = { control: Control<Values> };

export default function LinkFields<Values extends GuardianLink>({
    control,
}: Props<Values>): ReactNode {
    const { field: relation } = useController({ control, name: 'relation' as Path<Values> });
    const { field: primary } = useController({ control, name: 'primary' as Path<Values> });
    return (
        <>
            <FormTextField control={control} name={relation.name} label="Relation" />
            <WrapRow role="radiogroup" aria-label="Common relations">
                {COMMON_RELATIONS.map((label) => (
                    <OptionChip
                        key={label}
                        label={label}
                        isSelected={relation.value === label}
                        onPress={() => relation.onChange(label)}
                    />
                ))}
            </WrapRow>
            <SwitchRow
                title="Primary contact"
                subtitle="The first person that the school calls."
                isOn={primary.value === true}
                onChange={primary.onChange}
            />
        </>
    );
}
