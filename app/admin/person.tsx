import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import ProfilePanel from '../../components/office/ProfilePanel';
import AccessPanel from '../../components/people/AccessPanel';
import PersonStatusPill from '../../components/people/PersonStatusPill';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import RoundButton from '../../components/ui/RoundButton';
import WrapRow from '../../components/ui/WrapRow';
import type { SchoolPerson } from '../../contract/people';
import { usePerson } from '../../hooks/use-school-records';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { ROLE_LABELS } from '../../src/utils/roleLabels';

function renderPerson(person: SchoolPerson): ReactNode {
    return (
        <>
            <ProfilePanel
                person={person}
                status={
                    <WrapRow>
                        <PersonStatusPill person={person} />
                    </WrapRow>
                }
                facts={[
                    { label: 'Role', value: ROLE_LABELS[person.role] },
                    { label: 'Phone', value: person.phone },
                    { label: 'E-mail', value: person.email, isFullWidth: true },
                ]}
            />
            {person.role === 'guardian' && (
                <Panel title="Children">
                    {person.wards.length === 0 && (
                        <AppText>None yet. Open a student and choose Add guardian.</AppText>
                    )}
                    {person.wards.map(({ id, name }) => (
                        <ListRow
                            key={id}
                            icon="account-school"
                            title={name}
                            onPress={() => openScreen('Student', { studentId: id })}
                        />
                    ))}
                </Panel>
            )}
            <AccessPanel person={person} />
        </>
    );
}

export default function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
    const { userId } = route.params;
    const query = usePerson(userId);
    return (
        <TaskScreen
            title="Person"
            headerAction={
                query.data && (
                    <RoundButton
                        icon="pencil"
                        label="Edit person"
                        onPress={() => openScreen('EditPerson', { userId })}
                    />
                )
            }
        >
            <QueryBoundary query={query} subject="this person">
                {renderPerson}
            </QueryBoundary>
        </TaskScreen>
    );
}
