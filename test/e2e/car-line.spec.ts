import { carLineEndpoints } from '../../contract/car-line';
import { clockIn } from '../support/attendance-scenarios';
import { arrangePicker } from '../support/family-scenarios';
import { addAwaitingStudent, addSecondGate, releaseFamily } from '../support/gate-scenarios';
import { openJoinDialog } from './pages/attendance';
import { enterPin, freezeQrRotation, pressRelease, revealPin, showPass } from './pages/gate';
import { getButton, getListRow, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('Car line', async ({ server, school, openApp }) => {
    const { staff: teacher, guardian } = await addAwaitingStudent(server, school);
    const gateStaff = await addSecondGate(school);
    const firstGuardian = await school.addPerson('guardian', { name: 'Mei Chen' });
    await clockIn(school, teacher, [
        await school.addStudent({ name: 'Wen Chen', guardians: [firstGuardian] }),
    ]);
    await firstGuardian.call(carLineEndpoints.joinCarLine, { gate: 'Garden gate' });
    const guardianPage = await openApp(guardian);
    const gatePage = await openApp(gateStaff, { path: '/car-line' });
    const classroomPage = await openApp(teacher, { path: '/classroom-board' });
    const officePage = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });
    await expect(getVisibleText(classroomPage, 'Called · 0')).toBeVisible();

    await test.step('joining calls the child and releases nobody', async () => {
        await openJoinDialog(guardianPage);
        await guardianPage.getByRole('radio', { name: 'Garden gate' }).click();
        await pressButton(guardianPage, 'Join the line');
        await expect(guardianPage.getByText('1 car ahead at Garden gate')).toBeVisible();
        await expect(gatePage.getByTestId('list-row')).toHaveText([/Mei Chen/, /Grace Okafor/]);
        await expect(getVisibleText(classroomPage, 'Garden gate')).toBeVisible();
        await expect(getButton(officePage, 'Awaiting: 2')).toBeVisible();
    });

    await test.step('the gate sees that the teacher has sent the child', async () => {
        await pressButton(classroomPage, 'Sent: Maya Okafor');
        await expect(getListRow(gatePage, 'Maya Okafor')).toContainText('On the way');
    });

    await test.step('the line moves up when the first car leaves', async () => {
        await releaseFamily(gateStaff, firstGuardian);
        await expect(guardianPage.getByText("You're next at Garden gate")).toBeVisible();
    });

    await test.step('a verified release clears the line and the board', async () => {
        await pressButton(guardianPage, 'Open my pass');
        await pressButton(gatePage, 'Verify Grace Okafor');
        await enterPin(gatePage, await revealPin(guardianPage));
        await pressRelease(gatePage);
        await expect(getButton(officePage, 'Awaiting: 0')).toBeVisible();
        await expect(getVisibleText(classroomPage, 'Left or away · 1')).toBeVisible();
        await pressButton(gatePage, 'Back');
        await expect(gatePage.getByText('No cars at Garden gate')).toBeVisible();
    });
});

test('A scanned pass joins the car line', async ({ server, school, openApp, camera }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    freezeQrRotation(server);
    const guardianPage = await openApp(guardian);
    await openTab(guardianPage, 'My pass');
    await showPass(camera, guardianPage);
    const page = await openApp(staff, { path: '/car-line', permissions: ['camera'] });

    await pressButton(page, 'Scan a pass');

    await expect(page.getByText('Car 1: calling Maya Okafor.')).toBeVisible();
    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test('A change of plan stands out until the teacher has seen it', async ({
    server,
    school,
    openApp,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const page = await openApp(staff, { path: '/classroom-board/projector' });
    await expect(page.getByText('Watch for your name here.')).toBeVisible();

    await arrangePicker(guardian, [student]);

    await expect(page.getByText('New plan, see your teacher: Maya Okafor')).toBeVisible();
    await pressButton(page, 'Exit projector');
    await pressButton(page, 'Seen: new plan of Maya Okafor');
    await expect(page.getByText('Changes of plan')).toHaveCount(0);
});
