import type { ReactNode } from 'react';
import { useSetupStatus } from '../../hooks/use-setup-status';
import { openScreen } from '../../src/navigation/navigate';
import { listSetupSteps } from '../../src/utils/setupSteps';
import ListRow from '../ui/ListRow';
import SetupProgressPanel from './SetupProgressPanel';

/** Shown on an admin's home until every step of the checklist is done. */
export default function SetupProgressCard(): ReactNode {
    const { data: status } = useSetupStatus();
    const steps = status ? listSetupSteps(status) : [];
    const nextStep = steps.find(({ result }) => result === null);
    if (!nextStep) return null;
    return (
        <SetupProgressPanel title="School set-up" steps={steps}>
            <ListRow
                title="Continue set-up"
                subtitle={`Next: ${nextStep.title}`}
                icon={nextStep.icon}
                onPress={() => openScreen('SetupChecklist')}
            />
        </SetupProgressPanel>
    );
}
