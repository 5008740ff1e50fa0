import {
    APPROVER_BY_FETCHER,
    isFetcher,
    STUDENTS,
    STUDENTS_BY_HOLDER,
    type Action,
    type HolderName,
    type StaffName,
    type StudentName,
} from './actions';

export type ModelPass = { holder: HolderName; isRejected: boolean };

export type ModelCard = {
    pass: ModelPass;
    staff: StaffName;
    ageMinutes: number;
    /** The students whom this verification can still release. */
    students: Set<StudentName>;
};

type StudentState = {
    restrictedNames: Set<string>;
    arrangement?: Action<'arrange'>;
    emergency?: Action<'raiseEmergency'>;
    hasLeft: boolean;
};

/** The school's rules restated in memory. It shares no code with the server. */
export class GateModel {
    readonly students = Object.fromEntries(
        STUDENTS.map((name) => [name, { restrictedNames: new Set(), hasLeft: false }]),
    ) as Record<StudentName, StudentState>;

    mayCollect(studentName: StudentName, holder: HolderName) {
        const { restrictedNames, arrangement, emergency } = this.students[studentName];
        if (!STUDENTS_BY_HOLDER[holder].includes(studentName)) return false;
        if (restrictedNames.has(holder)) return false;
        if (!isFetcher(holder)) return emergency?.excluded !== holder;
        return (
            !this.hasValidEmergency(studentName) &&
            arrangement?.fetcher === holder &&
            !restrictedNames.has(arrangement.guardian) &&
            !restrictedNames.has(APPROVER_BY_FETCHER[holder])
        );
    }

    /** The rules that releasing the student from `card` would break. */
    listReleaseViolations(studentName: StudentName, card: ModelCard) {
        const isVerified =
            card.students.has(studentName) && card.ageMinutes < 5 && !card.pass.isRejected;
        return this.listViolations(studentName, card.staff, {
            'no current verification': !isVerified,
            'collector not allowed': !this.mayCollect(studentName, card.pass.holder),
        });
    }

    listEmergencyViolations(studentName: StudentName, staff: StaffName) {
        return this.listViolations(studentName, staff, {
            'no valid emergency': !this.hasValidEmergency(studentName),
        });
    }

    private hasValidEmergency(studentName: StudentName) {
        const { emergency, restrictedNames } = this.students[studentName];
        return emergency !== undefined && !restrictedNames.has(emergency.person);
    }

    private listViolations(
        studentName: StudentName,
        staff: StaffName,
        checks: Record<string, boolean>,
    ) {
        const allChecks = {
            ...checks,
            'released twice': this.students[studentName].hasLeft,
            'staff on no team': staff === 'No team',
        };
        return Object.entries(allChecks).flatMap(([rule, isBroken]) => (isBroken ? rule : []));
    }
}
