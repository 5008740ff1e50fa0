import pMap from 'p-map';
import { schoolEndpoints } from '../../../contract/school';
import { getLocalTime } from '../../../contract/school-time';
import { wardsEndpoints } from '../../../contract/wards';
import { sendMessage, startThread } from '../../support/communication-scenarios';
import {
    raiseEmergency,
    releaseCard,
    releaseEmergency,
    verifyHolder,
} from '../../support/gate-scenarios';
import { startDeployment } from './deployment';
import { addParticipants, JOURNEYS_BEFORE_FAULT, type Family } from './participants';
import { waitUntil } from './wait-until';

export type Dismissal = Awaited<ReturnType<typeof prepareDismissal>>;

const CONCURRENT_FAMILY_COUNT = 6;

function toTarget({ pickupId, student }: Family) {
    return { pickupId, studentName: student.name };
}

/** A school before its bell, with every phone connected and two thirds of the children clocked in. */
export async function prepareDismissal() {
    const deployment = await startDeployment();
    const participants = await addParticipants(deployment);
    const { school, bus, families, phones, teacherPhone, gatePhone, driverPhone } = participants;
    /** The effects that a successful reply has promised, named as in `listEffects`. */
    const acknowledgedEffects = new Set<string>();
    for (const phone of [teacherPhone, driverPhone]) {
        phone.subscribeToAcceptedActions(({ kind, targets }) =>
            targets.forEach(({ pickupId }) => acknowledgedEffects.add(`${kind} ${pickupId}`)),
        );
    }

    function waitForAcknowledgement(effect: string) {
        return waitUntil(`${effect} is acknowledged`, () => acknowledgedEffects.has(effect));
    }

    async function clockIn(family: Family) {
        await teacherPhone.enqueueAction({ kind: 'clock_in', targets: [toTarget(family)] });
        await waitForAcknowledgement(`clock_in ${family.pickupId}`);
    }

    async function leaveByCar({ phone, student, pickupId }: Family) {
        const message = await sendMessage(phone.user, await startThread(phone.user, { student }));
        acknowledgedEffects.add(`message ${message.senderId}`);
        const card = await verifyHolder(gatePhone.user, phone.user, { date: school.getToday() });
        acknowledgedEffects.add(`verify ${pickupId}`);
        await releaseCard(gatePhone.user, card);
        acknowledgedEffects.add(`release ${pickupId}`);
        await phone.user.call(wardsEndpoints.confirmArrival, { studentId: student.id });
        acknowledgedEffects.add(`confirm_arrival ${pickupId}`);
    }

    async function leaveByBus(family: Family) {
        const { runId } = bus;
        await driverPhone.enqueueAction({ kind: 'board', runId, targets: [toTarget(family)] });
        await driverPhone.enqueueAction({ kind: 'drop', runId, targets: [toTarget(family)] });
        await waitForAcknowledgement(`drop ${family.pickupId}`);
    }

    async function leaveByEmergency({ guardian, student, pickupId }: Family) {
        const emergency = await raiseEmergency(teacherPhone.user, student);
        acknowledgedEffects.add(`mail ${guardian.email} Emergency pickup for ${student.name}`);
        await releaseEmergency(gatePhone.user, emergency);
        acknowledgedEffects.add(`emergency_release ${pickupId}`);
    }

    const leaveByJourney = { car: leaveByCar, bus: leaveByBus, emergency: leaveByEmergency };

    async function completePickup(family: Family) {
        if (family.isClockedInLate) await clockIn(family);
        await leaveByJourney[family.journey](family);
    }

    /** Calls `injectFault` a third of the way through, while other families' requests are in flight. */
    async function releaseAllFamilies(injectFault?: () => unknown) {
        const tasks: (() => unknown)[] = families.map((family) => () => completePickup(family));
        if (injectFault) tasks.splice(JOURNEYS_BEFORE_FAULT.length, 0, injectFault);
        await pMap(tasks, (runTask) => runTask(), { concurrency: CONCURRENT_FAMILY_COUNT });
    }

    /** Moves the school's bell to the start of the minute that holds `instant`. */
    function setBellTime(instant: Date) {
        return bus.admin.call(schoolEndpoints.updateSchoolDetails, {
            name: 'Alder Grove School',
            timezone: school.timezone,
            dismissalTime: getLocalTime(instant, school.timezone),
            officePhone: '+1 202 555 0100',
            changeCutoffTime: null,
            lateAfterMinutes: 30,
        });
    }

    const waitForPhones = () =>
        waitUntil('every phone is live and idle', () =>
            phones.every((phone) => phone.isLiveAndIdle()),
        );

    await waitForPhones();
    await pMap(
        families.filter(({ isClockedInLate }) => !isClockedInLate),
        clockIn,
    );
    return {
        ...participants,
        deployment,
        acknowledgedEffects,
        setBellTime,
        releaseAllFamilies,
        waitForPhones,
    };
}
