import AddGuardianScreen from '../../../app/admin/add-guardian';
import AddPersonScreen from '../../../app/admin/add-person';
import AddRestrictionScreen from '../../../app/admin/add-restriction';
import AddSiblingScreen from '../../../app/admin/add-sibling';
import AddStudentScreen from '../../../app/admin/add-student';
import ClassesScreen from '../../../app/admin/classes';
import EditPersonScreen from '../../../app/admin/edit-person';
import EditStudentScreen from '../../../app/admin/edit-student';
import PeopleScreen from '../../../app/admin/people';
import PersonScreen from '../../../app/admin/person';
import StudentScreen from '../../../app/admin/student';
import StudentPhotosScreen from '../../../app/admin/student-photos';
import StudentsScreen from '../../../app/admin/students';
import TeamFormScreen from '../../../app/admin/team-form';
import TeamsScreen from '../../../app/staff/teams';
import { STAFF_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type OfficeParams = {
    Students: undefined;
    AddStudent: { classId?: string } | undefined;
    StudentPhotos: undefined;
    Student: { studentId: string };
    EditStudent: { studentId: string };
    AddGuardian: { studentId: string };
    /** `studentId` is the child who is already enrolled. */
    AddSibling: { studentId: string };
    AddRestriction: { studentId: string };
    Classes: undefined;
    People: undefined;
    AddPerson: undefined;
    Person: { userId: string };
    EditPerson: { userId: string };
    Teams: undefined;
    TeamForm: { teamId?: string } | undefined;
};

export const officeRoutes: RouteGroup = {
    screens: [
        {
            name: 'Students',
            title: 'Students',
            path: 'students',
            roles: ['admin'],
            component: StudentsScreen,
        },
        {
            name: 'AddStudent',
            title: 'Add student',
            path: 'students/new',
            roles: ['admin'],
            component: AddStudentScreen,
        },
        {
            name: 'StudentPhotos',
            title: 'Student photos',
            path: 'students/photos',
            roles: ['admin'],
            component: StudentPhotosScreen,
        },
        {
            name: 'Student',
            title: 'Student',
            path: 'students/:studentId',
            roles: ['admin'],
            component: StudentScreen,
        },
        {
            name: 'EditStudent',
            title: 'Edit student',
            path: 'students/:studentId/edit',
            roles: ['admin'],
            component: EditStudentScreen,
        },
        {
            name: 'AddGuardian',
            title: 'Add guardian',
            path: 'students/:studentId/guardian',
            roles: ['admin'],
            component: AddGuardianScreen,
        },
        {
            name: 'AddSibling',
            title: 'Add sibling',
            path: 'students/:studentId/sibling',
            roles: ['admin'],
            component: AddSiblingScreen,
        },
        {
            name: 'AddRestriction',
            title: 'Custody restriction',
            path: 'students/:studentId/custody',
            roles: ['admin'],
            component: AddRestrictionScreen,
        },
        {
            name: 'Classes',
            title: 'Classes',
            path: 'classes',
            roles: ['admin'],
            component: ClassesScreen,
        },
        {
            name: 'People',
            title: 'People',
            path: 'people',
            roles: ['admin'],
            component: PeopleScreen,
        },
        {
            name: 'AddPerson',
            title: 'Add person',
            path: 'people/new',
            roles: ['admin'],
            component: AddPersonScreen,
        },
        {
            name: 'Person',
            title: 'Person',
            path: 'people/:userId',
            roles: ['admin'],
            component: PersonScreen,
        },
        {
            name: 'EditPerson',
            title: 'Edit person',
            path: 'people/:userId/edit',
            roles: ['admin'],
            component: EditPersonScreen,
        },
        {
            name: 'Teams',
            title: 'Teams',
            path: 'teams',
            roles: STAFF_ROLES,
            component: TeamsScreen,
        },
        {
            name: 'TeamForm',
            title: 'Team',
            path: 'teams/edit',
            roles: ['admin'],
            component: TeamFormScreen,
        },
    ],
};
