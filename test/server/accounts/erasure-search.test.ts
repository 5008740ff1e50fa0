import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { emergenciesEndpoints } from '../../../contract/emergencies';
import { noticeEndpoints } from '../../../contract/notices';
import { paperEndpoints } from '../../../contract/paper';
import { profileEndpoints } from '../../../contract/profile';
import { sql } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import { enqueueMail } from '../../../server/src/mail/queue';
import { addBus } from '../../support/bus-scenarios';
import { approveFetcher, arrangeFetcher, arrangePicker } from '../../support/family-scenarios';
import { raiseEmergency, releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { uploadPhoto } from '../../support/photo-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';
import { addErasureFamily, erasePerson, searchAllTables, sendMessage } from './erasure-scenarios';

test("no table holds an erased guardian's names, address, phone, photos, fetchers or messages", async ({
    school,
}) => {
    const admin = await school.addPerson('admin');
    const { teacher, guardian, coGuardian, maya, addWard } = await addErasureFamily(school, {
        guardian: 'Zelda Quill',
    });
    const phone = '+1 202 555 0987';
    const [ownPhotoId, fetcherPhotoId] = [await uploadPhoto(guardian), await uploadPhoto(guardian)];
    await releaseFamily(teacher, guardian);
    await sendMessage(guardian, { studentId: maya.id }, 'The xylophone is in her bag');
    await sendMessage(guardian, { personId: coGuardian.id }, 'Bring the xylophone');
    await sendMessage(coGuardian, { studentId: maya.id }, 'Zelda Quill collects today');
    await guardian.call(profileEndpoints.updateProfile, {
        name: 'Zelda Marsh',
        phone,
        photoId: ownPhotoId,
    });
    const leo = await addWard('Leo Okafor');
    const fetcherId = await approveFetcher(guardian, [leo], {
        name: 'Yorick Vane',
        photoId: fetcherPhotoId,
    });
    await arrangeFetcher(guardian, [leo], fetcherId);
    await releaseFamily(teacher, guardian, { fetcherId });
    await approveFetcher(guardian, [leo], { fetcherId, name: 'Yorick Dane' });
    const emergency = await raiseEmergency(teacher, await addWard('Ada Okafor'), {
        reason: `Zelda Marsh rang from ${phone}`,
    });
    await guardian.call(emergenciesEndpoints.respondToEmergency, {
        emergencyId: emergency.id,
        response: 'objection',
    });
    await admin.call(paperEndpoints.recordPaperRelease, {
        pickupId: emergency.pickupId,
        collectorName: 'Zelda Marsh',
        collectorRelation: 'Mother',
        staffId: teacher.id,
        time: '08:50',
    });
    const terms = [
        'Zelda',
        'Yorick',
        'xylophone',
        guardian.email,
        phone,
        ownPhotoId,
        fetcherPhotoId,
    ];
    for (const term of terms) expect(await searchAllTables(school, [term]), term).not.toEqual([]);

    await erasePerson(school, guardian);

    expect(await searchAllTables(school, terms)).toEqual([]);
});

test("no table holds an erased teacher's name, address or messages", async ({ school }) => {
    const { teacher, guardian, maya } = await addErasureFamily(school, {
        teacher: 'Quentin Blythe',
    });
    await sendMessage(teacher, { studentId: maya.id, personId: guardian.id }, 'She lost her kazoo');
    await teacher.call(noticeEndpoints.sendNotice, {
        noticeId: randomUUID(),
        audience: 'student',
        studentId: maya.id,
        body: 'Bring a coat. Quentin Blythe',
    });
    await releaseFamily(teacher, guardian);

    await erasePerson(school, teacher);

    expect(await searchAllTables(school, ['Quentin', 'kazoo', teacher.email])).toEqual([]);
});

test('no table holds the name of an erased admin who acted for a family', async ({ school }) => {
    const admin = await school.addPerson('admin', { name: 'Ursula Finch' });
    const { guardian, maya } = await addErasureFamily(school);
    await arrangePicker(admin, [maya], { guardianId: guardian.id });

    await erasePerson(school, admin);

    expect(await searchAllTables(school, ['Ursula'])).toEqual([]);
});

test('no table holds the name of an erased substitute driver', async ({ school }) => {
    const bus = await addBus(school);
    await bus.addRider();
    const driver = await school.addPerson('driver', { name: 'Ignatius Pike' });
    await bus.admin.call(busRouteEndpoints.setSubstitution, {
        routeId: bus.routeId,
        date: TEST_DATE,
        driverId: driver.id,
        vehicle: null,
    });

    await erasePerson(school, driver);

    expect(await searchAllTables(school, ['Ignatius'])).toEqual([]);
});

test('a custody bar is the only row that keeps the name', async ({ school }) => {
    const { guardian, maya } = await addErasureFamily(school, { guardian: 'Barnaby Stroud' });
    await restrictPerson(school, maya, guardian);

    await erasePerson(school, guardian);

    expect(await searchAllTables(school, ['Barnaby'])).toMatchObject([
        { table: 'public.custody_restrictions' },
    ]);
});

test('mail that still waits for the person is deleted from the queue', async ({
    server,
    school,
}) => {
    const guardian = await school.addPerson('guardian');
    const job = await runTransaction(server.context, async (transaction) => {
        await enqueueMail(transaction, { to: guardian.email, subject: 'Hello', text: 'Hello' });
        return transaction.database.queryOne<{ id: string }>(sql`
            UPDATE pgboss.job SET start_after = now() + interval '1 hour' WHERE created_on = now() RETURNING id
        `);
    });

    await erasePerson(school, guardian);

    expect(await searchAllTables(school, [job.id])).toEqual([]);
});
