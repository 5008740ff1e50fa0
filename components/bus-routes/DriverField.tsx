import type { ComponentProps, ReactNode } from 'react';
import { usePeople } from '../../hooks/use-school-records';
import SelectField from '../ui/SelectField';

type Props = Pick<
    ComponentProps<typeof SelectField<string>>,
    'value' | 'onChange' | 'error' | 'noneTitle'
>;

export default function DriverField(fieldProps: Props): ReactNode {
    const drivers = usePeople('driver').data?.filter(({ active }) => active);
    return (
        <SelectField
            {...fieldProps}
            label="Driver"
            hint={
                drivers?.length === 0
                    ? 'There are no drivers yet. Add one under People.'
                    : undefined
            }
            choices={(drivers ?? []).map(({ id, name, hasJoined }) => ({
                value: id,
                title: name,
                subtitle: hasJoined ? null : 'Has not joined yet',
                icon: 'steering',
            }))}
        />
    );
}
