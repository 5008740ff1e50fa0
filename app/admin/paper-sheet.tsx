import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import { buildPaperSheetDocument } from '../../components/paper/paperSheetDocument';
import PaperSheetList from '../../components/paper/PaperSheetList';
import AppButton from '../../components/ui/AppButton';
import Callout from '../../components/ui/Callout';
import EmptyState from '../../components/ui/EmptyState';
import type { RosterRow } from '../../contract/attendance';
import type { PaperRow, PaperSheet } from '../../contract/paper';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useIsOffline } from '../../hooks/use-is-offline';
import { usePaperSheet } from '../../hooks/use-paper-sheet';
import { useRoster } from '../../hooks/use-roster';
import { printDocument } from '../../src/device/printer';
import { showErrorToast } from '../../src/services/toasts';

const TITLE = 'Paper sheet';

function applyRosterStatuses(rows: PaperRow[], rosterRows: RosterRow[]): PaperRow[] {
    const rosterRowsById = new Map(rosterRows.map((row) => [row.id, row]));
    return rows.map((row) => {
        const { status, outcome } = rosterRowsById.get(row.id) ?? row;
        return { ...row, status, outcome };
    });
}

type SheetProps = PaperSheet & { isFetching: boolean; isError: boolean };

function Sheet({ generatedAt, rows, isFetching, isError }: SheetProps): ReactNode {
    const { school } = useIdentity();
    const formatters = useFormatters();
    const isStale = useIsOffline() || isError;

    function printSheet(): void {
        const caption = `${school.name}, as of ${formatters.formatDateTime(generatedAt)}`;
        printDocument(buildPaperSheetDocument(rows, caption, formatters)).catch(showErrorToast);
    }

    const notice = isStale ? (
        <Callout
            tone="warning"
            title={`Saved copy from ${formatters.formatTime(generatedAt)}`}
            message="Later changes to plans and custody are not on it."
        />
    ) : (
        <Callout
            tone="info"
            message="Print this in case the network fails. Afterwards, choose a child to record what was done on paper."
        />
    );
    return (
        <TaskScreen
            title={TITLE}
            isWide
            hasOwnScroll
            footer={
                <AppButton
                    label="Print today’s sheet"
                    icon="printer"
                    isBusy={isFetching && !isStale}
                    onPress={printSheet}
                />
            }
        >
            <PaperSheetList rows={rows} notice={notice} />
        </TaskScreen>
    );
}

export default function PaperSheetScreen(): ReactNode {
    const query = usePaperSheet();
    const rosterRows = useRoster().data?.rows ?? [];
    return (
        <QueryScreen title={TITLE} query={query} subject="today’s sheet">
            {({ generatedAt, rows }) =>
                rows.length > 0 ? (
                    <Sheet
                        rows={applyRosterStatuses(rows, rosterRows)}
                        generatedAt={generatedAt}
                        isFetching={query.isFetching}
                        isError={query.isError}
                    />
                ) : (
                    <TaskScreen title={TITLE}>
                        <EmptyState
                            icon="calendar-blank"
                            title="No dismissal today"
                            message="On a school day, every child is listed here with who may collect them, ready to print."
                        />
                    </TaskScreen>
                )
            }
        </QueryScreen>
    );
}
