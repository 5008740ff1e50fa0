import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BulkInvitePanel from '../../components/invites/BulkInvitePanel';
import InviteButton from '../../components/invites/InviteButton';
import InviteStatusPill from '../../components/invites/InviteStatusPill';
import IssuedInviteDialog from '../../components/invites/IssuedInviteDialog';
import JoinRequestCard from '../../components/invites/JoinRequestCard';
import NewRoleInviteButton from '../../components/invites/NewRoleInviteButton';
import RevokeButton from '../../components/invites/RevokeButton';
import RoleInvitesPanel from '../../components/invites/RoleInvitesPanel';
import TaskScreen from '../../components/layout/TaskScreen';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import AppText from '../../components/ui/AppText';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import WrapRow from '../../components/ui/WrapRow';
import type { InviteOverview, IssuedInvite, UnjoinedPerson } from '../../contract/invites';
import { useApiQuery } from '../../hooks/use-api-query';
import {
    getInviteOverview,
    listJoinRequests,
    revokePersonalInvites,
} from '../../src/services/invitesApi';
import { spacing } from '../../src/theme';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import { createSearchMatcher } from '../../src/utils/search';

type InviteListener = (invite: IssuedInvite) => void;

function formatEmail({ email }: UnjoinedPerson): string {
    return email ?? 'No e-mail address';
}

/** Keyed, so that a recycled row does not carry one person's pending request over to another. */
function renderActions(
    { userId, name, hasUsableInvite }: UnjoinedPerson,
    onIssued: InviteListener,
): ReactNode {
    return (
        <Fragment key={userId}>
            <InviteButton userId={userId} name={name} onIssued={onIssued} />
            {hasUsableInvite && (
                <RevokeButton
                    subject={`the invite for ${name}`}
                    revoke={() => revokePersonalInvites({ userId })}
                />
            )}
        </Fragment>
    );
}

function renderPerson(person: UnjoinedPerson, onIssued: InviteListener): ReactNode {
    return (
        <ListRow
            title={person.name}
            subtitle={`${ROLE_LABELS[person.role]} · ${formatEmail(person)}`}
            trailing={<View style={styles.stackedActions}>{renderActions(person, onIssued)}</View>}
        >
            <InviteStatusPill person={person} />
        </ListRow>
    );
}

function buildColumns(onIssued: InviteListener): Column<UnjoinedPerson>[] {
    return [
        {
            title: 'Not joined yet',
            flex: 3,
            renderCell: (person) => (
                <>
                    <AppText variant="strong">{person.name}</AppText>
                    <AppText variant="caption">{formatEmail(person)}</AppText>
                </>
            ),
        },
        { title: 'Role', renderCell: ({ role }) => ROLE_LABELS[role] },
        { title: 'Status', flex: 2, renderCell: (person) => <InviteStatusPill person={person} /> },
        {
            title: 'Actions',
            flex: 2.2,
            renderCell: (person) => <WrapRow>{renderActions(person, onIssued)}</WrapRow>,
        },
    ];
}

function renderEmptyState({ unjoinedPeople, joinedCount }: InviteOverview): ReactElement {
    if (unjoinedPeople.length > 0)
        return <EmptyState icon="magnify" title="Nobody matches that search" />;
    const message = 'People whom you import or add appear here until they sign in.';
    // The count includes the admin who is looking.
    if (joinedCount <= 1)
        return <EmptyState icon="email-fast" title="Nobody to invite yet" message={message} />;
    return (
        <EmptyState
            icon="check-all"
            tone="success"
            title="Everyone on the roster has joined"
            message={message}
        />
    );
}

export default function InvitesScreen(): ReactNode {
    const query = useApiQuery(getInviteOverview, {}, { topics: ['invites', 'people'] });
    const joinRequests = useApiQuery(listJoinRequests, {}, { topics: ['invites', 'people'] });
    const [searchText, setSearchText] = useState('');
    const [issuedInvite, setIssuedInvite] = useState<IssuedInvite>();
    const isMatch = createSearchMatcher(searchText);
    return (
        <TaskScreen title="Invites" isWide hasOwnScroll footer={<NewRoleInviteButton />}>
            <QueryBoundary query={query} subject="invites">
                {(overview) => (
                    <DataList
                        items={overview.unjoinedPeople.filter(({ name, email, role }) =>
                            isMatch(`${name} ${email ?? ''} ${ROLE_LABELS[role]}`),
                        )}
                        getKey={({ userId }) => userId}
                        renderRow={(person) => renderPerson(person, setIssuedInvite)}
                        columns={buildColumns(setIssuedInvite)}
                        header={
                            <>
                                {joinRequests.data?.map((request) => (
                                    <JoinRequestCard key={request.inviteId} request={request} />
                                ))}
                                <RoleInvitesPanel invites={overview.roleInvites} />
                                {overview.unjoinedPeople.length > 0 && (
                                    <>
                                        <BulkInvitePanel overview={overview} />
                                        <SearchField
                                            label="Search who has not joined"
                                            value={searchText}
                                            onChange={setSearchText}
                                        />
                                    </>
                                )}
                            </>
                        }
                        emptyState={renderEmptyState(overview)}
                    />
                )}
            </QueryBoundary>
            {issuedInvite && (
                <IssuedInviteDialog
                    invite={issuedInvite}
                    onClose={() => setIssuedInvite(undefined)}
                />
            )}
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    stackedActions: { gap: spacing.sm },
});
