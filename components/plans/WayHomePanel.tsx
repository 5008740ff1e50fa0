import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { WardPlan } from '../../contract/plans';
import type { ArrangementApiForm } from '../../hooks/use-arrangement-form';
import { openScreen } from '../../src/navigation/navigate';
import { getOptionKey, listPlanOptions, type PlanOption } from '../../src/utils/planOptions';
import AppButton from '../ui/AppButton';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import OneTimePickerFields from './OneTimePickerFields';
import OptionRow from './OptionRow';
import PlanOptionImage from './PlanOptionImage';
import WalkerConsentButton from './WalkerConsentButton';

type Props = { form: ArrangementApiForm; plan: WardPlan; guardianId?: string };

/** The ways home that suit all of the form's wards, with what the chosen one still needs. */
export default function WayHomePanel({ form, plan, guardianId }: Props): ReactNode {
    const params = { studentId: plan.ward.id, guardianId };
    const [studentIds, mode, fetcherId] = useWatch({
        control: form.control,
        name: ['studentIds', 'mode', 'fetcherId'],
    });
    const wards = [plan.ward, ...plan.siblings].filter(({ id }) => studentIds.includes(id));
    const wardsWithoutConsent = wards.filter((ward) => !ward.walkerConsent);

    function selectOption(option: PlanOption): void {
        form.setValue('fetcherId', option.fetcher?.id ?? null);
        form.setValue('mode', option.mode, { shouldValidate: true });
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
                {option.mode === 'one_time' && <OneTimePickerFields form={form} />}
                {option.mode === 'walk' &&
                    wardsWithoutConsent.map((ward) => (
                        <WalkerConsentButton key={ward.id} ward={ward} guardianId={guardianId} />
                    ))}
            </OptionRow>
        );
    }

    return (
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
    );
}
