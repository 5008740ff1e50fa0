import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import EmergencyLink from '../../components/emergency/EmergencyLink';
import GateChooser from '../../components/gate/GateChooser';
import MatchCardScreen from '../../components/gate/MatchCardScreen';
import PinEntry from '../../components/gate/PinEntry';
import QrScanner from '../../components/gate/QrScanner';
import TaskScreen from '../../components/layout/TaskScreen';
import StudentChooser from '../../components/roster/StudentChooser';
import AppButton from '../../components/ui/AppButton';
import Callout from '../../components/ui/Callout';
import EmptyState from '../../components/ui/EmptyState';
import { OFFLINE_NOTICE, useCodeCheck, type GateNotice } from '../../hooks/use-code-check';
import { useGateStudent } from '../../hooks/use-gate-student';
import { useIdentity } from '../../hooks/use-identity';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useRosterRow } from '../../hooks/use-roster';
import type { ScreenParams, ScreenProps } from '../../src/navigation/types';

const TITLE = 'Verify fetcher';
const STUDENT_QUESTION = 'Who are they here for?';

function VerifyFlow({ studentId }: { studentId?: string }): ReactNode {
    const navigation = useNavigation<NavigationProp<ScreenParams, 'Verify'>>();
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();
    const student = useGateStudent(studentId);
    const studentName = useRosterRow(studentId)?.studentName ?? 'the chosen child';
    const [isChoosingStudent, setIsChoosingStudent] = useState(false);
    const check = useCodeCheck(() => setIsChoosingStudent(true));

    // A later visitor's wrong PIN must not count against this child.
    useEffect(
        () => navigation.addListener('blur', () => navigation.setParams({ studentId: undefined })),
        [navigation],
    );

    function closeCard(notice: GateNotice): void {
        navigation.setParams({ studentId: undefined });
        check.closeCard(notice);
    }

    if (check.card) {
        return (
            <MatchCardScreen
                key={check.card.verificationId}
                card={check.card}
                expectedStudent={studentId ? { id: studentId, name: studentName } : undefined}
                onClose={closeCard}
            />
        );
    }
    if (isOffline) {
        return (
            <TaskScreen title={TITLE}>
                <EmptyState icon="cloud-off-outline" {...OFFLINE_NOTICE} />
            </TaskScreen>
        );
    }
    return (
        <TaskScreen
            title={TITLE}
            footer={
                <PinEntry
                    isBusy={check.isChecking}
                    onSubmit={(pin) => check.checkCode({ pin, studentId })}
                />
            }
        >
            {check.notices.map((notice) => (
                <Callout key={notice.message} {...notice} />
            ))}
            {studentId ? (
                <AppButton
                    label={`Here for ${studentName}`}
                    accessibilityLabel={`Here for ${studentName}. Clear`}
                    icon="close-circle"
                    variant="outline"
                    onPress={() => navigation.setParams({ studentId: undefined })}
                />
            ) : null}
            {/* The person named in an emergency has no code to show. */}
            {student?.emergencyId ? <EmergencyLink emergencyId={student.emergencyId} /> : null}
            {check.unassignedAttemptId ? (
                <AppButton
                    label={STUDENT_QUESTION}
                    icon="account-search"
                    onPress={() => setIsChoosingStudent(true)}
                />
            ) : null}
            <GateChooser />
            {isFocused && (
                <QrScanner
                    handledCode={check.matchedCode}
                    isPaused={check.isChecking || isChoosingStudent}
                    onScan={(code) => check.checkCode({ code })}
                />
            )}
            {isChoosingStudent && (
                <StudentChooser
                    title={`${check.notices[0]?.title}. ${STUDENT_QUESTION}`}
                    onChoose={(row) => {
                        navigation.setParams({ studentId: row.studentId });
                        check.assignLastMiss(row);
                    }}
                    onClose={() => setIsChoosingStudent(false)}
                />
            )}
        </TaskScreen>
    );
}

export default function VerifyScreen({ route }: ScreenProps<'Verify'>): ReactNode {
    // A match card belongs to one user, so switching school starts afresh.
    return <VerifyFlow key={useIdentity().user.id} studentId={route.params?.studentId} />;
}
