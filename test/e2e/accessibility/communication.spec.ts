import { messageEndpoints } from '../../../contract/messages';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { clockIn } from '../../support/attendance-scenarios';
import { sendMessage, sendNotice, startThread } from '../../support/communication-scenarios';
import type { TestServer } from '../../support/test-server';
import { getBubble, writeMessage } from '../pages/messages';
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

async function addMessagesAndNotices(server: TestServer, school: SchoolBuilder) {
    const teacher = await school.addPerson('admin', {
        name: 'Wilhelmina Featherstonehaugh-Adeyemi',
    });
    const coTeacher = await school.addPerson('staff', { name: '佐藤 由紀' });
    const guardian = await school.addPerson('guardian', {
        name: 'María Guadalupe Fernández de la Cruz',
    });
    const coGuardian = await school.addPerson('guardian', { name: 'عبد الرحمن الهاشمي' });
    const classId = await school.addClass({ label: '2 Maple', teachers: [teacher, coTeacher] });
    const student = await school.addStudent({
        name: 'Maximiliano Fernández al-Hashimi',
        classId,
        guardians: [guardian, coGuardian],
    });
    await clockIn(school, teacher, [student]);
    const threadId = await startThread(guardian, { student });
    await sendMessage(
        coTeacher,
        threadId,
        'He left his blue coat in the library. It is in his bag now.',
    );
    server.clock.advanceSeconds(300);
    const { sequence } = await sendMessage(
        guardian,
        threadId,
        'Thank you! His grandmother collects him today.',
    );
    await teacher.call(messageEndpoints.markThreadRead, { threadId, throughSequence: sequence });
    await sendMessage(teacher, threadId, 'Got it, thank you');
    await sendMessage(
        coGuardian,
        await startThread(coGuardian, { person: guardian }),
        'سأصل بعد عشر دقائق',
    );
    await sendNotice(teacher, { audience: 'class', classId });
    return { teacher, guardian };
}

test.describe('Accessibility', () => {
    test("a guardian's messages and alerts", async ({ server, school, openApp }) => {
        const { guardian } = await addMessagesAndNotices(server, school);
        const page = await openApp(guardian, {
            path: '/alerts',
            viewport: VIEWPORTS.small,
            permissions: ['notifications'],
        });

        await expect(getButton(page, 'Mark all read')).toBeVisible();
        await auditScreen(page, 'Alerts');
        await getListRow(page, 'School notice').click();
        await expect(getButton(page, 'Call the office')).toBeVisible();
        await auditScreen(page, 'Notice');
        await pressButton(page, 'Back');
        await pressButton(page, 'Mark all read');
        await expect(page.getByRole('img', { name: 'Unread', exact: true })).toHaveCount(0);

        await openTab(page, 'Messages');
        await auditScreen(page, 'Messages');
        await pressButton(page, 'New message');
        await expect(getListRow(page, 'Teacher of')).toBeVisible();
        await auditScreen(page, 'NewMessage');
        await getListRow(page, 'Teacher of').click();
        await expect(getBubble(page, 'Got it')).toBeVisible();
        await auditScreen(page, 'Thread');

        await fillField(page, 'Message', 'A long message. '.repeat(64));
        await auditScreen(page, 'Thread.overLimit');
        await page.context().setOffline(true);
        await expect(getVisibleText(page, /offline/)).toBeVisible();
        await writeMessage(page, 'On my way');
        await expect(getButton(page, 'Send again')).toBeVisible();
        await auditScreen(page, 'Thread.failedSend');
    });

    test("the office's notices and messages", async ({ server, school, openApp }) => {
        const { teacher } = await addMessagesAndNotices(server, school);
        const page = await openApp(teacher, {
            path: '/alert-parents',
            viewport: VIEWPORTS.small,
            permissions: ['notifications'],
        });

        await expect(getVisibleText(page, 'Recently sent')).toBeVisible();
        await auditScreen(page, 'AlertParents');
        await pressButton(page, /^To guardians of 2 Maple/);
        await expect(getVisibleText(page, 'Not read yet')).toBeVisible();
        await auditScreen(page, 'SentNotice');

        await page.setViewportSize(VIEWPORTS.desk);
        await openTab(page, 'Messages');
        await getListRow(page, 'Got it').click();
        await expect(getBubble(page, 'Got it')).toBeVisible();
        await auditScreen(page, 'Thread');
    });
});
