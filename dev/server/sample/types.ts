import type { Role } from '../../../contract/roles';
import type { BuiltStudent, Person, SchoolBuilder } from '../../support/school-builder';

export type Sample = {
    school: SchoolBuilder;
    /** The person behind each role's test login. */
    logins: Record<Role, Person>;
    /** Lines that `npm run dev` prints, such as a PIN to try. */
    hints: string[];
};

export type SampleFamily = { guardian: Person; student: BuiltStudent };

/** A sample school while it is being built. */
export type NewSample = Sample & {
    /** The test guardian's children: two awaiting at the gate, one for the bus, one before their bell. */
    wards: Record<'maya' | 'leo' | 'tobi' | 'ada', BuiltStudent>;
    /** The other guardian of `wards`. */
    coGuardian: Person;
    /** Other families, in the class that is awaiting and in the class that is before its bell. */
    awaitingFamilies: SampleFamily[];
    scheduledFamilies: SampleFamily[];
};
