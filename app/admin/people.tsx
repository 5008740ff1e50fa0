import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import FilterBar from '../../components/office/FilterBar';
import PersonSummary from '../../components/office/PersonSummary';
import PersonStatusPill from '../../components/people/PersonStatusPill';
import AppButton from '../../components/ui/AppButton';
import DataList, { type Column } from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import OptionChip from '../../components/ui/OptionChip';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { SchoolPerson } from '../../contract/people';
import { ALL_ROLES, type Role } from '../../contract/roles';
import { usePeople } from '../../hooks/use-school-records';
import { openScreen } from '../../src/navigation/navigate';
import { colors } from '../../src/theme';
import { describePerson } from '../../src/utils/recordLabels';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import { createSearchMatcher } from '../../src/utils/search';

const COLUMNS: Column<SchoolPerson>[] = [
    {
        title: 'Name',
        flex: 2.6,
        renderCell: (person) => <PersonSummary person={person} subtitle={person.email} />,
    },
    { title: 'Role', flex: 2, renderCell: describePerson },
    { title: 'Phone', flex: 1.2, renderCell: ({ phone }) => phone ?? '–' },
    { title: 'Status', renderCell: (person) => <PersonStatusPill person={person} /> },
];

function renderRow(person: SchoolPerson): ReactNode {
    return (
        <PersonSummary
            person={person}
            subtitle={describePerson(person)}
            trailing={<Icon name="chevron-right" color={colors.goldDark} />}
        >
            {!(person.active && person.hasJoined) && <PersonStatusPill person={person} />}
        </PersonSummary>
    );
}

export default function PeopleScreen(): ReactNode {
    const query = usePeople();
    const [searchText, setSearchText] = useState('');
    const [role, setRole] = useState<Role | null>(null);
    const [showsDeactivated, setShowsDeactivated] = useState(false);

    function filterPeople(people: SchoolPerson[]): SchoolPerson[] {
        const isMatch = createSearchMatcher(searchText);
        return people
            .filter((person) => person.active !== showsDeactivated)
            .filter((person) => role === null || person.role === role)
            .filter((person) =>
                isMatch(
                    [person.name, person.email, person.phone, describePerson(person)].join(' '),
                ),
            );
    }

    const filters = (
        <FilterBar
            searchLabel="Search by name, e-mail or child"
            searchText={searchText}
            onSearch={setSearchText}
        >
            <OptionChip label="All" isSelected={role === null} onPress={() => setRole(null)} />
            {ALL_ROLES.map((option) => (
                <OptionChip
                    key={option}
                    label={ROLE_LABELS[option]}
                    isSelected={option === role}
                    onPress={() => setRole(option)}
                />
            ))}
            <OptionChip
                role="checkbox"
                label="Deactivated"
                icon="account-off"
                isSelected={showsDeactivated}
                onPress={() => setShowsDeactivated(!showsDeactivated)}
            />
        </FilterBar>
    );

    return (
        <TaskScreen
            title="People"
            isWide
            hasOwnScroll
            footer={
                <AppButton label="Add person" icon="plus" onPress={() => openScreen('AddPerson')} />
            }
        >
            <QueryBoundary query={query} subject="the people">
                {(people) => (
                    <DataList
                        items={filterPeople(people)}
                        getKey={({ id }) => id}
                        columns={COLUMNS}
                        renderRow={renderRow}
                        onPressItem={({ id }) => openScreen('Person', { userId: id })}
                        header={filters}
                        emptyState={
                            <EmptyState
                                icon="magnify"
                                title="Nobody matches"
                                message="Try another spelling, or change the filters."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
