import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import FormTimeField from '../../components/ui/FormTimeField';
import TimezoneField from '../../components/setup/TimezoneField';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import { schoolDetailsSchema } from '../../contract/school';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { closeScreen } from '../../src/navigation/navigate';
import { listTimezones, updateSchoolDetails } from '../../src/services/schoolApi';
import { showToast } from '../../src/services/toasts';

const TITLE = 'School details';

const formSchema = schoolDetailsSchema.extend({
    lateAfterMinutes: z.string().transform(Number).pipe(schoolDetailsSchema.shape.lateAfterMinutes),
});

function SchoolDetailsForm({ timezones }: { timezones: string[] }): ReactNode {
    const { name, timezone, dismissalTime, officePhone, changeCutoffTime, lateAfterMinutes } =
        useIdentity().school;
    const form = useApiForm({
        schema: formSchema,
        defaultValues: {
            name,
            timezone,
            dismissalTime,
            changeCutoffTime,
            officePhone: officePhone ?? '',
            lateAfterMinutes: String(lateAfterMinutes),
        },
        save: updateSchoolDetails,
        onSaved: () => {
            showToast('success', 'School details saved.');
            closeScreen();
        },
    });
    const { control } = form;

    return (
        <FormScreen title={TITLE} form={form} submitLabel="Save">
            <Panel title="School">
                <FormTextField
                    control={control}
                    name="name"
                    label="School name"
                    autoCapitalize="words"
                />
                <FormTextField
                    control={control}
                    name="officePhone"
                    label="Office phone"
                    hint="Families reach this number when a teacher’s own is private."
                    inputMode="tel"
                />
                <Controller
                    control={control}
                    name="timezone"
                    render={({ field, fieldState }) => (
                        <TimezoneField
                            timezones={timezones}
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
            </Panel>
            <Panel title="Dismissal">
                <FormTimeField
                    control={control}
                    name="dismissalTime"
                    label="Dismissal time"
                    hint="A class or a half day can have its own."
                />
                <FormTimeField
                    control={control}
                    name="changeCutoffTime"
                    label="Change cut-off (optional)"
                    hint="After this time, a change that puts a child on or off a bus, or lets them walk, waits for the office."
                />
                <FormTextField
                    control={control}
                    name="lateAfterMinutes"
                    label="Minutes until a pickup is late"
                    hint="Counted from dismissal. Guardians are told first, then the office."
                    inputMode="numeric"
                />
            </Panel>
        </FormScreen>
    );
}

export default function SchoolDetailsScreen(): ReactNode {
    const query = useApiQuery(listTimezones, {});
    return (
        <QueryScreen title={TITLE} query={query} subject="the school’s details">
            {(timezones) => <SchoolDetailsForm timezones={timezones} />}
        </QueryScreen>
    );
}
