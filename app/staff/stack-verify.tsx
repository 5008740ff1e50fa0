import type { ReactNode } from 'react';
import type { ScreenProps } from '../../src/navigation/types';
import VerifyScreen from './verify';

/** Verify above the car line or a student's day, which opening the Verify tab would close. */
export default function StackVerifyScreen({
    route,
}: ScreenProps<'CarLineVerify' | 'StudentVerify'>): ReactNode {
    return <VerifyScreen route={route} />;
}
