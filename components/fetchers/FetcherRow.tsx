import type { ReactNode } from 'react';
import type { Fetcher, FetcherList } from '../../contract/fetchers';
import { formatList } from '../../contract/text';
import { formatFetcherRole } from '../../src/utils/planOptions';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';

type Props = {
    fetcher: Fetcher;
    wards: FetcherList['wards'];
    /** Omitted for another guardian's fetcher, whose row names that guardian instead. */
    onPress?: () => void;
};

export default function FetcherRow({ fetcher, wards, onPress }: Props): ReactNode {
    const wardNames = wards
        .filter(({ id }) => fetcher.studentIds.includes(id))
        .map(({ name }) => name);
    return (
        <ListRow
            title={fetcher.name}
            subtitle={formatFetcherRole(fetcher)}
            leading={<Avatar name={fetcher.name} photoUrl={fetcher.photoUrl} size={56} />}
            onPress={onPress}
        >
            <AppText variant="caption">{`For ${formatList(wardNames)}`}</AppText>
            {!onPress && (
                <AppText variant="caption">{`Approved by ${fetcher.guardianName}`}</AppText>
            )}
        </ListRow>
    );
}
