import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { carLineEndpoints, selectDefaultCalls, type OwnLineStatus } from '../../contract/car-line';
import { useApiForm } from '../../hooks/use-api-form';
import { joinCarLine } from '../../src/services/carLineApi';
import { getServerNow } from '../../src/state/serverClock';
import { toggleItem } from '../../src/utils/lists';
import ChoiceList from '../ui/ChoiceList';
import FieldFrame from '../ui/FieldFrame';
import FormDialog from '../ui/FormDialog';
import GateChips from './GateChips';

type Props = { userId: string; status: OwnLineStatus; onClose: () => void };

export default function JoinLineDialog({
    userId,
    status: { gates, children },
    onClose,
}: Props): ReactNode {
    const defaultCalls = selectDefaultCalls(children, getServerNow());
    const form = useApiForm({
        schema: carLineEndpoints.joinCarLine.input,
        defaultValues: {
            gate: defaultCalls[0]?.gate ?? gates[0],
            studentIds: defaultCalls.map(({ studentId }) => studentId),
        },
        save: (values) => joinCarLine(values, { userId }),
        onSaved: onClose,
    });
    const childChoices = children.map(({ studentId, studentName, isPlanned }) => ({
        value: studentId,
        title: studentName,
        subtitle: isPlanned ? null : 'Has another way home today',
    }));

    return (
        <FormDialog
            title="Join the car line"
            form={form}
            submitLabel="Join the line"
            onClose={onClose}
        >
            <Controller
                control={form.control}
                name="gate"
                render={({ field, fieldState }) => (
                    <FieldFrame label="Which gate are you at?" error={fieldState.error?.message}>
                        <GateChips
                            gates={gates}
                            selectedGate={field.value}
                            onChange={field.onChange}
                        />
                    </FieldFrame>
                )}
            />
            <Controller
                control={form.control}
                name="studentIds"
                render={({ field: { value = [], onChange }, fieldState }) => (
                    <FieldFrame
                        label="Who should be called?"
                        hint="You still show your pass at the gate."
                        error={fieldState.error?.message}
                    >
                        <ChoiceList
                            isMultiple
                            choices={childChoices}
                            selectedValues={value}
                            onPress={(studentId) => onChange(toggleItem(value, studentId))}
                        />
                    </FieldFrame>
                )}
            />
        </FormDialog>
    );
}
