import type { ReactNode } from 'react';
import CustodyWarning from '../../components/custody/CustodyWarning';
import AlertedGuardiansPanel from '../../components/emergency/AlertedGuardiansPanel';
import EmergencyOfflineCallout from '../../components/emergency/EmergencyOfflineCallout';
import EmergencyReleaseButton from '../../components/emergency/EmergencyReleaseButton';
import EmergencySummary from '../../components/emergency/EmergencySummary';
import GuardianCallout from '../../components/emergency/GuardianCallout';
import GateChooser from '../../components/gate/GateChooser';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useStudentUpdate } from '../../hooks/use-student-update';
import type { ScreenProps } from '../../src/navigation/types';
import { getEmergency } from '../../src/services/emergenciesApi';

const TITLE = 'Emergency pickup';

export default function EmergencyScreen({ route }: ScreenProps<'Emergency'>): ReactNode {
    const { emergencyId } = route.params;
    const query = useApiQuery(
        getEmergency,
        { emergencyId },
        { topics: ['emergencies', 'pickups'] },
    );
    useStudentUpdate(query.data && [query.data], query.refetch);
    const isOffline = useIsOffline();
    return (
        <QueryScreen title={TITLE} query={query} subject="the emergency pickup">
            {(emergency) => (
                <TaskScreen
                    title={TITLE}
                    footer={
                        emergency.state === 'open' && (
                            <EmergencyReleaseButton emergency={emergency} />
                        )
                    }
                >
                    {isOffline && emergency.state === 'open' && (
                        <EmergencyOfflineCallout title="Connect to release" />
                    )}
                    <GuardianCallout
                        title="A guardian objects"
                        icon="hand-back-right"
                        guardians={emergency.guardians.filter(({ objectedAt }) => objectedAt)}
                    />
                    {emergency.needsCalls && (
                        <GuardianCallout
                            title="No guardian has seen this. Call them."
                            icon="phone-alert"
                            guardians={emergency.guardians}
                        />
                    )}
                    <CustodyWarning warnings={emergency.custodyWarnings} />
                    <EmergencySummary emergency={emergency} />
                    {emergency.state === 'open' && <GateChooser />}
                    <AlertedGuardiansPanel guardians={emergency.guardians} />
                </TaskScreen>
            )}
        </QueryScreen>
    );
}
