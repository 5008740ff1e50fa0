import { getCalendars } from 'expo-localization';
import { useContext, type ReactNode } from 'react';
import { DELETION_PERIOD_DAYS } from '../../contract/deletion';
import { getLocalDate } from '../../contract/school-time';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { IdentityContext } from '../../hooks/use-identity';
import { getOwnDeletion, requestDeletion, withdrawDeletion } from '../../src/services/deletionApi';
import { showToast } from '../../src/services/toasts';
import { getFormatters } from '../../src/utils/formatting';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import ListRow from '../ui/ListRow';
import QueryBoundary from '../ui/QueryBoundary';

type Props = { onClose: () => void };

/** A dialog and not a screen, because someone whose last role was removed needs it too. */
export default function DeletionDialog({ onClose }: Props): ReactNode {
    const timezone =
        useContext(IdentityContext)?.school.timezone ?? getCalendars()[0].timeZone ?? 'UTC';
    const query = useApiQuery(getOwnDeletion, {}, { topics: ['account'] });
    const deletion = useApiMutation(requestDeletion);
    const withdrawal = useApiMutation(withdrawDeletion, {
        onSuccess: () => {
            showToast('success', 'Your request is withdrawn.');
            onClose();
        },
    });

    function formatDueDate(dueAt: string): string {
        return getFormatters(timezone).formatLongDate(getLocalDate(new Date(dueAt), timezone));
    }

    const mainAction = query.data?.request ? (
        <AppButton
            label="Withdraw request"
            isBusy={withdrawal.isPending}
            onPress={() => withdrawal.run({})}
        />
    ) : (
        <AppButton
            label="Request deletion"
            variant="danger"
            isDisabled={!query.data}
            isBusy={deletion.isPending}
            onPress={() => deletion.run({})}
        />
    );
    return (
        <AppDialog
            title="Data deletion"
            onDismiss={onClose}
            actions={
                <>
                    <AppButton label="Close" variant="text" onPress={onClose} />
                    {mainAction}
                </>
            }
        >
            <QueryBoundary query={query} subject="your request">
                {({ request }) =>
                    request ? (
                        <Callout
                            tone="warning"
                            icon="delete-clock"
                            title="Deletion requested"
                            message={`Your data will be erased by ${formatDueDate(request.dueAt)}.`}
                        />
                    ) : (
                        <AppText>
                            {`Each of your schools erases your data within ${DELETION_PERIOD_DAYS} days. Until it does, you can change your mind.`}
                        </AppText>
                    )
                }
            </QueryBoundary>
            <ListRow
                icon="delete-outline"
                title="Erased for good"
                subtitle="Your sign-in, profile, photo, pass, fetchers, pickup plans, messages and alerts."
            />
            <ListRow
                icon="archive-outline"
                title="Kept by the school"
                subtitle="Pickup history, without your name. A custody bar or restriction is part of the child’s record and stays."
            />
        </AppDialog>
    );
}
