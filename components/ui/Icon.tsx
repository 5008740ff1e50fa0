import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { colors } from '../../src/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Always decorative: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 22, color = colors.navy }: Props): ReactNode {
    return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
