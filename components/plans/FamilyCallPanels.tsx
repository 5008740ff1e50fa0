import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LinkedGuardian, StudentRecord } from '../../contract/students';
import { joinDetails } from '../../contract/text';
import CustodyWarning from '../custody/CustodyWarning';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import OptionRow from './OptionRow';

const REFUSAL_BY_ACCESS: Record<LinkedGuardian['access'], string | null> = {
    collects: null,
    view_only: 'May see, may not collect or arrange',
    barred: 'Barred from this child',
    deactivated: 'Deactivated',
};

type Props = {
    student: StudentRecord;
    guardianId?: string;
    onChooseGuardian: (guardianId: string) => void;
    onClearStudent: () => void;
};

/** The chosen student with any custody warning, and the choice of guardian who is calling. */
export default function FamilyCallPanels({
    student,
    guardianId,
    onChooseGuardian,
    onClearStudent,
}: Props): ReactNode {
    function renderGuardian(guardian: LinkedGuardian): ReactNode {
        const refusal = REFUSAL_BY_ACCESS[guardian.access];
        return (
            <OptionRow
                key={guardian.guardianId}
                title={guardian.name}
                subtitle={refusal ?? joinDetails(guardian.relation, guardian.phone)}
                leading={<Avatar name={guardian.name} photoUrl={guardian.photoUrl} />}
                isSelected={guardian.guardianId === guardianId}
                isDisabled={refusal !== null}
                onPress={() => onChooseGuardian(guardian.guardianId)}
            />
        );
    }

    return (
        <>
            <Panel>
                <ListRow
                    title={student.name}
                    subtitle={student.classLabel}
                    leading={<Avatar name={student.name} photoUrl={student.photoUrl} size={56} />}
                    trailing={
                        <AppButton
                            label="Change"
                            accessibilityLabel="Change child"
                            variant="outline"
                            size="compact"
                            onPress={onClearStudent}
                        />
                    }
                />
                <CustodyWarning
                    warnings={student.restrictions.filter(({ liftedAt }) => !liftedAt)}
                />
            </Panel>
            <Panel title="Who is calling?">
                <AppText variant="caption">
                    {student.guardians.length > 0
                        ? 'If you are not sure of the voice, call back on the number shown here. Both your names go on the record.'
                        : 'This child has no guardian yet. Link one under Students first.'}
                </AppText>
                <View role="radiogroup" aria-label="Guardian">
                    {student.guardians.map(renderGuardian)}
                </View>
            </Panel>
        </>
    );
}
