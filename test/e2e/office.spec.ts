import { randomUUID } from 'node:crypto';
import { studentEndpoints } from '../../contract/students';
import { arrangePicker } from '../support/family-scenarios';
import { addOffice, buildStudentForm, linkGuardian } from '../support/office-scenarios';
import { createImage } from '../support/photo-scenarios';
import { getWardCard, pressRow } from './pages/family';
import {
    addNewGuardian,
    addStudentInNewClass,
    addTeam,
    chooseFiles,
    confirmAction,
    toggleChoices,
} from './pages/office';
import { fillField, getButton, getListRow, getVisibleText, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('Students and guardians', async ({ school, openApp }) => {
    const guardianPage = await openApp(await school.addPerson('guardian'));
    const page = await openApp(await school.addPerson('admin'), { path: '/students' });

    await test.step('a class, a student and a new guardian are entered in one flow', async () => {
        await addStudentInNewClass(page, 'Maya Okafor', '2 Maple');
        await addNewGuardian(page, {
            name: 'Daniel Okafor',
            relation: 'Father',
            email: 'daniel@example.org',
        });
        await expect(getButton(page, 'Invite Daniel Okafor')).toBeVisible();
    });

    await test.step('linking an existing guardian puts a card in their open app', async () => {
        await pressButton(page, 'Add guardian');
        await fillField(page, 'Full name', 'grace');
        await pressRow(page, 'Grace Okafor');
        await page.getByRole('radio', { name: 'Mother' }).click();
        await pressButton(page, 'Link guardian');
        await expect(getWardCard(guardianPage, 'Maya Okafor')).toBeVisible();
    });

    await test.step('a sibling gets the same guardians', async () => {
        await pressButton(page, 'Add sibling');
        await expect(page.getByRole('checkbox', { name: 'Grace Okafor' })).toBeChecked();
        await fillField(page, 'Full name', 'Leo Okafor');
        await pressButton(page, 'Save student');
        await expect(getWardCard(guardianPage, 'Leo Okafor')).toBeVisible();
    });

    await test.step('an unlink removes that card alone', async () => {
        await pressButton(page, 'Unlink Grace Okafor');
        await confirmAction(page, 'Unlink');
        await expect(getWardCard(guardianPage, 'Leo Okafor')).toHaveCount(0);
        await expect(getWardCard(guardianPage, 'Maya Okafor')).toBeVisible();
    });

    await test.step('a withdrawn student can be restored after a reload', async () => {
        await pressButton(page, 'Withdraw student');
        await confirmAction(page, 'Withdraw');
        await expect(getButton(page, 'Restore student')).toBeVisible();
        await page.reload();
        await pressButton(page, 'Restore student');
        await confirmAction(page, 'Restore');
        await expect(getButton(page, 'Withdraw student')).toBeVisible();
    });
});

test('Add sibling ticks a guardian whose link arrives after the form has opened', async ({
    school,
    openApp,
}) => {
    const admin = await school.addPerson('admin');
    const guardian = await school.addPerson('guardian');
    const father = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    const student = await school.addStudent({ guardians: [father] });
    const page = await openApp(admin, { path: `/students/${student.id}` });
    await pressButton(page, 'Add sibling');
    await expect(getButton(page, 'Save student')).toBeVisible();

    await linkGuardian(admin, student, guardian);

    await expect(page.getByRole('checkbox', { name: guardian.name })).toBeChecked();
});

test('Teams', async ({ school, openApp }) => {
    await school.addPerson('staff', { name: 'Nora Castellanos' });
    await school.addClass({ label: '2 Maple' });
    const leadPage = await openApp(await school.addPerson('staff'), { path: '/teams' });
    const page = await openApp(await school.addPerson('admin'), { path: '/teams' });

    await addTeam(page, {
        name: 'Front team',
        gate: 'Front gate',
        leadName: 'Sam Whitfield',
        classLabels: ['2 Maple'],
    });
    await expect(leadPage.getByTestId('team-card')).toContainText('2 Maple');

    await pressButton(leadPage, 'Manage members and gate of Front team');
    await fillField(leadPage, 'Gate', 'Side gate');
    await toggleChoices(leadPage, 'Members', ['Nora Castellanos']);
    await pressButton(leadPage, 'Save team');
    await expect(page.getByTestId('team-card')).toContainText('Side gate');
    await expect(page.getByTestId('team-card')).toContainText(
        'Nora Castellanos and Sam Whitfield (lead)',
    );

    await pressButton(page, 'Delete Front team');
    await confirmAction(page, 'Delete');
    await expect(getVisibleText(leadPage, 'No teams yet')).toBeVisible();
});

test('People', async ({ school, openApp }) => {
    const admin = await school.addPerson('admin');
    const staffPage = await openApp(await school.addPerson('staff'));
    const page = await openApp(admin, { path: '/people', viewport: VIEWPORTS.desk });

    await test.step('the last admin cannot be deactivated', async () => {
        await getListRow(page, admin.name).click();
        await pressButton(page, 'Deactivate');
        await confirmAction(page, 'Deactivate');
        await expect(getVisibleText(page, "Alma Reyes is the school's last admin.")).toBeVisible();
        await pressButton(page, 'Back');
    });

    await test.step('a new person can be invited', async () => {
        await pressButton(page, 'Add person');
        await fillField(page, 'Full name', 'Nora Castellanos');
        await pressButton(page, 'Save person');
        await expect(getButton(page, 'Invite Nora Castellanos')).toBeVisible();
        await pressButton(page, 'Back');
    });

    await test.step("a new role reaches the person's open app", async () => {
        await fillField(page, 'Search by name, e-mail or child', 'whitfield');
        await expect(getListRow(page, admin.name)).toHaveCount(0);
        await getListRow(page, 'Sam Whitfield').click();
        await pressButton(page, 'Change role');
        await pressRow(page, 'Admin Does');
        await confirmAction(page, 'Change');
        await expect(staffPage.getByRole('tab', { name: 'Office' })).toBeVisible();
    });

    await test.step('deactivation closes their open app', async () => {
        await pressButton(page, 'Deactivate');
        await confirmAction(page, 'Deactivate');
        await expect(staffPage.getByRole('tab')).toHaveCount(0);
    });
});

test('Custody', async ({ school, openApp }) => {
    const { admin, coGuardian, maya, leo } = await addOffice(school);
    await arrangePicker(coGuardian, [maya]);
    const guardianPage = await openApp(coGuardian);
    await expect(getWardCard(guardianPage, maya.name)).toContainText('Ana Ruiz');
    const staffPage = await openApp(await school.addPerson('staff'), { path: '/roster' });
    const page = await openApp(admin, { path: `/students/${maya.id}` });

    await test.step('the form shows whom a typed name stops', async () => {
        await pressButton(page, 'Add restriction');
        await fillField(page, 'Full name, as on their ID', 'Mr Daniel Okafor');
        await expect(page.getByTestId('restriction-preview')).toContainText(
            'Guardian of Maya Okafor',
        );
        await expect(page.getByTestId('restriction-preview')).toContainText('Ana Ruiz');
    });

    await test.step("the bar empties the guardian's open app and marks the roster", async () => {
        await toggleChoices(page, 'Applies to', [leo.name]);
        await fillField(page, 'Note for staff', 'Court order on file');
        await pressButton(page, 'Save restriction');
        await expect(guardianPage.getByTestId('ward-card')).toHaveCount(0);
        await expect(staffPage.getByText('Custody alert')).toHaveCount(2);
    });

    await test.step('lifting it brings back the child but not the picker', async () => {
        await pressButton(page, 'Lift restriction on Mr Daniel Okafor');
        await confirmAction(page, 'Lift');
        await expect(getWardCard(guardianPage, maya.name)).toBeVisible();
        await expect(getWardCard(guardianPage, maya.name)).not.toContainText('Ana Ruiz');
        await expect(getWardCard(guardianPage, leo.name)).toHaveCount(0);
    });
});

test('Photos', async ({ server, school, openApp }) => {
    const admin = await school.addPerson('admin');
    const studentId = randomUUID();
    await admin.call(studentEndpoints.saveStudent, buildStudentForm({ studentId }));
    for (const platformStudentId of ['S1', 'S2']) {
        await admin.call(
            studentEndpoints.saveStudent,
            buildStudentForm({ name: `Student ${platformStudentId}`, platformStudentId }),
        );
    }
    const jpeg = await createImage(1200, 1600).jpeg().toBuffer();
    const page = await openApp(admin, { path: `/students/${studentId}/edit` });

    await test.step('an unusable file is refused with its cause', async () => {
        const refusals = [
            [
                { name: 'huge.jpg', buffer: Buffer.concat([jpeg], 40 * 1024 * 1024) },
                'The limit is 25 MB',
            ],
            [
                { name: 'letter.txt', buffer: Buffer.from('Dear parents') },
                'This file is not a photo',
            ],
            [
                { name: 'wide.jpg', buffer: await createImage(30_000, 100).jpeg().toBuffer() },
                '10,000 pixels a side',
            ],
        ] as const;
        for (const [file, message] of refusals) {
            await chooseFiles(page, 'Choose photo', [file]);
            await expect(getVisibleText(page, message)).toBeVisible();
        }
    });

    await test.step('a chosen photo is saved with the student', async () => {
        await chooseFiles(page, 'Choose photo', [{ name: 'ada.jpg', buffer: jpeg }]);
        await expect(getButton(page, 'Remove photo')).toBeVisible();
        await pressButton(page, 'Save student');
        await expect(getButton(page, 'Save student')).toHaveCount(0);
        await page.goto(`${server.url}/students`);
        await expect(getListRow(page, 'Ada Okafor').locator('img')).toHaveJSProperty(
            'naturalHeight',
            640,
        );
    });

    await test.step('a bulk upload resumes after a lost request and names the files left out', async () => {
        await pressButton(page, 'Upload photos');
        await chooseFiles(page, 'Choose files', [
            { name: 'S2.jpg', buffer: Buffer.from('Dear parents') },
            { name: 's1.JPG', buffer: jpeg },
            { name: 'S9.jpg', buffer: jpeg },
        ]);
        await page.route('**/api/photos', (route) => route.abort(), { times: 1 });
        await pressButton(page, 'Upload 2 photos');
        await pressButton(page, 'Continue');
        await expect(getListRow(page, 'S2.jpg')).toContainText('This file is not a photo');
        await expect(getListRow(page, 'S9.jpg')).toContainText('No student has this ID');
        await expect(getVisibleText(page, '1 of 2 saved')).toBeVisible();
        await page.goBack();
        await expect(getListRow(page, 'Student S1').locator('img')).toBeVisible();
    });
});
