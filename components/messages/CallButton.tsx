import type { ComponentProps, ReactNode } from 'react';
import { openDialer } from '../../src/services/dialer';
import AppButton from '../ui/AppButton';

type Props = Pick<ComponentProps<typeof AppButton>, 'size' | 'variant' | 'style'> & {
    name: string;
    phone: string | null;
    label?: string;
};

/** Opens the dialer. Draws nothing when `phone` is null. */
export default function CallButton({
    name,
    phone,
    label = 'Call',
    ...buttonProps
}: Props): ReactNode {
    if (!phone) return null;
    return (
        <AppButton
            label={label}
            accessibilityLabel={`Call ${name}`}
            icon="phone"
            variant="outline"
            size="compact"
            onPress={() => openDialer(phone)}
            {...buttonProps}
        />
    );
}
