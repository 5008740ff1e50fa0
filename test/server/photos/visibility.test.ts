import { expect } from 'vitest';
import { peopleEndpoints } from '../../../contract/people';
import { photoEndpoints } from '../../../contract/photos';
import { plansEndpoints } from '../../../contract/plans';
import { studentEndpoints } from '../../../contract/students';
import type { BuiltStudent, SchoolBuilder } from '../../../dev/support/school-builder';
import { sql } from '../../../server/src/database/database';
import { approveFetcher, assignBus } from '../../support/family-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { addOffice } from '../../support/office-scenarios';
import { canSeePhoto, uploadPhoto } from '../../support/photo-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

/** Gives a photo to Maya, to her first guardian, and to a fetcher whom that guardian approved. */
async function addFamilyPhotos(school: SchoolBuilder) {
    const office = await addOffice(school);
    const { admin, guardian, maya } = office;
    const photoIds = {
        student: await uploadPhoto(admin),
        guardian: await uploadPhoto(admin),
        fetcher: await uploadPhoto(guardian),
    };
    await admin.call(studentEndpoints.setStudentPhoto, {
        studentId: maya.id,
        photoId: photoIds.student,
    });
    await admin.call(peopleEndpoints.updatePerson, {
        userId: guardian.id,
        name: guardian.name,
        email: null,
        phone: null,
        photoId: photoIds.guardian,
    });
    await approveFetcher(guardian, [maya], { photoId: photoIds.fetcher });

    async function listVisiblePhotos(viewer: typeof admin) {
        const subjects = [];
        for (const [subject, photoId] of Object.entries(photoIds)) {
            if (await canSeePhoto(viewer, photoId)) subjects.push(subject);
        }
        return subjects;
    }
    return { ...office, photoIds, listVisiblePhotos };
}

async function addDriver(school: SchoolBuilder, rider: BuiltStudent) {
    const driver = await school.addPerson('driver');
    await assignBus(school, rider);
    await school.context.database.query(
        sql`UPDATE routes SET driver_id = ${driver.id} WHERE school_id = ${school.id}`,
    );
    return driver;
}

test('a photo needs a session', async ({ server, school }) => {
    const { photoIds } = await addFamilyPhotos(school);

    await expect(
        server.callAsStranger(photoEndpoints.getPhoto, { photoId: photoIds.student }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("the school's staff see every photo", async ({ school }) => {
    const { listVisiblePhotos } = await addFamilyPhotos(school);

    expect(await listVisiblePhotos(await school.addPerson('staff'))).toEqual([
        'student',
        'guardian',
        'fetcher',
    ]);
});

test("another school's admin sees none", async ({ server, school }) => {
    const { listVisiblePhotos } = await addFamilyPhotos(school);
    const otherSchool = await server.addSchool();

    expect(await listVisiblePhotos(await otherSchool.addPerson('admin'))).toEqual([]);
});

test('another family sees none', async ({ school }) => {
    const { listVisiblePhotos } = await addFamilyPhotos(school);
    const otherFamily = await addOffice(school);

    expect(await listVisiblePhotos(otherFamily.guardian)).toEqual([]);
});

test('a guardian who may collect sees the ward, its guardians and its fetchers', async ({
    school,
}) => {
    const { coGuardian, listVisiblePhotos } = await addFamilyPhotos(school);

    expect(await listVisiblePhotos(coGuardian)).toEqual(['student', 'guardian', 'fetcher']);
});

test.for([
    ['view_only', ['student']],
    ['barred', []],
] as const)('a %s guardian sees %j', async ([kind, expected], { school }) => {
    const { coGuardian, maya, leo, listVisiblePhotos } = await addFamilyPhotos(school);

    await restrictPerson(school, maya, coGuardian, kind);
    await restrictPerson(school, leo, coGuardian, kind);

    expect(await listVisiblePhotos(coGuardian)).toEqual(expected);
});

test('a deactivated staff member sees none', async ({ school }) => {
    const { admin, listVisiblePhotos } = await addFamilyPhotos(school);
    const staff = await school.addPerson('staff');

    await admin.call(peopleEndpoints.deactivatePerson, { userId: staff.id });

    expect(await listVisiblePhotos(staff)).toEqual([]);
});

test("a driver sees today's rider and no adult", async ({ school }) => {
    const { maya, listVisiblePhotos } = await addFamilyPhotos(school);

    expect(await listVisiblePhotos(await addDriver(school, maya))).toEqual(['student']);
});

test('a driver does not see a child who goes home another way today', async ({ school }) => {
    const { guardian, maya, listVisiblePhotos } = await addFamilyPhotos(school);
    const driver = await addDriver(school, maya);

    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [maya.id],
        date: TEST_DATE,
        mode: 'guardian',
    });

    expect(await listVisiblePhotos(driver)).toEqual([]);
});
