import type { ReactNode } from 'react';
import { colors } from '../../src/theme';
import type { SetupStep } from '../../src/utils/setupSteps';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import ProgressMeter from './ProgressMeter';

type Props = { title: string; steps: SetupStep[]; children: ReactNode };

export default function SetupProgressPanel({ title, steps, children }: Props): ReactNode {
    const doneCount = steps.filter(({ result }) => result !== null).length;
    return (
        <Panel
            title={title}
            accessory={
                <AppText variant="strong" color={colors.goldDark} aria-live="polite">
                    {`${doneCount} of ${steps.length} done`}
                </AppText>
            }
        >
            <ProgressMeter label="Set-up progress" fraction={doneCount / steps.length} />
            {children}
        </Panel>
    );
}
