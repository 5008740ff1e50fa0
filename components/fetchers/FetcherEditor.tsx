import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { fetcherDetailsSchema, type Fetcher, type FetcherList } from '../../contract/fetchers';
import { useApiForm } from '../../hooks/use-api-form';
import { closeScreen } from '../../src/navigation/navigate';
import { saveFetcher } from '../../src/services/fetchersApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { formatList } from '../../contract/text';
import FormScreen from '../layout/FormScreen';
import PhotoField from '../photo/PhotoField';
import AuthorityCallout from '../plans/AuthorityCallout';
import WardChipsField from '../plans/WardChipsField';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import RemoveFetcherButton from './RemoveFetcherButton';

const LABELS_BY_KIND = {
    approved: { name: 'Full name', relation: 'Relation', relationExample: 'Grandmother' },
    cab: {
        name: 'Driver’s full name',
        relation: 'Company and plate',
        relationExample: 'City Cabs, 7KX 214',
    },
};

type Props = {
    list: FetcherList;
    guardianId?: string;
    /** Omitted when adding. */
    fetcher?: Fetcher;
    initialValues: z.input<typeof fetcherDetailsSchema>;
};

export default function FetcherEditor({
    list,
    guardianId,
    fetcher,
    initialValues,
}: Props): ReactNode {
    const [fetcherId] = useState(() => fetcher?.id ?? randomUUID());
    const form = useApiForm({
        schema: fetcherDetailsSchema,
        defaultValues: { ...initialValues, photoId: undefined },
        save: (values) => saveFetcher({ ...values, fetcherId, guardianId }),
        onSaved: () => {
            showToast('success', 'Fetcher saved.');
            closeScreen();
        },
    });
    const { control } = form;
    const name = useWatch({ control, name: 'name' });
    const kind = useController({ control, name: 'kind' }).field;
    const photo = useController({ control, name: 'photoId' }).field;
    const students = useController({ control, name: 'studentIds' });
    const labels = LABELS_BY_KIND[kind.value];

    async function confirmAndSubmit(): Promise<void> {
        const removedNames = list.wards
            .filter(
                ({ id }) => fetcher?.studentIds.includes(id) && !students.field.value.includes(id),
            )
            .map((ward) => ward.name);
        const isConfirmed =
            removedNames.length === 0 ||
            (await requestConfirmation({
                title: `End the approval for ${formatList(removedNames)}?`,
                message:
                    'Passes stop working for them at once, and their days with this fetcher go back to the usual plan.',
                confirmLabel: 'End approval',
                isDestructive: true,
            }));
        if (isConfirmed) form.submit();
    }

    return (
        <FormScreen
            title={fetcher ? 'Edit fetcher' : 'Add a fetcher'}
            form={{ ...form, submit: confirmAndSubmit }}
            submitLabel="Save fetcher"
        >
            <AuthorityCallout guardianName={list.guardianName} />
            <Panel>
                <WrapRow role="radiogroup" aria-label="Kind">
                    <OptionChip
                        label="Person"
                        icon="account"
                        isSelected={kind.value === 'approved'}
                        onPress={() => kind.onChange('approved')}
                    />
                    <OptionChip
                        label="Cab"
                        icon="taxi"
                        isSelected={kind.value === 'cab'}
                        onPress={() => kind.onChange('cab')}
                    />
                </WrapRow>
                <FormTextField
                    control={control}
                    name="name"
                    label={labels.name}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <FormTextField
                    control={control}
                    name="relation"
                    label={labels.relation}
                    placeholder={labels.relationExample}
                />
                <WardChipsField
                    label="Approved to collect"
                    wards={list.wards}
                    studentIds={students.field.value}
                    error={students.fieldState.error?.message}
                    onChange={students.field.onChange}
                />
                <PhotoField
                    hint="Staff compare it with the person at the gate."
                    name={name}
                    savedPhotoUrl={fetcher?.photoUrl}
                    value={photo.value}
                    onChange={photo.onChange}
                />
            </Panel>
            {fetcher && (
                <RemoveFetcherButton
                    fetcher={fetcher}
                    guardianId={guardianId}
                    onConfirmed={() => form.reset()}
                />
            )}
        </FormScreen>
    );
}
