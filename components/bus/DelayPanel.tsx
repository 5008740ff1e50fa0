import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Run } from '../../contract/runs';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { reportDelay } from '../../src/services/runsApi';
import { showToast } from '../../src/services/toasts';
import { sizes } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

const DELAY_CHOICES_MINUTES = [5, 15, 30];

type Props = { run: Run };

export default function DelayPanel({ run }: Props): ReactNode {
    const delay = useApiMutation(reportDelay, {
        onSuccess: (_output, { delayMinutes }) =>
            showToast('success', `Families know you are about ${delayMinutes} minutes late.`),
    });
    if (run.status === 'ended') return null;
    return (
        <Panel title="Running late?">
            <AppText variant="caption">One tap tells the families who are still waiting.</AppText>
            <WrapRow>
                {DELAY_CHOICES_MINUTES.map((delayMinutes) => (
                    <AppButton
                        key={delayMinutes}
                        label={`${delayMinutes} min`}
                        accessibilityLabel={`Running ${delayMinutes} min late`}
                        size="compact"
                        variant={run.delayMinutes === delayMinutes ? 'solid' : 'outline'}
                        isBusy={delay.pendingInput?.delayMinutes === delayMinutes}
                        style={styles.button}
                        onPress={() => delay.run({ runId: run.id, delayMinutes })}
                    />
                ))}
            </WrapRow>
        </Panel>
    );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: sizes.gateTarget } });
