import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, timeOfDaySchema } from './fields';
import { STAFF_ROLES } from './roles';

export const classSchema = z.object({
    id: idSchema,
    label: z.string(),
    /** Null follows the school's dismissal time. */
    dismissalTime: timeOfDaySchema.nullable(),
    teamId: idSchema.nullable(),
    teamName: z.string().nullable(),
    teachers: z.array(z.object({ id: idSchema, name: z.string() })),
    studentCount: z.number(),
});
export type SchoolClass = z.infer<typeof classSchema>;

export const classFormSchema = z.object({
    classId: idSchema,
    label: createTextSchema(120).min(1, 'Enter a name, such as 2 Maple.'),
    teacherIds: z.array(idSchema).max(50, 'Choose at most 50 teachers.'),
    dismissalTime: timeOfDaySchema.nullable(),
});
export type ClassForm = z.infer<typeof classFormSchema>;

export const classEndpoints = {
    listClasses: defineEndpoint({
        method: 'GET',
        path: '/classes',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(classSchema),
    }),
    /** Creates the class if `classId`, which the device makes, is new. */
    saveClass: defineEndpoint({
        method: 'PUT',
        path: '/classes/:classId',
        access: ['admin'],
        input: classFormSchema,
        output: z.void(),
    }),
    /** Its students stay enrolled, with no class. */
    deleteClass: defineEndpoint({
        method: 'DELETE',
        path: '/classes/:classId',
        access: ['admin'],
        input: z.object({ classId: idSchema }),
        output: z.void(),
    }),
};
