import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import SelectField from '../ui/SelectField';

type Props = {
    timezones: string[];
    value: string;
    onChange: (timezone: string | null) => void;
    error?: string;
};

function formatTimezone(timezone: string): string {
    return timezone.replaceAll('_', ' ');
}

/** Offers the device's own zone first, since the office is nearly always in the school's. */
export default function TimezoneField({ timezones, ...fieldProps }: Props): ReactNode {
    const deviceTimezone = getCalendars()[0].timeZone ?? fieldProps.value;
    const choices = [...new Set([deviceTimezone, fieldProps.value, ...timezones])].map((value) => ({
        value,
        title: formatTimezone(value),
        subtitle: value === deviceTimezone ? 'This device' : null,
    }));
    const hint =
        deviceTimezone === fieldProps.value
            ? undefined
            : `This device is set to ${formatTimezone(deviceTimezone)}.`;
    return <SelectField {...fieldProps} label="Time zone" hint={hint} choices={choices} />;
}
