import sharp from 'sharp';
import { expect } from 'vitest';
import { photoEndpoints } from '../../../contract/photos';
import { addClassroom } from '../../support/attendance-scenarios';
import { approveFetcher, arrangeFetcher, assignBus } from '../../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    listAttempts,
    releaseCard,
    releaseFamily,
    verifyHolder,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

test('a valid code verifies the child, and is logged', async ({ server, school }) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);

    await verifyHolder(staff, guardian);

    expect(await school.getPickup(student)).toMatchObject({ status: 'verified' });
    expect(await listAttempts(school)).toEqual([{ pickupId, method: 'pin', refusal: null }]);
});

test('before the bell a valid code shows the card and moves nobody', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);

    const card = await verifyHolder(teacher, guardian);

    expect(card.wards).toMatchObject([{ studentName: 'Maya Okafor', refusal: null }]);
    expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
});

test('a step-parent approved for one sibling never has the other on their card', async ({
    server,
    school,
}) => {
    const family = await addAwaitingStudent(server, school);
    await addAwaitingSibling(school, family);
    const fetcherId = await approveFetcher(family.guardian, [family.student], {
        relation: 'Stepmother',
    });
    await arrangeFetcher(family.guardian, [family.student], fetcherId);

    const card = await verifyHolder(family.staff, family.guardian, { fetcherId });

    expect(card.wards.map(({ studentName }) => studentName)).toEqual(['Maya Okafor']);
});

test("a fetcher's pass covers only the children of the guardian who issued it", async ({
    school,
}) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const leosFather = await school.addPerson('guardian', { name: 'Daniel Adeyemi' });
    const leo = await school.addStudent({ name: 'Leo Adeyemi', guardians: [guardian, leosFather] });
    const fetcherId = await approveFetcher(guardian, [student, leo]);
    await arrangeFetcher(guardian, [student, leo], fetcherId);

    const card = await verifyHolder(teacher, leosFather, { fetcherId });

    expect(card.wards.map(({ studentName }) => studentName)).toEqual(['Leo Adeyemi']);
});

test('the card says when a guardian comes for a child planned for the bus', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await assignBus(school, student);

    const card = await verifyHolder(staff, guardian);

    expect(card.wards).toMatchObject([
        { hasOtherPlan: true, pickup: { collectorName: 'Route 7' } },
    ]);
});

test('releasing to a guardian takes the child off the bus plan', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await assignBus(school, student);

    await releaseFamily(staff, guardian);

    expect(await school.getPickup(student)).toMatchObject({ mode: 'guardian', routeId: null });
});

test('a collector is new only until their first release', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    const firstCard = await releaseFamily(family.staff, family.guardian);
    await addAwaitingSibling(school, family);

    const secondCard = await verifyHolder(family.staff, family.guardian);

    expect([firstCard.holder.isNew, secondCard.holder.isNew]).toEqual([true, false]);
});

test("the card warns when the fetcher's photo changed today", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const image = await sharp({
        create: { width: 64, height: 64, channels: 3, background: 'teal' },
    })
        .jpeg()
        .toBuffer();
    const { photoId } = await guardian.call(photoEndpoints.uploadPhoto, {}, image);
    const fetcherId = await approveFetcher(guardian, [student], { photoId });
    await arrangeFetcher(guardian, [student], fetcherId);

    const { holder } = await verifyHolder(teacher, guardian, { fetcherId });

    expect(holder).toMatchObject({ photoUrl: `/photos/${photoId}`, hasNewPhoto: true });
});

test('a sibling who has already left is listed with the reason', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    const { staff, guardian, pickupId } = family;
    await addAwaitingSibling(school, family);
    await releaseCard(staff, await verifyHolder(staff, guardian), { pickupIds: [pickupId] });

    const card = await verifyHolder(staff, guardian);

    expect(card.wards).toMatchObject([
        { studentName: 'Leo Okafor', refusal: null },
        { studentName: 'Maya Okafor', refusal: { reason: 'already_released' } },
    ]);
});
