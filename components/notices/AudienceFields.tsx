import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import {
    ID_FIELD_BY_AUDIENCE,
    type Audience,
    type AudienceOption,
    type NoticeContent,
} from '../../contract/notices';
import type { ApiForm } from '../../hooks/use-api-form';
import { useIdentity } from '../../hooks/use-identity';
import FieldFrame from '../ui/FieldFrame';
import OptionChip from '../ui/OptionChip';
import SelectField from '../ui/SelectField';
import WrapRow from '../ui/WrapRow';

const AUDIENCE_LABELS: Record<Audience, string> = {
    student: 'Child',
    class: 'Class',
    route: 'Route',
    school: 'School',
};
const STAFF_AUDIENCES: Audience[] = ['student', 'class', 'route'];

type Props = { control: ApiForm<NoticeContent>['control']; options: AudienceOption[] };

export default function AudienceFields({ control, options }: Props): ReactNode {
    const { role } = useIdentity().user;
    const { value: chosenAudience, onChange: chooseAudience } = useController({
        control,
        name: 'audience',
    }).field;
    const audiences: Audience[] =
        role === 'admin' ? [...STAFF_AUDIENCES, 'school'] : STAFF_AUDIENCES;
    const choices = options
        .filter(({ audience }) => audience === chosenAudience)
        .map(({ id, name, description }) => ({ value: id, title: name, subtitle: description }));
    return (
        <>
            <FieldFrame label="Send to the guardians of">
                <WrapRow role="radiogroup" aria-label="Send to the guardians of">
                    {audiences.map((audience) => (
                        <OptionChip
                            key={audience}
                            label={AUDIENCE_LABELS[audience]}
                            isSelected={audience === chosenAudience}
                            onPress={() => chooseAudience(audience)}
                        />
                    ))}
                </WrapRow>
            </FieldFrame>
            {chosenAudience !== 'school' && (
                <Controller
                    key={chosenAudience}
                    control={control}
                    name={ID_FIELD_BY_AUDIENCE[chosenAudience]}
                    render={({ field, fieldState }) => (
                        <SelectField
                            label={AUDIENCE_LABELS[chosenAudience]}
                            choices={choices}
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
            )}
        </>
    );
}
