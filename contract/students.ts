import { z } from 'zod';
import { custodyRestrictionSchema } from './custody';
import { defineEndpoint } from './endpoint';
import {
    createTextSchema,
    emptySchema,
    idSchema,
    nameSchema,
    relationSchema,
    timestampSchema,
} from './fields';
import { personDetailsSchema, personSchema } from './people';
import { photoChangeSchema } from './photos';

export const defaultModeSchema = z.enum(['guardian', 'bus', 'cab']);
export type DefaultMode = z.infer<typeof defaultModeSchema>;

export const studentSchema = z.object({
    id: idSchema,
    schoolId: idSchema,
    name: z.string(),
    classId: idSchema.nullable(),
    /** Empty for a student with no class. */
    classLabel: z.string(),
    /** Null follows the class's team. */
    teamId: idSchema.nullable(),
    photoUrl: z.string().nullable(),
    platformStudentId: z.string().nullable(),
    routeId: idSchema.nullable(),
    defaultMode: defaultModeSchema,
    withdrawnAt: timestampSchema.nullable(),
    guardianNames: z.array(z.string()),
    hasCustodyRestriction: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

export const guardianLinkSchema = z.object({
    studentId: idSchema,
    guardianId: idSchema,
    relation: relationSchema,
    primary: z.boolean(),
});
export type GuardianLink = z.infer<typeof guardianLinkSchema>;

export const newGuardianSchema = guardianLinkSchema.extend(personDetailsSchema.shape);
export type NewGuardian = z.infer<typeof newGuardianSchema>;

const linkedGuardianSchema = personSchema
    .pick({ name: true, email: true, phone: true, photoUrl: true, hasJoined: true })
    .extend({
        ...guardianLinkSchema.shape,
        relation: z.string(),
        access: z.enum(['collects', 'view_only', 'barred', 'deactivated']),
    });
export type LinkedGuardian = z.infer<typeof linkedGuardianSchema>;

const studentRecordSchema = studentSchema.extend({
    /** The student's own team, or else their class's. */
    teamName: z.string().nullable(),
    routeName: z.string().nullable(),
    guardians: z.array(linkedGuardianSchema),
    /** Enrolled students who share a guardian with this one. */
    siblings: z.array(
        studentSchema.pick({ id: true, name: true, classLabel: true, photoUrl: true }),
    ),
    /** Those in force, then the lifted ones. */
    restrictions: z.array(custodyRestrictionSchema),
});
export type StudentRecord = z.infer<typeof studentRecordSchema>;

const studentKeySchema = z.object({ studentId: idSchema });

export const studentFormSchema = studentKeySchema.extend({
    name: nameSchema,
    classId: idSchema.nullable(),
    teamId: idSchema.nullable(),
    platformStudentId: createTextSchema(255).nullable(),
    defaultMode: defaultModeSchema,
    photoId: photoChangeSchema,
});
export type StudentForm = z.infer<typeof studentFormSchema>;

export const studentEndpoints = {
    /** Every student of the school, withdrawn ones included. */
    listStudents: defineEndpoint({
        method: 'GET',
        path: '/students',
        access: ['admin'],
        input: emptySchema,
        output: z.array(studentSchema),
    }),
    getStudent: defineEndpoint({
        method: 'GET',
        path: '/students/:studentId',
        access: ['admin'],
        input: studentKeySchema,
        output: studentRecordSchema,
    }),
    /** Creates the student if `studentId`, which the device makes, is new. */
    saveStudent: defineEndpoint({
        method: 'PUT',
        path: '/students/:studentId',
        access: ['admin'],
        input: studentFormSchema,
        output: studentSchema,
    }),
    setStudentPhoto: defineEndpoint({
        method: 'PUT',
        path: '/students/:studentId/photo',
        access: ['admin'],
        input: studentKeySchema.extend({ photoId: idSchema }),
        output: z.void(),
    }),
    /** Takes the student off the roster. A pickup that already has history today stays. */
    withdrawStudent: defineEndpoint({
        method: 'PUT',
        path: '/students/:studentId/withdrawal',
        access: ['admin'],
        input: studentKeySchema,
        output: z.void(),
    }),
    restoreStudent: defineEndpoint({
        method: 'DELETE',
        path: '/students/:studentId/withdrawal',
        access: ['admin'],
        input: studentKeySchema,
        output: z.void(),
    }),
    /** Adds a person under `guardianId`, which the device makes, and links them. */
    addGuardian: defineEndpoint({
        method: 'POST',
        path: '/students/:studentId/guardians',
        access: ['admin'],
        input: newGuardianSchema,
        output: z.void(),
    }),
    /** Links an existing guardian, or edits the link. A student has at most one primary guardian. */
    linkGuardian: defineEndpoint({
        method: 'PUT',
        path: '/students/:studentId/guardians/:guardianId',
        access: ['admin'],
        input: guardianLinkSchema,
        output: z.void(),
    }),
    unlinkGuardian: defineEndpoint({
        method: 'DELETE',
        path: '/students/:studentId/guardians/:guardianId',
        access: ['admin'],
        input: studentKeySchema.extend({ guardianId: idSchema }),
        output: z.void(),
    }),
};
