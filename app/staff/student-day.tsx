import type { ReactNode } from 'react';
import CustodyWarning from '../../components/custody/CustodyWarning';
import StudentGatePanel from '../../components/gate/StudentGatePanel';
import SplitColumns from '../../components/layout/SplitColumns';
import TaskScreen from '../../components/layout/TaskScreen';
import PickupTimeline from '../../components/pickup/PickupTimeline';
import StudentActions from '../../components/student-day/StudentActions';
import StudentAdults from '../../components/student-day/StudentAdults';
import StudentExceptions from '../../components/student-day/StudentExceptions';
import StudentSummary from '../../components/student-day/StudentSummary';
import EmptyState from '../../components/ui/EmptyState';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiQuery } from '../../hooks/use-api-query';
import { useRoster, useRosterRow } from '../../hooks/use-roster';
import type { ScreenProps } from '../../src/navigation/types';
import { getStudentDay } from '../../src/services/attendanceApi';

/** The summary and its actions come from the roster, so they stay usable offline. */
export default function StudentDayScreen({ route }: ScreenProps<'StudentDay'>): ReactNode {
    const { studentId } = route.params;
    const rosterQuery = useRoster();
    const dayQuery = useApiQuery(
        getStudentDay,
        { studentId },
        { topics: ['pickup_status', 'pickups', 'people', 'plans', 'emergencies'] },
    );
    const row = useRosterRow(studentId);
    const day = dayQuery.data;

    const summary = (
        <>
            {row && (
                <Panel>
                    <StudentSummary row={row} />
                    <CustodyWarning warnings={day?.custodyWarnings ?? []} />
                    <StudentActions row={row} />
                </Panel>
            )}
            {day && !row && (
                <QueryBoundary query={rosterQuery} subject="today’s pickup">
                    {() => (
                        <EmptyState
                            icon="calendar-blank"
                            title={day.studentName}
                            message="This student has no pickup today."
                        />
                    )}
                </QueryBoundary>
            )}
            {row && <StudentGatePanel studentId={studentId} />}
            {row && <StudentExceptions row={row} />}
        </>
    );
    const details = (
        <QueryBoundary query={dayQuery} subject="this student’s details">
            {({ collectors, guardians, events }) => (
                <>
                    <StudentAdults
                        studentId={studentId}
                        collectors={row ? collectors : null}
                        guardians={guardians}
                    />
                    <Panel title="Timeline">
                        <PickupTimeline events={events} />
                    </Panel>
                </>
            )}
        </QueryBoundary>
    );

    return (
        <TaskScreen title="Student’s day" isWide>
            {row || day ? <SplitColumns first={summary} second={details} /> : details}
        </TaskScreen>
    );
}
