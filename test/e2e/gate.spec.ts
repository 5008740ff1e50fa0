import { readFile } from 'node:fs/promises';
import { plansEndpoints } from '../../contract/plans';
import { addDays } from '../../contract/school-time';
import { approveFetcher, arrangePicker } from '../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    getOutcome,
    getWrongPin,
    issuePass,
    listAttempts,
    listReleases,
    restrictPerson,
    verifyPin,
} from '../support/gate-scenarios';
import { TEST_DATE } from '../support/test-clock';
import { arrangeOneTimePicker, getWardCard, openWard, pressRow } from './pages/family';
import {
    enterPin,
    freezeQrRotation,
    getPassQr,
    pressRelease,
    revealPin,
    showPass,
} from './pages/gate';
import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('One-time picker release', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const guardianPage = await openApp(guardian);
    await openWard(guardianPage, student.name);
    await arrangeOneTimePicker(guardianPage, 'Ana Ruiz', 'Neighbour');
    const pin = await revealPin(guardianPage);
    const gatePage = await openApp(staff, { path: '/verify' });

    await enterPin(gatePage, pin);
    await expect(getVisibleText(gatePage, 'Ana Ruiz')).toBeVisible();
    await expect(gatePage.getByRole('checkbox', { name: student.name })).toBeChecked();
    await pressRelease(gatePage);

    await expect(getVisibleText(gatePage, 'Maya Okafor left with Ana Ruiz.')).toBeVisible();
    expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
});

test('PIN lockout', async ({ server, school, openApp }) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    const { pin } = await issuePass(guardian);
    const page = await openApp(staff, { path: '/verify' });

    await enterPin(page, getWrongPin(pin));
    await expect(page.getByRole('dialog', { name: 'Who are they here for?' })).toBeVisible();
    await pressRow(page, student.name);
    for (let missCount = 1; missCount < 5; missCount++) await enterPin(page, getWrongPin(pin));

    await expect(getVisibleText(page, 'PIN locked')).toBeVisible();
    const miss = { pickupId, method: 'pin', refusal: 'wrong_pin' };
    expect(await listAttempts(school)).toEqual(Array(5).fill(miss));
    await enterPin(page, pin);
    expect((await listAttempts(school)).at(-1)).toEqual({ ...miss, refusal: 'locked' });
});

