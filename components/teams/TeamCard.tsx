import type { ReactNode } from 'react';
import type { Team } from '../../contract/teams';
import { formatCount, formatList } from '../../contract/text';
import { useIdentity } from '../../hooks/use-identity';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import TeamActions from './TeamActions';

const MAX_NAMED_STUDENT_COUNT = 5;

type Props = { team: Team };

function formatMembers({ members, leadId }: Team): string {
    const names = members.map(({ id, name }) => (id === leadId ? `${name} (lead)` : name));
    return formatList(names) || 'Nobody yet';
}

function formatAssignments({ classes, students }: Team): string {
    const studentLabels =
        students.length > MAX_NAMED_STUDENT_COUNT
            ? [formatCount(students.length, 'single student')]
            : students.map(({ name }) => name);
    return formatList([...classes.map(({ label }) => label), ...studentLabels]) || 'None yet';
}

export default function TeamCard({ team }: Props): ReactNode {
    const { user } = useIdentity();
    return (
        <Panel title={team.name} testID="team-card">
            <WrapRow>
                <TonePill label={team.gate} icon="gate" tone="info" />
                {team.memberIds.includes(user.id) && (
                    <TonePill label="Your team" icon="check-circle" tone="success" />
                )}
            </WrapRow>
            <ListRow
                icon="account-group"
                title={formatCount(team.members.length, 'member')}
                subtitle={formatMembers(team)}
            />
            <ListRow
                icon="table-chair"
                title="Classes and students"
                subtitle={formatAssignments(team)}
            />
            <TeamActions team={team} />
        </Panel>
    );
}
