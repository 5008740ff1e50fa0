import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { assignmentFieldsSchema, type RouteDetail, type Stop } from '../../contract/bus-routes';
import type { Student } from '../../contract/students';
import { formatCount, joinDetails } from '../../contract/text';
import { useApiForm } from '../../hooks/use-api-form';
import { useBusRoutes } from '../../hooks/use-bus-routes';
import { useStudents } from '../../hooks/use-school-records';
import { assignRiders } from '../../src/services/busRoutesApi';
import { toggleItem } from '../../src/utils/lists';
import Avatar from '../ui/Avatar';
import Callout from '../ui/Callout';
import ChoiceList, { type Choice } from '../ui/ChoiceList';
import FormDialog from '../ui/FormDialog';
import QueryBoundary from '../ui/QueryBoundary';
import SwitchRow from '../ui/SwitchRow';

type Props = { busRoute: RouteDetail; stop: Stop; onClose: () => void };

export default function AssignRidersDialog({ busRoute, stop, onClose }: Props): ReactNode {
    const studentsQuery = useStudents();
    const { data: routes } = useBusRoutes();
    const form = useApiForm({
        schema: assignmentFieldsSchema,
        defaultValues: { studentIds: [], mustBeMet: false },
        // Leaving the switch off must not clear the mark of a student who comes from another stop.
        save: ({ studentIds, mustBeMet }) =>
            assignRiders({
                routeId: busRoute.id,
                stopId: stop.id,
                studentIds,
                mustBeMet: mustBeMet || undefined,
            }),
        onSaved: onClose,
    });
    const { field: idsField, fieldState } = useController({
        control: form.control,
        name: 'studentIds',
    });
    const { field: metField } = useController({ control: form.control, name: 'mustBeMet' });
    const chosenCount = idsField.value.length;

    function isAssignable({ id, withdrawnAt }: Student): boolean {
        return (
            !withdrawnAt &&
            !busRoute.riders.some((rider) => rider.studentId === id && rider.stopId === stop.id)
        );
    }

    function buildChoice({ id, name, classLabel, photoUrl, routeId }: Student): Choice {
        const routeName = routes?.find((route) => route.id === routeId)?.name;
        return {
            value: id,
            title: name,
            subtitle: joinDetails(classLabel, routeName && `Now on ${routeName}`),
            leading: <Avatar name={name} photoUrl={photoUrl} />,
        };
    }

    return (
        <FormDialog
            title={`Who gets off at ${stop.label}?`}
            form={form}
            submitLabel={chosenCount > 0 ? `Add ${formatCount(chosenCount, 'rider')}` : 'Add'}
            onClose={onClose}
        >
            <SwitchRow
                title="Must be met"
                subtitle="An adult has to be at the stop."
                isOn={!!metField.value}
                onChange={metField.onChange}
            />
            {fieldState.error && <Callout tone="danger" message={fieldState.error.message} />}
            <QueryBoundary query={studentsQuery} subject="the students">
                {(students) => (
                    <ChoiceList
                        isMultiple
                        choices={students.filter(isAssignable).map(buildChoice)}
                        selectedValues={idsField.value}
                        onPress={(studentId) =>
                            idsField.onChange(toggleItem(idsField.value, studentId))
                        }
                    />
                )}
            </QueryBoundary>
        </FormDialog>
    );
}
