import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { WardPlan } from '../../contract/plans';
import { useArrangementForm } from '../../hooks/use-arrangement-form';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { openScreen } from '../../src/navigation/navigate';
import { getOptionKey, listPlanOptions, type PlanOption } from '../../src/utils/planOptions';
import TaskScreen from '../layout/TaskScreen';
import AppButton from '../ui/AppButton';
import Callout from '../ui/Callout';
import FormTextField from '../ui/FormTextField';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import ArrangementDateField from './ArrangementDateField';
import AuthorityCallout from './AuthorityCallout';
import OptionRow from './OptionRow';
import PlanOptionImage from './PlanOptionImage';
import WalkerConsentButton from './WalkerConsentButton';
import WardChipsField from './WardChipsField';

type Props = { plan: WardPlan; guardianId?: string; initialDate?: string };

export default function ArrangementForm({ plan, guardianId, initialDate }: Props): ReactNode {
    const params = { studentId: plan.ward.id, guardianId };
    const { control, setValue, ...form } = useArrangementForm({ ...params, date: initialDate });
    const [studentIds, date, mode, fetcherId] = useWatch({
        control,
        name: ['studentIds', 'date', 'mode', 'fetcherId'],
    });
    const { errors } = useFormState({ control });
    useDiscardGuard(form.hasUnsavedChanges && mode === 'one_time');

    const wards = [plan.ward, ...plan.siblings].filter(({ id }) => studentIds.includes(id));
    // Shown by the button, since the field itself may have scrolled out of view.
    const errorMessage = (errors.mode ?? errors.date)?.message;

    function selectOption(option: PlanOption): void {
        setValue('fetcherId', option.fetcher?.id ?? null);
        setValue('mode', option.mode, { shouldValidate: true });
    }

    function renderOption(option: PlanOption): ReactNode {
        return (
            <OptionRow
                key={getOptionKey(option)}
                title={option.title}
                subtitle={option.subtitle}
                leading={<PlanOptionImage option={option} />}
                isSelected={getOptionKey(option) === (fetcherId ?? mode)}
                isDisabled={option.isDisabled}
                onPress={() => selectOption(option)}
            >
                {option.mode === 'one_time' && (
                    <>
                        <FormTextField
                            control={control}
                            name="name"
                            label="Full name"
                            hint="As on their ID, which staff may ask to see."
                            autoCapitalize="words"
                            autoCorrect={false}
                            autoFocus
                        />
                        <FormTextField
                            control={control}
                            name="relation"
                            label="Relation"
                            placeholder="Neighbour"
                            onSubmitEditing={form.submit}
                        />
                    </>
                )}
                {option.mode === 'walk' &&
                    wards
                        .filter((ward) => !ward.walkerConsent)
                        .map((ward) => (
                            <WalkerConsentButton
                                key={ward.id}
                                ward={ward}
                                guardianId={guardianId}
                            />
                        ))}
            </OptionRow>
        );
    }

    return (
        <TaskScreen
            title="Arrange pickup"
            overline={plan.ward.name}
            footer={
                <>
                    {errorMessage ? <Callout tone="danger" message={errorMessage} /> : null}
                    <AppButton
                        label="Confirm pickup"
                        isBusy={form.isSubmitting}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <AuthorityCallout guardianName={plan.guardianName} />
            <Panel>
                <ArrangementDateField
                    plan={plan}
                    value={date}
                    onChange={(value) => setValue('date', value, { shouldValidate: true })}
                />
                <WardChipsField
                    label="Together with"
                    wards={plan.siblings}
                    studentIds={studentIds}
                    onChange={(value) => setValue('studentIds', value)}
                />
            </Panel>
            <Panel title="How will they get home?">
                <View role="radiogroup" aria-label="Way home">
                    {listPlanOptions(plan, wards, guardianId !== undefined).map(renderOption)}
                </View>
                <WrapRow>
                    <AppButton
                        label="Add a fetcher"
                        icon="account-plus"
                        variant="outline"
                        size="compact"
                        onPress={() => openScreen('FetcherForm', params)}
                    />
                    <AppButton
                        label="Add a cab"
                        icon="taxi"
                        variant="outline"
                        size="compact"
                        onPress={() => openScreen('FetcherForm', { ...params, kind: 'cab' })}
                    />
                </WrapRow>
            </Panel>
        </TaskScreen>
    );
}
