import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RosterRow } from '../../contract/attendance';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { openScreen } from '../../src/navigation/navigate';
import AppButton from '../ui/AppButton';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';
import OutcomeDialog, { type OutcomeKind } from './OutcomeDialog';

type Props = { row: RosterRow };

/** What staff do when the child's day does not go to plan. */
export default function StudentExceptions({ row }: Props): ReactNode {
    const { studentId } = row;
    const [dialogKind, setDialogKind] = useState<OutcomeKind | null>(null);
    const buttonProps = { variant: 'outline', size: 'compact', style: styles.button } as const;
    return (
        <Panel>
            <WrapRow>
                <AppButton
                    {...buttonProps}
                    label="Alert parents"
                    onPress={() => openScreen('AlertParents', { studentId })}
                />
                {OPEN_STATUSES.includes(row.status) && (
                    <>
                        <AppButton
                            {...buttonProps}
                            label="Mark absent"
                            onPress={() => setDialogKind('absent')}
                        />
                        <AppButton
                            {...buttonProps}
                            label="Cancel pickup"
                            onPress={() => setDialogKind('other')}
                        />
                        <AppButton
                            {...buttonProps}
                            label="Emergency"
                            accessibilityLabel="Emergency pickup"
                            variant="dangerOutline"
                            onPress={() => openScreen('RaiseEmergency', { studentId })}
                        />
                    </>
                )}
            </WrapRow>
            {dialogKind && (
                <OutcomeDialog kind={dialogKind} row={row} onClose={() => setDialogKind(null)} />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, minWidth: '48%' },
});
