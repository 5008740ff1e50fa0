import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addBus, type Bus } from '../../support/bus-scenarios';
import type { Deployment } from './deployment';
import { startPhone } from './phone';

export type Journey = 'car' | 'bus' | 'emergency';
export type Participants = Awaited<ReturnType<typeof addParticipants>>;
export type Family = Participants['families'][number];

const FAMILY_COUNT = 24;
const JOURNEY_CYCLE: Journey[] = ['car', 'bus', 'car', 'emergency'];

async function addMembers(school: SchoolBuilder, bus: Bus, classId: string, journey: Journey) {
    const guardian = await school.addPerson('guardian');
    const options = { classId, guardians: [guardian] };
    const student = await (journey === 'bus' ? bus.addRider(options) : school.addStudent(options));
    return { journey, guardian, student, pickupId: (await school.getPickup(student)).id };
}

/** A new school in which everyone has a phone that connects through the proxy. */
export async function addParticipants(deployment: Deployment) {
    const { url } = deployment.proxy;
    const school = await deployment.addSchool();
    const teacher = await school.addPerson('staff');
    const gateStaff = await school.addPerson('staff');
    await school.addTeam({ members: [gateStaff] });
    const classId = await school.addClass({ label: '2 Maple', teachers: [teacher] });
    const bus = await addBus(school);

    const families = [];
    for (let index = 0; index < FAMILY_COUNT; index++) {
        const journey = JOURNEY_CYCLE[index % JOURNEY_CYCLE.length]!;
        const members = await addMembers(school, bus, classId, journey);
        const isClockedInLate = index % 3 === 0;
        families.push({
            ...members,
            isClockedInLate,
            phone: await startPhone(url, members.guardian),
        });
    }
    const teacherPhone = await startPhone(url, teacher);
    const gatePhone = await startPhone(url, gateStaff);
    const driverPhone = await startPhone(url, bus.driver);
    const phones = [teacherPhone, gatePhone, driverPhone, ...families.map(({ phone }) => phone)];
    return { school, bus, families, teacherPhone, gatePhone, driverPhone, phones };
}
