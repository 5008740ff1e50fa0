import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
    dateSchema,
    idSchema,
    nameSchema,
    relationSchema,
    timeOfDaySchema,
    timestampSchema,
} from './fields';
import { pickupSchema } from './pickups';

const paperRowSchema = pickupSchema
    .pick({
        id: true,
        studentId: true,
        date: true,
        status: true,
        outcome: true,
        mode: true,
        collectorName: true,
        emergency: true,
        emergencyReason: true,
        clubName: true,
        dismissalAt: true,
    })
    .extend({
        studentName: z.string(),
        classLabel: z.string().nullable(),
        collectors: z.array(
            z.object({ name: z.string(), relation: z.string(), phone: z.string().nullable() }),
        ),
        /** People whom a custody restriction stops from collecting. */
        restrictedNames: z.array(z.string()),
    });
export type PaperRow = z.infer<typeof paperRowSchema>;

const paperSheetSchema = z.object({ generatedAt: timestampSchema, rows: z.array(paperRowSchema) });
export type PaperSheet = z.infer<typeof paperSheetSchema>;

const teamMemberSchema = z.object({ id: idSchema, name: z.string(), gate: z.string() });
export type PaperTeamMember = z.infer<typeof teamMemberSchema>;

export const paperReleaseSchema = z.object({
    pickupId: idSchema,
    collectorName: nameSchema,
    collectorRelation: relationSchema,
    /** The team member who handed the child over. */
    staffId: z.uuid('Choose who handed the child over.').toLowerCase(),
    time: timeOfDaySchema,
    /** The office's word that the hand-over happened although a custody restriction names the collector. */
    isRestrictedReleaseConfirmed: z.boolean().optional(),
});
export type PaperRelease = z.infer<typeof paperReleaseSchema>;

export const paperEndpoints = {
    /** By class, then by name. */
    getPaperSheet: defineEndpoint({
        method: 'GET',
        path: '/days/:date/paper-sheet',
        access: ['admin'],
        input: z.object({ date: dateSchema }),
        output: paperSheetSchema,
    }),
    /** One row of the sheet, with the staff who could have made the hand-over. */
    getPaperEntry: defineEndpoint({
        method: 'GET',
        path: '/pickups/:pickupId/paper-release',
        access: ['admin'],
        input: z.object({ pickupId: idSchema }),
        output: z.object({ row: paperRowSchema, teamMembers: z.array(teamMemberSchema) }),
    }),
    /**
     * Records a hand-over that has already happened. Guardians get an ordinary notice. A restricted
     * collector is a conflict on `collectorName` until confirmed, and then raises an alert.
     */
    recordPaperRelease: defineEndpoint({
        method: 'POST',
        path: '/pickups/:pickupId/paper-release',
        access: ['admin'],
        input: paperReleaseSchema,
        output: z.void(),
    }),
};
