import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import {
    MAX_SCHOOL_RANGE_DAYS,
    MAX_STUDENT_RANGE_DAYS,
    recordEndpoints,
} from '../../contract/record';
import { useApiForm } from '../../hooks/use-api-form';
import { useToday } from '../../hooks/use-server-time';
import { exportFile } from '../../src/device/file-export';
import { exportRecord } from '../../src/services/oversightApi';
import AppText from '../ui/AppText';
import CalendarField from '../ui/CalendarField';
import FormDialog from '../ui/FormDialog';

const DATE_FIELDS = [
    { name: 'fromDate', label: 'First day' },
    { name: 'toDate', label: 'Last day' },
] as const;

type Props = { date: string; studentId?: string; onClose: () => void };

export default function ExportRecordDialog({ date, studentId, onClose }: Props): ReactNode {
    const today = useToday();
    const form = useApiForm({
        schema: recordEndpoints.exportRecord.input,
        defaultValues: { fromDate: date, toDate: date, studentId },
        save: async (filter) =>
            exportFile(
                `pickups-${filter.fromDate}-to-${filter.toDate}.csv`,
                await exportRecord(filter),
            ),
        onSaved: onClose,
    });
    return (
        <FormDialog title="Export to CSV" form={form} submitLabel="Export" onClose={onClose}>
            <AppText>
                {studentId
                    ? `This student, for up to ${MAX_STUDENT_RANGE_DAYS} days.`
                    : `Every student, for up to ${MAX_SCHOOL_RANGE_DAYS} days.`}
            </AppText>
            {DATE_FIELDS.map(({ name, label }) => (
                <Controller
                    key={name}
                    control={form.control}
                    name={name}
                    render={({ field, fieldState }) => (
                        <CalendarField
                            label={label}
                            value={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                            isDateDisabled={(day) => day > today}
                        />
                    )}
                />
            ))}
        </FormDialog>
    );
}
