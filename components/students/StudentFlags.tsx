import type { ReactNode } from 'react';
import type { Student } from '../../contract/students';
import CustodyPill from '../custody/CustodyPill';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';

type Props = { student: Student };

export default function StudentFlags({ student }: Props): ReactNode {
    const isWithdrawn = student.withdrawnAt !== null;
    const needsGuardian = !isWithdrawn && student.guardianNames.length === 0;
    return (
        <WrapRow>
            {isWithdrawn && <TonePill label="Withdrawn" icon="account-off" tone="neutral" />}
            {needsGuardian && <TonePill label="No guardian" icon="link-off" tone="warning" />}
            {student.hasCustodyRestriction && <CustodyPill />}
        </WrapRow>
    );
}
