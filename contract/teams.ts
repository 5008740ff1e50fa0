import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, nameSchema } from './fields';
import { STAFF_ROLES } from './roles';

export const teamSchema = z.object({
    id: idSchema,
    schoolId: idSchema,
    name: z.string(),
    gate: z.string(),
    memberIds: z.array(idSchema),
    leadId: idSchema.nullable(),
    members: z.array(z.object({ id: idSchema, name: z.string() })),
    classes: z.array(z.object({ id: idSchema, label: z.string() })),
    /** Students assigned singly, whatever their class's team. */
    students: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type Team = z.infer<typeof teamSchema>;

export const teamStaffingSchema = z.object({
    teamId: idSchema,
    gate: createTextSchema(60).min(1, 'Enter a gate, such as Front gate.'),
    /** The lead is a member whether or not they are listed. */
    memberIds: z.array(idSchema).max(300, 'Choose at most 300 members.'),
});
export type TeamStaffing = z.infer<typeof teamStaffingSchema>;

export const teamFormSchema = teamStaffingSchema.extend({
    name: nameSchema,
    leadId: idSchema.nullable(),
    classIds: z.array(idSchema).max(1000, 'Choose at most 1,000 classes.'),
    studentIds: z.array(idSchema).max(2000, 'Choose at most 2,000 students.'),
});
export type TeamForm = z.infer<typeof teamFormSchema>;

export const teamEndpoints = {
    listTeams: defineEndpoint({
        method: 'GET',
        path: '/teams',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(teamSchema),
    }),
    /** Creates the team if `teamId` is new. Its classes and students leave any other team. */
    saveTeam: defineEndpoint({
        method: 'PUT',
        path: '/teams/:teamId',
        access: ['admin'],
        input: teamFormSchema,
        output: z.void(),
    }),
    /** Sets the members and the gate. For the team's lead, or an admin. */
    updateStaffing: defineEndpoint({
        method: 'PUT',
        path: '/teams/:teamId/staffing',
        access: STAFF_ROLES,
        input: teamStaffingSchema,
        output: z.void(),
    }),
    deleteTeam: defineEndpoint({
        method: 'DELETE',
        path: '/teams/:teamId',
        access: ['admin'],
        input: z.object({ teamId: idSchema }),
        output: z.void(),
    }),
};
