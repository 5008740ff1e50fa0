import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import PaperReleaseForm from '../../components/paper/PaperReleaseForm';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { getPaperEntry } from '../../src/services/oversightApi';

export default function PaperReleaseScreen({ route }: ScreenProps<'PaperRelease'>): ReactNode {
    const entry = useApiQuery(getPaperEntry, { pickupId: route.params.pickupId });
    return (
        <QueryScreen title="Record from paper" query={entry} subject="the pickup">
            {({ row, teamMembers }) => <PaperReleaseForm row={row} teamMembers={teamMembers} />}
        </QueryScreen>
    );
}
