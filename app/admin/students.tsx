import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import StudentFilters, { type StudentFilter } from '../../components/students/StudentFilters';
import StudentList from '../../components/students/StudentList';
import AppButton from '../../components/ui/AppButton';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import RoundButton from '../../components/ui/RoundButton';
import type { Student } from '../../contract/students';
import { useStudents } from '../../hooks/use-school-records';
import { openScreen } from '../../src/navigation/navigate';
import { createSearchMatcher } from '../../src/utils/search';

function filterStudents(students: Student[], filter: StudentFilter): Student[] {
    const isMatch = createSearchMatcher(filter.searchText);
    return students
        .filter(({ withdrawnAt }) => (withdrawnAt !== null) === filter.isWithdrawn)
        .filter(({ classId }) => filter.classId === null || classId === filter.classId)
        .filter(({ name, platformStudentId, guardianNames }) =>
            isMatch([name, platformStudentId, ...guardianNames].join(' ')),
        );
}

export default function StudentsScreen(): ReactNode {
    const query = useStudents();
    const [filter, setFilter] = useState<StudentFilter>({
        searchText: '',
        classId: null,
        isWithdrawn: false,
    });

    function renderStudents(students: Student[]): ReactNode {
        if (students.length === 0) {
            return (
                <EmptyState
                    icon="account-school"
                    title="No students yet"
                    message="Add them one by one, or bring in the whole roster at once."
                >
                    <AppButton
                        label="Import roster"
                        icon="database-import"
                        variant="outline"
                        onPress={() => openScreen('RosterImport')}
                    />
                </EmptyState>
            );
        }
        const matches = filterStudents(students, filter);
        return (
            <StudentList
                students={matches}
                header={
                    <StudentFilters
                        filter={filter}
                        matchCount={matches.length}
                        onChange={setFilter}
                    />
                }
                emptyState={
                    <EmptyState
                        icon="magnify"
                        title="No student matches"
                        message="Try another spelling, or change the filters."
                    />
                }
            />
        );
    }

    return (
        <TaskScreen
            title="Students"
            isWide
            hasOwnScroll
            headerAction={
                <RoundButton
                    icon="image-multiple"
                    label="Upload photos"
                    onPress={() => openScreen('StudentPhotos')}
                />
            }
            footer={
                <AppButton
                    label="Add student"
                    icon="plus"
                    onPress={() =>
                        openScreen(
                            'AddStudent',
                            filter.classId ? { classId: filter.classId } : undefined,
                        )
                    }
                />
            }
        >
            <QueryBoundary query={query} subject="the students">
                {renderStudents}
            </QueryBoundary>
        </TaskScreen>
    );
}
