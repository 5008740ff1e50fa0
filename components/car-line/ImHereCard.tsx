import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import SchoolLineCard from './SchoolLineCard';

/** A guardian's way into the car line of each of their schools. Draws nothing until pickup time. */
export default function ImHereCard(): ReactNode {
    const { users, schools } = useIdentity().account;
    const guardianUsers = users.filter(({ role }) => role === 'guardian');
    return guardianUsers.map(({ id, schoolId }) => {
        const school = schools.find((candidate) => candidate.id === schoolId);
        return (
            <SchoolLineCard
                key={id}
                userId={id}
                schoolName={guardianUsers.length > 1 ? school?.name : undefined}
            />
        );
    });
}
