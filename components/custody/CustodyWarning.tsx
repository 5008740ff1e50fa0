import type { ReactNode } from 'react';
import type { CustodyWarning as Warning } from '../../contract/custody';
import { describeRestriction } from '../../src/utils/custodyLabels';
import Callout from '../ui/Callout';
import CustodyPill from './CustodyPill';

type Props = {
    /** One child's warnings. With none, nothing is drawn. */
    warnings: readonly Warning[];
    /** For a list row: one pill, without names or notes. */
    isCompact?: boolean;
};

export default function CustodyWarning({ warnings, isCompact }: Props): ReactNode {
    if (warnings.length === 0) return null;
    if (isCompact) return <CustodyPill />;
    return warnings.map((warning) => (
        <Callout
            key={warning.id}
            tone="danger"
            icon="shield-alert"
            title={`Custody: ${describeRestriction(warning)}`}
            message={warning.note}
        />
    ));
}
