import { groupBy } from '../../contract/collections';
import type { Student } from '../../contract/students';
import type { PickedImageFile } from '../device/photos/pickImage';

type Candidate = Pick<Student, 'id' | 'name' | 'platformStudentId' | 'photoUrl'>;

export type PhotoMatch = { file: PickedImageFile; student: Candidate };
export type PhotoProblem = { file: PickedImageFile; cause: string };
export type PhotoMatching = { matches: PhotoMatch[]; problems: PhotoProblem[] };

/** Spreadsheets drop an id's leading zeros, and file systems change its case. */
function normalizeId(text: string): string {
    return text
        .normalize('NFKC')
        .trim()
        .toLowerCase()
        .replace(/^0+(?=.)/, '');
}

function readIdFromFileName({ fileName }: PickedImageFile): string {
    return normalizeId(fileName.replace(/(\.(jpe?g|png|webp|hei[cf]))+$/i, ''));
}

function findAmbiguity(fileCount: number, studentCount: number): string | null {
    if (studentCount > 1) return 'This ID fits more than one student.';
    return fileCount > 1 ? 'Another file is named after the same student.' : null;
}

/** Pairs files with students by student id. An ambiguous file is never guessed at. */
export function matchPhotos(files: PickedImageFile[], students: Candidate[]): PhotoMatching {
    const studentsById = groupBy(
        students,
        ({ platformStudentId }) => platformStudentId && normalizeId(platformStudentId),
    );
    const matching: PhotoMatching = { matches: [], problems: [] };
    for (const [id, filesWithId] of groupBy(files, readIdFromFileName)) {
        const studentsWithId = studentsById.get(id) ?? [];
        const [student] = studentsWithId;
        const ambiguity = findAmbiguity(filesWithId.length, studentsWithId.length);
        for (const file of filesWithId) {
            if (!student) matching.problems.push({ file, cause: 'No student has this ID.' });
            else if (ambiguity) matching.problems.push({ file, cause: ambiguity });
            else matching.matches.push({ file, student });
        }
    }
    return matching;
}
