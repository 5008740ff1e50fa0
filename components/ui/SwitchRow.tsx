import type { ReactNode } from 'react';
import { colors } from '../../src/theme';
import Icon, { type IconName } from './Icon';
import ListRow from './ListRow';

type Props = {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
};

/** The whole row is the switch, since a platform switch alone is smaller than a thumb. */
export default function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: Props): ReactNode {
    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            trailing={
                <Icon
                    name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
                    size={52}
                    color={isOn && !isDisabled ? colors.navy : colors.textTertiary}
                />
            }
        />
    );
}
