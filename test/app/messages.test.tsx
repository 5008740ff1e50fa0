import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { messageEndpoints, sendMessageEvent, type NewMessage } from '../../contract/messages';
import { noticeEndpoints } from '../../contract/notices';
import { signOut } from '../../src/services/sessionLifecycle';
import { clearOutbox, useOutboxStore } from '../../src/state/outboxStore';
import { buildDialUrl } from '../../src/utils/dialUrl';
import { registerMessageHandlers } from '../stand-ins/api/messages';
import { registerNotificationHandlers } from '../stand-ins/api/notifications';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';
import { buildNotice } from './support/sample-records';

beforeEach(clearOutbox);

async function openTeacherThread() {
    await pressButton(/Messages/, 'tab');
    await pressButton('New message');
    await pressButton(/Teacher of Maya Okafor/);
    await screen.findByLabelText('Message');
    await advanceTime();
}

async function launchConversation() {
    const phone = createPhone();
    const { guardian, staff } = phone.state.people;
    const storeMessage = registerMessageHandlers(phone.api);
    const storeOwnMessage = (input: unknown) => storeMessage(guardian.user, input as NewMessage);
    const handleSend = jest.fn(storeOwnMessage);
    phone.socket.handleClientEvent(sendMessageEvent.name, handleSend);
    await phone.launch('guardian');
    await openTeacherThread();

    return {
        phone,
        storeReply: (body: string) => storeMessage(staff.user, { messageId: randomUUID(), body }),
        loseNextAcknowledgement: () =>
            handleSend.mockImplementationOnce((input) => {
                storeOwnMessage(input);
                throw new Error('Acknowledgement timeout');
            }),
    };
}

describe('a conversation', () => {
    test('sends a quick reply in one tap', async () => {
        await launchConversation();

        await pressButton('Send: Running 10 minutes late');

        expect(screen.getByTestId('message')).toHaveTextContent(/Running 10 minutes late.*Sent/);
    });

    test('keeps a failed send visible', async () => {
        const { phone } = await launchConversation();
        await phone.setOnline(false);

        await fillField('Message', 'Stuck in traffic');
        await pressButton('Send');

        expect(screen.getByTestId('message')).toHaveTextContent(/Stuck in traffic.*Not sent/);
    });

    test('sends again after a lost acknowledgement without doubling', async () => {
        const { phone, loseNextAcknowledgement } = await launchConversation();
        loseNextAcknowledgement();
        await pressButton('Send: On my way');

        await pressButton('Send again');
        await phone.setOnline(true);

        expect(screen.getByTestId('message')).toHaveTextContent(/On my way.*· Sent/);
    });

    test('drops the failed copy of a message that a reconnect shows to have arrived', async () => {
        const { phone, loseNextAcknowledgement } = await launchConversation();
        loseNextAcknowledgement();
        await pressButton('Send: On my way');

        await phone.setOnline(true);

        expect(screen.getByTestId('message')).toHaveTextContent(/On my way.*· Sent/);
    });

    test('says by how much a message is too long, and does not send it', async () => {
        await launchConversation();

        await fillField('Message', 'a'.repeat(1002));

        expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    test('keeps a draft when it is closed', async () => {
        await launchConversation();
        await fillField('Message', 'Maya has a dentist');

        await pressButton('Back');
        await openTeacherThread();

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('Maya has a dentist');
    });

    test('leaves no unsent text on the device after sign-out', async () => {
        const { phone } = await launchConversation();
        await phone.setOnline(false);
        await pressButton('Send: On my way');
        await fillField('Message', 'Maya has a dentist');

        await act(signOut);

        expect(useOutboxStore.getState()).toEqual(useOutboxStore.getInitialState());
    });

    test('marks a reply as read while it is open', async () => {
        const { phone, storeReply } = await launchConversation();
        const reply = storeReply('See you soon');

        await act(async () => phone.socket.emitFromServer('message:new', reply));
        await advanceTime();

        expect(phone.api.getInputs(messageEndpoints.markThreadRead)).toEqual([
            { threadId: reply.threadId, throughSequence: reply.sequence },
        ]);
    });

    test('shows no banner for a reply while it is open', async () => {
        const { phone, storeReply } = await launchConversation();
        const storeNotification = registerNotificationHandlers(phone.api);
        const notification = storeNotification({
            kind: 'message',
            subjectId: storeReply('See you soon').threadId,
        });

        await act(async () => phone.socket.emitFromServer('notification:new', notification));
        await advanceTime();

        expect(phone.devices.push.banners).toEqual([]);
    });

    test('asks before it dials the office in place of the teacher', async () => {
        await launchConversation();

        await pressButton('Call School office');
        await pressButton('Call the office');

        expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550100');
    });
});

describe('after a restart with no signal', () => {
    async function restartOffline() {
        const { phone } = await launchConversation();
        await pressButton('Send: On my way');
        await phone.launch();
        await advanceTime();
        await phone.setOnline(false);
        await phone.launch();
        return phone;
    }

    test('a conversation opens from the list, with its last message', async () => {
        await restartOffline();

        await pressButton(/Messages/, 'tab');
        await pressButton(/About Maya Okafor/);

        expect(screen.getByTestId('message')).toHaveTextContent(/On my way/);
        expect(screen.getByText(/Earlier messages load when/)).toBeOnTheScreen();
    });

    test('a message to the teacher is kept, and can be sent once the signal returns', async () => {
        const phone = await restartOffline();
        await pressButton(/^Maya Okafor/);
        await pressButton('Message teacher');
        await pressButton('Send: Thank you');

        await phone.setOnline(true);
        await pressButton('Send again');

        expect(screen.getAllByTestId('message')[0]).toHaveTextContent(/Thank you.*· Sent/);
    });
});

describe('a dial URL', () => {
    test.each([
        ['(202) 555-0142', 'tel:2025550142'],
        ['(+44) 07700 900123', 'tel:+447700900123'],
        ['+44 (0)20 7946 0958', 'tel:+442079460958'],
        ['+39 06 1234 5678', 'tel:+390612345678'],
        ['030/1234567', 'tel:0301234567'],
        ['202.555.0142 ext. 12', 'tel:2025550142,12'],
        ['Mobile: 202 555 0142 (after 3)', 'tel:2025550142'],
        ['202-555-0142 / 202-555-0199', 'tel:2025550142'],
        ['\u202a+1 202\u2011555\u20110142\u202c', 'tel:+12025550142'],
        ['٠٥٠١٢٣٤٥٦٧', 'tel:0501234567'],
        ['＋８１ ９０－１２３４－５６７８', 'tel:+819012345678'],
        ['090ー1234ー5678', 'tel:09012345678'],
    ])('of %s is %s', (phone, expectedUrl) => {
        expect(buildDialUrl(phone)).toBe(expectedUrl);
    });

    test('never carries anything but a number and an extension', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (prefix, suffix) => {
                expect(buildDialUrl(`${prefix}5550142${suffix}`)).toMatch(/^tel:\+?\d+(,\d+)?$/);
            }),
        );
    });
});

