import { ApiError } from '../../../contract/errors';
import { STAFF_ROLES } from '../../../contract/roles';
import type { TeamForm, TeamStaffing } from '../../../contract/teams';
import { requireSchoolRecords, requireSchoolUsers } from '../access/school-records';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
import { lockSchool } from '../people/queries';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { publishStudentChanges } from '../students/rules';
import {
    deleteTeamRow,
    findTeamLead,
    listTeamStudentIds,
    replaceAssignments,
    replaceStaffing,
    upsertTeam,
} from './queries';

async function publishTeamChange(
    transaction: Context,
    schoolId: string,
    studentIds: string[],
): Promise<void> {
    await publishStudentChanges(transaction, schoolId, [...new Set(studentIds)]);
    // Roster filters and gates change even when the team has no students.
    transaction.realtime.invalidate([rooms.forStaff(schoolId)], ['people', 'pickups', 'car_line']);
}

async function saveStaffing(
    transaction: Context,
    schoolId: string,
    staffing: TeamStaffing,
    leadId: string | null,
): Promise<void> {
    const memberIds = leadId ? [...staffing.memberIds, leadId] : staffing.memberIds;
    await requireSchoolUsers(transaction, schoolId, STAFF_ROLES, memberIds);
    await replaceStaffing(transaction, { ...staffing, memberIds });
}

export async function saveTeam(
    transaction: Context,
    { schoolId }: Actor,
    form: TeamForm,
): Promise<void> {
    await lockSchool(transaction, schoolId);
    await requireSchoolUsers(transaction, schoolId, STAFF_ROLES, form.leadId ? [form.leadId] : []);
    await requireSchoolRecords(transaction, schoolId, 'classes', form.classIds);
    await requireSchoolRecords(transaction, schoolId, 'students', form.studentIds);
    requireFound(await upsertTeam(transaction, schoolId, form), 'team');
    await saveStaffing(transaction, schoolId, form, form.leadId);
    const previousStudentIds = await listTeamStudentIds(transaction, schoolId, form.teamId);
    await replaceAssignments(transaction, form);
    const studentIds = await listTeamStudentIds(transaction, schoolId, form.teamId);
    await publishTeamChange(transaction, schoolId, [...previousStudentIds, ...studentIds]);
}

export async function updateStaffing(
    transaction: Context,
    { schoolId, userId, role }: Actor,
    staffing: TeamStaffing,
): Promise<void> {
    await lockSchool(transaction, schoolId);
    const { leadId } = requireFound(
        await findTeamLead(transaction, schoolId, staffing.teamId),
        'team',
    );
    if (role !== 'admin' && leadId !== userId) {
        throw new ApiError('forbidden', "Only this team's lead or the office can change it.");
    }
    await saveStaffing(transaction, schoolId, staffing, leadId);
    const studentIds = await listTeamStudentIds(transaction, schoolId, staffing.teamId);
    await publishTeamChange(transaction, schoolId, studentIds);
}

export async function deleteTeam(
    transaction: Context,
    { schoolId }: Actor,
    teamId: string,
): Promise<void> {
    await lockSchool(transaction, schoolId);
    await requireSchoolRecords(transaction, schoolId, 'teams', [teamId]);
    const studentIds = await listTeamStudentIds(transaction, schoolId, teamId);
    await deleteTeamRow(transaction, teamId);
    await publishTeamChange(transaction, schoolId, studentIds);
}
