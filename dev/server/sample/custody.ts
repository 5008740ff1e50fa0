import { custodyEndpoints } from '../../../contract/custody';
import { studentEndpoints } from '../../../contract/students';
import type { NewSample } from './types';

/** One restriction of each kind. */
export async function seedCustody({
    school,
    logins,
    awaitingFamilies,
    scheduledFamilies,
}: NewSample): Promise<void> {
    const awaitingStudent = awaitingFamilies.at(1)?.student;
    const scheduledStudent = scheduledFamilies.at(-1)?.student;
    if (!awaitingStudent || !scheduledStudent) throw new Error('The sample has no families');

    await logins.admin.call(custodyEndpoints.addRestriction, {
        studentIds: [awaitingStudent.id],
        kind: 'barred',
        guardianId: null,
        personName: 'Victor Boateng',
        note: 'Court order on file. If he comes, keep the child inside and call the office.',
    });

    const father = await school.addPerson('guardian', {
        name: 'Rafael Santos',
        email: 'rafael.santos@example.org',
    });
    await logins.admin.call(studentEndpoints.linkGuardian, {
        studentId: scheduledStudent.id,
        guardianId: father.id,
        relation: 'Father',
        primary: false,
    });
    await logins.admin.call(custodyEndpoints.addRestriction, {
        studentIds: [scheduledStudent.id],
        kind: 'view_only',
        guardianId: father.id,
        personName: father.name,
        note: 'Weekend contact only, under the parenting order.',
    });
}
