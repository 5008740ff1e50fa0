import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdentity } from '../../hooks/use-identity';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import { colors, radii, spacing } from '../../src/theme';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import AppText from '../ui/AppText';
import ChooserDialog from '../ui/ChooserDialog';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** The role and school chips. With several roles or schools, they open a chooser. */
export default function UserSwitcher(): ReactNode {
    const { account, user, school } = useIdentity();
    const [isChoosing, setIsChoosing] = useState(false);
    const canSwitch = account.users.length > 1;
    const chips = (
        <>
            <View style={[styles.chip, styles.roleChip]}>
                <AppText variant="overline" color={colors.navy}>
                    {ROLE_LABELS[user.role]}
                </AppText>
                {canSwitch && <Icon name="swap-horizontal" size={16} />}
            </View>
            <View style={[styles.chip, styles.shrinking]}>
                <AppText
                    variant="caption"
                    color={colors.card}
                    numberOfLines={1}
                    style={styles.shrinking}
                >
                    {school.name}
                </AppText>
            </View>
        </>
    );

    if (!canSwitch) return <View style={styles.chips}>{chips}</View>;
    return (
        <>
            <Touchable
                aria-label={`${ROLE_LABELS[user.role]} ${school.name}. Switch role or school`}
                onPress={() => setIsChoosing(true)}
                style={styles.chips}
            >
                {chips}
            </Touchable>
            {isChoosing && (
                <ChooserDialog
                    title="Switch role or school"
                    choices={account.users.map(({ id, role, schoolId }) => ({
                        value: id,
                        icon: 'account-switch',
                        title: ROLE_LABELS[role],
                        subtitle: account.schools.find((other) => other.id === schoolId)?.name,
                    }))}
                    selectedValue={user.id}
                    onChoose={switchActingUser}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    chips: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 30,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.navyRaised,
    },
    roleChip: { backgroundColor: colors.goldPage },
    shrinking: { flexShrink: 1 },
});
