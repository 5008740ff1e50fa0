import { randomUUID } from 'node:crypto';
import { studentEndpoints } from '../../../contract/students';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { approveFetcher } from '../../support/family-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { buildStudentForm } from '../../support/office-scenarios';
import { createImage } from '../../support/photo-scenarios';
import { chooseFiles } from '../pages/office';
import {
    fillField,
    getButton,
    getListRow,
    getVisibleText,
    openTab,
    pressButton,
} from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Okafor';

async function addRecords(school: SchoolBuilder) {
    const admin = await school.addPerson('admin');
    const lead = await school.addPerson('staff', { name: 'Nguyễn Thị Thanh Hương' });
    const mother = await school.addPerson('guardian', {
        name: 'Anneliese Wolfeschlegelsteinhausen',
    });
    const father = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    const teamId = await school.addTeam({ members: [lead, admin], lead });
    await school.addTeam({
        members: [],
        name: 'Garden team',
        gate: 'Garden gate on Old Orchard Lane',
    });
    const classId = await school.addClass({ label: '2 Maple', teachers: [lead], teamId });
    await school.addClass({ label: '10 Cedar', dismissalTime: '15:30' });
    const student = await school.addStudent({
        name: LONG_NAME,
        classId,
        guardians: [mother, father],
    });
    await school.addStudent({ name: 'Leo Okafor', classId, guardians: [mother] });
    await school.addStudent({
        name: 'ليلى حداد',
        classId,
        guardians: [await school.addPerson('guardian', { name: 'Omar Haddad' })],
    });
    await admin.call(
        studentEndpoints.saveStudent,
        buildStudentForm({ name: '佐藤 花', platformStudentId: '10482' }),
    );
    await admin.call(studentEndpoints.addGuardian, {
        studentId: student.id,
        guardianId: randomUUID(),
        name: 'Ирина Петрова',
        email: 'irina@example.org',
        phone: null,
        relation: 'Grandmother',
        primary: false,
    });
    await approveFetcher(mother, [student]);
    await restrictPerson(school, student, father, 'view_only');
    return { admin, lead, mother };
}

test.describe('Accessibility', () => {
    test('student screens', async ({ school, openApp }) => {
        const { admin, mother } = await addRecords(school);
        const page = await openApp(admin, { path: '/students', viewport: VIEWPORTS.small });

        async function auditForm({
            buttonName,
            screenName,
        }: {
            buttonName: string;
            screenName: string;
        }) {
            await pressButton(page, buttonName);
            await expect(getButton(page, 'Save student')).toBeVisible();
            await auditScreen(page, screenName);
            await pressButton(page, 'Back');
        }

        await expect(getListRow(page, LONG_NAME)).toBeVisible();
        await auditScreen(page, 'Students');
        await auditForm({ buttonName: 'Add student', screenName: 'AddStudent' });

        await pressButton(page, 'Upload photos');
        await auditScreen(page, 'StudentPhotos');
        const buffer = await createImage().jpeg().toBuffer();
        await chooseFiles(
            page,
            'Choose files',
            ['10482.jpg', 'IMG_2041.jpg'].map((name) => ({ name, buffer })),
        );
        await pressButton(page, 'Upload 1 photo');
        await expect(getVisibleText(page, '1 of 1 saved')).toBeVisible();
        await auditScreen(page, 'StudentPhotos.uploaded');
        await pressButton(page, 'Back');

        await getListRow(page, LONG_NAME).click();
        await auditScreen(page, 'Student');
        await auditForm({ buttonName: 'Edit student', screenName: 'EditStudent' });
        await auditForm({ buttonName: 'Add sibling', screenName: 'AddSibling' });

        await pressButton(page, `Edit link to ${mother.name}`);
        await auditScreen(page, 'Student.link');
        await pressButton(page, 'Cancel');

        await pressButton(page, 'Add guardian');
        await fillField(page, 'Full name', 'Omar');
        await expect(getVisibleText(page, 'Omar Haddad')).toBeVisible();
        await auditScreen(page, 'AddGuardian');
        await pressButton(page, 'Back');
        await pressButton(page, 'Discard');

        await pressButton(page, 'Add restriction');
        await page.getByRole('radio', { name: mother.name }).click();
        await auditScreen(page, 'AddRestriction');
    });

    test('people, class and team screens', async ({ server, school, openApp }) => {
        const { admin, lead } = await addRecords(school);
        const page = await openApp(admin, { path: '/people', viewport: VIEWPORTS.small });

        await expect(getListRow(page, 'Daniel Okafor')).toBeVisible();
        await auditScreen(page, 'People');
        await pressButton(page, 'Add person');
        await auditScreen(page, 'AddPerson');
        await pressButton(page, 'Back');
        await getListRow(page, 'Daniel Okafor').click();
        await auditScreen(page, 'Person');
        await pressButton(page, 'Edit person');
        await auditScreen(page, 'EditPerson');

        await page.goto(`${server.url}/classes`);
        await expect(getListRow(page, '2 Maple')).toBeVisible();
        await auditScreen(page, 'Classes');
        await getListRow(page, '2 Maple').click();
        await auditScreen(page, 'Classes.edit');

        await page.goto(`${server.url}/teams`);
        await expect(getButton(page, 'Edit Front team')).toBeVisible();
        await auditScreen(page, 'Teams');
        await pressButton(page, 'Edit Front team');
        await auditScreen(page, 'TeamForm');

        const leadPage = await openApp(lead, { path: '/teams', viewport: VIEWPORTS.small });
        await pressButton(leadPage, 'Manage members and gate of Front team');
        await auditScreen(leadPage, 'Teams.staffing');
    });

    test("the office's records at desk width", async ({ school, openApp }) => {
        const { admin } = await addRecords(school);
        const page = await openApp(admin, { path: '/students', viewport: VIEWPORTS.desk });

        await expect(getListRow(page, LONG_NAME)).toBeVisible();
        await auditScreen(page, 'Students');
        await getListRow(page, LONG_NAME).click();
        await auditScreen(page, 'Student');
        for (const screenName of ['People', 'Classes']) {
            await openTab(page, screenName);
            await auditScreen(page, screenName);
        }
    });
});
