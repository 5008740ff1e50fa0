import type { ReactNode } from 'react';
import { emergencyFormSchema, type Emergency } from '../../contract/emergencies';
import { useApiForm } from '../../hooks/use-api-form';
import { changeEmergency } from '../../src/services/emergenciesApi';
import FormDialog from '../ui/FormDialog';
import EmergencyFormFields from './EmergencyFormFields';

type Props = { emergency: Emergency; onClose: () => void };

export default function ChangeEmergencyDialog({ emergency, onClose }: Props): ReactNode {
    const {
        id: emergencyId,
        studentId,
        reason,
        fetcherName,
        fetcherRelation,
        guardians,
    } = emergency;
    const excludedGuardianIds = guardians
        .filter(({ isExcluded }) => isExcluded)
        .map(({ id }) => id);
    const form = useApiForm({
        schema: emergencyFormSchema,
        defaultValues: { studentId, reason, fetcherName, fetcherRelation, excludedGuardianIds },
        save: (values) => changeEmergency({ ...values, emergencyId }),
        onSaved: onClose,
    });
    return (
        <FormDialog
            title="Change emergency pickup"
            form={form}
            submitLabel="Save and alert"
            onClose={onClose}
        >
            <EmergencyFormFields
                control={form.control}
                guardians={guardians.filter(({ mayCollect }) => mayCollect)}
            />
        </FormDialog>
    );
}
