import { expect } from 'vitest';
import { peopleEndpoints } from '../../../contract/people';
import { profileEndpoints } from '../../../contract/profile';
import { rosterImportEndpoints } from '../../../contract/roster-import';
import type { Person } from '../../../dev/support/school-builder';
import { createPersonalCode, signInByMail } from '../../support/account-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';
import { erasePerson } from './erasure-scenarios';

const ROSTER = [
    'Student ID,Student first name,Student last name,Class,Guardian 1 name,Guardian 1 e-mail,Guardian 2 name,Guardian 2 e-mail',
    '1,Maya,Okafor,2 Maple,Grace Okafor,grace@example.org,Daniel Okafor,daniel@example.org',
].join('\n');

/** Returns the school's guardians afterwards. */
async function importRoster(server: TestServer, admin: Person) {
    await admin.call(
        rosterImportEndpoints.uploadRoster,
        { fileName: 'roster.csv' },
        Buffer.from(ROSTER),
    );
    await server.runSweeps();
    const { rosterImport } = await admin.call(rosterImportEndpoints.getRosterImport);
    await admin.call(rosterImportEndpoints.applyRosterImport, {
        previewId: rosterImport!.previewId,
    });
    return admin.call(peopleEndpoints.listPeople, { role: 'guardian' });
}

test('a roster import does not bring an erased guardian back', async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const grace = (await importRoster(server, admin)).find(({ name }) => name === 'Grace Okafor')!;
    const account = await signInByMail(server, grace.email!);
    await account.redeemInvite(await createPersonalCode(admin, grace));
    const call = account.callAs(grace.id);
    await call(profileEndpoints.updateProfile, { name: 'Grace Adeyemi', phone: '020 7946 0958' });
    await erasePerson(school, { id: grace.id, call });

    expect(await importRoster(server, admin)).toMatchObject([{ name: 'Daniel Okafor' }]);
});
