import { addClassroom } from '../support/attendance-scenarios';
import { addConversation, listFeed, sendMessage } from '../support/communication-scenarios';
import { addAwaitingStudent, releaseFamily } from '../support/gate-scenarios';
import { getBubble, writeMessage } from './pages/messages';
import { observeNotifications } from './pages/notifications';
import { fillField, getListRow, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Messaging', async ({ school, openApp }) => {
    const { guardian, teacher, student } = await addClassroom(school);
    const guardianPage = await openApp(guardian, { path: `/wards/${student.id}` });
    const teacherPage = await openApp(teacher, { path: '/messages' });
    await expect(getVisibleText(teacherPage, 'No conversations yet')).toBeVisible();

    await pressButton(guardianPage, 'Message teacher');
    await pressButton(guardianPage, 'Send: Running 10 minutes late');

    const guardianBubble = getBubble(guardianPage, 'Running 10 minutes late');
    await expect(guardianBubble).toContainText(/9:0\d\sAM · Sent/);
    await expect(teacherPage.getByRole('tab', { name: 'Messages 1' })).toBeVisible();

    await getListRow(teacherPage, 'Running 10 minutes late').click();

    await expect(guardianBubble).toContainText('Read');

    await writeMessage(teacherPage, 'She can wait with me.');

    await expect(getBubble(guardianPage, 'She can wait with me.')).toBeVisible();
    await expect(getBubble(teacherPage, 'She can wait with me.')).toContainText('Read');
});

test('Alert parents', async ({ school, openApp }) => {
    const { guardian, teacher, classId } = await addClassroom(school);
    const otherGuardian = await school.addPerson('guardian', { name: 'Yuki Sato' });
    await school.addStudent({ name: 'Hana Sato', classId, guardians: [otherGuardian] });
    const guardianPage = await openApp(guardian, { path: '/alerts' });
    const teacherPage = await openApp(teacher);

    await pressButton(teacherPage, 'Alert parents');
    await pressButton(teacherPage, 'Class: Choose');
    await pressButton(teacherPage, '2 Maple');
    await fillField(teacherPage, 'Notice', 'We are at the Garden gate today.');
    await pressButton(teacherPage, 'Send notice');

    await expect(getVisibleText(teacherPage, 'Read by 0 of 2')).toBeVisible();

    await getListRow(guardianPage, 'We are at the Garden gate today.').click();

    await expect(getVisibleText(guardianPage, 'From Sam Whitfield')).toBeVisible();
    await expect(getVisibleText(teacherPage, 'Read by 1 of 2')).toBeVisible();
    await expect(getListRow(teacherPage, 'Guardian of')).toContainText(['Yuki Sato']);
    await expect(getListRow(teacherPage, 'Grace Okafor')).toHaveCount(0);
});

test('A release that a disconnected phone misses is mailed, and the feed catches up once', async ({
    server,
    school,
    openApp,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const isFeedDelivered = async () =>
        (await listFeed(guardian)).every(({ delivered }) => delivered);
    const page = await openApp(guardian, { path: '/alerts' });
    await expect.poll(isFeedDelivered).toBe(true);
    const banners = await observeNotifications(page);
    await page.context().setOffline(true);
    await expect(getVisibleText(page, /offline/)).toBeVisible();

    await releaseFamily(staff, guardian);
    server.clock.advanceSeconds(61);
    await server.runSweeps();
    await page.context().setOffline(false);
    await expect.poll(isFeedDelivered).toBe(true);

    const releaseText = expect.stringContaining('Maya Okafor left school');
    expect(server.inbox.mails).toMatchObject([{ to: guardian.email, text: releaseText }]);
    expect(await banners.listBodies()).toEqual([releaseText]);
    await expect(getListRow(page, 'Maya Okafor left school')).toHaveCount(1);
});

test("A tap on a banner for the account's other role opens the conversation as that role", async ({
    school,
    openApp,
}) => {
    const { guardian, teacher, threadId } = await addConversation(school);
    const page = await openApp(await school.addPerson('staff', guardian));
    await expect(getVisibleText(page, 'Live')).toBeVisible();
    const banners = await observeNotifications(page);
    await sendMessage(teacher, threadId, 'See you soon');
    await expect.poll(banners.listBodies).toHaveLength(1);

    await banners.pressLatest();

    await expect(getBubble(page, 'See you soon')).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Alerts');
    await expect(getListRow(page, 'Guardian, Alder Grove School')).toBeVisible();
});

test('Scrolling up a long conversation loads its earlier messages', async ({ school, openApp }) => {
    const { guardian, teacher, threadId, message } = await addConversation(school);
    await Promise.all(Array.from({ length: 45 }, () => sendMessage(teacher, threadId, 'Noted')));
    const page = await openApp(guardian, { path: `/messages/${threadId}` });
    await getBubble(page, 'Noted').first().hover();

    await expect(async () => {
        await page.mouse.wheel(0, -3000);
        await expect(getBubble(page, message.body)).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 30_000, intervals: [100] });
});
