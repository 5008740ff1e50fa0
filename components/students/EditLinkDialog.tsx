import type { ReactNode } from 'react';
import { guardianLinkSchema, type LinkedGuardian } from '../../contract/students';
import { useApiForm } from '../../hooks/use-api-form';
import { linkGuardian } from '../../src/services/studentsApi';
import FormDialog from '../ui/FormDialog';
import LinkFields from './LinkFields';

type Props = { guardian: LinkedGuardian; onClose: () => void };

export default function EditLinkDialog({ guardian, onClose }: Props): ReactNode {
    const { studentId, guardianId, relation, primary } = guardian;
    const form = useApiForm({
        schema: guardianLinkSchema,
        defaultValues: { studentId, guardianId, relation, primary },
        save: linkGuardian,
        onSaved: onClose,
    });
    return (
        <FormDialog title={guardian.name} form={form} submitLabel="Save link" onClose={onClose}>
            <LinkFields control={form.control} />
        </FormDialog>
    );
}
