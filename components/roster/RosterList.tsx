import { useDeferredValue, type ReactNode } from 'react';
import { filterByScope, filterByStates, WHOLE_SCHOOL_SCOPE } from '../../src/utils/rosterFilters';
import AdminShortcut from '../office/AdminShortcut';
import AppButton from '../ui/AppButton';
import DataList from '../ui/DataList';
import EmptyState from '../ui/EmptyState';
import { ROSTER_COLUMNS } from './rosterColumns';
import RosterCounts from './RosterCounts';
import RosterFilters, { type RosterFiltersProps } from './RosterFilters';
import RosterListRow from './RosterListRow';

export default function RosterList(props: RosterFiltersProps): ReactNode {
    const { roster, scope, states, onScopeChange, onStatusChange } = props;
    // Typed text is drawn before the rows that match it.
    const scopedRows = filterByScope(roster.rows, useDeferredValue(scope));

    function clearFilters(): void {
        onScopeChange(WHOLE_SCHOOL_SCOPE);
        onStatusChange(null);
    }

    if (roster.rows.length === 0) {
        return (
            <EmptyState
                icon="calendar-blank"
                title="Nobody on today’s roster"
                message="Students appear here on school days, once the office has added them."
            >
                <AdminShortcut label="Open Students" screen="Students" />
            </EmptyState>
        );
    }
    return (
        <DataList
            items={filterByStates(scopedRows, states)}
            getKey={(row) => row.id}
            renderRow={(row) => <RosterListRow row={row} />}
            columns={ROSTER_COLUMNS}
            header={
                <>
                    <RosterFilters {...props} />
                    <RosterCounts
                        rows={scopedRows}
                        statusFilter={states.join()}
                        onChange={onStatusChange}
                    />
                </>
            }
            emptyState={
                <EmptyState icon="account-search" title="No student matches">
                    <AppButton label="Show everyone" variant="outline" onPress={clearFilters} />
                </EmptyState>
            }
        />
    );
}
