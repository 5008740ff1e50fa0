import type { RosterRow } from '../../contract/attendance';
import { joinDetails } from '../../contract/text';
import { formatPlan } from '../../src/utils/pickupLabels';
import type { Column } from '../ui/DataList';
import ClockInButton from './ClockInButton';
import RosterMarks from './RosterMarks';
import RosterStudent from './RosterStudent';

export const ROSTER_COLUMNS: Column<RosterRow>[] = [
    { title: 'Student', flex: 4.4, renderCell: (row) => <RosterStudent row={row} /> },
    { title: 'Class', flex: 2, renderCell: (row) => row.classLabel },
    { title: 'Team', flex: 2, renderCell: (row) => row.teamName },
    {
        title: 'Plan',
        flex: 3,
        renderCell: (row) => joinDetails(row.clubName, formatPlan(row)),
    },
    { title: 'Status', flex: 3.6, renderCell: (row) => <RosterMarks row={row} /> },
    { title: 'Action', flex: 2.2, renderCell: (row) => <ClockInButton row={row} /> },
];
