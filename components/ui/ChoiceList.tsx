import { useState, type ReactNode } from 'react';
import { colors } from '../../src/theme';
import { createSearchMatcher } from '../../src/utils/search';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';

const MIN_SEARCHABLE_COUNT = 8;
const PAGE_SIZE = 40;

export type Choice<Value extends string = string> = {
    value: Value;
    title: string;
    subtitle?: string | null;
    icon?: IconName;
    leading?: ReactNode;
};

type Props<Value extends string> = {
    choices: Choice<Value>[];
    selectedValues: readonly Value[];
    isMultiple?: boolean;
    onPress: (value: Value) => void;
};

/** A dialog's rows. A long list is searched and paged, so that 1,500 students open at once. */
export default function ChoiceList<Value extends string>({
    choices,
    selectedValues,
    isMultiple,
    onPress,
}: Props<Value>): ReactNode {
    const [searchText, setSearchText] = useState('');
    const [shownCount, setShownCount] = useState(PAGE_SIZE);
    const isMatch = createSearchMatcher(searchText);
    const matches = choices.filter(({ title, subtitle }) => isMatch(`${title} ${subtitle ?? ''}`));

    function renderChoice({ value, ...rowProps }: Choice<Value>): ReactNode {
        const isSelected = selectedValues.includes(value);
        const checkbox = (
            <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />
        );
        const mark = (
            <Icon name={isSelected ? 'check-circle' : 'chevron-right'} color={colors.goldDark} />
        );
        return (
            <ListRow
                key={value}
                {...rowProps}
                role={isMultiple ? 'checkbox' : 'button'}
                aria-checked={isMultiple ? isSelected : undefined}
                trailing={isMultiple ? checkbox : mark}
                onPress={() => onPress(value)}
            />
        );
    }

    return (
        <>
            {choices.length >= MIN_SEARCHABLE_COUNT && (
                <SearchField label="Search" value={searchText} onChange={setSearchText} />
            )}
            {matches.slice(0, shownCount).map(renderChoice)}
            {matches.length > shownCount && (
                <AppButton
                    label={`Show more (${matches.length - shownCount})`}
                    variant="outline"
                    size="compact"
                    onPress={() => setShownCount(shownCount + PAGE_SIZE)}
                />
            )}
            {matches.length === 0 && (
                <AppText isCentered>
                    {searchText
                        ? 'Nothing matches that search.'
                        : 'There is nothing to choose from yet.'}
                </AppText>
            )}
        </>
    );
}
