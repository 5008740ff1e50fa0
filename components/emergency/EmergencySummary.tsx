import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Emergency } from '../../contract/emergencies';
import { describeDeparture } from '../../contract/refusals';
import { useFormatters } from '../../hooks/use-formatters';
import { openScreen } from '../../src/navigation/navigate';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Callout from '../ui/Callout';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import EmergencyActions from './EmergencyActions';
import EmergencyStatePill from './EmergencyStatePill';

type Props = { emergency: Emergency };

export default function EmergencySummary({ emergency }: Props): ReactNode {
    const formatters = useFormatters();
    const { studentId, studentName, state, departure } = emergency;
    return (
        <Panel>
            <ListRow
                title={studentName}
                leading={
                    <Avatar name={studentName} photoUrl={emergency.studentPhotoUrl} size={56} />
                }
                onPress={() => openScreen('StudentDay', { studentId })}
            >
                <EmergencyStatePill state={state} />
            </ListRow>
            {departure && (
                <Callout
                    tone="success"
                    message={describeDeparture(studentName, departure, formatters.formatTime)}
                />
            )}
            <View>
                <AppText variant="overline">Named to collect</AppText>
                <AppText variant="title">{emergency.fetcherName}</AppText>
                <AppText variant="caption">{emergency.fetcherRelation}</AppText>
            </View>
            <View>
                <AppText variant="overline">Reason</AppText>
                <AppText>{emergency.reason}</AppText>
                <AppText variant="caption">
                    {`Raised by ${emergency.raisedByName}, ${formatters.formatDateTime(emergency.raisedAt)}`}
                </AppText>
            </View>
            {(state === 'open' || state === 'blocked') && (
                <EmergencyActions emergency={emergency} />
            )}
        </Panel>
    );
}
