import { render, screen } from '@testing-library/react-native';
import AppText from '../../components/ui/AppText';

test('an English line that starts with a right-to-left name is marked left-to-right', () => {
    render(<AppText>ليلى · Guardian</AppText>);

    expect(screen.getByText('\u200eليلى · Guardian')).toBeOnTheScreen();
});

test.each([
    { subject: 'a right-to-left name alone', text: 'ليلى حداد', selectable: false },
    { subject: 'selectable text', text: 'سأصل في Uber', selectable: true },
])('$subject keeps its direction', ({ text, selectable }) => {
    render(<AppText selectable={selectable}>{text}</AppText>);

    expect(screen.getByText(text)).toBeOnTheScreen();
});
