import { IANAZone } from 'luxon';

/** The zones whose current IANA name, given first, differs from ICU's. */
const RENAMED_TIMEZONES = [
    ['Africa/Asmara', 'Africa/Asmera'],
    ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
    ['America/Argentina/Catamarca', 'America/Catamarca'],
    ['America/Argentina/Cordoba', 'America/Cordoba'],
    ['America/Argentina/Jujuy', 'America/Jujuy'],
    ['America/Argentina/Mendoza', 'America/Mendoza'],
    ['America/Atikokan', 'America/Coral_Harbour'],
    ['America/Indiana/Indianapolis', 'America/Indianapolis'],
    ['America/Kentucky/Louisville', 'America/Louisville'],
    ['America/Nuuk', 'America/Godthab'],
    ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
    ['Asia/Kathmandu', 'Asia/Katmandu'],
    ['Asia/Kolkata', 'Asia/Calcutta'],
    ['Asia/Yangon', 'Asia/Rangoon'],
    ['Atlantic/Faroe', 'Atlantic/Faeroe'],
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['Pacific/Chuuk', 'Pacific/Truk'],
    ['Pacific/Kanton', 'Pacific/Enderbury'],
    ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/** Each name of `timezone`, the current one first. */
export function listTimezoneNames(timezone: string): string[] {
    return RENAMED_TIMEZONES.find((names) => names.includes(timezone)) ?? [timezone];
}

/** Hermes on iOS throws for a name outside `NSTimeZone.knownTimeZoneNames`, such as Asia/Kolkata. */
export function getSupportedTimezoneName(timezone: string): string {
    return listTimezoneNames(timezone).find((name) => IANAZone.isValidZone(name)) ?? timezone;
}
