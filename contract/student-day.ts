import { z } from 'zod';
import { custodyWarningSchema } from './custody';
import { defineEndpoint } from './endpoint';
import { idSchema } from './fields';
import { pickupEventSchema } from './pickups';
import { STAFF_ROLES } from './roles';

const adultSchema = z.object({
    /** A guardian's or a fetcher's id. */
    id: idSchema,
    name: z.string(),
    relation: z.string(),
    photoUrl: z.string().nullable(),
});

/** What the student's roster row does not hold. */
const studentDaySchema = z.object({
    studentName: z.string(),
    custodyWarnings: z.array(custodyWarningSchema),
    /** Everyone who may take the child today. */
    collectors: z.array(adultSchema),
    guardians: z.array(adultSchema.extend({ phone: z.string().nullable() })),
    events: z.array(pickupEventSchema),
});
export type StudentDay = z.infer<typeof studentDaySchema>;

export const studentDayEndpoints = {
    getStudentDay: defineEndpoint({
        method: 'GET',
        path: '/students/:studentId/day',
        access: STAFF_ROLES,
        input: z.object({ studentId: idSchema }),
        output: studentDaySchema,
    }),
};
