import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ApiError } from '../../contract/errors';
import {
    MAX_ROSTER_BYTES,
    rosterImportEndpoints,
    type RosterImport,
    type RosterPreview,
} from '../../contract/roster-import';
import { schoolEndpoints } from '../../contract/school';
import { schoolPlatformEndpoints } from '../../contract/school-platform';
import type { MenuScreenName } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';
import { buildRosterImport } from './support/sample-records';

jest.mock('expo-document-picker');

async function launchScreen(name: MenuScreenName, phone = createPhone()) {
    await phone.launch('admin');
    act(() => openScreen(name));
    await advanceTime();
    return phone;
}

function createPhoneWithImport(
    counts: Partial<RosterPreview['counts']>,
    status?: RosterImport['status'],
) {
    const phone = createPhone();
    const rosterImport = buildRosterImport(counts, status);
    phone.api.handle(rosterImportEndpoints.getRosterImport, () => ({ rosterImport }));
    phone.api.handle(rosterImportEndpoints.applyRosterImport, () => {});
    phone.api.handle(rosterImportEndpoints.updateImportOptions, () => {});
    return phone;
}

function pickFile(size: number) {
    const file = new File(Paths.cache, 'roster.csv');
    file.create({ overwrite: true });
    jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri: file.uri, name: 'roster.csv', size, lastModified: 0 }],
    });
}

test('skipping the last open steps completes the checklist', async () => {
    await launchScreen('SetupChecklist');

    await pressButton('None to add yet');
    await pressButton('We have no buses');

    expect(await screen.findByText('Ready for dismissal')).toBeOnTheScreen();
});

test('a cut-off is saved as it is typed on a phone', async () => {
    const phone = await launchScreen('SchoolDetails');

    await fillField('Change cut-off (optional)', '1:30 pm');
    await pressButton('Save');

    expect(phone.state.school.changeCutoffTime).toBe('13:30');
});

test('a half day is not saved without its time', async () => {
    const phone = await launchScreen('Calendar');
    await pressButton(/February 25/);

    await pressButton('Half day', 'radio');
    await pressButton('Save');

    expect(screen.getByText('Enter the time at which school ends.')).toBeOnTheScreen();
    expect(phone.api.getInputs(schoolEndpoints.saveCalendarPeriod)).toEqual([]);
});

test('a picked file is uploaded under its name', async () => {
    const phone = await launchScreen('RosterImport');
    phone.api.handle(rosterImportEndpoints.uploadRoster, () => {});
    pickFile(100);

    await pressButton('Upload a file');

    expect(phone.api.getInputs(rosterImportEndpoints.uploadRoster)).toEqual([
        { fileName: 'roster.csv' },
    ]);
});

test('an oversized file is refused before it is uploaded', async () => {
    await launchScreen('RosterImport');
    pickFile(MAX_ROSTER_BYTES + 1);

    await pressButton('Upload a file');

    expect(screen.getByText(/The limit is 20 MB/)).toBeOnTheScreen();
});

test('a mass withdrawal is sent only after its own confirmation', async () => {
    const phone = await launchScreen(
        'RosterImport',
        createPhoneWithImport({ withdrawnStudents: 80 }),
    );

    await pressButton('Apply import');
    await pressButton('Remove and apply');

    expect(phone.api.getInputs(rosterImportEndpoints.applyRosterImport)).toMatchObject([
        { isMassWithdrawalConfirmed: true },
    ]);
});

test('an import with rejected rows does not claim full success', async () => {
    await launchScreen(
        'RosterImport',
        createPhoneWithImport({ addedStudents: 298, rejectedRows: 2 }, 'applied'),
    );

    expect(screen.getByText('Roster partly imported')).toBeOnTheScreen();
});

test('a rejected row is listed with its cause', async () => {
    const phone = await launchScreen('RosterImport', createPhoneWithImport({ rejectedRows: 1 }));
    phone.api.handle(rosterImportEndpoints.listPreviewEntries, () => [
        { title: 'Row 11', detail: 'The student has no name.' },
    ]);

    await pressButton('See rejected rows');

    expect(await screen.findByText('The student has no name.')).toBeOnTheScreen();
});

test('giving a field to a column takes it from the column that had it', async () => {
    const phone = await launchScreen('RosterColumns', createPhoneWithImport({}));

    await pressButton('Kind: Not imported');
    fireEvent.press(within(screen.getByLabelText('Kind')).getByText('Student: full name'));
    await pressButton('Update the preview');

    expect(phone.api.getInputs(rosterImportEndpoints.updateImportOptions)).toMatchObject([
        { columnFields: [null, 'studentName'] },
    ]);
});

test('a failed connection test shows the cause', async () => {
    const phone = await launchScreen('PlatformConnection');
    phone.api.handle(schoolPlatformEndpoints.savePlatformConnection, () => {});
    phone.api.handle(schoolPlatformEndpoints.testPlatformConnection, () => {
        throw new ApiError('upstream_failed', 'The platform refused the token.');
    });
    await pressButton('Fixed token', 'radio');
    await fillField('Platform address', 'https://platform.test');
    await fillField('Token', 'abc');

    await pressButton('Save and test');

    expect(await screen.findByText('The platform refused the token.')).toBeOnTheScreen();
});
