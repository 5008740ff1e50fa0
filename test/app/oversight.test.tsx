import { act, fireEvent, screen } from '@testing-library/react-native';
import { dayClosingEndpoints } from '../../contract/day-closing';
import { ApiError } from '../../contract/errors';
import { paperEndpoints, type PaperRelease } from '../../contract/paper';
import { recordEndpoints } from '../../contract/record';
import { openScreen } from '../../src/navigation/navigate';
import type { MenuScreenName } from '../../src/navigation/menus';
import { TEST_DATE } from '../support/test-clock';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

async function openAsAdmin(screenName: MenuScreenName, phone = createPhone()) {
    await phone.launch('admin');
    act(() => openScreen(screenName));
    await advanceTime();
}

test('a count opens the names behind it', async () => {
    await openAsAdmin('Office');
    await pressButton('Who is still here');

    await pressButton('Scheduled: 2');

    expect(screen.getByText('Leo Okafor')).toBeOnTheScreen();
});

test('the day cannot be closed while children need an answer', async () => {
    await openAsAdmin('CloseDay');

    expect(screen.getByRole('button', { name: 'Close the day' })).toBeDisabled();
});

test("a row of the day's record opens that child's", async () => {
    await openAsAdmin('PickupRecord');

    await pressButton(/Maya Okafor/);

    expect(await screen.findByText('No hand-over is on record for this day.')).toBeOnTheScreen();
});

test('a search narrows the children who need an answer', async () => {
    await openAsAdmin('CloseDay');

    await fillField('Search name, class or route', 'leo');

    expect(screen.getByTestId('list-row')).toHaveTextContent(/Leo Okafor/);
});

test('the record steps back one day', async () => {
    await openAsAdmin('PickupRecord');

    await pressButton('Day before');

    expect(screen.getByText('Tuesday, February 2, 2027')).toBeOnTheScreen();
});

test('a paper release needs the staff member who made it', async () => {
    await openAsAdmin('PaperSheet');
    await pressButton(/Maya Okafor/);

    await pressButton('Record hand-over');

    expect(screen.getByText('Choose who handed the child over.')).toBeOnTheScreen();
});

test('the paper sheet opens after a restart with no signal', async () => {
    const phone = createPhone();
    await phone.launch('admin');
    await phone.setOnline(false);
    await phone.launch();

    act(() => openScreen('PaperSheet'));

    expect(await screen.findByText(/^Saved copy from/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print today’s sheet' })).toBeEnabled();
});

test.each([
    { answer: 'Record and alert', expectedCount: 1 },
    { answer: 'Cancel', expectedCount: 0 },
])(
    '"$answer" records $expectedCount hand-overs to a barred person',
    async ({ answer, expectedCount }) => {
        const phone = createPhone();
        const releases: PaperRelease[] = [];
        phone.api.handle(paperEndpoints.recordPaperRelease, (release) => {
            if (!release.isRestrictedReleaseConfirmed) {
                throw new ApiError('conflict', 'Restricted', { collectorName: 'Restricted' });
            }
            releases.push(release);
        });
        await openAsAdmin('PaperSheet', phone);
        await pressButton(/Maya Okafor/);
        await fillField('Name', 'Victor Hale');
        await fillField('Relation', 'Father');
        await fillField('Time', '15:02');
        await pressButton(/^Handed over by/);
        await pressButton(/Front gate/);
        await pressButton('Record hand-over');

        await pressButton(answer);

        expect(releases).toHaveLength(expectedCount);
    },
);

test('an earlier day without attendance closes as one with no school', async () => {
    const phone = createPhone();
    const closing = await phone.callAs('admin')(dayClosingEndpoints.getDayClosing, {
        date: TEST_DATE,
    });
    const closeDay = jest.fn();
    phone.api.handle(dayClosingEndpoints.getDayClosing, () => ({
        ...closing,
        hasNoAttendance: true,
    }));
    phone.api.handle(dayClosingEndpoints.closeDay, closeDay);
    await openAsAdmin('CloseDay', phone);

    await pressButton('There was no school');
    await pressButton('Close the day');

    expect(closeDay).toHaveBeenCalledTimes(1);
});

test('the report charts and lists each day', async () => {
    const phone = createPhone();
    const report = {
        date: TEST_DATE,
        handOverCount: 40,
        dismissalMinutes: 18,
        medianWaitMinutes: 6,
        lateCount: 2,
    };
    phone.api.handle(recordEndpoints.listDayReports, () => [report]);
    await openAsAdmin('Reports', phone);

    fireEvent(screen.getByLabelText(/^Length by day/), 'layout', {
        nativeEvent: { layout: { width: 320 } },
    });

    expect(screen.getByText('40 in 18 min · 6 min median wait · 2 late')).toBeOnTheScreen();
});
