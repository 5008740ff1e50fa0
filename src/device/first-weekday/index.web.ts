const ISO_SUNDAY = 7;

/** In a browser expo-localization reads the obsolete `weekInfo`, and does not convert its ISO day. */
export function getFirstWeekday(): number {
    // Not every browser has `getWeekInfo`.
    const isoWeekday = new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? ISO_SUNDAY;
    return isoWeekday % ISO_SUNDAY;
}
