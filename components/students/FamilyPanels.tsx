import type { ReactNode } from 'react';
import type { StudentRecord } from '../../contract/students';
import { openScreen } from '../../src/navigation/navigate';
import PersonSummary from '../office/PersonSummary';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import GuardianCard from './GuardianCard';

type Props = { student: StudentRecord };

export default function FamilyPanels({ student }: Props): ReactNode {
    const { id: studentId, name, guardians, siblings } = student;
    return (
        <>
            <Panel
                title="Guardians"
                accessory={
                    <AppButton
                        label="Add guardian"
                        icon="plus"
                        size="compact"
                        onPress={() => openScreen('AddGuardian', { studentId })}
                    />
                }
            >
                {guardians.length === 0 && (
                    <AppText>
                        Nobody can see or collect this child until you add a guardian.
                    </AppText>
                )}
                {guardians.map((guardian) => (
                    <GuardianCard
                        key={guardian.guardianId}
                        guardian={guardian}
                        studentName={name}
                    />
                ))}
            </Panel>
            {guardians.length > 0 && (
                <Panel
                    title="Siblings"
                    accessory={
                        <AppButton
                            label="Add sibling"
                            icon="plus"
                            variant="outline"
                            size="compact"
                            onPress={() => openScreen('AddSibling', { studentId })}
                        />
                    }
                >
                    {siblings.length === 0 && (
                        <AppText>Children who share a guardian appear here.</AppText>
                    )}
                    {siblings.map((sibling) => (
                        <PersonSummary
                            key={sibling.id}
                            person={sibling}
                            subtitle={sibling.classLabel}
                            onPress={() => openScreen('Student', { studentId: sibling.id })}
                        />
                    ))}
                </Panel>
            )}
        </>
    );
}
