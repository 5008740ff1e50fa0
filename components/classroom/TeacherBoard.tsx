import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatList } from '../../contract/text';
import { useStatusAnnouncement } from '../../hooks/use-status-announcement';
import { spacing, tones } from '../../src/theme';
import type { BoardSections, BoardStudent } from '../../src/utils/classroomCalls';
import { formatPlan } from '../../src/utils/pickupLabels';
import CustodyPill from '../custody/CustodyPill';
import SplitColumns from '../layout/SplitColumns';
import RosterMarks from '../roster/RosterMarks';
import RosterStudent from '../roster/RosterStudent';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import PlanChangeRow from './PlanChangeRow';
import SentButton from './SentButton';

type Props = { sections: BoardSections };

function renderChanged({ row, unseenChangeAt }: BoardStudent): ReactNode {
    return (
        unseenChangeAt && <PlanChangeRow key={row.id} row={row} planChangedAt={unseenChangeAt} />
    );
}

function renderCalled({ row, call, sentTo, unseenChangeAt }: BoardStudent): ReactNode {
    if (!call) return null;
    return (
        <ListRow
            key={row.id}
            title={row.studentName}
            subtitle={sentTo && `Was sent to ${sentTo}`}
            leading={<Avatar name={row.studentName} photoUrl={row.photoUrl} />}
            trailing={<SentButton row={row} destination={call.destination} />}
        >
            <WrapRow style={styles.marks}>
                <TonePill label={call.destination} icon={call.icon} tone="info" />
                {unseenChangeAt && (
                    <TonePill label="New plan" icon="swap-horizontal" tone="warning" />
                )}
                {row.hasCustodyWarning && <CustodyPill />}
            </WrapRow>
        </ListRow>
    );
}

function renderSent({ row, sentTo }: BoardStudent): ReactNode {
    return (
        <ListRow
            key={row.id}
            title={row.studentName}
            subtitle={`Sent to ${sentTo}`}
            leading={<Avatar name={row.studentName} photoUrl={row.photoUrl} />}
            trailing={<SentButton row={row} destination={null} />}
        />
    );
}

function renderUncalled({ row }: BoardStudent): ReactNode {
    return (
        <RosterStudent key={row.id} row={row} subtitle={formatPlan(row)}>
            <RosterMarks row={row} />
        </RosterStudent>
    );
}

export default function TeacherBoard({
    sections: { changed, called, sent, inRoom, gone },
}: Props): ReactNode {
    const changesPanel = changed.length > 0 && (
        <Panel title={`Changes of plan · ${changed.length}`} style={styles.changes}>
            {changed.map(renderChanged)}
        </Panel>
    );
    // Waiting cars come first, so that a long list of changes never pushes a call off the screen.
    const hasCalls = called.length > 0;
    const calls = called.map(({ row, call }) => `${row.studentName} to ${call?.destination}`);
    useStatusAnnouncement(hasCalls && `Called: ${formatList(calls)}`);
    const changesPill = hasCalls && changed.length > 0 && (
        <TonePill
            label={formatCount(changed.length, 'new plan')}
            icon="swap-horizontal"
            tone="warning"
        />
    );
    const actionPanels = (
        <>
            {!hasCalls && changesPanel}
            <Panel title={`Called · ${called.length}`} accessory={changesPill}>
                {called.map(renderCalled)}
                {called.length === 0 && (
                    <AppText>A child appears here when their car, bus or club is ready.</AppText>
                )}
            </Panel>
            {hasCalls && changesPanel}
        </>
    );
    const otherPanels = (
        <>
            {sent.length > 0 && (
                <Panel title={`On the way · ${sent.length}`}>{sent.map(renderSent)}</Panel>
            )}
            {inRoom.length > 0 && (
                <Panel title={`Not called yet · ${inRoom.length}`}>
                    {inRoom.map(renderUncalled)}
                </Panel>
            )}
            {gone.length > 0 && (
                <Panel title={`Left or away · ${gone.length}`}>{gone.map(renderUncalled)}</Panel>
            )}
        </>
    );
    return <SplitColumns first={actionPanels} second={otherPanels} />;
}

const styles = StyleSheet.create({
    marks: { gap: spacing.xs, maxWidth: '100%' },
    changes: {
        borderWidth: 2,
        borderColor: tones.warning.foreground,
        backgroundColor: tones.warning.background,
    },
});
