import { useState, type ReactNode } from 'react';
import type { AssignedRider, RouteDetail } from '../../contract/bus-routes';
import { formatCount } from '../../contract/text';
import { formatStopTitle } from '../../src/utils/runLabels';
import type { StopGroup } from '../../src/utils/runProgress';
import MustBeMetPill from '../bus/MustBeMetPill';
import AppButton from '../ui/AppButton';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import AssignRidersDialog from './AssignRidersDialog';
import EditRiderDialog from './EditRiderDialog';

type Props = StopGroup<AssignedRider> & { busRoute: RouteDetail };

export default function RouteStopPanel({ busRoute, stop, riders }: Props): ReactNode {
    const [isAssigning, setIsAssigning] = useState(false);
    const [editedRider, setEditedRider] = useState<AssignedRider | null>(null);
    return (
        <Panel>
            <ListRow
                icon="map-marker"
                title={formatStopTitle(stop)}
                subtitle={riders.length > 0 ? formatCount(riders.length, 'rider') : 'No riders'}
                trailing={
                    stop && (
                        <AppButton
                            label="Add"
                            accessibilityLabel={`Add riders at ${stop.label}`}
                            icon="account-plus"
                            variant="outline"
                            size="compact"
                            onPress={() => setIsAssigning(true)}
                        />
                    )
                }
            />
            {riders.map((rider) => (
                <ListRow
                    key={rider.studentId}
                    title={rider.name}
                    subtitle={rider.classLabel}
                    leading={<Avatar name={rider.name} photoUrl={rider.photoUrl} />}
                    onPress={() => setEditedRider(rider)}
                >
                    {rider.mustBeMet && <MustBeMetPill />}
                </ListRow>
            ))}
            {stop && isAssigning && (
                <AssignRidersDialog
                    busRoute={busRoute}
                    stop={stop}
                    onClose={() => setIsAssigning(false)}
                />
            )}
            {editedRider && (
                <EditRiderDialog
                    busRoute={busRoute}
                    rider={editedRider}
                    onClose={() => setEditedRider(null)}
                />
            )}
        </Panel>
    );
}
