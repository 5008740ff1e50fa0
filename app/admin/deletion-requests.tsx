import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import TonePill from '../../components/ui/TonePill';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { DELETION_PERIOD_DAYS, type DeletionRequest } from '../../contract/deletion';
import { addDays, getLocalDate } from '../../contract/school-time';
import { formatList } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useToday } from '../../hooks/use-server-time';
import { erasePerson, listDeletionRequests } from '../../src/services/deletionApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { ROLE_LABELS } from '../../src/utils/roleLabels';

const DUE_SOON_DAYS = 7;

function formatRoles({ roles }: DeletionRequest): string {
    return formatList(roles.map((role) => ROLE_LABELS[role]));
}

export default function DeletionRequestsScreen(): ReactNode {
    const { school } = useIdentity();
    const { formatDate, formatDateTime } = useFormatters();
    const today = useToday();
    const query = useApiQuery(listDeletionRequests, {}, { topics: ['people'] });
    const erasure = useApiMutation(erasePerson, {
        onSuccess: () => showToast('success', 'Their data is erased.'),
    });

    async function confirmErasure({ userId, name }: DeletionRequest): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Erase ${name}?`,
            message:
                'Their profile, photos, fetchers, plans and messages are deleted, and their passes stop working. Pickup history stays without their name. This cannot be undone.',
            confirmLabel: 'Erase for good',
            isDestructive: true,
        });
        if (isConfirmed) erasure.run({ userId });
    }

    function renderDueDate({ dueAt }: DeletionRequest): ReactNode {
        const dueDate = getLocalDate(new Date(dueAt), school.timezone);
        const isDueSoon = dueDate <= addDays(today, DUE_SOON_DAYS);
        return (
            <TonePill
                label={`Due ${formatDate(dueDate)}`}
                icon={isDueSoon ? 'clock-alert' : 'calendar-clock'}
                tone={isDueSoon ? 'danger' : 'warning'}
            />
        );
    }

    function renderEraseButton(request: DeletionRequest): ReactNode {
        return (
            <AppButton
                label="Erase"
                accessibilityLabel={`Erase ${request.name}`}
                variant="dangerOutline"
                size="compact"
                isBusy={erasure.pendingInput?.userId === request.userId}
                onPress={() => confirmErasure(request)}
            />
        );
    }

    return (
        <TaskScreen title="Deletion requests" isWide hasOwnScroll>
            <QueryBoundary query={query} subject="the requests">
                {(requests) => (
                    <DataList
                        items={requests}
                        getKey={({ userId }) => userId}
                        header={
                            requests.length > 0 && (
                                <Panel>
                                    <AppText>{`Bellward erases any request that is still open after ${DELETION_PERIOD_DAYS} days.`}</AppText>
                                </Panel>
                            )
                        }
                        renderRow={(request) => (
                            <ListRow
                                title={request.name}
                                subtitle={formatRoles(request)}
                                trailing={renderEraseButton(request)}
                            >
                                {renderDueDate(request)}
                            </ListRow>
                        )}
                        columns={[
                            {
                                title: 'Name',
                                flex: 2,
                                renderCell: ({ name }) => (
                                    <AppText variant="strong">{name}</AppText>
                                ),
                            },
                            { title: 'Role', renderCell: formatRoles },
                            {
                                title: 'Requested',
                                renderCell: ({ requestedAt }) => formatDateTime(requestedAt),
                            },
                            { title: 'Due', flex: 1.2, renderCell: renderDueDate },
                            { title: 'Action', flex: 0.7, renderCell: renderEraseButton },
                        ]}
                        emptyState={
                            <EmptyState
                                icon="delete-clock"
                                title="No deletion requests"
                                message="When someone asks for their data to be deleted, they appear here with a due date."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
