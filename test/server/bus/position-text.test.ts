import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition, parsePosition } from '../../../src/utils/positionText';

test.for([
    '40.7125, -74.005',
    ' (40.7125,-74.005) ',
    '40.7125\t−74.005',
    '40,7125; -74,005',
    '40,7125, -74,005',
    '40,7125,-74,005',
    '40.7125° N, 74.005° W',
    '\u200e40,7125° N, 74,005° W',
    '74.005w 40.7125n',
    `40°42'45.0"N 74°00'18.0"W`,
    '40° 42′ 45″ N, 74° 0′ 18″ W',
    `N 40° 42.750' W 074° 00.300'`,
    'geo:40.7125,-74.005?z=16',
    'geo:0,0?q=40.7125,-74.005(Stop)',
    'https://www.google.com/maps/@40.7125,-74.005,17z',
    'https://www.google.co.uk/maps/place/Pier/@40.9,-74.3,11z/data=!4m6!3m5!8m2!3d40.7125!4d-74.005!16s',
    'https://www.google.com/maps/search/?api=1&query=40.7125%2C-74.005',
    'Marked location https://maps.apple.com/?ll=40.7125,-74.005&q=Marked%20location',
    'https://www.openstreetmap.org/?mlat=40.7125&mlon=-74.005#map=12/40.9/-74.3',
    'https://www.openstreetmap.org/#map=19/40.7125/-74.005',
    'https://www.bing.com/maps?cp=40.7125%7E-74.005&lvl=16',
])('%s is read as a position', (text) => {
    expect(parsePosition(text)).toEqual({ coordinates: { lat: 40.7125, lng: -74.005 } });
});

test.for([
    ['', 'Enter a latitude and a longitude'],
    ['40,71', 'Enter a latitude and a longitude'],
    ['12 Oak Street, Flat 3', 'Enter a latitude and a longitude'],
    ['40.7 N, 74.0 S', 'Enter a latitude and a longitude'],
    [`40°75'N 74°00'W`, 'Enter a latitude and a longitude'],
    // O is east in German and west in French and Spanish.
    ['48,1° N, 11,5° O', 'Enter a latitude and a longitude'],
    ['-122.4, 37.8', 'Put the latitude first'],
    ['https://maps.app.goo.gl/AbC123', 'This link holds no single position'],
    ['https://yandex.com/maps/?ll=37.6,55.7', 'This link holds no single position'],
] as const)('"%s" is refused with its cause', ([text, expectedProblem]) => {
    expect(parsePosition(text)).toEqual({ problem: expect.stringContaining(expectedProblem) });
});

test('any formatted position reads back the same, with decimal points or commas', () => {
    const createDegrees = (limit: number) =>
        fc
            .integer({ min: -limit * 1e6, max: limit * 1e6 })
            .filter(Boolean)
            .map((microdegrees) => microdegrees / 1e6);
    const position = fc.record({ lat: createDegrees(90), lng: createDegrees(180) });

    fc.assert(
        fc.property(position, fc.constantFrom('.', ','), (coordinates, separator) => {
            const text = formatPosition(coordinates).replaceAll('.', separator);

            expect(parsePosition(text)).toEqual({ coordinates });
        }),
    );
});
