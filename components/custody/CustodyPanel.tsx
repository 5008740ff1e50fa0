import type { ReactNode } from 'react';
import type { CustodyRestriction } from '../../contract/custody';
import { getLocalDate } from '../../contract/school-time';
import type { StudentRecord } from '../../contract/students';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import { liftRestriction } from '../../src/services/custodyApi';
import { CUSTODY_LABELS, describeRestriction } from '../../src/utils/custodyLabels';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = { student: StudentRecord };

export default function CustodyPanel({ student }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatLongDate } = useFormatters();

    function formatDay(timestamp: string): string {
        return formatLongDate(getLocalDate(new Date(timestamp), school.timezone));
    }

    function renderRestriction(restriction: CustodyRestriction): ReactNode {
        const { id, kind, personName, liftedAt } = restriction;
        if (liftedAt) {
            return (
                <ListRow
                    key={id}
                    icon="history"
                    title={`Lifted: ${personName}`}
                    subtitle={`${CUSTODY_LABELS[kind]} until ${formatDay(liftedAt)}. Lifted by ${restriction.liftedByName}.`}
                />
            );
        }
        return (
            <Callout
                key={id}
                tone="danger"
                icon="shield-alert"
                title={describeRestriction(restriction)}
                message={restriction.note}
            >
                <AppText variant="caption">{`Added by ${restriction.createdByName} on ${formatDay(restriction.createdAt)}.`}</AppText>
                <ConfirmedActionButton
                    label="Lift restriction"
                    accessibilityLabel={`Lift restriction on ${personName}`}
                    size="compact"
                    confirmation={{
                        title: `Lift the restriction on ${personName}?`,
                        message: `It will no longer stop them from seeing or collecting ${student.name}. Their earlier plans and fetchers do not come back. A sibling’s restriction stays.`,
                        confirmLabel: 'Lift',
                        isDestructive: true,
                    }}
                    action={() => liftRestriction({ restrictionId: id })}
                />
            </Callout>
        );
    }

    return (
        <Panel
            title="Custody"
            accessory={
                <AppButton
                    label="Add restriction"
                    icon="shield-plus"
                    variant="outline"
                    size="compact"
                    onPress={() => openScreen('AddRestriction', { studentId: student.id })}
                />
            }
        >
            {student.restrictions.length === 0 && <AppText>No restrictions.</AppText>}
            {student.restrictions.map(renderRestriction)}
        </Panel>
    );
}
