import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import DateStepper from '../../components/record/DateStepper';
import ExportRecordButton from '../../components/record/ExportRecordButton';
import HandOverPanel from '../../components/record/HandOverPanel';
import { listRecordEntries } from '../../components/record/recordEntries';
import RecordTimeline from '../../components/record/RecordTimeline';
import EmptyState from '../../components/ui/EmptyState';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiQuery } from '../../hooks/use-api-query';
import { useDateParam } from '../../hooks/use-date-param';
import type { ScreenProps } from '../../src/navigation/types';
import { getPickupRecord } from '../../src/services/oversightApi';

export default function StudentRecordScreen({ route }: ScreenProps<'StudentRecord'>): ReactNode {
    const { studentId } = route.params;
    const [date, setDate] = useDateParam();
    const query = useApiQuery(
        getPickupRecord,
        { studentId, date },
        { topics: ['pickup_status', 'emergencies'] },
    );

    return (
        <TaskScreen
            title="Pickup record"
            headerAction={<ExportRecordButton date={date} studentId={studentId} />}
        >
            <Panel title={query.data?.studentName}>
                <DateStepper date={date} onChange={setDate} />
            </Panel>
            <QueryBoundary query={query} subject="the record">
                {({ record }) =>
                    record ? (
                        <>
                            <HandOverPanel record={record} />
                            <Panel title="Everything that happened">
                                <RecordTimeline entries={listRecordEntries(record)} date={date} />
                            </Panel>
                        </>
                    ) : (
                        <EmptyState
                            icon="calendar-blank"
                            title="No pickup on this day"
                            message="It was not a school day, or the student was not enrolled."
                        />
                    )
                }
            </QueryBoundary>
        </TaskScreen>
    );
}
