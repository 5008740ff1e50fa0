import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { ApiError } from '../../contract/errors';
import {
    paperReleaseSchema,
    type PaperRelease,
    type PaperRow,
    type PaperTeamMember,
} from '../../contract/paper';
import { formatList } from '../../contract/text';
import { useApiForm } from '../../hooks/use-api-form';
import { useFormatters } from '../../hooks/use-formatters';
import { closeScreen, replaceScreen } from '../../src/navigation/navigate';
import { recordPaperRelease } from '../../src/services/oversightApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import FormScreen from '../layout/FormScreen';
import Callout from '../ui/Callout';
import FormTextField from '../ui/FormTextField';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';
import TimeField from '../ui/TimeField';
import WrapRow from '../ui/WrapRow';

type Props = { row: PaperRow; teamMembers: PaperTeamMember[] };

function isRestrictionError(error: unknown): boolean {
    return (
        error instanceof ApiError && error.code === 'conflict' && !!error.fieldErrors?.collectorName
    );
}

/** Only the server can match a name to a restriction, so its refusal prompts the confirmation. */
async function saveRelease(
    release: PaperRelease,
    studentName: string,
): Promise<{ isRestricted: boolean }> {
    try {
        await recordPaperRelease(release);
        return { isRestricted: false };
    } catch (error) {
        if (!isRestrictionError(error)) throw error;
        const isConfirmed = await requestConfirmation({
            title: 'This person may not collect',
            message: `A custody restriction stops ${release.collectorName} from collecting ${studentName}. If it happened anyway, record it: the office and the guardians who may collect are alerted at once.`,
            confirmLabel: 'Record and alert',
            isDestructive: true,
        });
        if (!isConfirmed) throw error;
        await recordPaperRelease({ ...release, isRestrictedReleaseConfirmed: true });
        return { isRestricted: true };
    }
}

export default function PaperReleaseForm({ row, teamMembers }: Props): ReactNode {
    const { formatDate } = useFormatters();
    const form = useApiForm({
        schema: paperReleaseSchema,
        defaultValues: {
            pickupId: row.id,
            collectorName: '',
            collectorRelation: '',
            staffId: '',
            time: '',
        },
        save: (release) => saveRelease(release, row.studentName),
        onSaved: ({ isRestricted }) => {
            if (isRestricted)
                return replaceScreen('StudentRecord', { studentId: row.studentId, date: row.date });
            showToast('success', `Recorded for ${row.studentName}.`);
            closeScreen();
        },
    });
    const { control } = form;
    const collectorName = useWatch({ control, name: 'collectorName' });

    function fillCollector({ name, relation }: PaperRow['collectors'][number]): void {
        form.setValue('collectorName', name, { shouldValidate: true });
        form.setValue('collectorRelation', relation, { shouldValidate: true });
    }

    return (
        <FormScreen
            title="Record from paper"
            overline={formatDate(row.date)}
            form={form}
            submitLabel="Record hand-over"
        >
            {row.restrictedNames.length > 0 && (
                <Callout
                    tone="danger"
                    title={`${formatList(row.restrictedNames)} may not collect`}
                />
            )}
            <Panel title={`Who collected ${row.studentName}?`}>
                <WrapRow>
                    {row.collectors.map((collector, index) => (
                        <OptionChip
                            key={index}
                            label={collector.name}
                            isSelected={collector.name === collectorName}
                            onPress={() => fillCollector(collector)}
                        />
                    ))}
                </WrapRow>
                <FormTextField
                    control={control}
                    name="collectorName"
                    label="Name"
                    autoCapitalize="words"
                />
                <FormTextField control={control} name="collectorRelation" label="Relation" />
                <Controller
                    control={control}
                    name="time"
                    render={({ field, fieldState }) => (
                        <TimeField
                            label="Time"
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
                <Controller
                    control={control}
                    name="staffId"
                    render={({ field, fieldState }) => (
                        <SelectField
                            label="Handed over by"
                            hint="Members of pickup teams. The guardians are told."
                            choices={teamMembers.map(({ id, name, gate }) => ({
                                value: id,
                                title: name,
                                subtitle: gate,
                            }))}
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
            </Panel>
        </FormScreen>
    );
}
