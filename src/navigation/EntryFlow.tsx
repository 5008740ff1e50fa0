import type { ReactNode } from 'react';
import Backdrop from '../../components/layout/Backdrop';
import BrandMark from '../../components/layout/BrandMark';

export default function EntryFlow(): ReactNode {
    return (
        <Backdrop ground="navy">
            <BrandMark size={72} />
        </Backdrop>
    );
}
