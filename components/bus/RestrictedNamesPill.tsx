import type { ReactNode } from 'react';
import { formatList } from '../../contract/text';
import Pill from '../ui/Pill';

type Props = { names: string[] };

/** No pass is checked at a stop, so the driver has to know who may not take the child. */
export default function RestrictedNamesPill({ names }: Props): ReactNode {
    if (names.length === 0) return null;
    return (
        <Pill label={`${formatList(names)} may not collect`} icon="shield-alert" tone="danger" />
    );
}
