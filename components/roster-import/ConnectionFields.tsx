import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
    platformConnectionInputSchema,
    type PlatformConnectionInput,
} from '../../contract/school-platform';
import type { ApiForm } from '../../hooks/use-api-form';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

const VERBATIM_INPUT_PROPS = {
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
} as const;

type Props = { form: ApiForm<PlatformConnectionInput>; hasStoredSecret: boolean };

export default function ConnectionFields({ form, hasStoredSecret }: Props): ReactNode {
    const { control } = form;
    const { field: version } = useController({ control, name: 'version' });
    const { field: authMethod } = useController({ control, name: 'authMethod' });
    const usesClientCredentials = authMethod.value === 'client_credentials';

    /** A hidden field must not hold a value that fails validation. */
    function chooseBearerToken(): void {
        authMethod.onChange('bearer_token');
        form.setValue('tokenUrl', null);
    }

    return (
        <>
            <Panel title="Platform">
                <FormTextField
                    {...VERBATIM_INPUT_PROPS}
                    control={control}
                    name="baseUrl"
                    label="Platform address"
                    hint="Your platform’s administrator finds these details under its OneRoster or API settings."
                    inputMode="url"
                />
                <WrapRow role="radiogroup" aria-label="OneRoster version">
                    {platformConnectionInputSchema.shape.version.options.map((value) => (
                        <OptionChip
                            key={value}
                            label={`OneRoster ${value}`}
                            isSelected={value === version.value}
                            onPress={() => version.onChange(value)}
                        />
                    ))}
                </WrapRow>
            </Panel>
            <Panel title="Credentials">
                <WrapRow role="radiogroup" aria-label="Kind of credentials">
                    <OptionChip
                        label="ID and secret"
                        isSelected={usesClientCredentials}
                        onPress={() => authMethod.onChange('client_credentials')}
                    />
                    <OptionChip
                        label="Fixed token"
                        isSelected={!usesClientCredentials}
                        onPress={chooseBearerToken}
                    />
                </WrapRow>
                {usesClientCredentials && (
                    <>
                        <FormTextField
                            {...VERBATIM_INPUT_PROPS}
                            control={control}
                            name="tokenUrl"
                            label="Token address"
                            inputMode="url"
                            isNullable
                        />
                        <FormTextField
                            {...VERBATIM_INPUT_PROPS}
                            control={control}
                            name="oauthClient"
                            label="Client ID"
                            isNullable
                        />
                    </>
                )}
                <FormTextField
                    {...VERBATIM_INPUT_PROPS}
                    control={control}
                    name="secret"
                    label={usesClientCredentials ? 'Client secret' : 'Token'}
                    hint={
                        hasStoredSecret
                            ? 'Leave empty to keep the saved one.'
                            : 'Stored encrypted, and never shown again.'
                    }
                    secureTextEntry
                    isNullable
                />
                {usesClientCredentials && (
                    <FormTextField
                        {...VERBATIM_INPUT_PROPS}
                        control={control}
                        name="scope"
                        label="Scope (optional)"
                        hint="Leave empty for the standard read-only roster scope."
                        isNullable
                    />
                )}
            </Panel>
        </>
    );
}
