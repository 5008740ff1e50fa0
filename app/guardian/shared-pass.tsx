import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import NewPassButton from '../../components/passes/NewPassButton';
import PassDatesPanel from '../../components/passes/PassDatesPanel';
import PrintPassesButton from '../../components/passes/PrintPassesButton';
import RevokedPassState from '../../components/passes/RevokedPassState';
import SharedPassCard from '../../components/passes/SharedPassCard';
import AppButton from '../../components/ui/AppButton';
import EmptyState from '../../components/ui/EmptyState';
import WrapRow from '../../components/ui/WrapRow';
import type { SharedPassDay } from '../../contract/passes';
import { formatList } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useSharedPasses } from '../../hooks/use-passes';
import type { ScreenProps } from '../../src/navigation/types';
import { describeSharedPass } from '../../src/utils/passSheet';

const TITLE = 'Pickup pass';

type Props = { fetcherId: string; date: string; fetcherName: string; days: SharedPassDay[] };

function SharedPass({ fetcherId, date, fetcherName, days }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatDate } = useFormatters();
    const [isSharing, setIsSharing] = useState(false);
    const day = days.find((candidate) => candidate.date === date);
    const pass = day?.isCollected ? null : day?.pass;

    const footer = day && pass && (
        <WrapRow>
            <PrintPassesButton
                fetcherId={fetcherId}
                date={date}
                days={[day]}
                style={styles.action}
            />
            <AppButton
                label="Share"
                icon="share-variant"
                isBusy={isSharing}
                onPress={() => setIsSharing(true)}
                style={styles.action}
            />
        </WrapRow>
    );
    return (
        <TaskScreen title={TITLE} footer={footer}>
            {!day && (
                <EmptyState
                    icon="calendar-remove"
                    title={`No pass for ${formatDate(date)}`}
                    message={`${fetcherName} gets a pass for each day on which they are due to collect.`}
                />
            )}
            {day?.isCollected && (
                <EmptyState
                    icon="check-circle"
                    tone="success"
                    title="Collected"
                    message={`${formatList(day.studentNames)} left school, so this pass is no longer needed.`}
                />
            )}
            {day && !day.isCollected && !pass && (
                <RevokedPassState fetcherId={fetcherId} date={date} />
            )}
            {day && pass && (
                <SharedPassCard
                    pass={pass}
                    text={describeSharedPass(school, fetcherName, day)}
                    isSharing={isSharing}
                    onShareEnd={() => setIsSharing(false)}
                />
            )}
            <PassDatesPanel fetcherId={fetcherId} date={date} days={days} />
            {pass && <NewPassButton fetcherId={fetcherId} date={date} isReplacement />}
        </TaskScreen>
    );
}

export default function SharedPassScreen({ route }: ScreenProps<'SharedPass'>): ReactNode {
    const { fetcherId, date } = route.params;
    return (
        <QueryScreen title={TITLE} query={useSharedPasses(fetcherId, date)} subject="the pass">
            {(passes) => <SharedPass fetcherId={fetcherId} date={date} {...passes} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1 },
});
