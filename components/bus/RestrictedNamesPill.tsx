import type { ReactNode } from 'react';
import { formatList } from '../../contract/text';
import TonePill from '../ui/TonePill';

type Props = { names: string[] };

/** No pass is checked at a stop, so the driver has to know who may not take the child. */
export default function RestrictedNamesPill({ names }: Props): ReactNode {
    if (names.length === 0) return null;
    return (
        <TonePill
            label={`${formatList(names)} may not collect`}
            icon="shield-alert"
            tone="danger"
        />
    );
}
