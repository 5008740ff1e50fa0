import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { emergenciesEndpoints } from '../../contract/emergencies';
import { verificationEndpoints } from '../../contract/verification';
import { openScreen } from '../../src/navigation/navigate';
import { navigate } from './support/passes';
import { createPhone, pressButton } from './support/phone';
import { buildEmergency } from './support/sample-records';

describe('an emergency', () => {
    test('the form needs a child', async () => {
        await createPhone().launch('staff');
        await navigate(() => openScreen('RaiseEmergency'));

        await pressButton('Raise and alert guardians');

        expect(screen.getByText('Choose a child.')).toBeOnTheScreen();
    });

    test('the form offers a child who is marked absent', async () => {
        const phone = createPhone();
        Object.assign(phone.state.students[0].pickup, { status: 'cancelled', outcome: 'absent' });
        await phone.launch('staff');
        await navigate(() => openScreen('RaiseEmergency'));

        await pressButton(/^Child/);

        expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
    });

    test('opened with no signal, the form names the child', async () => {
        const phone = createPhone();
        await phone.launch('staff');
        await phone.setOnline(false);

        await navigate(() =>
            openScreen('RaiseEmergency', { studentId: phone.state.students[0].id }),
        );

        expect(screen.getByRole('button', { name: /^Child/ })).toHaveTextContent(/Maya Okafor/);
    });

    test('the form cannot be sent for a child whose name has not loaded', async () => {
        await createPhone().launch('staff');

        await navigate(() => openScreen('RaiseEmergency', { studentId: randomUUID() }));

        expect(screen.getByRole('button', { name: 'Raise and alert guardians' })).toBeDisabled();
    });

    test("the emergency event lists it on the staff's home screen", async () => {
        const phone = createPhone();
        const emergency = buildEmergency(phone.state);
        await phone.launch('staff');
        phone.api.handle(emergenciesEndpoints.listEmergencies, () => [emergency]);

        act(() =>
            phone.socket.emitFromServer('emergency', { ...emergency, emergencyId: emergency.id }),
        );

        expect(await screen.findByText('Named to collect: Joseph Adler')).toBeOnTheScreen();
    });

    test('Verify for that child links to it', async () => {
        const phone = createPhone();
        const { id: emergencyId, studentId, studentName } = buildEmergency(phone.state);
        phone.api.handle(verificationEndpoints.getGateStudent, () => ({
            studentName,
            emergencyId,
            pinLockedAt: null,
            guardians: [],
        }));
        await phone.launch('staff');

        await navigate(() => openScreen('Verify', { studentId }));

        expect(screen.getByRole('button', { name: 'Open emergency pickup' })).toBeOnTheScreen();
    });

    test('Release first asks for an ID check', async () => {
        const phone = createPhone();
        const emergency = buildEmergency(phone.state);
        phone.api.handle(emergenciesEndpoints.getEmergency, () => ({
            ...emergency,
            custodyWarnings: [],
        }));
        await phone.launch('staff');
        await navigate(() => openScreen('Emergency', { emergencyId: emergency.id }));

        await pressButton('Release');

        expect(
            screen.getByText('Release Maya Okafor only if the ID shows Joseph Adler.'),
        ).toBeOnTheScreen();
    });

    test('a guardian confirms on their home screen that they have seen it', async () => {
        const phone = createPhone();
        const emergency = buildEmergency(phone.state);
        phone.api.handle(emergenciesEndpoints.listWardEmergencies, () => [
            { ...emergency, details: emergency, isExcluded: false, seenAt: null, objectedAt: null },
        ]);
        phone.api.handle(emergenciesEndpoints.respondToEmergency, () => {});
        await phone.launch('guardian');

        await pressButton('I have seen this');

        expect(phone.api.getInputs(emergenciesEndpoints.respondToEmergency)).toEqual([
            { emergencyId: emergency.id, response: 'seen' },
        ]);
    });
});
