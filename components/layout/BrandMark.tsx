import { Image } from 'expo-image';
import type { ReactNode } from 'react';

type Props = { size: number };

export default function BrandMark({ size }: Props): ReactNode {
    return (
        <Image
            source={require('../../assets/branding/mark.png')}
            accessibilityLabel="Bellward logo"
            style={{ width: size, height: size }}
        />
    );
}
