import fc from 'fast-check';
import { matchPhotos } from '../../src/utils/photoMatching';

function matchNames(fileNames: string[], studentIds: (string | null)[]) {
    return matchPhotos(
        fileNames.map((fileName, index) => ({ fileName, uri: `file:///${index}` })),
        studentIds.map((platformStudentId, index) => ({
            id: `${index}`,
            name: 'Student',
            photoUrl: null,
            platformStudentId,
        })),
    );
}

test.each([
    ['s1042.JPG', 'S1042'],
    ['001042.jpeg', '1042'],
    ['1042 .png', '1042'],
    ['1042.jpg.jpg', '1042'],
    ['2027.15.heic', '2027.15'],
])('%s matches student %s', (fileName, studentId) => {
    expect(matchNames([fileName], [studentId, '104', null]).matches).toMatchObject([
        { student: { platformStudentId: studentId } },
    ]);
});

test('two files for one student are both left out', () => {
    expect(matchNames(['1042.jpg', '1042.png'], ['1042']).problems).toHaveLength(2);
});

test('a file that fits two students is left out', () => {
    expect(matchNames(['042.jpg'], ['42', '0042']).problems).toMatchObject([
        { cause: 'This ID fits more than one student.' },
    ]);
});

test('every file is accounted for, and no student gets two', () => {
    const idsArbitrary = fc.array(fc.stringMatching(/^[0aA1]{1,3}$/));
    fc.assert(
        fc.property(idsArbitrary, idsArbitrary, (fileIds, studentIds) => {
            const { matches, problems } = matchNames(
                fileIds.map((id) => `${id}.jpg`),
                studentIds,
            );

            expect(matches.length + problems.length).toBe(fileIds.length);
            expect(new Set(matches.map(({ student }) => student)).size).toBe(matches.length);
        }),
    );
});
