import type { GuardianField, StudentField } from '../../../../contract/roster-columns';

// Each value lists header keys (see `buildHeaderKey`), separated by spaces. When several columns
// fit one field, the earliest key wins.

const FULL_NAME_KEYS = 'fullname name legalname lastfirst displayname names';
const FIRST_NAME_KEYS =
    'firstname givenname forename legalfirstname legalforename firstnames givennames forenames first fname';
const LAST_NAME_KEYS =
    'lastname familyname surname legallastname legalsurname lastsurname last lname';
const EMAIL_KEYS = 'email emailaddress emailid mail homeemail personalemail workemail';

function addPrefix(prefix: string, keys: string): string {
    return keys.replace(/\w+/g, `${prefix}$&`);
}

/** Matched after removing a leading "student", "child", "pupil" or "learner". */
export const HEADER_KEYS_BY_STUDENT_FIELD: Record<StudentField, string> = {
    studentName: `${FULL_NAME_KEYS} nameofstudent nameofthestudent nameofchild nameofpupil`,
    studentFirstName: FIRST_NAME_KEYS,
    studentLastName: LAST_NAME_KEYS,
    studentId:
        'studentid sisid sourcedid studentuniqueid studentnumber studentno pupilnumber idnumber localid admissionnumber admissionno admno upn id stateid nhsnumber',
    birthDate: 'dateofbirth dob birthdate birthday',
    status: 'enrollmentstatus enrolmentstatus status enrolled active',
    class: 'homeroom homeroomname class classname classroom registrationgroup reggroup registration reg tutorgroup formgroup form homegroup room sheetname',
    section: 'section sectionname stream division',
    grade: 'grade gradelevel currentgrade grades gr',
    yearGroup: 'yeargroup yearlevel ncyear year',
    school: 'schoolname school campus schoolid schoolsisid schoolcode schoolurn',
    teacherName: `teacher ${addPrefix('teacher', FULL_NAME_KEYS)} formtutor tutor`,
    teacherFirstName: addPrefix('teacher', FIRST_NAME_KEYS),
    teacherLastName: addPrefix('teacher', LAST_NAME_KEYS),
    teacherEmail: addPrefix('teacher', EMAIL_KEYS),
};

/** Matched after removing the words and number that name the guardian, such as "Parent 2". */
export const HEADER_KEYS_BY_GUARDIAN_FIELD: Record<GuardianField, string> = {
    name: FULL_NAME_KEYS,
    firstName: FIRST_NAME_KEYS,
    lastName: LAST_NAME_KEYS,
    email: EMAIL_KEYS,
    phone: 'mobile mobilephone mobilenumber mobileno cell cellphone cellnumber phone phonenumber phoneno telephone telephonenumber tel number no dayphone homephone workphone',
    relation:
        'relationship relation relationshiptostudent relationshiptochild relationtostudent relationtochild relationshiptype',
    contactType: 'type role',
    mayCollect:
        'maycollect cancollect canpickup pickup pickupallowed authorizedpickup authorizedtopickup authorisedtocollect schoolpickup hascustody custody parentalresponsibility',
};
