import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../contract/errors';
import { fetchersEndpoints } from '../../contract/fetchers';
import { lateChangesEndpoints } from '../../contract/late-changes';
import { plansEndpoints } from '../../contract/plans';
import { openScreen } from '../../src/navigation/navigate';
import { TEST_DATE } from '../support/test-clock';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

/** Launches as the guardian, opens Maya's Ward Detail and presses `buttonName`. */
async function openFromWard(buttonName: string | RegExp, phone = createPhone()) {
    await phone.launch('guardian');
    await pressButton(/^Maya Okafor/);
    await pressButton(buttonName);
    return phone;
}

async function confirmPicker() {
    await pressButton(/One-time picker/, 'radio');
    await fillField('Full name', 'Ana Ruiz');
    await fillField('Relation', 'Neighbour');
    await pressButton('Confirm pickup');
}

test('confirming with no way home chosen asks for one', async () => {
    await openFromWard('Arrange pickup');

    await pressButton('Confirm pickup');

    expect(screen.getByText('Choose how they will get home.')).toBeOnTheScreen();
});

test('a pickup is arranged for siblings together', async () => {
    const phone = await openFromWard('Arrange pickup');

    await pressButton('Leo Okafor', 'checkbox');
    await pressButton(/I will collect/, 'radio');
    await pressButton('Confirm pickup');

    expect(phone.api.getInputs(plansEndpoints.arrangePickup)).toEqual([
        {
            studentIds: phone.state.students.map(({ id }) => id),
            date: TEST_DATE,
            mode: 'guardian',
            fetcherId: null,
        },
    ]);
});

test('after a release the form says that it is for a later day', async () => {
    const phone = createPhone();
    phone.state.students[0].pickup.status = 'arrived_home';

    await openFromWard('Arrange another day', phone);

    expect(await screen.findByText(/This is for a later day/)).toBeOnTheScreen();
    expect(screen.getByText('Thursday, February 4, 2027')).toBeOnTheScreen();
});

test('a retry after a lost reply names the same picker', async () => {
    const phone = await openFromWard('Arrange pickup');
    phone.api.fail(plansEndpoints.arrangeOneTimePicker, 'lost_reply');
    await confirmPicker();

    await pressButton('Confirm pickup');

    const [firstInput, secondInput] = phone.api.getInputs(plansEndpoints.arrangeOneTimePicker);
    expect(secondInput).toEqual({ ...firstInput, name: 'Ana Ruiz' });
});

test('a refused picker stays in the form', async () => {
    const phone = await openFromWard('Arrange pickup');
    phone.api.fail(
        plansEndpoints.arrangeOneTimePicker,
        new ApiError('conflict', 'Maya has already left.'),
    );

    await confirmPicker();

    expect(screen.getByText('Maya has already left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
});

test('a cab added from Arrange pickup becomes a choice', async () => {
    await openFromWard('Arrange pickup');

    await pressButton('Add a cab');
    await fillField('Driver’s full name', 'Tom Reid');
    await fillField('Company and plate', 'City Cabs');
    await pressButton('Save fetcher');

    expect(await screen.findByRole('radio', { name: /Tom Reid/ })).toHaveTextContent(
        /Cab · City Cabs/,
    );
});

test('a new fetcher is approved for no child until one is chosen', async () => {
    const phone = await openFromWard(/Approved fetchers/);

    await pressButton('Add a fetcher');
    await fillField('Full name', 'Ruth Bello');
    await fillField('Relation', 'Grandmother');
    await pressButton('Save fetcher');

    expect(screen.getByText('Choose at least one child.')).toBeOnTheScreen();
    expect(phone.api.getInputs(fetchersEndpoints.saveFetcher)).toEqual([]);
});

test('one weekly plan is saved for several weekdays', async () => {
    const phone = await openFromWard(/Weekly plan/);
    phone.api.handle(plansEndpoints.setWeeklyPlan, () => ({ pendingStudentIds: [] }));

    await pressButton(/Thursday/);
    await fillField('Club (optional)', 'Chess club');
    await fillField('Club ends at', '4.30 pm');
    await pressButton('Monday', 'checkbox');
    await pressButton('Save');

    expect(phone.api.getInputs(plansEndpoints.setWeeklyPlan)).toMatchObject([
        { weekdays: [4, 1], mode: null, clubName: 'Chess club', clubEndTime: '16:30' },
    ]);
});

test('a reported absence can be taken back from Upcoming pickups', async () => {
    const phone = await openFromWard(/Report an absence/);
    phone.api.handle(plansEndpoints.withdrawAbsence, () => {});
    await pressButton('Report absence');

    await pressButton(/Upcoming pickups/);
    await pressButton('Take back absence, Today');
    await pressButton('Take back');

    expect(phone.api.getInputs(plansEndpoints.withdrawAbsence)).toEqual([
        { studentId: phone.state.students[0].id, date: TEST_DATE },
    ]);
});

test('the office’s arrangement names the guardian who phoned', async () => {
    const phone = createPhone();
    await phone.launch('admin');
    act(() => openScreen('FamilyRequest'));

    await pressButton(/Maya Okafor/);
    await pressButton(/Grace Okafor/, 'radio');
    await pressButton('Arrange pickup');
    await pressButton(/The guardian who phoned/, 'radio');
    await pressButton('Confirm pickup');

    expect(phone.api.getInputs(plansEndpoints.arrangePickup)).toMatchObject([
        { guardianId: phone.state.people.guardian.user.id },
    ]);
});

test('declining a late change asks first', async () => {
    const phone = createPhone();
    const { id: studentId, name: studentName, classLabel, pickup } = phone.state.students[0];
    phone.api.handle(lateChangesEndpoints.listLateChanges, () => [
        {
            id: randomUUID(),
            studentId,
            studentName,
            classLabel,
            studentPhotoUrl: null,
            guardianName: 'Grace Okafor',
            guardianPhone: null,
            currentPlan: pickup,
            requestedPlan: { ...pickup, mode: 'walk' as const },
            requestedAt: pickup.updatedAt,
        },
    ]);
    phone.api.handle(lateChangesEndpoints.decideLateChange, () => {});
    await phone.launch('admin');
    act(() => openScreen('Approvals'));
    await advanceTime();

    await pressButton('Decline the change for Maya Okafor');

    expect(screen.getByText('Decline the change for Maya Okafor?')).toBeOnTheScreen();
    expect(phone.api.getInputs(lateChangesEndpoints.decideLateChange)).toEqual([]);
});