test('Expired QR', async ({ server, school, camera, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await showPass(camera, await openApp(guardian, { path: '/pass' }));
    server.clock.advanceSeconds(61);

    const gatePage = await openApp(staff, { path: '/verify', permissions: ['camera'] });

    await expect(getVisibleText(gatePage, 'Code expired')).toBeVisible();
    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test('Wrong date', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const { pin } = await issuePass(guardian, {
        fetcherId: await arrangePicker(guardian, [student]),
    });
    server.clock.setTime('15:05', addDays(TEST_DATE, 1));
    const page = await openApp(staff, { path: '/verify' });

    await enterPin(page, pin);

    await expect(getVisibleText(page, 'This code is for Wed, Feb 3.')).toBeVisible();
    expect(await listAttempts(school)).toMatchObject([{ refusal: 'another_day' }]);
});

test('Camera denied', async ({ server, school, openApp }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const { pin } = await issuePass(guardian);

    const page = await openApp(staff, { path: '/verify', permissions: [] });

    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
    await enterPin(page, pin);
    await expect(getButton(page, 'Release')).toBeEnabled();
});

test('Barred parent', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const picker = await issuePass(guardian, {
        fetcherId: await arrangePicker(guardian, [student]),
    });
    const guardianPage = await openApp(guardian, { path: '/pass' });
    const ownPin = await revealPin(guardianPage);
    const gatePage = await openApp(staff, { path: '/verify' });

    await restrictPerson(school, student, guardian);

    await expect(getVisibleText(guardianPage, 'No pass for today')).toBeVisible();
    await enterPin(gatePage, ownPin);
    await expect(getVisibleText(gatePage, 'Grace Okafor may not collect')).toBeVisible();
    await enterPin(gatePage, picker.pin);
    await expect(getVisibleText(gatePage, 'Ana Ruiz may not collect')).toBeVisible();
    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test('Cab pickup', async ({ server, school, camera, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const cab = { name: 'Metro Cabs', relation: 'Car 41', kind: 'cab' } as const;
    const fetcherId = await approveFetcher(guardian, [student], cab);
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [student.id],
        date: TEST_DATE,
        mode: 'cab',
        fetcherId,
    });
    const guardianPage = await openApp(guardian, { path: `/passes/${fetcherId}/${TEST_DATE}` });
    const [sharedImage] = await Promise.all([
        guardianPage.waitForEvent('download'),
        pressButton(guardianPage, 'Share'),
    ]);
    await camera.showImage(await readFile(await sharedImage.path()));

    const gatePage = await openApp(staff, { path: '/verify', permissions: ['camera'] });
    await expect(getVisibleText(gatePage, 'Car 41 · Cab')).toBeVisible();
    await pressRelease(gatePage);

    await pressButton(guardianPage, 'Back');
    await expect(getWardCard(guardianPage, student.name)).toContainText('Released');
    expect(await listReleases(school)).toMatchObject([{ holderId: fetcherId, method: 'qr' }]);
});

test('a pass keeps rotating with no signal', async ({ server, school, camera, openApp }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    freezeQrRotation(server);
    const guardianPage = await openApp(guardian, { path: '/pass', isNewDevice: true });
    const firstQr = await getPassQr(guardianPage).innerHTML();
    await guardianPage.context().setOffline(true);

    await guardianPage.clock.setFixedTime(Date.now() + 20 * 60_000);
    await expect.poll(() => getPassQr(guardianPage).innerHTML()).not.toBe(firstQr);
    await showPass(camera, guardianPage);
    // Last, or a reply still in flight could move the phone's clock by the 20 minutes a second time.
    server.clock.advanceSeconds(20 * 60);

    const gatePage = await openApp(staff, { path: '/verify', permissions: ['camera'] });
    await expect(getButton(gatePage, 'Release')).toBeEnabled();
});

test("a weekly fetcher's passes print eight weeks ahead", async ({ server, school, openApp }) => {
    const { guardian, student } = await addAwaitingStudent(server, school);
    const fetcherId = await approveFetcher(guardian, [student]);
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: student.id,
        weekdays: [2],
        mode: 'fetcher',
        fetcherId,
    });
    const page = await openApp(guardian, {
        path: `/passes/${fetcherId}/2027-02-09`,
        isNewDevice: true,
    });
    // Headless Chromium would end the print at once, and the app would remove the document.
    await page.addInitScript(() => (window.print = () => {}));

    await pressButton(page, 'Print all 8 passes');

    const slips = page.frameLocator('[title="Printed document"]').locator('section:has(svg)');
    await expect(slips).toHaveCount(8);
    await expect(slips.last()).toContainText(/Tuesday, March 30, 2027[^]*PIN \d{3} \d{3}/);
});

test('replacing a lost pass gives a new PIN and ends the old one', async ({
    server,
    school,
    openApp,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const page = await openApp(guardian, { path: '/pass' });
    const oldPin = await revealPin(page);

    await pressButton(page, 'Replace this pass');
    await pressButton(page, 'Replace');

    expect(getOutcome(await verifyPin(staff, await revealPin(page)))).toBe('matched');
    expect(getOutcome(await verifyPin(staff, oldPin))).toBe('revoked');
});

test.describe('Tap budgets', () => {
    test.use({ viewport: VIEWPORTS.small });

    test('show my pass: 1 tap', async ({ server, school, openApp }) => {
        const { guardian } = await addAwaitingStudent(server, school);
        const page = await openApp(guardian);

        await openTab(page, 'My pass');

        await expect(getPassQr(page)).toBeInViewport({ ratio: 1 });
    });

    test('release a family after a scan: 1 tap', async ({ server, school, camera, openApp }) => {
        const family = await addAwaitingStudent(server, school);
        await addAwaitingSibling(school, family);
        freezeQrRotation(server);
        await showPass(camera, await openApp(family.guardian, { path: '/pass' }));
        const page = await openApp(family.staff, { path: '/verify', permissions: ['camera'] });

        await pressButton(page, 'Release both');

        await expect(page.getByRole('img', { name: 'QR scanner' })).toBeInViewport();
        expect(await listReleases(school)).toMatchObject([{ method: 'qr' }, { method: 'qr' }]);
    });
});
