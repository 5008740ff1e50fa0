import type { ReactNode } from 'react';
import { teamStaffingSchema, type Team } from '../../contract/teams';
import { useApiForm } from '../../hooks/use-api-form';
import { useStaff } from '../../hooks/use-school-records';
import { updateStaffing } from '../../src/services/teamsApi';
import { toStaffChoice } from '../../src/utils/recordLabels';
import FormMultiSelectField from '../ui/FormMultiSelectField';
import FormDialog from '../ui/FormDialog';
import FormTextField from '../ui/FormTextField';

type Props = { team: Team; onClose: () => void };

/** What a team's lead may change. */
export default function StaffingDialog({ team, onClose }: Props): ReactNode {
    const { data: staff = [] } = useStaff();
    const form = useApiForm({
        schema: teamStaffingSchema,
        defaultValues: { teamId: team.id, gate: team.gate, memberIds: team.memberIds },
        save: updateStaffing,
        onSaved: onClose,
    });
    return (
        <FormDialog title={team.name} form={form} submitLabel="Save team" onClose={onClose}>
            <FormTextField control={form.control} name="gate" label="Gate" />
            <FormMultiSelectField
                control={form.control}
                name="memberIds"
                label="Members"
                hint="As the lead, you stay on the team."
                choices={staff.map(toStaffChoice)}
            />
        </FormDialog>
    );
}
