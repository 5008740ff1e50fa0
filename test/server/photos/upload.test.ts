import sharp from 'sharp';
import { expect } from 'vitest';
import { NOT_A_PHOTO_MESSAGE, photoEndpoints } from '../../../contract/photos';
import { studentEndpoints } from '../../../contract/students';
import type { Person } from '../../../dev/support/school-builder';
import { addOffice, buildStudentForm, getStudentRecord } from '../../support/office-scenarios';
import { canSeePhoto, createImage, uploadPhoto } from '../../support/photo-scenarios';
import { test } from '../fixtures';

async function getStoredMetadata(uploader: Person, upload: Buffer) {
    const photoId = await uploadPhoto(uploader, upload);
    const { bytes } = await uploader.call(photoEndpoints.getPhoto, { photoId });
    return sharp(bytes).metadata();
}

test('a large PNG is stored as a small JPEG', async ({ school }) => {
    const guardian = await school.addPerson('guardian');

    const metadata = await getStoredMetadata(
        guardian,
        await createImage(1600, 1200).png().toBuffer(),
    );

    expect(metadata).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
});

test('location data is stripped', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const upload = await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .jpeg()
        .toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();

    expect((await getStoredMetadata(guardian, upload)).exif).toBeUndefined();
});

test('a photo taken sideways is stored upright', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const upload = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(guardian, upload)).toMatchObject({ width: 48, height: 64 });
});

test('a 40 MB photo is refused with the limit', async ({ school }) => {
    const guardian = await school.addPerson('guardian');

    await expect(uploadPhoto(guardian, Buffer.alloc(40 * 1024 * 1024))).rejects.toMatchObject({
        code: 'too_large',
        message: expect.stringContaining('8 MB'),
    });
});

test('an image of enormous dimensions is refused by its header alone', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const upload = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, 0xc0]));
    upload.writeUInt16BE(60_000, frameHeaderOffset + 5);
    upload.writeUInt16BE(60_000, frameHeaderOffset + 7);

    await expect(uploadPhoto(guardian, upload)).rejects.toMatchObject({
        code: 'too_large',
        message: expect.stringContaining('5,000 pixels'),
    });
});

test.for([
    ['a text file', 'Dear parents'],
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
] as const)('%s is refused as no photo', async ([, content], { school }) => {
    const guardian = await school.addPerson('guardian');

    await expect(uploadPhoto(guardian, Buffer.from(content))).rejects.toThrow(NOT_A_PHOTO_MESSAGE);
});

test('a truncated JPEG is refused as no photo', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const jpeg = await createImage(800, 600).jpeg().toBuffer();

    await expect(uploadPhoto(guardian, jpeg.subarray(0, jpeg.length / 2))).rejects.toThrow(
        NOT_A_PHOTO_MESSAGE,
    );
});

test.for([
    ['guardian', 60],
    ['admin', 61],
] as const)(
    'of 61 uploads by one %s in an hour, %i are accepted',
    async ([role, expectedCount], { school }) => {
        const uploader = await school.addPerson(role);

        const uploads = await Promise.allSettled(
            Array.from({ length: 61 }, () => uploadPhoto(uploader)),
        );

        expect(uploads.filter(({ status }) => status === 'fulfilled')).toHaveLength(expectedCount);
    },
);

test("someone else's upload cannot be attached", async ({ school }) => {
    const { admin, guardian, maya } = await addOffice(school);
    const photoId = await uploadPhoto(guardian);

    await expect(
        admin.call(studentEndpoints.setStudentPhoto, { studentId: maya.id, photoId }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('one photo cannot be attached to two people', async ({ school }) => {
    const { admin, maya, leo } = await addOffice(school);
    const photoId = await uploadPhoto(admin);
    await admin.call(studentEndpoints.setStudentPhoto, { studentId: maya.id, photoId });

    await expect(
        admin.call(studentEndpoints.setStudentPhoto, { studentId: leo.id, photoId }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('a replaced photo is deleted', async ({ school }) => {
    const { admin, maya } = await addOffice(school);
    const firstPhotoId = await uploadPhoto(admin);
    await admin.call(studentEndpoints.setStudentPhoto, {
        studentId: maya.id,
        photoId: firstPhotoId,
    });

    await admin.call(studentEndpoints.setStudentPhoto, {
        studentId: maya.id,
        photoId: await uploadPhoto(admin),
    });

    expect(await canSeePhoto(admin, firstPhotoId)).toBe(false);
});

test('a save without photoId keeps the photo', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const form = buildStudentForm();
    const photoId = await uploadPhoto(admin);
    const student = await admin.call(studentEndpoints.saveStudent, { ...form, photoId });

    await admin.call(studentEndpoints.saveStudent, form);

    expect(await getStudentRecord(admin, student)).toMatchObject({
        photoUrl: `/photos/${photoId}`,
    });
});

test('after a day, only attached photos remain', async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const abandonedPhotoId = await uploadPhoto(admin);
    const photoId = await uploadPhoto(admin);
    await admin.call(studentEndpoints.saveStudent, buildStudentForm({ photoId }));

    server.clock.advanceSeconds(25 * 3600);
    await server.runSweeps();

    expect(await canSeePhoto(admin, abandonedPhotoId)).toBe(false);
    expect(await canSeePhoto(admin, photoId)).toBe(true);
});
