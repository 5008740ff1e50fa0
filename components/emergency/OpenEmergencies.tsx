import type { ReactNode } from 'react';
import { useApiQuery } from '../../hooks/use-api-query';
import { useServerEvent } from '../../hooks/use-server-event';
import { useStudentUpdate } from '../../hooks/use-student-update';
import { openScreen } from '../../src/navigation/navigate';
import { listEmergencies } from '../../src/services/emergenciesApi';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import EmergencyStatePill from './EmergencyStatePill';

/** Today's emergency pickups that still need staff. Draws nothing when there are none. */
export default function OpenEmergencies(): ReactNode {
    const query = useApiQuery(listEmergencies, {}, { topics: ['emergencies', 'pickups'] });
    useStudentUpdate(query.data, query.refetch);
    useServerEvent('emergency', () => void query.refetch());
    const emergencies = query.data?.filter(
        ({ state, needsCalls }) => state !== 'departed' || needsCalls,
    );
    if (!emergencies?.length) return null;
    return (
        <Panel title="Emergency pickups">
            {emergencies.map(({ id, studentName, fetcherName, state, needsCalls, guardians }) => (
                <ListRow
                    key={id}
                    leading={<IconTile icon="alert-octagon" tone="danger" />}
                    title={studentName}
                    subtitle={`Named to collect: ${fetcherName}`}
                    onPress={() => openScreen('Emergency', { emergencyId: id })}
                >
                    {state !== 'open' && <EmergencyStatePill state={state} />}
                    {guardians.some(({ objectedAt }) => objectedAt) && (
                        <TonePill tone="danger" icon="hand-back-right" label="A guardian objects" />
                    )}
                    {needsCalls && (
                        <TonePill tone="danger" icon="phone-alert" label="Call the family" />
                    )}
                </ListRow>
            ))}
        </Panel>
    );
}
