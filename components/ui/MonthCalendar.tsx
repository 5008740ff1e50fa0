import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addDays } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-server-time';
import { getFirstWeekday } from '../../src/device/first-weekday';
import { colors, radii, spacing, tones, type Tone } from '../../src/theme';
import AppText from './AppText';
import RoundButton from './RoundButton';
import Touchable from './Touchable';

const ANY_SUNDAY = '2023-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

export type DayMark = { label: string; tone: Tone };

export type MonthCalendarProps = {
    selectedDate?: string | null;
    onSelect: (date: string) => void;
    isDateDisabled?: (date: string) => boolean;
    marksByDate?: Record<string, DayMark>;
};

type HeaderProps = {
    month: { toString: (format: string) => string };
    addMonth: (count: number) => void;
};

// The library's own header and days are English-only and smaller than a thumb.
function MonthHeader({ month, addMonth }: HeaderProps): ReactNode {
    const { formatMonth, formatWeekday } = useFormatters();
    return (
        <>
            <View style={styles.headerRow}>
                <RoundButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => addMonth(-1)}
                />
                <AppText variant="heading" isCentered style={styles.fill} aria-live="polite">
                    {formatMonth(month.toString('yyyy-MM-dd'))}
                </AppText>
                <RoundButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
            </View>
            <View style={styles.headerRow} aria-hidden>
                {WEEKDAY_OFFSETS.map((offset) => (
                    <AppText
                        key={offset}
                        variant="caption"
                        isCentered
                        maxFontSizeMultiplier={1.3}
                        style={styles.fill}
                    >
                        {formatWeekday(addDays(ANY_SUNDAY, getFirstWeekday() + offset))}
                    </AppText>
                ))}
            </View>
        </>
    );
}

export default function MonthCalendar({
    selectedDate,
    onSelect,
    isDateDisabled,
    marksByDate,
}: MonthCalendarProps): ReactNode {
    const today = useToday();
    const { formatLongDate } = useFormatters();

    function renderDay({ date: day }: { date?: DateData }): ReactNode {
        if (!day) return null;
        const date = day.dateString;
        const mark = marksByDate?.[date];
        const isSelected = date === selectedDate;
        const isDisabled = isDateDisabled?.(date);
        return (
            <Touchable
                aria-label={[formatLongDate(date), mark?.label].filter(Boolean).join(', ')}
                disabled={isDisabled}
                onPress={() => onSelect(date)}
                style={[
                    styles.day,
                    mark && { backgroundColor: tones[mark.tone].background },
                    date === today && styles.today,
                    isSelected && styles.selected,
                    isDisabled && styles.disabled,
                ]}
            >
                <AppText
                    variant="strong"
                    maxFontSizeMultiplier={1.5}
                    color={isSelected ? colors.white : mark && tones[mark.tone].foreground}
                >
                    {day.day}
                </AppText>
            </Touchable>
        );
    }

    return (
        <Calendar
            current={selectedDate ?? today}
            firstDay={getFirstWeekday()}
            hideExtraDays
            customHeader={MonthHeader}
            dayComponent={renderDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
        />
    );
}

const styles = StyleSheet.create({
    // Seven 44-point days need more width than a card's padding leaves on a small phone.
    calendar: { marginHorizontal: -spacing.md },
    headerRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
    fill: { flex: 1 },
    day: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    today: { borderWidth: 1.5, borderColor: colors.goldDark },
    selected: { backgroundColor: colors.navy },
    disabled: { opacity: 0.3 },
});
