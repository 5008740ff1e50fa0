import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../contract/school-time';
import { useToday } from '../../hooks/use-server-time';
import { spacing } from '../../src/theme';
import CalendarField from '../ui/CalendarField';
import RoundButton from '../ui/RoundButton';

type Props = { date: string; onChange: (date: string) => void };

/** Chooses today or an earlier date, from a calendar or one day at a time. */
export default function DateStepper({ date, onChange }: Props): ReactNode {
    const today = useToday();
    return (
        <View style={styles.row}>
            <View style={styles.step}>
                <RoundButton
                    icon="arrow-left"
                    label="Day before"
                    onPress={() => onChange(addDays(date, -1))}
                />
            </View>
            <View style={styles.field}>
                <CalendarField
                    label="Date"
                    value={date}
                    onChange={onChange}
                    isDateDisabled={(day) => day > today}
                />
            </View>
            {date < today && (
                <View style={styles.step}>
                    <RoundButton
                        icon="arrow-right"
                        label="Day after"
                        onPress={() => onChange(addDays(date, 1))}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: { flex: 1 },
    step: { paddingBottom: 6 },
});
