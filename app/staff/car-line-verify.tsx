import type { ReactNode } from 'react';
import type { ScreenProps } from '../../src/navigation/types';
import VerifyScreen from './verify';

/** Verify on the stack above the car line. Opening the Verify tab would close the line. */
export default function CarLineVerifyScreen({ route }: ScreenProps<'CarLineVerify'>): ReactNode {
    return <VerifyScreen route={route} />;
}
