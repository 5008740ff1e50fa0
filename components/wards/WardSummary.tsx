import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../contract/school-time';
import { joinDetails } from '../../contract/text';
import type { Ward } from '../../contract/wards';
import { useIdentity } from '../../hooks/use-identity';
import { useServerTime } from '../../hooks/use-server-time';
import { spacing } from '../../src/theme';
import { getFormatters } from '../../src/utils/formatting';
import PickupStatusPill from '../pickup/PickupStatusPill';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import PickupFacts from './PickupFacts';

const DATE_CHECK_INTERVAL_MS = 15 * 60_000;

type Props = { ward: Ward; trailing?: ReactNode; children?: ReactNode };

function renderStatus(ward: Ward, isOutdated: boolean): ReactNode {
    if (isOutdated) return <TonePill label="No update today yet" icon="sync" tone="neutral" />;
    if (!ward.pickup)
        return <TonePill label="No school today" icon="calendar-remove" tone="neutral" />;
    if (ward.mayCollect && ward.collectedBy?.isRestricted && ward.pickup.status === 'released') {
        return <TonePill label="Released" icon="shield-alert" tone="danger" />;
    }
    return <PickupStatusPill pickup={ward.pickup} />;
}

/** A ward's photo, status and plan, in the time zone of the ward's own school. */
export default function WardSummary({ ward, trailing, children }: Props): ReactNode {
    const { account, school: actingSchool } = useIdentity();
    const school = account.schools.find(({ id }) => id === ward.schoolId) ?? actingSchool;
    const formatters = getFormatters(school.timezone);
    const now = new Date(useServerTime(DATE_CHECK_INTERVAL_MS));
    // Offline, the cache can hold an earlier day, whose status must not pass for today's.
    const isOutdated = ward.date < getLocalDate(now, school.timezone);
    const pickup = isOutdated ? null : ward.pickup;
    const labels = joinDetails(ward.classLabel, account.schools.length > 1 ? school.name : null);

    return (
        <View style={styles.summary}>
            <View style={styles.header}>
                <Avatar name={ward.name} photoUrl={ward.photoUrl} size={52} />
                <View style={styles.identity}>
                    <AppText variant="heading">{ward.name}</AppText>
                    <WrapRow style={styles.status}>
                        {renderStatus(ward, isOutdated)}
                        <AppText variant="caption">{labels}</AppText>
                    </WrapRow>
                </View>
                {trailing}
            </View>
            {pickup && <PickupFacts ward={ward} formatters={formatters} />}
            {pickup && children}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: spacing.sm },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    identity: { flex: 1, gap: spacing.xs },
    status: { rowGap: spacing.xs },
});
