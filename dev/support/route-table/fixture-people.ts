import { randomInt } from 'node:crypto';
import { getLocalTime } from '../../../contract/school-time';
import type { BuiltStudent, Person, SchoolBuilder } from '../school-builder';

export type FixtureChild = BuiltStudent & { pickupId: string };

/** The state in which `addFixture` leaves a child. */
type ChildState =
    'verified' | 'scheduled' | 'aboard' | 'emergency' | 'released' | 'absent' | 'walker';

export type FixturePeople = {
    school: SchoolBuilder;
    /** Part of every name and text of this fixture, and of no other's. */
    tag: string;
    admin: Person;
    staff: Person;
    driver: Person;
    guardian: Person;
    /** Linked to every child, and not yet restricted. */
    coGuardians: [Person, Person, Person];
    teamId: string;
    classId: string;
    classLabel: string;
    children: Record<ChildState, FixtureChild>;
};

export async function addFixturePeople(school: SchoolBuilder, tag: string): Promise<FixturePeople> {
    const admin = await school.addPerson('admin');
    const staff = await school.addPerson('staff');
    const driver = await school.addPerson('driver');
    const guardian = await school.addPerson('guardian', {
        name: `Grace ${tag}`,
        phone: `+1 202 555 0142 ${tag}`,
    });
    const coGuardians: FixturePeople['coGuardians'] = [
        await school.addPerson('guardian', { name: 'Daniel Moreau' }),
        await school.addPerson('guardian', { name: 'Victor Petrov' }),
        await school.addPerson('guardian', { name: 'Paloma Quinn' }),
    ];
    const teamId = await school.addTeam({ members: [staff, admin], lead: staff });
    const classLabel = `Room ${randomInt(2 ** 40)}`;
    const dismissalTime = getLocalTime(school.context.clock.now(), school.timezone);
    const classId = await school.addClass({
        label: classLabel,
        teachers: [staff],
        teamId,
        dismissalTime,
    });

    async function addChild(firstName: string): Promise<FixtureChild> {
        const guardians = [guardian, ...coGuardians];
        const student = await school.addStudent({
            name: `${firstName} ${tag}`,
            classId,
            guardians,
        });
        return { ...student, pickupId: (await school.getPickup(student)).id };
    }

    const children = {
        verified: await addChild('Maya'),
        scheduled: await addChild('Leo'),
        aboard: await addChild('Ada'),
        emergency: await addChild('Noah'),
        released: await addChild('Hana'),
        absent: await addChild('Mateo'),
        walker: await addChild('Priya'),
    };
    return {
        school,
        tag,
        admin,
        staff,
        driver,
        guardian,
        coGuardians,
        teamId,
        classId,
        classLabel,
        children,
    };
}
