import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { emergenciesEndpoints } from '../../contract/emergencies';
import { messageEndpoints } from '../../contract/messages';
import { noticeEndpoints } from '../../contract/notices';
import { passesEndpoints } from '../../contract/passes';
import { plansEndpoints } from '../../contract/plans';
import { rosterImportEndpoints } from '../../contract/roster-import';
import { navigationRef, openScreen } from '../../src/navigation/navigate';
import { routeGroups } from '../../src/navigation/routes';
import { setBiometricRequirement } from '../../src/services/sessionLifecycle';
import { addRouteWithRider } from '../support/route-setup';
import { TEST_DATE } from '../support/test-clock';
import { advanceTime, createPhone, fillField, pressButton, type Phone } from './support/phone';
import {
    buildEmergency,
    buildNotice,
    buildRosterImport,
    buildSharedPassDay,
} from './support/sample-records';

type RenderedNode = { type: string; children: (RenderedNode | string)[] | null };

const FALLBACK_TEXT_PATTERN = /^(Loading |Could not load |This screen could not be shown)/;

/** Gives the stand-in one record of each kind. Returns a value for each path parameter. */
async function addSampleRecords({ api, state, callAs }: Phone): Promise<Record<string, string>> {
    const studentId = state.students[0].id;
    const driverId = state.people.driver.user.id;
    const emergency = { ...buildEmergency(state), custodyWarnings: [] };
    const notice = { ...buildNotice(), unreadRecipients: [] };
    const rosterImport = buildRosterImport({ addedStudents: 1 });
    const sharedPasses = { fetcherName: 'Ana Ruiz', days: [buildSharedPassDay()] };
    api.handle(emergenciesEndpoints.getEmergency, () => emergency);
    api.handle(noticeEndpoints.getReceivedNotice, () => notice);
    api.handle(noticeEndpoints.getSentNotice, () => notice);
    api.handle(noticeEndpoints.listSentNotices, () => [notice]);
    api.handle(noticeEndpoints.listAudienceOptions, () => []);
    api.handle(passesEndpoints.listSharedPasses, () => sharedPasses);
    api.handle(plansEndpoints.listPlanChanges, () => []);
    api.handle(rosterImportEndpoints.getRosterImport, () => ({ rosterImport }));
    api.handle(rosterImportEndpoints.listPreviewEntries, () => [
        { title: 'Ada Okafor', detail: '2 Maple' },
    ]);
    const callAsGuardian = callAs('guardian');
    const { threadId } = await callAsGuardian(messageEndpoints.startThread, {
        studentId,
        personId: null,
    });
    await callAsGuardian(messageEndpoints.sendMessage, {
        threadId,
        messageId: randomUUID(),
        body: 'On my way',
    });

    return {
        ...(await addRouteWithRider(callAs('admin'), driverId, studentId)),
        date: TEST_DATE,
        emergencyId: emergency.id,
        fetcherId: randomUUID(),
        kind: 'addedStudents',
        noticeId: notice.id,
        previewId: rosterImport.previewId,
        studentId,
        threadId,
        userId: driverId,
    };
}

function selectPathParams(screenPath: string, valuesByName: Record<string, string>) {
    const names = screenPath.match(/(?<=:)\w+/g) ?? [];
    const missingName = names.find((name) => !valuesByName[name]);
    if (missingName) throw new Error(`addSampleRecords returns no value for :${missingName}`);
    return Object.fromEntries(names.map((name) => [name, valuesByName[name]]));
}

/** A browser draws such text, and a phone does not. */
function listStringsOutsideText({ type, children }: RenderedNode): string[] {
    if (type === 'Text') return [];
    return (children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : listStringsOutsideText(child),
    );
}

function expectLoadedScreen() {
    expect(screen.queryByText(FALLBACK_TEXT_PATTERN)).not.toBeOnTheScreen();
    // A failed query shows a toast even when its component then draws nothing.
    expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
    expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
}

test.each(routeGroups.flatMap(({ screens }) => screens))(
    'the $name screen loads',
    async ({ name, path: screenPath, roles }) => {
        const phone = createPhone();
        const params = selectPathParams(screenPath, await addSampleRecords(phone));
        await phone.launch(roles[0]);

        act(() => openScreen(name, params));
        await advanceTime();
        // The components of the loaded screen make queries of their own.
        await advanceTime();

        expect(navigationRef.getCurrentRoute()?.name).toBe(name);
        expectLoadedScreen();
    },
);

describe('entry screens', () => {
    const ENTRY_SCREENS = [
        {
            fileName: 'join-school.tsx',
            buttonName: 'Join',
            async open(phone: Phone) {
                phone.state.people.guardian.account.users = [];
                await phone.launch('guardian');
            },
        },
        {
            fileName: 'sign-in-code.tsx',
            buttonName: 'Sign in',
            async open(phone: Phone) {
                await phone.launch();
                await fillField('E-mail address', 'guardian@example.org');
                await pressButton('Send me a code');
            },
        },
        {
            fileName: 'sign-in.tsx',
            buttonName: 'Send me a code',
            open: (phone: Phone) => phone.launch(),
        },
        {
            fileName: 'unlock.tsx',
            buttonName: 'Unlock',
            async open(phone: Phone) {
                await phone.launch('guardian');
                await act(() => setBiometricRequirement(true));
                phone.devices.biometrics.result = 'failed';
                await phone.launch();
            },
        },
        {
            fileName: 'your-details.tsx',
            buttonName: 'Continue',
            async open(phone: Phone) {
                phone.state.people.guardian.account.name = null;
                await phone.launch('guardian');
            },
        },
    ];

    test('each file in app/entry has a case', () => {
        const fileNames = readdirSync(path.join(__dirname, '../../app/entry')).sort();

        expect(ENTRY_SCREENS.map(({ fileName }) => fileName)).toEqual(fileNames);
    });

    test.each(ENTRY_SCREENS)('$fileName loads', async ({ buttonName, open }) => {
        await open(createPhone());

        expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
        expectLoadedScreen();
    });
});
