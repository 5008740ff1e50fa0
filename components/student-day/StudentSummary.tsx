import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { joinDetails } from '../../contract/text';
import { useFormatters } from '../../hooks/use-formatters';
import { spacing } from '../../src/theme';
import { formatPlan, MODE_APPEARANCES } from '../../src/utils/pickupLabels';
import RosterMarks from '../roster/RosterMarks';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';

const PHOTO_SIZE = 76;

type Props = { row: RosterRow };

export default function StudentSummary({ row }: Props): ReactNode {
    const dismissalTime = useFormatters().formatTime(row.dismissalAt);
    const dismissal = row.clubName
        ? `${row.clubName} until ${dismissalTime}`
        : `Dismissal at ${dismissalTime}`;
    return (
        <>
            <View style={styles.identity}>
                <Avatar name={row.studentName} photoUrl={row.photoUrl} size={PHOTO_SIZE} />
                <View style={styles.text}>
                    {row.classLabel ? <AppText variant="overline">{row.classLabel}</AppText> : null}
                    <AppText
                        variant="title"
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={1.5}
                    >
                        {row.studentName}
                    </AppText>
                </View>
            </View>
            <View aria-live="polite">
                <RosterMarks row={row} />
            </View>
            <ListRow
                icon={MODE_APPEARANCES[row.mode].icon}
                title={formatPlan(row)}
                subtitle={joinDetails(dismissal, row.gate)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    text: { flex: 1, gap: spacing.xs },
});
