import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { schoolEndpoints, WEEKDAY_NAMES } from '../../contract/school';
import { useApiForm } from '../../hooks/use-api-form';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import { updateWeekdays } from '../../src/services/schoolApi';
import { showToast } from '../../src/services/toasts';
import { toggleItem } from '../../src/utils/lists';
import AppButton from '../ui/AppButton';
import FieldFrame from '../ui/FieldFrame';
import ListRow from '../ui/ListRow';
import OptionChip from '../ui/OptionChip';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

export default function WeekdaysPanel(): ReactNode {
    const { school } = useIdentity();
    const { formatTimeOfDay } = useFormatters();
    const form = useApiForm({
        schema: schoolEndpoints.updateWeekdays.input,
        defaultValues: { weekdays: school.weekdays },
        save: updateWeekdays,
        onSaved: () => showToast('success', 'School days saved.'),
    });
    const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
    useDiscardGuard(form.hasUnsavedChanges);

    return (
        <Panel title="Every week">
            <FieldFrame label="School days" error={fieldState.error?.message}>
                <WrapRow>
                    {WEEKDAY_NAMES.map((name, index) => (
                        <OptionChip
                            key={name}
                            role="checkbox"
                            label={name.slice(0, 3)}
                            accessibilityLabel={name}
                            isSelected={field.value.includes(index + 1)}
                            onPress={() =>
                                field.onChange(toggleItem(field.value, index + 1).sort())
                            }
                        />
                    ))}
                </WrapRow>
            </FieldFrame>
            {form.hasUnsavedChanges && (
                <AppButton
                    label="Save school days"
                    isBusy={form.isSubmitting}
                    onPress={form.submit}
                />
            )}
            <ListRow
                title="Dismissal times by class"
                subtitle={`${formatTimeOfDay(school.dismissalTime)}, unless a class has its own`}
                icon="bell-ring"
                onPress={() => openScreen('Classes')}
            />
        </Panel>
    );
}
