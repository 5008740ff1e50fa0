import { coordinatesSchema, type Coordinates } from '../../contract/geo';

/** `problem` is shown to the user. */
export type ParsedPosition = { coordinates: Coordinates } | { problem: string };

type Angle = { degrees: number; hemisphere: string };

const DIGIT_COUNT = 6;

const UNREADABLE = { problem: 'Enter a latitude and a longitude, such as 40.7128, -74.0060.' };
const OUT_OF_RANGE = { problem: 'This is not a place on the map. Put the latitude first.' };
const NO_POSITION_IN_LINK = {
    problem:
        'This link holds no single position. Open it, press and hold the place, and copy its coordinates.',
};

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const LEADING_HEMISPHERE_ANGLE = new RegExp(String.raw`[NSEW]\s*${ANGLE}`, 'g');
const TRAILING_HEMISPHERE_ANGLE = new RegExp(String.raw`${ANGLE}\s*[NSEW]?`, 'g');

/** These all put the latitude first, which some other map sites do not. */
const MAP_LINK = /^geo:|^https?:\/\/[^/]*\b(?:google|apple|openstreetmap|bing|waze)\./i;
const DECIMAL = `(-?${NUMBER})`;
const PAIR = `${DECIMAL}(?:,|%2C|~|%7E)(?:\\+|%20)?${DECIMAL}`;

/** A link may hold both a pin and the centre of the view, so the patterns of pins come first. */
const LINK_PATTERNS = [
    `.*!3d${DECIMAL}!4d${DECIMAL}`,
    `mlat=${DECIMAL}&mlon=${DECIMAL}`,
    `(?:[?&](?:q|query|coordinate)=|/place/|/search/)${PAIR}`,
    `(?:[?&](?:ll|cp)=|/@|^geo:)${PAIR}`,
    `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

/** Rounds as `formatPosition` does, so that saving a stop again does not move it. */
function toParsedPosition({ lat, lng }: Coordinates): ParsedPosition {
    if (lat === 0 && lng === 0) return UNREADABLE;
    const coordinates = {
        lat: Number(lat.toFixed(DIGIT_COUNT)),
        lng: Number(lng.toFixed(DIGIT_COUNT)),
    };
    return coordinatesSchema.safeParse(coordinates).success ? { coordinates } : OUT_OF_RANGE;
}

function parseLink(link: string): ParsedPosition {
    if (!MAP_LINK.test(link) || link.includes('/dir/')) return NO_POSITION_IN_LINK;
    const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
    return match
        ? toParsedPosition({ lat: Number(match[1]), lng: Number(match[2]) })
        : NO_POSITION_IN_LINK;
}

function normalizeSymbols(text: string): string {
    const plainText = text
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069()[\]]/g, '')
        .replace(/[−–]/g, '-')
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .trim()
        .toUpperCase();
    return plainText.includes('.') ? plainText : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
}

function readAngle([
    text,
    sign,
    degrees,
    minutes = '0',
    seconds = '0',
]: RegExpMatchArray): Angle | null {
    const hemisphere = /[NSEW]/.exec(text)?.[0] ?? '';
    if (Number(minutes) >= 60 || Number(seconds) >= 60 || (sign && hemisphere)) return null;
    const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
    return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

function parseAngles(text: string): ParsedPosition {
    const pattern = /^[NSEW]/.test(text) ? LEADING_HEMISPHERE_ANGLE : TRAILING_HEMISPHERE_ANGLE;
    const [first, second, ...others] = [...text.matchAll(pattern)].map(readAngle);
    const hasOtherText = /[^\s,;/]/.test(text.replace(pattern, ''));
    if (!first || !second || others.length > 0 || hasOtherText) return UNREADABLE;

    const hemispheres = `${first.hemisphere},${second.hemisphere}`;
    if (/^[NS]?,[EW]?$/.test(hemispheres))
        return toParsedPosition({ lat: first.degrees, lng: second.degrees });
    if (/^[EW],[NS]$/.test(hemispheres))
        return toParsedPosition({ lat: second.degrees, lng: first.degrees });
    return UNREADABLE;
}

/** Reads a position as map apps copy it: decimal degrees, degrees with minutes and seconds, or a link. */
export function parsePosition(text: string): ParsedPosition {
    const link = /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0];
    return link ? parseLink(link) : parseAngles(normalizeSymbols(text));
}

export function formatPosition({ lat, lng }: Coordinates): string {
    return `${lat.toFixed(DIGIT_COUNT)}, ${lng.toFixed(DIGIT_COUNT)}`;
}
