import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
    columnFieldSchema,
    LABELS_BY_COLUMN_FIELD,
    type ColumnField,
} from '../../contract/roster-columns';
import {
    rosterImportEndpoints,
    type RosterColumn,
    type RosterImport,
} from '../../contract/roster-import';
import { useApiForm } from '../../hooks/use-api-form';
import { closeScreen } from '../../src/navigation/navigate';
import { updateImportOptions } from '../../src/services/rosterImportApi';
import FormScreen from '../layout/FormScreen';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';

const FIELD_CHOICES = columnFieldSchema.options.map((value) => ({
    value,
    title: LABELS_BY_COLUMN_FIELD[value],
}));

type Props = { title: string; rosterImport: RosterImport; columns: RosterColumn[] };

export default function ColumnsForm({ title, rosterImport, columns }: Props): ReactNode {
    const { previewId, options } = rosterImport;
    const form = useApiForm({
        schema: rosterImportEndpoints.updateImportOptions.input,
        defaultValues: { previewId, ...options, columnFields: columns.map(({ field }) => field) },
        save: updateImportOptions,
        onSaved: closeScreen,
    });
    const { value, onChange } = useController({
        control: form.control,
        name: 'columnFields',
    }).field;
    const fields = value ?? [];

    /** A field belongs to one column, so choosing it takes it from any other. */
    function assignField(columnIndex: number, field: ColumnField | null): void {
        const newFields = fields.map((other) => (other === field ? null : other));
        newFields[columnIndex] = field;
        onChange(newFields);
    }

    return (
        <FormScreen title={title} form={form} submitLabel="Update the preview">
            <Panel>
                <AppText>
                    Say what each column of your file holds. Only the student’s name is required.
                </AppText>
                {columns.map(({ header, sample }, index) => (
                    <SelectField
                        key={index}
                        label={header || `Column ${index + 1}`}
                        hint={sample ? `For example: ${sample}` : 'This column is empty.'}
                        choices={FIELD_CHOICES}
                        noneTitle="Not imported"
                        value={fields[index]}
                        onChange={(field) => assignField(index, field)}
                    />
                ))}
            </Panel>
        </FormScreen>
    );
}
