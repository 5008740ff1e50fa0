import { screen } from '@testing-library/react-native';
import { createPhone } from './support/phone';

test('the offline banner shows while the socket is down', async () => {
    const phone = createPhone();
    await phone.launch('staff');

    await phone.setOnline(false);

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('a reconnect refetches what changed meanwhile', async () => {
    const phone = createPhone();
    await phone.launch('staff');
    await phone.setOnline(false);
    phone.state.school.name = 'Birch Lane School';

    await phone.setOnline(true);

    expect(screen.getByText('Birch Lane School')).toBeOnTheScreen();
});
