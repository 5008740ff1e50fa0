import type { ReactNode } from 'react';
import PanelGrid from '../../components/layout/PanelGrid';
import TaskScreen from '../../components/layout/TaskScreen';
import PlatformSourcePanel from '../../components/roster-import/PlatformSourcePanel';
import TeamCard from '../../components/teams/TeamCard';
import AppButton from '../../components/ui/AppButton';
import Callout from '../../components/ui/Callout';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { Team } from '../../contract/teams';
import { useIdentity } from '../../hooks/use-identity';
import { useTeams } from '../../hooks/use-school-records';
import { openScreen } from '../../src/navigation/navigate';

export default function TeamsScreen(): ReactNode {
    const { user } = useIdentity();
    const query = useTeams();
    const isAdmin = user.role === 'admin';

    function renderTeams(teams: Team[]): ReactNode {
        if (teams.length === 0) {
            return (
                <EmptyState
                    icon="account-group"
                    title="No teams yet"
                    message={`Only members of a pickup team can release a child. ${isAdmin ? 'Add one for each gate.' : 'Ask the office to add one.'}`}
                />
            );
        }
        const ownTeams = teams.filter(({ memberIds }) => memberIds.includes(user.id));
        const otherTeams = teams.filter((team) => !ownTeams.includes(team));
        return (
            <>
                {ownTeams.length === 0 && (
                    <Callout
                        tone="info"
                        title="You are not on a team"
                        message={`To release children, ${isAdmin ? 'add yourself to one' : 'ask a team’s lead or the office to add you'}.`}
                    />
                )}
                <PanelGrid minColumnWidth={400}>
                    {[...ownTeams, ...otherTeams].map((team) => (
                        <TeamCard key={team.id} team={team} />
                    ))}
                </PanelGrid>
            </>
        );
    }

    return (
        <TaskScreen
            title="Teams"
            isWide
            footer={
                isAdmin && (
                    <AppButton
                        label="Add team"
                        icon="plus"
                        onPress={() => openScreen('TeamForm')}
                    />
                )
            }
        >
            <QueryBoundary query={query} subject="the teams">
                {renderTeams}
            </QueryBoundary>
            {isAdmin && <PlatformSourcePanel />}
        </TaskScreen>
    );
}
