import type { ReactNode } from 'react';
import AddCarButtons from '../../components/car-line/AddCarButtons';
import GateQueue from '../../components/car-line/GateQueue';
import TaskScreen from '../../components/layout/TaskScreen';
import AdminShortcut from '../../components/office/AdminShortcut';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useApiQuery } from '../../hooks/use-api-query';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';
import { getCarLine } from '../../src/services/carLineApi';

export default function CarLineScreen({ route }: ScreenProps<'CarLine'>): ReactNode {
    const query = useApiQuery(
        getCarLine,
        {},
        { topics: ['car_line', 'pickup_status', 'pickups', 'people', 'emergencies'] },
    );
    const gates = query.data?.gates ?? [];
    const gate = gates.find((name) => name === route.params?.gate) ?? gates[0];

    return (
        <TaskScreen title="Car line" footer={gate && <AddCarButtons gate={gate} />} hasOwnScroll>
            <QueryBoundary query={query} subject="the car line">
                {(carLine) =>
                    gate ? (
                        <GateQueue
                            carLine={carLine}
                            gate={gate}
                            onGateChange={(name) => openScreen('CarLine', { gate: name })}
                        />
                    ) : (
                        <EmptyState
                            icon="boom-gate"
                            title="No gates yet"
                            message="Each gate gets its own line once the office has set up a pickup team."
                        >
                            <AdminShortcut label="Add team" screen="TeamForm" />
                        </EmptyState>
                    )
                }
            </QueryBoundary>
        </TaskScreen>
    );
}
