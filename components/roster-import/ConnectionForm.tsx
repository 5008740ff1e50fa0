import { useState, type ReactNode } from 'react';
import {
    platformConnectionInputSchema,
    type PlatformConnection,
} from '../../contract/school-platform';
import { useApiForm } from '../../hooks/use-api-form';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { closeScreen } from '../../src/navigation/navigate';
import { startPlatformSync } from '../../src/services/rosterImportApi';
import {
    deletePlatformConnection,
    savePlatformConnection,
    testPlatformConnection,
} from '../../src/services/schoolPlatformApi';
import { getErrorMessage } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import FormScreen from '../layout/FormScreen';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import Callout from '../ui/Callout';
import ConnectionFields from './ConnectionFields';

const BLANK_CONNECTION: PlatformConnection = {
    baseUrl: '',
    version: '1.1',
    authMethod: 'client_credentials',
    tokenUrl: null,
    oauthClient: null,
    scope: null,
};

type Props = { title: string; connection: PlatformConnection | null };

export default function ConnectionForm({ title, connection }: Props): ReactNode {
    const [failureMessage, setFailureMessage] = useState<string | null>(null);
    const sync = useApiMutation(startPlatformSync, { onSuccess: closeScreen });
    const removal = useApiMutation(deletePlatformConnection, { onSuccess: closeScreen });

    async function offerSync(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'The connection works',
            message: 'Sync now to preview the roster. Nothing changes until you apply it.',
            confirmLabel: 'Sync now',
            cancelLabel: 'Later',
        });
        if (isConfirmed) sync.run({});
    }

    const test = useApiMutation(testPlatformConnection, {
        onSuccess: offerSync,
        onError: (error) => setFailureMessage(getErrorMessage(error)),
    });
    const form = useApiForm({
        schema: platformConnectionInputSchema,
        defaultValues: { ...(connection ?? BLANK_CONNECTION), secret: null },
        save: savePlatformConnection,
        onSaved: () => test.run({}),
    });

    async function handleDisconnect(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Disconnect the platform?',
            message: 'Its credentials are deleted. Everyone who has been imported stays.',
            confirmLabel: 'Disconnect',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        form.reset();
        removal.run({});
    }

    const isSubmitting = form.isSubmitting || test.isPending || sync.isPending;
    const dismissFailure = (): void => setFailureMessage(null);
    return (
        <FormScreen title={title} form={{ ...form, isSubmitting }} submitLabel="Save and test">
            <ConnectionFields form={form} hasStoredSecret={connection !== null} />
            {connection && (
                <AppButton
                    label="Disconnect the platform"
                    variant="dangerOutline"
                    isBusy={removal.isPending}
                    onPress={handleDisconnect}
                />
            )}
            {failureMessage !== null && (
                <AppDialog
                    title="The connection failed"
                    onDismiss={dismissFailure}
                    actions={<AppButton label="Check the details" onPress={dismissFailure} />}
                >
                    <Callout tone="danger" message={failureMessage} />
                </AppDialog>
            )}
        </FormScreen>
    );
}
