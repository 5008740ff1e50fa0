import pMap from 'p-map';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { addBus } from '../../support/bus-scenarios';
import { generateFamilyPlans, type FamilyPlan, type Journey } from './journeys';

const CLASS_COUNT = 28;
const BUS_COUNT = 5;
const GATE_COUNT = 3;
export const CONCURRENCY = { concurrency: 6 };

type SchoolClass = { id: string; teacher: Person };

export type Population = Awaited<ReturnType<typeof addPopulation>>;
export type Family = Population['families'][number];
export type Gate = Population['gates'][number];

function createMany<Item>(count: number, createItem: (index: number) => Promise<Item>) {
    return Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));
}

async function addGate(school: SchoolBuilder, index: number) {
    const name = `Gate ${index}`;
    const staff = await school.addPerson('staff');
    await school.addTeam({ name: `Team ${index}`, gate: name, members: [staff] });
    return { name, staff };
}

async function addClass(school: SchoolBuilder, index: number): Promise<SchoolClass> {
    const teacher = await school.addPerson('staff');
    return { id: await school.addClass({ label: `Room ${index}`, teachers: [teacher] }), teacher };
}

async function addMembers(
    school: SchoolBuilder,
    classes: SchoolClass[],
    plan: FamilyPlan,
    familyIndex: number,
) {
    const guardians = await createMany(plan.guardianCount, (index) =>
        school.addPerson('guardian', { name: `Guardian ${familyIndex}-${index}` }),
    );
    const students = await createMany(plan.studentCount, async (index) => {
        const { id: classId, teacher } = classes[(familyIndex + index) % classes.length]!;
        const name = `Student ${familyIndex}-${index}`;
        const student = await school.addStudent({ name, classId, guardians });
        return { ...student, teacher, pickupId: (await school.getPickup(student)).id };
    });
    const studentIds = students.map(({ id }) => id);
    return { guardians, primaryGuardian: guardians[0]!, students, studentIds };
}

/** Enrols the school's people. Everything that they do afterwards goes through the public API. */
export async function addPopulation(school: SchoolBuilder) {
    const admin = await school.addPerson('admin');
    const gates = await createMany(GATE_COUNT, (index) => addGate(school, index));
    const classes = await createMany(CLASS_COUNT, (index) => addClass(school, index));
    const buses = await createMany(BUS_COUNT, (index) =>
        addBus(school, { name: `Route ${index}` }),
    );
    const families = await pMap(
        generateFamilyPlans(),
        async (plan, index) => ({
            ...plan,
            ...(await addMembers(school, classes, plan, index)),
            gate: gates[index % gates.length]!,
            bus: buses[index % buses.length]!,
        }),
        CONCURRENCY,
    );
    const listFamilies = (...journeys: Journey[]) =>
        families.filter(({ journey }) => journeys.includes(journey));
    return { school, admin, gates, buses, families, listFamilies };
}
