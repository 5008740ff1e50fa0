import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import FamilyCallPanels from '../../components/plans/FamilyCallPanels';
import FamilySearch from '../../components/plans/FamilySearch';
import PlanMenu from '../../components/plans/PlanMenu';
import AppButton from '../../components/ui/AppButton';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiQuery } from '../../hooks/use-api-query';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { getStudent } from '../../src/services/studentsApi';

/** Both choices are route parameters, so that they survive a browser reload. */
export default function FamilyRequestScreen({ route }: ScreenProps<'FamilyRequest'>): ReactNode {
    const { studentId = '', guardianId } = route.params ?? {};
    const query = useApiQuery(
        getStudent,
        { studentId },
        { isEnabled: !!studentId, topics: ['people'] },
    );
    const caller = query.data?.guardians.find(
        (guardian) => guardian.guardianId === guardianId && guardian.access === 'collects',
    );

    return (
        <TaskScreen
            title="Family phoned in"
            footer={
                caller && (
                    <AppButton
                        label="Arrange pickup"
                        icon="account-switch"
                        onPress={() => openScreen('ArrangePickup', { studentId, guardianId })}
                    />
                )
            }
        >
            {studentId ? (
                <QueryBoundary query={query} subject="the family">
                    {(student) => (
                        <FamilyCallPanels
                            student={student}
                            guardianId={caller?.guardianId}
                            onChooseGuardian={(chosenId) =>
                                openScreen('FamilyRequest', { studentId, guardianId: chosenId })
                            }
                            onClearStudent={() => openScreen('FamilyRequest', {})}
                        />
                    )}
                </QueryBoundary>
            ) : (
                <FamilySearch
                    onChoose={(chosenId) => openScreen('FamilyRequest', { studentId: chosenId })}
                />
            )}
            {caller && (
                <PlanMenu title="Other requests" studentId={studentId} guardianId={guardianId} />
            )}
        </TaskScreen>
    );
}
