import type { ReactNode } from 'react';
import { formatCount } from '../../contract/text';
import { openScreen } from '../../src/navigation/navigate';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';

type Props = { previewId: string; rowCount: number };

export default function RejectedRowsCallout({ previewId, rowCount }: Props): ReactNode {
    if (rowCount === 0) return null;
    return (
        <Callout
            tone="danger"
            title={`${formatCount(rowCount, 'row')} rejected`}
            message="Correct the roster and import it again. Nobody is added twice."
        >
            <AppButton
                label="See rejected rows"
                variant="dangerOutline"
                size="compact"
                onPress={() => openScreen('RosterChanges', { previewId, kind: 'rejectedRows' })}
            />
        </Callout>
    );
}
