import type { ReactNode } from 'react';
import type { Rider } from '../../contract/runs';
import { formatList } from '../../contract/text';
import Callout from '../ui/Callout';

const MAX_NAMED_COUNT = 3;

type Props = { riders: readonly Rider[]; lineCount?: number };

/** Names the riders who have not boarded. Draws nothing when there are none. */
export default function MissingRiders({ riders, lineCount }: Props): ReactNode {
    const names = riders.filter(({ state }) => state === 'expected').map(({ name }) => name);
    if (names.length === 0) return null;
    const unnamedCount = names.length - MAX_NAMED_COUNT;
    const shownNames =
        unnamedCount > 0 ? [...names.slice(0, MAX_NAMED_COUNT), `${unnamedCount} more`] : names;
    return (
        <Callout
            tone="warning"
            icon="account-search"
            messageLineCount={lineCount}
            message={`Still to board: ${formatList(shownNames)}`}
        />
    );
}
