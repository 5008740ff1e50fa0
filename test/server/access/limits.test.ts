import { expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { profileEndpoints } from '../../../contract/profile';
import { addFamily } from '../../support/family-scenarios';
import { test } from '../fixtures';

test("a guardian's 201st change of plan in ten minutes is refused", async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const changePlan = () =>
        guardian.call(plansEndpoints.giveWalkerConsent, { studentId: maya.id });
    for (let count = 0; count < 200; count++) await changePlan();

    await expect(changePlan()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the 31st change of a profile in an hour is refused', async ({ school }) => {
    const { call, name } = await school.addPerson('guardian');
    const updateProfile = () =>
        call(profileEndpoints.updateProfile, { name, phone: '+1 202 555 0142' });
    for (let count = 0; count < 30; count++) await updateProfile();

    await expect(updateProfile()).rejects.toMatchObject({ code: 'rate_limited' });
});
