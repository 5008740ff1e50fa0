import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addBus, type Bus } from '../../support/bus-scenarios';
import type { Deployment } from './deployment';
import { startPhone } from './phone';

type Journey = 'car' | 'bus' | 'emergency';
export type Participants = Awaited<ReturnType<typeof addParticipants>>;
export type Family = Participants['families'][number];

/**
 * No emergency precedes the fault, so no mail is in flight when a server or SMTP is cut off.
 * Such a mail may be sent twice: its sender cannot know whether the SMTP server accepted it.
 */
export const JOURNEYS_BEFORE_FAULT = repeatJourneys(['car', 'bus', 'car', 'car'], 2);
const JOURNEYS_AFTER_FAULT = repeatJourneys(['car', 'bus', 'car', 'emergency'], 4);
const JOURNEYS = [...JOURNEYS_BEFORE_FAULT, ...JOURNEYS_AFTER_FAULT];

function repeatJourneys(journeys: Journey[], count: number) {
    return Array.from({ length: count }, () => journeys).flat();
}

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
    for (const [index, journey] of JOURNEYS.entries()) {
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
