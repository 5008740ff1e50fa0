import { useState, type ReactNode } from 'react';
import { formatCount } from '../../contract/text';
import { useClasses } from '../../hooks/use-school-records';
import { colors } from '../../src/theme';
import { toClassChoice } from '../../src/utils/recordLabels';
import FilterBar from '../office/FilterBar';
import AppText from '../ui/AppText';
import ChooserDialog from '../ui/ChooserDialog';
import OptionChip from '../ui/OptionChip';

const ALL_CLASSES = { value: '', title: 'All classes' };

export type StudentFilter = { searchText: string; classId: string | null; isWithdrawn: boolean };

type Props = {
    filter: StudentFilter;
    matchCount: number;
    onChange: (filter: StudentFilter) => void;
};

export default function StudentFilters({ filter, matchCount, onChange }: Props): ReactNode {
    const { data: classes = [] } = useClasses();
    const [isChoosingClass, setIsChoosingClass] = useState(false);
    const classLabel = classes.find(({ id }) => id === filter.classId)?.label ?? ALL_CLASSES.title;
    return (
        <>
            <FilterBar
                searchLabel="Search by student, guardian or ID"
                searchText={filter.searchText}
                onSearch={(searchText) => onChange({ ...filter, searchText })}
            >
                <OptionChip
                    role="button"
                    label={classLabel}
                    accessibilityLabel={`Class: ${classLabel}`}
                    isSelected={filter.classId !== null}
                    onPress={() => setIsChoosingClass(true)}
                />
                <OptionChip
                    role="checkbox"
                    label="Withdrawn"
                    isSelected={filter.isWithdrawn}
                    onPress={() => onChange({ ...filter, isWithdrawn: !filter.isWithdrawn })}
                />
                <AppText variant="caption" color={colors.navy} aria-live="polite">
                    {formatCount(matchCount, 'student')}
                </AppText>
            </FilterBar>
            {isChoosingClass && (
                <ChooserDialog
                    title="Class"
                    choices={[ALL_CLASSES, ...classes.map(toClassChoice)]}
                    selectedValue={filter.classId}
                    onChoose={(classId) => onChange({ ...filter, classId: classId || null })}
                    onClose={() => setIsChoosingClass(false)}
                />
            )}
        </>
    );
}
