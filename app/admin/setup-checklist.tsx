import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import SetupProgressPanel from '../../components/setup/SetupProgressPanel';
import SetupStepRow from '../../components/setup/SetupStepRow';
import Callout from '../../components/ui/Callout';
import Panel from '../../components/ui/Panel';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useSetupStatus } from '../../hooks/use-setup-status';
import { listSetupSteps } from '../../src/utils/setupSteps';

export default function SetupChecklistScreen(): ReactNode {
    const query = useSetupStatus();
    return (
        <TaskScreen title="Set-up checklist">
            <QueryBoundary query={query} subject="the checklist">
                {(status) => {
                    const steps = listSetupSteps(status);
                    return (
                        <>
                            <SetupProgressPanel title="Your progress" steps={steps}>
                                {steps.every(({ result }) => result !== null) && (
                                    <Callout
                                        tone="success"
                                        title="Ready for dismissal"
                                        message="Clock children in on the Roster, and the bell does the rest."
                                    />
                                )}
                            </SetupProgressPanel>
                            <Panel>
                                {steps.map((step) => (
                                    <SetupStepRow key={step.title} step={step} />
                                ))}
                            </Panel>
                        </>
                    );
                }}
            </QueryBoundary>
        </TaskScreen>
    );
}
