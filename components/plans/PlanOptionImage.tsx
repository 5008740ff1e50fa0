import type { ReactNode } from 'react';
import { MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import type { PlanOption } from '../../src/utils/planOptions';
import Avatar from '../ui/Avatar';
import IconTile from '../ui/IconTile';

type Props = { option: PlanOption };

export default function PlanOptionImage({ option: { mode, fetcher } }: Props): ReactNode {
    if (fetcher) return <Avatar name={fetcher.name} photoUrl={fetcher.photoUrl} />;
    return <IconTile icon={MODE_APPEARANCES[mode].icon} />;
}
