import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import SchoolChips from '../../components/layout/SchoolChips';
import TaskScreen from '../../components/layout/TaskScreen';
import Avatar from '../../components/ui/Avatar';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import type { Contact } from '../../contract/messages';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { replaceScreen } from '../../src/navigation/navigate';
import { listContacts, startThread } from '../../src/services/messagesApi';
import { colors } from '../../src/theme';
import { createSearchMatcher } from '../../src/utils/search';

export default function NewMessageScreen(): ReactNode {
    const query = useApiQuery(listContacts, {}, { topics: ['people'] });
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    const openThread = useApiMutation(
        ({ studentId, personId }: Contact) => startThread({ studentId, personId }),
        {
            onSuccess: (params) => replaceScreen('Thread', params),
        },
    );

    function renderContact(contact: Contact): ReactNode {
        const trailing =
            openThread.pendingInput === contact ? (
                <ActivityIndicator color={colors.navy} aria-label="Opening" />
            ) : (
                <Icon name="chevron-right" color={colors.goldDark} />
            );
        return (
            <ListRow
                title={contact.name}
                subtitle={contact.description}
                leading={<Avatar name={contact.name} />}
                trailing={trailing}
            />
        );
    }

    return (
        <TaskScreen title="New message" hasOwnScroll>
            <SchoolChips />
            <SearchField
                label="Search by name or class"
                value={searchText}
                onChange={setSearchText}
            />
            <QueryBoundary query={query} subject="your contacts">
                {(contacts) => (
                    <DataList
                        items={contacts.filter(({ name, description }) =>
                            isMatch(`${name} ${description}`),
                        )}
                        getKey={({ studentId, personId }) => `${studentId}:${personId}`}
                        renderRow={renderContact}
                        onPressItem={openThread.run}
                        emptyState={
                            contacts.length > 0 ? (
                                <EmptyState icon="magnify" title="Nobody matches that search" />
                            ) : (
                                <EmptyState
                                    icon="account-multiple-outline"
                                    title="Nobody to message yet"
                                    message="People appear here once the office has connected you with a child."
                                />
                            )
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
