import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatList } from '../../contract/text';
import { useIsOffline } from '../../hooks/use-is-offline';
import { colors, spacing } from '../../src/theme';
import type { BoardSections } from '../../src/utils/classroomCalls';
import Backdrop from '../layout/Backdrop';
import AppText from '../ui/AppText';
import RoundButton from '../ui/RoundButton';
import ProjectorNotice from './ProjectorNotice';
import ProjectorTile from './ProjectorTile';

const MIN_TILE_WIDTH = 230;
const GRID_GAP = spacing.lg;

type Props = {
    classLabel: string;
    sections: BoardSections;
    /** The last refetch failed. The modal covers the toast that would say so. */
    hasFailed: boolean;
    onExit: () => void;
};

/** Fewer tiles get fewer columns, and so larger type. */
function computeTileWidth(gridWidth: number, tileCount: number): number {
    const maxColumnCount = Math.max(
        1,
        Math.floor((gridWidth + GRID_GAP) / (MIN_TILE_WIDTH + GRID_GAP)),
    );
    const columnCount = Math.min(maxColumnCount, Math.max(2, Math.ceil(Math.sqrt(tileCount))));
    return Math.floor((gridWidth - GRID_GAP * (columnCount - 1)) / columnCount);
}

/** The whole class reads this, so it shows only children's names and where they go. */
export default function ProjectorBoard({
    classLabel,
    sections: { changed, called, inRoom },
    hasFailed,
    onExit,
}: Props): ReactNode {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const isOffline = useIsOffline();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const [gridWidth, setGridWidth] = useState(MIN_TILE_WIDTH);
    const tileWidth = computeTileWidth(gridWidth, called.length);
    const changedNames = formatList(changed.map(({ row }) => row.studentName));

    return (
        <Modal
            aria-label={`${classLabel} on the projector`}
            onRequestClose={onExit}
            supportedOrientations={['portrait', 'landscape']}
            statusBarTranslucent
            navigationBarTranslucent
        >
            <Backdrop ground="navy">
                <ScrollView
                    tabIndex={0}
                    style={{
                        marginTop: top,
                        marginRight: right,
                        marginBottom: bottom,
                        marginLeft: left,
                    }}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.header}>
                        <View style={styles.title}>
                            <AppText variant="display" color={colors.white} role="heading">
                                {classLabel}
                            </AppText>
                            <AppText variant="title" color={colors.goldGlow}>
                                {`${called.length} called · ${inRoom.length} not called yet`}
                            </AppText>
                        </View>
                        <RoundButton icon="close" label="Exit projector" onPress={onExit} />
                    </View>
                    {(isOffline || hasFailed) && (
                        <ProjectorNotice
                            tone="danger"
                            icon="cloud-off-outline"
                            text="No connection. This board may be out of date."
                        />
                    )}
                    {changed.length > 0 && (
                        <ProjectorNotice
                            tone="warning"
                            icon="swap-horizontal"
                            text={`New plan, see your teacher: ${changedNames}`}
                        />
                    )}
                    <View
                        style={styles.grid}
                        aria-live="polite"
                        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
                    >
                        {called.map(
                            ({ row, call }) =>
                                call && (
                                    <ProjectorTile
                                        key={row.id}
                                        row={row}
                                        call={call}
                                        width={tileWidth}
                                    />
                                ),
                        )}
                    </View>
                    <AppText
                        variant={called.length > 0 ? 'title' : 'display'}
                        color={colors.goldGlow}
                        isCentered
                    >
                        {called.length > 0
                            ? 'Tap a name once the child has been sent.'
                            : 'Watch for your name here.'}
                    </AppText>
                </ScrollView>
            </Backdrop>
        </Modal>
    );
}

const styles = StyleSheet.create({
    content: { gap: GRID_GAP, padding: spacing.xxl },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    title: { flex: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
