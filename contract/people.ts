import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emailSchema, emptySchema, idSchema, nameSchema, phoneSchema } from './fields';
import { photoChangeSchema } from './photos';
import { roleSchema, STAFF_ROLES } from './roles';

/** A user as the office sees them. */
export const personSchema = z.object({
    id: idSchema,
    role: roleSchema,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    photoUrl: z.string().nullable(),
    active: z.boolean(),
    /** True once they have redeemed an invite. */
    hasJoined: z.boolean(),
    wards: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type SchoolPerson = z.infer<typeof personSchema>;

const staffMemberSchema = personSchema.pick({ id: true, role: true, name: true });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const personDetailsSchema = z.object({
    name: nameSchema,
    email: emailSchema.nullable(),
    phone: phoneSchema.nullable(),
    photoId: photoChangeSchema,
});
export type PersonDetails = z.infer<typeof personDetailsSchema>;

const personKeySchema = z.object({ userId: idSchema });

export const newPersonSchema = personDetailsSchema.extend({ userId: idSchema, role: roleSchema });
export type NewPerson = z.infer<typeof newPersonSchema>;

export const peopleEndpoints = {
    /** Everyone in the school, deactivated people included. */
    listPeople: defineEndpoint({
        method: 'GET',
        path: '/people',
        access: ['admin'],
        input: z.object({ role: roleSchema.optional() }),
        output: z.array(personSchema),
    }),
    /** Active staff and admins, from whom teachers and team members are chosen. */
    listStaff: defineEndpoint({
        method: 'GET',
        path: '/staff',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(staffMemberSchema),
    }),
    getPerson: defineEndpoint({
        method: 'GET',
        path: '/people/:userId',
        access: ['admin'],
        input: personKeySchema,
        output: personSchema,
    }),
    /** `userId` is made on the device. The person has no access until they redeem an invite. */
    addPerson: defineEndpoint({
        method: 'POST',
        path: '/people',
        access: ['admin'],
        input: newPersonSchema,
        output: personSchema,
    }),
    updatePerson: defineEndpoint({
        method: 'PUT',
        path: '/people/:userId',
        access: ['admin'],
        input: personDetailsSchema.extend(personKeySchema.shape),
        output: personSchema,
    }),
    /** Keeps the user between staff and admin. Any other change deactivates it and returns another. */
    changeRole: defineEndpoint({
        method: 'PUT',
        path: '/people/:userId/role',
        access: ['admin'],
        input: personKeySchema.extend({ role: roleSchema }),
        output: personSchema,
    }),
    deactivatePerson: defineEndpoint({
        method: 'PUT',
        path: '/people/:userId/deactivation',
        access: ['admin'],
        input: personKeySchema,
        output: z.void(),
    }),
    /** Restores access and guardian links, but no team, class, plan or pass. */
    reactivatePerson: defineEndpoint({
        method: 'DELETE',
        path: '/people/:userId/deactivation',
        access: ['admin'],
        input: personKeySchema,
        output: z.void(),
    }),
};
