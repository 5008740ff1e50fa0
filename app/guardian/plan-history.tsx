import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import TaskScreen from '../../components/layout/TaskScreen';
import WardPlanBoundary from '../../components/plans/WardPlanBoundary';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { PlanChange } from '../../contract/plans';
import { useApiQuery } from '../../hooks/use-api-query';
import { useFormatters } from '../../hooks/use-formatters';
import type { WardParams } from '../../src/navigation/routes/family';
import type { ScreenProps } from '../../src/navigation/types';
import { listPlanChanges } from '../../src/services/plansApi';
import { colors, spacing } from '../../src/theme';

const TITLE = 'Change history';

function ChangeList({ studentId, guardianId }: WardParams): ReactNode {
    const query = useApiQuery(listPlanChanges, { studentId, guardianId }, { topics: ['plans'] });
    const { formatDateTime } = useFormatters();

    function renderChange({ createdAt, summary, attribution }: PlanChange): ReactNode {
        return (
            <View style={styles.row}>
                <AppText variant="overline">{formatDateTime(createdAt)}</AppText>
                <AppText color={colors.text}>{summary}</AppText>
                <AppText variant="caption">{attribution}</AppText>
            </View>
        );
    }

    return (
        <QueryBoundary query={query} subject="the history">
            {(changes) => (
                <DataList
                    items={changes}
                    getKey={({ id }) => String(id)}
                    renderRow={renderChange}
                    emptyState={
                        <EmptyState
                            icon="history"
                            title="No changes yet"
                            message="Each change to a plan or a fetcher will appear here, with who made it."
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
}

export default function PlanHistoryScreen({
    route: { params },
}: ScreenProps<'PlanHistory'>): ReactNode {
    return (
        <WardPlanBoundary title={TITLE} params={params}>
            {({ ward }) => (
                <TaskScreen title={TITLE} overline={ward.name} hasOwnScroll>
                    <ChangeList {...params} />
                </TaskScreen>
            )}
        </WardPlanBoundary>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.xs },
});
