import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import EmptyState from '../../components/ui/EmptyState';
import FormMultiSelectField from '../../components/ui/FormMultiSelectField';
import FormSelectField from '../../components/ui/FormSelectField';
import FormTextField from '../../components/ui/FormTextField';
import Panel from '../../components/ui/Panel';
import { teamFormSchema, type Team } from '../../contract/teams';
import { useApiForm } from '../../hooks/use-api-form';
import { useClasses, useStaff, useStudents, useTeams } from '../../hooks/use-school-records';
import { closeScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { saveTeam } from '../../src/services/teamsApi';
import { toStaffChoice, toStudentChoice } from '../../src/utils/recordLabels';

function TeamForm({ team }: { team: Team | undefined }): ReactNode {
    const { data: staff = [] } = useStaff();
    const { data: classes = [] } = useClasses();
    const { data: students = [] } = useStudents();
    const [teamId] = useState(() => team?.id ?? randomUUID());
    const form = useApiForm({
        schema: teamFormSchema,
        defaultValues: {
            teamId,
            name: team?.name ?? '',
            gate: team?.gate ?? '',
            leadId: team?.leadId ?? null,
            memberIds: team?.memberIds ?? [],
            classIds: team?.classes.map(({ id }) => id) ?? [],
            studentIds: team?.students.map(({ id }) => id) ?? [],
        },
        save: saveTeam,
        onSaved: closeScreen,
    });
    const { control } = form;
    const staffChoices = staff.map(toStaffChoice);

    return (
        <FormScreen title={team ? 'Edit team' : 'Add team'} form={form} submitLabel="Save team">
            <Panel>
                <FormTextField control={control} name="name" label="Team name" autoFocus={!team} />
                <FormTextField
                    control={control}
                    name="gate"
                    label="Gate"
                    hint="Guardians see this name."
                />
                <FormMultiSelectField
                    control={control}
                    name="memberIds"
                    label="Members"
                    hint="Only members of a team can release a child."
                    choices={staffChoices}
                />
                <FormSelectField
                    control={control}
                    name="leadId"
                    label="Lead"
                    hint="The lead is a member, and can change the members and the gate."
                    noneTitle="No lead"
                    choices={staffChoices}
                />
            </Panel>
            <Panel title="Children at this gate">
                <FormMultiSelectField
                    control={control}
                    name="classIds"
                    label="Classes"
                    hint="A class that you choose leaves its current team."
                    choices={classes.map(({ id, label, teamName }) => ({
                        value: id,
                        title: label,
                        subtitle: teamName ?? 'No team',
                    }))}
                />
                <FormMultiSelectField
                    control={control}
                    name="studentIds"
                    label="Single students"
                    hint="They come to this team whatever their class, such as with a sibling."
                    choices={students
                        .filter(({ withdrawnAt }) => !withdrawnAt)
                        .map(toStudentChoice)}
                />
            </Panel>
        </FormScreen>
    );
}

export default function TeamFormScreen({ route }: ScreenProps<'TeamForm'>): ReactNode {
    const query = useTeams();
    const teamId = route.params?.teamId;

    function renderForm(teams: Team[]): ReactNode {
        const team = teams.find(({ id }) => id === teamId);
        if (team || !teamId) return <TeamForm team={team} />;
        return (
            <TaskScreen title="Team">
                <EmptyState
                    icon="link-variant-off"
                    title="This team no longer exists"
                    message="The school’s teams are under Teams."
                />
            </TaskScreen>
        );
    }

    return (
        <QueryScreen title="Team" query={query} subject="the team">
            {renderForm}
        </QueryScreen>
    );
}
