import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalTime } from '../../contract/school-time';
import { useHeaderButtons } from '../../hooks/use-header-buttons';
import { useIdentity } from '../../hooks/use-identity';
import { useServerTime } from '../../hooks/use-server-time';
import { useConnectionStore } from '../../src/state/connectionStore';
import { colors, radii, sizes, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import PullToRefresh from '../ui/PullToRefresh';
import Backdrop from './Backdrop';
import ScrollColumn from './ScrollColumn';
import UserSwitcher from './UserSwitcher';

const CONNECTION_PILLS = {
    live: { label: 'Live', icon: 'access-point', tone: 'success' },
    connecting: { label: 'Connecting', icon: 'sync', tone: 'neutral' },
    offline: { label: 'Offline', icon: 'cloud-off-outline', tone: 'warning' },
} as const;

type Props = { headerAction?: ReactNode; isWide?: boolean; children: ReactNode };

function getGreeting(timeOfDay: string): string {
    if (timeOfDay < '12:00') return 'Good morning';
    return timeOfDay < '18:00' ? 'Good afternoon' : 'Good evening';
}

/** The navy screen on which each role arrives. */
export default function RoleHomeScreen({ headerAction, isWide, children }: Props): ReactNode {
    const { user, school } = useIdentity();
    const connectionStatus = useConnectionStore((state) => state.status);
    const timeOfDay = getLocalTime(new Date(useServerTime(15 * 60_000)), school.timezone);
    useHeaderButtons({
        hasBackButton: false,
        actionWidth: headerAction ? sizes.target : 0,
        isWide,
    });
    return (
        <Backdrop ground="navy">
            <ScrollColumn
                isWide={isWide}
                refreshControl={<PullToRefresh tintColor={colors.gold} />}
            >
                <View style={styles.header}>
                    <UserSwitcher />
                    {headerAction}
                </View>
                <Panel style={styles.nameplate}>
                    <View style={styles.greeting}>
                        <AppText variant="overline" maxFontSizeMultiplier={1.5}>
                            {getGreeting(timeOfDay)}
                        </AppText>
                        <TonePill {...CONNECTION_PILLS[connectionStatus]} />
                    </View>
                    <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
                        {user.name}
                    </AppText>
                </Panel>
                {children}
            </ScrollColumn>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        minHeight: sizes.target,
        marginTop: spacing.xs,
    },
    nameplate: {
        gap: 0,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
        borderRadius: radii.tile,
    },
    greeting: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});
