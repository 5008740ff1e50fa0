import { useState, type ReactNode } from 'react';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import StudentFields from '../../components/students/StudentFields';
import Callout from '../../components/ui/Callout';
import ChoiceList from '../../components/ui/ChoiceList';
import Panel from '../../components/ui/Panel';
import type { StudentRecord } from '../../contract/students';
import { useNewStudentForm } from '../../hooks/use-new-student-form';
import { useStudentRecord } from '../../hooks/use-school-records';
import type { ScreenProps } from '../../src/navigation/types';
import { toggleItem } from '../../src/utils/lists';
import { toGuardianChoice } from '../../src/utils/recordLabels';

const TITLE = 'Add sibling';

function SiblingForm({ sibling }: { sibling: StudentRecord }): ReactNode {
    const candidates = sibling.guardians.filter(({ access }) => access === 'collects');
    // The form can open on a cached record, so a guardian who arrives with the refetch starts ticked too.
    const [excludedIds, setExcludedIds] = useState<string[]>([]);
    const guardians = candidates.filter(({ guardianId }) => !excludedIds.includes(guardianId));
    const form = useNewStudentForm({ guardians });
    return (
        <FormScreen title={TITLE} overline={sibling.name} form={form} submitLabel="Save student">
            {sibling.hasCustodyRestriction && (
                <Callout
                    tone="warning"
                    title="Custody restrictions are not copied"
                    message={`If those of ${sibling.name} apply to this child too, add them after saving.`}
                />
            )}
            <Panel title="Same guardians">
                <ChoiceList
                    isMultiple
                    choices={candidates.map(toGuardianChoice)}
                    selectedValues={guardians.map(({ guardianId }) => guardianId)}
                    onPress={(guardianId) => setExcludedIds(toggleItem(excludedIds, guardianId))}
                />
            </Panel>
            <StudentFields form={form} />
        </FormScreen>
    );
}

export default function AddSiblingScreen({ route }: ScreenProps<'AddSibling'>): ReactNode {
    const query = useStudentRecord(route.params.studentId);
    return (
        <QueryScreen title={TITLE} query={query} subject="the family">
            {(sibling) => <SiblingForm sibling={sibling} />}
        </QueryScreen>
    );
}
