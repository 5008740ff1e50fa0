import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import { entryKindSchema } from '../../contract/roster-import';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { listPreviewEntries } from '../../src/services/rosterImportApi';
import { LABELS_BY_ENTRY_KIND } from '../../src/utils/rosterImportLabels';
import { createSearchMatcher } from '../../src/utils/search';

export default function RosterChangesScreen({ route }: ScreenProps<'RosterChanges'>): ReactNode {
    const kind = entryKindSchema.safeParse(route.params.kind).data ?? 'addedStudents';
    const query = useApiQuery(
        listPreviewEntries,
        { previewId: route.params.previewId, kind },
        { topics: ['roster_import'] },
    );
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    const { label, icon, columnTitles } = LABELS_BY_ENTRY_KIND[kind];

    return (
        <TaskScreen title={label} overline="Roster import" isWide hasOwnScroll>
            <SearchField label="Search this list" value={searchText} onChange={setSearchText} />
            <QueryBoundary query={query} subject="the list">
                {(entries) => (
                    <DataList
                        items={entries
                            .map((entry, index) => ({ ...entry, key: String(index) }))
                            .filter(({ title, detail }) => isMatch(`${title} ${detail}`))}
                        getKey={({ key }) => key}
                        renderRow={({ title, detail }) => (
                            <ListRow title={title} subtitle={detail} />
                        )}
                        columns={[
                            {
                                title: columnTitles[0],
                                renderCell: ({ title }) => (
                                    <AppText variant="strong">{title}</AppText>
                                ),
                            },
                            { title: columnTitles[1], flex: 2, renderCell: ({ detail }) => detail },
                        ]}
                        emptyState={
                            <EmptyState
                                icon={icon}
                                title={
                                    searchText
                                        ? 'Nothing matches that search'
                                        : 'None in this import'
                                }
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
