import type { ReactNode } from 'react';
import type { Roster } from '../../contract/attendance';
import {
    listClassLabels,
    listLabels,
    STATE_GROUPS,
    STATE_OPTIONS,
    type PickupState,
    type RosterScope,
} from '../../src/utils/rosterFilters';
import FilterBar from '../office/FilterBar';
import type { Choice } from '../ui/ChoiceList';
import ChooserChip from './ChooserChip';

export type RosterFiltersProps = {
    roster: Roster;
    scope: RosterScope;
    states: PickupState[];
    onScopeChange: (scope: RosterScope) => void;
    onStatusChange: (statusFilter: string | null) => void;
};

function buildChoices(labels: string[]): Choice[] {
    return labels.map((label) => ({ value: label, title: label }));
}

function listStateChoices(): Choice[] {
    return STATE_OPTIONS.map(({ state, label, icon }) => ({ value: state, title: label, icon }));
}

function formatStates(states: PickupState[]): string {
    const group = STATE_GROUPS.find((candidate) => candidate.states.join() === states.join());
    if (group) return group.label;
    const option = STATE_OPTIONS.find(({ state }) => state === states.join());
    return option?.label ?? `${states.length} statuses`;
}

export default function RosterFilters({
    roster: { rows, ownClassLabels },
    scope,
    states,
    onScopeChange,
    onStatusChange,
}: RosterFiltersProps): ReactNode {
    return (
        <FilterBar
            searchLabel="Search students"
            searchText={scope.searchText}
            onSearch={(searchText) => onScopeChange({ ...scope, searchText })}
        >
            <ChooserChip
                label="Class"
                allTitle="All classes"
                value={scope.classLabel}
                listChoices={() => buildChoices(listClassLabels(rows, ownClassLabels))}
                onChange={(classLabel) => onScopeChange({ ...scope, classLabel })}
            />
            <ChooserChip
                label="Team"
                allTitle="All teams"
                value={scope.teamName}
                listChoices={() => buildChoices(listLabels(rows, 'teamName'))}
                onChange={(teamName) => onScopeChange({ ...scope, teamName })}
            />
            <ChooserChip
                label="Status"
                allTitle="Any status"
                value={states.join() || null}
                valueText={formatStates(states)}
                listChoices={listStateChoices}
                onChange={onStatusChange}
            />
        </FilterBar>
    );
}