describe('a notice', () => {
    const notice = buildNotice();

    test('is sent again under the same id after a lost reply', async () => {
        const phone = createPhone();
        phone.api.handle(noticeEndpoints.listAudienceOptions, () => [
            { audience: 'class' as const, id: randomUUID(), name: '2 Maple', description: null },
        ]);
        phone.api.handle(noticeEndpoints.listSentNotices, () => []);
        phone.api.handle(noticeEndpoints.sendNotice, () => notice);
        phone.api.handle(noticeEndpoints.getSentNotice, () => ({
            ...notice,
            unreadRecipients: [],
        }));
        const restoreEndpoint = phone.api.fail(noticeEndpoints.sendNotice, 'lost_reply');
        await phone.launch('staff');
        await pressButton('Alert parents');
        await pressButton('Class: Choose');
        await pressButton('2 Maple');
        await fillField('Notice', notice.body);
        await pressButton('Send notice');
        restoreEndpoint();

        await pressButton('Send notice');

        const [firstInput, secondInput] = phone.api.getInputs(noticeEndpoints.sendNotice);
        expect(secondInput).toEqual(firstInput);
        expect(await screen.findByText('Read by 2 of 2')).toBeOnTheScreen();
    });

    test("opens from the guardian's feed", async () => {
        const phone = createPhone();
        phone.api.handle(noticeEndpoints.getReceivedNotice, () => notice);
        registerNotificationHandlers(phone.api)({
            kind: 'notice',
            subjectId: notice.id,
            body: notice.body,
        });
        await phone.launch('guardian');
        await pressButton(/Alerts/, 'tab');

        await pressButton(/Garden gate/);

        expect(await screen.findByText(/From Sam Whitfield/)).toBeOnTheScreen();
    });
});
