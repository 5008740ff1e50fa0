import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { classEndpoints } from '../../contract/classes';
import { custodyEndpoints } from '../../contract/custody';
import { peopleEndpoints } from '../../contract/people';
import { studentEndpoints } from '../../contract/students';
import { teamEndpoints } from '../../contract/teams';
import { openScreen } from '../../src/navigation/navigate';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

// The picker is a native screen, which Jest cannot open.
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));

async function launchOffice(
    screenName: 'Students' | 'Classes' | 'People' | 'Teams',
    role: 'admin' | 'staff' = 'admin',
    phone = createPhone(),
) {
    await phone.launch(role);
    act(() => openScreen(screenName));
    await advanceTime();
    return phone;
}

async function launchStudent() {
    const phone = await launchOffice('Students');
    await pressButton(/Maya Okafor/);
    return phone;
}

test('a search narrows the students', async () => {
    await launchOffice('Students');

    await fillField('Search by student, guardian or ID', 'leo');

    expect(screen.getByText('Leo Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('saving a new student again after a lost reply sends the same id', async () => {
    const { api } = await launchOffice('Students');
    api.handle(studentEndpoints.saveStudent, jest.fn());
    api.fail(studentEndpoints.saveStudent, 'lost_reply');
    await pressButton('Add student');
    await fillField('Full name', 'Ada Okafor');

    await pressButton('Save student');
    await pressButton('Save student');

    const [firstInput, secondInput] = api.getInputs(studentEndpoints.saveStudent);
    expect(secondInput).toMatchObject({ name: 'Ada Okafor', studentId: firstInput!.studentId });
});

test('a denied camera says what to do', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
        granted: false,
    } as ImagePicker.CameraPermissionResponse);
    await launchStudent();
    await pressButton('Edit student');

    await pressButton('Take photo');

    expect(screen.getByText(/Allow the camera/)).toBeOnTheScreen();
});

test('a 40 MB photo is refused on the device', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
        canceled: false,
        assets: [
            { uri: 'file:///cache/huge.jpg', width: 9000, height: 6000, fileSize: 40_000_000 },
        ],
    });
    await launchStudent();
    await pressButton('Edit student');

    await pressButton('Choose photo');

    expect(screen.getByText(/The limit is 25 MB/)).toBeOnTheScreen();
});

test('the bulk upload counts the students without a photo', async () => {
    await launchOffice('Students');

    await pressButton('Upload photos');

    expect(screen.getByLabelText('Without: 2')).toBeOnTheScreen();
});

test("a new sibling starts with the family's guardians", async () => {
    await launchStudent();

    await pressButton('Add sibling');

    expect(screen.getByRole('checkbox', { name: /Grace Okafor/ })).toBeChecked();
});

test('a second guardian is not the primary one by default', async () => {
    const { api } = await launchStudent();
    api.handle(studentEndpoints.addGuardian, () => {});
    await pressButton('Add guardian');
    await fillField('Full name', 'Daniel Okafor');
    await pressButton('Father', 'radio');

    await pressButton('Link guardian');

    expect(api.getInputs(studentEndpoints.addGuardian)).toMatchObject([
        { name: 'Daniel Okafor', relation: 'Father', primary: false },
    ]);
});

test('a linked guardian can be marked as may see, may not collect', async () => {
    const { api, state } = await launchStudent();
    api.handle(custodyEndpoints.previewRestriction, () => []);
    api.handle(custodyEndpoints.addRestriction, () => {});
    await pressButton('Add restriction');
    await pressButton('Grace Okafor', 'radio');
    await pressButton('May see, may not collect', 'radio');

    await pressButton('Save restriction');

    expect(api.getInputs(custodyEndpoints.addRestriction)).toMatchObject([
        { kind: 'view_only', guardianId: state.people.guardian.user.id },
    ]);
});

test("a class's time is read as it is typed", async () => {
    const { api } = await launchOffice('Classes');
    api.handle(classEndpoints.saveClass, () => {});
    await pressButton(/2 Maple/);
    await fillField('Own dismissal time', '2:45 pm');

    await pressButton('Save class');

    expect(api.getInputs(classEndpoints.saveClass)).toMatchObject([{ dismissalTime: '14:45' }]);
});

test('a new person needs a name', async () => {
    await launchOffice('People');
    await pressButton('Add person');

    await pressButton('Save person');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a mistyped e-mail address is shown beside its field', async () => {
    await launchOffice('People');
    await pressButton(/Dev Kapoor/);
    await pressButton('Edit person');
    await fillField('E-mail', 'dev@');

    await pressButton('Save person');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('a cancelled deactivation sends nothing', async () => {
    const { api } = await launchOffice('People');
    api.handle(peopleEndpoints.deactivatePerson, () => {});
    await pressButton(/Dev Kapoor/);
    await pressButton('Deactivate');

    await pressButton('Cancel');

    expect(api.getInputs(peopleEndpoints.deactivatePerson)).toEqual([]);
});

test("editing a team's gate keeps its members and classes", async () => {
    const { api, state } = await launchOffice('Teams');
    api.handle(teamEndpoints.saveTeam, () => {});
    await pressButton('Edit Front team');
    await fillField('Gate', 'Side gate');

    await pressButton('Save team');

    expect(api.getInputs(teamEndpoints.saveTeam)).toMatchObject([
        {
            gate: 'Side gate',
            memberIds: [state.people.staff.user.id],
            classIds: [expect.any(String)],
        },
    ]);
});

test('a staff member can manage only the team that they lead', async () => {
    const phone = createPhone();
    const { school, people } = phone.state;
    const emptyTeam = {
        schoolId: school.id,
        gate: 'Gate',
        memberIds: [],
        members: [],
        classes: [],
        students: [],
    };
    phone.api.handle(teamEndpoints.listTeams, () => [
        { ...emptyTeam, id: randomUUID(), name: 'Front team', leadId: people.staff.user.id },
        { ...emptyTeam, id: randomUUID(), name: 'Garden team', leadId: null },
    ]);

    await launchOffice('Teams', 'staff', phone);

    expect(screen.getByLabelText(/^Manage members/)).toHaveAccessibleName(/Front team/);
});

test('Teams offers an admin "Sync from school platform"', async () => {
    await launchOffice('Teams');

    expect(screen.getByRole('button', { name: 'Sync from school platform' })).toBeOnTheScreen();
});
