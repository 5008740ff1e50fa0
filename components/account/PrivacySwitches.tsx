import type { ReactNode } from 'react';
import type { Privacy } from '../../contract/profile';
import type { Role } from '../../contract/roles';
import SwitchRow from '../ui/SwitchRow';

type Props = {
    role: Role;
    privacy: Privacy;
    onChange: (field: keyof Privacy, isOn: boolean) => void;
};

export default function PrivacySwitches({ role, privacy, onChange }: Props): ReactNode {
    const isGuardian = role === 'guardian';
    return (
        <>
            {isGuardian && (
                <SwitchRow
                    title="List me to my child’s class"
                    subtitle="Listed guardians can message you."
                    isOn={privacy.isListed}
                    onChange={(isOn) => onChange('isListed', isOn)}
                />
            )}
            <SwitchRow
                title="Share my number"
                subtitle={
                    isGuardian
                        ? 'Other guardians can call you.'
                        : 'When off, guardians’ calls go to the office.'
                }
                isOn={privacy.sharesPhone}
                onChange={(isOn) => onChange('sharesPhone', isOn)}
            />
        </>
    );
}
