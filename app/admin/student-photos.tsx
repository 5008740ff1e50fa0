import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import PhotoBatch from '../../components/photo/PhotoBatch';
import AppButton from '../../components/ui/AppButton';
import CountGrid from '../../components/ui/CountGrid';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import type { Student } from '../../contract/students';
import { useStudents } from '../../hooks/use-school-records';
import { pickImageFiles } from '../../src/device/photos/pickImage';
import { showErrorToast } from '../../src/services/toasts';
import { matchPhotos, type PhotoMatching } from '../../src/utils/photoMatching';

export default function StudentPhotosScreen(): ReactNode {
    const query = useStudents();
    const [matching, setMatching] = useState<PhotoMatching | null>(null);

    async function chooseFiles(students: Student[]): Promise<void> {
        const files = await pickImageFiles().catch(showErrorToast);
        if (files?.length) setMatching(matchPhotos(files, students));
    }

    function renderIntroduction(students: Student[]): ReactNode {
        const enrolledStudents = students.filter(({ withdrawnAt }) => !withdrawnAt);
        const photoCount = enrolledStudents.filter(({ photoUrl }) => photoUrl).length;
        const exampleId = students.find((student) => student.platformStudentId)?.platformStudentId;
        return (
            <>
                <CountGrid
                    counts={[
                        {
                            label: 'With a photo',
                            value: photoCount,
                            icon: 'image-check',
                            tone: 'success',
                        },
                        {
                            label: 'Without',
                            value: enrolledStudents.length - photoCount,
                            icon: 'image-off',
                        },
                    ]}
                />
                <EmptyState
                    icon="image-multiple"
                    title="Upload many photos at once"
                    message={`Name each file after the student’s ID, such as ${exampleId ?? '10482'}.jpg. You see what matches before anything is uploaded.`}
                >
                    <AppButton
                        label="Choose files"
                        icon="folder-open"
                        onPress={() => chooseFiles(students)}
                    />
                </EmptyState>
            </>
        );
    }

    return (
        <TaskScreen title="Student photos" hasOwnScroll={matching !== null}>
            {matching ? (
                <PhotoBatch matching={matching} onClose={() => setMatching(null)} />
            ) : (
                <QueryBoundary query={query} subject="the students">
                    {renderIntroduction}
                </QueryBoundary>
            )}
        </TaskScreen>
    );
}
