import { useState, type ReactNode } from 'react';
import { parseTimeOfDay } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import type { FieldFrameProps } from './FieldFrame';
import TextField from './TextField';

type Props = FieldFrameProps & {
    value: string | null;
    /** Receives `HH:mm`, null when empty, or the unreadable text for the schema to refuse. */
    onChange: (value: string | null) => void;
};

export default function TimeField({ value, onChange, ...frameProps }: Props): ReactNode {
    const { formatTimeOfDay } = useFormatters();
    const [typedText, setTypedText] = useState<string | null>(null);
    const timeOfDay = parseTimeOfDay(value ?? '');

    function handleChange(text: string): void {
        setTypedText(text);
        onChange(parseTimeOfDay(text) ?? (text.trim() || null));
    }

    return (
        <TextField
            {...frameProps}
            value={typedText ?? (timeOfDay ? formatTimeOfDay(timeOfDay) : (value ?? ''))}
            onChangeText={handleChange}
            onBlur={() => setTypedText(null)}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}
