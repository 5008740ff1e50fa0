import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { openScreen } from '../../src/navigation/navigate';
import { skipSetupStep } from '../../src/services/schoolApi';
import { sizes, spacing } from '../../src/theme';
import type { SetupStep } from '../../src/utils/setupSteps';
import AppButton from '../ui/AppButton';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import WrapRow from '../ui/WrapRow';

type Props = { step: SetupStep };

export default function SetupStepRow({ step }: Props): ReactNode {
    const { title, icon, screen, instruction, result, lockReason, skip } = step;
    const skipping = useApiMutation(skipSetupStep);

    if (result !== null) {
        return (
            <ListRow
                title={title}
                subtitle={`Done · ${result}`}
                leading={<IconTile icon="check-bold" tone="success" />}
                onPress={() => openScreen(screen)}
            />
        );
    }
    if (lockReason) {
        return (
            <View>
                <ListRow
                    title={title}
                    subtitle={`Locked · ${lockReason}`}
                    leading={<IconTile icon="lock" tone="neutral" />}
                />
                <WrapRow style={styles.actions}>
                    <AppButton
                        label="Import the roster"
                        accessibilityLabel={`Import the roster to unlock ${title}`}
                        variant="outline"
                        size="compact"
                        onPress={() => openScreen('RosterImport')}
                    />
                </WrapRow>
            </View>
        );
    }
    return (
        <View>
            <ListRow
                title={title}
                subtitle={instruction}
                icon={icon}
                onPress={() => openScreen(screen)}
            />
            {skip && (
                <WrapRow style={styles.actions}>
                    <AppButton
                        label={skip.label}
                        variant="outline"
                        size="compact"
                        isBusy={skipping.isPending}
                        onPress={() => skipping.run({ step: skip.step })}
                    />
                </WrapRow>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { marginTop: spacing.sm, marginLeft: sizes.target + spacing.md },
});
