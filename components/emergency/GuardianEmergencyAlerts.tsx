import type { ReactNode } from 'react';
import type { WardEmergency } from '../../contract/emergencies';
import type { School } from '../../contract/session';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { useServerEvent } from '../../hooks/use-server-event';
import { useStudentUpdate } from '../../hooks/use-student-update';
import { listWardEmergencies } from '../../src/services/emergenciesApi';
import WardEmergencyCard from './WardEmergencyCard';

/** An alert outlasts the release until the guardian has seen it. */
function needsAttention({ state, seenAt }: WardEmergency): boolean {
    return state === 'open' || (state === 'departed' && !seenAt);
}

function SchoolAlerts({ userId, school }: { userId: string; school: School }): ReactNode {
    const query = useApiQuery(
        listWardEmergencies,
        {},
        { userId, topics: ['emergencies', 'pickups'] },
    );
    useStudentUpdate(query.data, query.refetch);
    useServerEvent('emergency', () => void query.refetch());
    return query.data
        ?.filter(needsAttention)
        .map((emergency) => (
            <WardEmergencyCard
                key={emergency.id}
                emergency={emergency}
                userId={userId}
                school={school}
            />
        ));
}

/** Today's emergency pickups at all of the account's schools. Draws nothing when there are none. */
export default function GuardianEmergencyAlerts(): ReactNode {
    const { users, schools } = useIdentity().account;
    return schools.map((school) => {
        const user = users.find(
            ({ role, schoolId }) => role === 'guardian' && schoolId === school.id,
        );
        return user && <SchoolAlerts key={user.id} userId={user.id} school={school} />;
    });
}
