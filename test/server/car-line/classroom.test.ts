import { expect } from 'vitest';
import { carLineEndpoints } from '../../../contract/car-line';
import { classroomEndpoints } from '../../../contract/classroom';
import { addClassroom } from '../../support/attendance-scenarios';
import { addBus } from '../../support/bus-scenarios';
import { arrangePicker } from '../../support/family-scenarios';
import { test } from '../fixtures';

const classLabel = '2 Maple';

test('the board shows the gate at which a car is waiting', async ({ school }) => {
    const { teacher, guardian, pickupId } = await addClassroom(school);

    await guardian.call(carLineEndpoints.joinCarLine, { gate: 'Front gate' });

    const board = await teacher.call(classroomEndpoints.getClassroomBoard, { classLabel });
    expect(board.entries).toMatchObject([{ pickupId, calledGate: 'Front gate', sentTo: null }]);
});

test("the board shows that a rider's run has started", async ({ school }) => {
    const { teacher, classId } = await addClassroom(school);
    const bus = await addBus(school);
    const { pickupId } = await bus.addRider({ classId });

    await bus.startRun();

    const board = await teacher.call(classroomEndpoints.getClassroomBoard, { classLabel });
    expect(board.entries).toContainEqual(
        expect.objectContaining({ pickupId, runStatus: 'active' }),
    );
});

test('the gate sees that a called child has been sent', async ({ school }) => {
    const { teacher, guardian, pickupId } = await addClassroom(school);
    await guardian.call(carLineEndpoints.joinCarLine, { gate: 'Front gate' });

    await teacher.call(classroomEndpoints.markSent, { pickupId, sentTo: 'Front gate' });

    const { entries } = await teacher.call(carLineEndpoints.getCarLine);
    expect(entries).toMatchObject([{ calls: [{ pickupId, sentTo: 'Front gate' }] }]);
});

test('the board remembers which change of plan was seen', async ({ school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    await arrangePicker(guardian, [student]);
    const planChangedAt = (await school.getPickup(student)).planChangedAt!;

    await teacher.call(classroomEndpoints.markPlanSeen, { pickupId, planChangedAt });

    const board = await teacher.call(classroomEndpoints.getClassroomBoard, { classLabel });
    expect(board.entries).toMatchObject([{ seenPlanChangedAt: planChangedAt }]);
});

test('a change of plan that has been replaced cannot be marked as seen', async ({ school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    await arrangePicker(guardian, [student]);
    const planChangedAt = (await school.getPickup(student)).planChangedAt!;
    await arrangePicker(guardian, [student], { name: 'Omar Said' });

    await expect(
        teacher.call(classroomEndpoints.markPlanSeen, { pickupId, planChangedAt }),
    ).rejects.toMatchObject({ code: 'conflict' });
});
